import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot, startApp } from '@/pages/root';

import { createRecord, createStorageEntries } from '../test/support/households';
import { createTestServices } from '../test/support/test-services';
import { SAMPLE_HOUSEHOLDS } from './sample-households';

const routes = require.context('../src/app');
const demoServices = createTestServices(createStorageEntries(SAMPLE_HOUSEHOLDS.map(createRecord)));
const startup = startApp(demoServices);

function DemoApp(): ReactNode {
  return (
    <AppRoot startup={startup}>
      <ExpoRoot context={routes} />
    </AppRoot>
  );
}

registerRootComponent(DemoApp);
