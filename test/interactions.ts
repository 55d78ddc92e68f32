import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { type AppStateStatus, DeviceEventEmitter, RefreshControl } from 'react-native';

import type { ServerEvent } from '@/store/api/generated';

import { device } from './device';
import { fakeApi, socketServer } from './network';
import { listStringsOutsideText } from './queries';

const FRAME_MS = 20;
const IDLE_FRAME_COUNT = 3;

/** Advances the fake clock until the app has made no request for a few frames. */
export async function waitUntilIdle(): Promise<void> {
  for (let idleCount = 0; idleCount < IDLE_FRAME_COUNT;) {
    const requestCount = fakeApi.requests.length;
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    idleCount = fakeApi.requests.length === requestCount ? idleCount + 1 : 0;
  }
  expect(listStringsOutsideText()).toEqual([]);
}

/** Runs something that the app reacts to, and waits for the reaction. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(() => Promise.resolve(action()));
  await waitUntilIdle();
}

export function advanceTime(durationMs: number): Promise<void> {
  return performAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  return waitUntilIdle();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice before the app has reacted, as on a slow phone. */
export function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return waitUntilIdle();
}

export function moveSlider(label: string, value: number): Promise<void> {
  const slider = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'RNCSlider');
  fireEvent(slider!, 'valueChange', value);
  return waitUntilIdle();
}

export function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  return waitUntilIdle();
}

export function openScreen(href: Href): Promise<void> {
  return performAction(() => router.navigate(href));
}

export function pressHardwareBack(): Promise<void> {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function receiveEvents(...events: ServerEvent[]): Promise<void> {
  return performAction(() => socketServer.replayEvents(...events));
}

export function changeAppState(state: AppStateStatus): Promise<void> {
  device.appState = state;
  return performAction(() => [...device.appStateListeners].forEach((listener) => listener(state)));
}

export function changeNetwork(state: 'online' | 'offline'): Promise<void> {
  const isConnected = state === 'online';
  fakeApi.isReachable = isConnected;
  socketServer.state = isConnected ? 'up' : 'down';
  return performAction(() => {
    if (!isConnected) socketServer.closeConnections();
    device.networkListeners.forEach((listener) => listener({ isConnected }));
  });
}
