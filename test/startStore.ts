import { createDevicePushGateway } from '@/services/devicePushGateway';
import { type Gateways, unavailableBillingGateway } from '@/services/gateways';
import { type AppInstance, createStore } from '@/store/createStore';

import { API_URL } from './FakeApi';
import { socketServer } from './network';

/** The production entry point's gateways, with the fake API's address. */
export const GATEWAYS: Gateways = {
  apiUrl: API_URL,
  billing: unavailableBillingGateway,
  createPushGateway: createDevicePushGateway,
};

/** Longer than the delay before the store writes its state and its cache. */
export const STORAGE_DELAY_MS = 1000;

/** Ends the app as the system does: its timers and sockets stop, and none of its code runs. */
export function terminateProcess(): void {
  socketServer.connections.length = 0;
  jest.clearAllTimers();
}

/** Starts the real store without any screen, from whatever the phone has stored. */
export async function startStore(): Promise<AppInstance> {
  terminateProcess();
  const instance = createStore(GATEWAYS);
  await flushStore();
  await instance.ready;
  return instance;
}

/** Lets the requests in flight finish and the store write to the phone. */
export async function flushStore(): Promise<void> {
  await jest.advanceTimersByTimeAsync(STORAGE_DELAY_MS);
}
