import type { AppStateStatus } from 'react-native';

import type { LocalImage } from '@/services/images';
import type { Coordinates } from '@/store/api/generated';

export type Permission = 'granted' | 'limited' | 'denied';

interface Contact {
  id: string;
  name?: string;
  phoneNumbers?: { number: string }[];
  emails?: { email: string }[];
}

/** The state of the phone behind the faked native modules. */
class FakeDevice {
  locale = { languageCode: 'en', regionCode: 'CA' };
  permissions: Record<'camera' | 'contacts' | 'location' | 'notifications', Permission> = {
    camera: 'granted',
    contacts: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  position: Promise<Coordinates> = Promise.resolve({ latitude: 43.653226, longitude: -79.383184 });
  contacts: Contact[] = [];
  pickedImages: LocalImage[] = [];
  readonly fileUris = new Set<string>();
  readonly keychain = new Map<string, string>();
  hasScreenLock = true;
  /** Answers the system's open face, fingerprint or passcode prompt. */
  answerUnlockPrompt?: (isOwner: boolean) => void;
  isScreenCaptureBlocked = false;
  isMotionReduced = false;
  keyboardHeight = 0;
  appState: AppStateStatus = 'active';
  readonly appStateListeners = new Set<(state: AppStateStatus) => void>();
  readonly networkListeners = new Set<(state: { isConnected: boolean }) => void>();
}

export let device = new FakeDevice();

export function resetDevice(): void {
  device = new FakeDevice();
}
