import { getCurrentPositionAsync } from 'expo-location';

import { device } from '@/test/device';

import { readRoundedPosition } from './location';

test('the position is rounded to 0.01 degrees', async () => {
  expect(await readRoundedPosition()).toEqual({ latitude: 43.65, longitude: -79.38 });
});

test('the position is not read without permission', async () => {
  device.permissions.location = 'denied';

  expect(await readRoundedPosition()).toBe('denied');
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the position is unavailable when location services are off', async () => {
  device.position = Promise.reject(new Error('location services are disabled'));

  expect(await readRoundedPosition()).toBe('unavailable');
});

test('the position is unavailable when no fix arrives in 15 seconds', async () => {
  device.position = new Promise(jest.fn());

  const result = readRoundedPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('unavailable');
});
