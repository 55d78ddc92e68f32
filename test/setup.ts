import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetDevice } from './device';
import { fakeApi, resetNetwork } from './network';

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(async () => {
  jest.useFakeTimers();
  resetDevice();
  resetNetwork();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(fakeApi.unhandledRoutes).toEqual([]);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)))).toEqual([]);
});
