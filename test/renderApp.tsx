import { renderRouter } from 'expo-router/testing-library';
import { type ReactNode, useState } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Gateways } from '@/services/gateways';
import { createStore } from '@/store/createStore';

import { advanceTime, waitUntilIdle } from './interactions';
import { GATEWAYS, STORAGE_DELAY_MS, terminateProcess } from './startStore';

let app: ReturnType<typeof renderRouter>;

function Providers({ gateways, children }: { gateways: Gateways; children: ReactNode }): ReactNode {
  // renderRouter resets the fake clock, so the store, which sets timers, is created after it.
  const [instance] = useState(() => createStore(gateways));
  return <AppProviders instance={instance}>{children}</AppProviders>;
}

/** Starts the whole app at `initialUrl`, with its real store, providers and routes. */
export async function renderApp(initialUrl = '/', gateways?: Partial<Gateways>): Promise<void> {
  app = renderRouter('app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <Providers gateways={{ ...GATEWAYS, ...gateways }}>{children}</Providers>
    ),
  });
  await waitUntilIdle();
}

/** Starts the app again with only what it has stored on the phone. */
export async function restartApp(initialUrl?: string): Promise<void> {
  await advanceTime(STORAGE_DELAY_MS);
  app.unmount();
  terminateProcess();
  await renderApp(initialUrl);
}

export function getPathname(): string {
  return app.getPathname();
}
