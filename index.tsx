import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot, startApp } from '@/pages/root';
import { deviceServices } from '@/shared/services';

const startup = startApp(deviceServices);
const routes = require.context('./src/app');

function App(): ReactNode {
  return (
    <AppRoot startup={startup}>
      <ExpoRoot context={routes} />
    </AppRoot>
  );
}

registerRootComponent(App);
