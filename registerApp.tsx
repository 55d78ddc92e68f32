import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Gateways } from '@/services/gateways';
import { createStore } from '@/store/createStore';

/** Starts the app with the gateways of one entry point. */
export function registerApp(gateways: Gateways): void {
  void preventAutoHideAsync();
  const instance = createStore(gateways);
  const routes = require.context('./app');

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders instance={instance}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
