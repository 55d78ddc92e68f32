import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export async function hasDeviceLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/**
 * Asks for the phone's face, fingerprint or passcode. It passes when the phone has no lock:
 * removing one takes the passcode, and would otherwise shut the member out for good.
 */
export async function verifyDeviceOwner(promptMessage: string): Promise<boolean> {
  return !(await hasDeviceLock()) || (await authenticateAsync({ promptMessage })).success;
}
