import * as Location from 'expo-location';

import type { Coordinates } from '@/store/api/generated';

const FIX_TIMEOUT_MS = 15_000;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Asks for permission and reads the position, rounded to 0.01° so that the exact one never leaves the phone. */
export async function readRoundedPosition(): Promise<Coordinates | 'denied' | 'unavailable'> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  const position = await Promise.race([
    // It rejects when location services are off.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(() => null),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
  ]);
  if (!position) return 'unavailable';
  return {
    latitude: roundDegrees(position.coords.latitude),
    longitude: roundDegrees(position.coords.longitude),
  };
}
