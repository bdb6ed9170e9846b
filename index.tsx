import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot } from '@/pages/root';
import { deviceServices } from '@/shared/services';

const routes = require.context('./src/app');

function App(): ReactNode {
  return (
    <AppRoot services={deviceServices}>
      <ExpoRoot context={routes} />
    </AppRoot>
  );
}

registerRootComponent(App);
