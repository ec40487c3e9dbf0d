import './polyfills';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from './services/device/types';
import { registerServices } from './services/registry';

const routes = require.context('../app');

function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

export function registerApp(services: Services): void {
  registerServices(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
