import { createHash, randomUUID } from 'node:crypto';
import { type Ref, useEffect, useImperativeHandle, useState } from 'react';

import { device, type Permission } from './device';

const CACHE_URI = 'file:///cache';

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function describePermission(permission: Permission) {
  return { granted: permission !== 'denied', accessPrivileges: permission === 'limited' ? 'limited' : 'all' };
}

function createCacheFile(directory: string) {
  const uri = `${CACHE_URI}/${directory}/${randomUUID()}.jpg`;
  device.fileUris.add(uri);
  return uri;
}

export const appState = {
  get currentState() {
    return device.appState;
  },
  addEventListener: (_type: string, listener: () => void) => ({
    remove: subscribe(device.appStateListeners, listener),
  }),
};

export const netInfo = {
  addEventListener: (listener: () => void) => subscribe(device.networkListeners, listener),
};

export const keyboard = {
  useKeyboardState: (select: (state: object) => unknown) =>
    select({ isVisible: device.keyboardHeight > 0, height: device.keyboardHeight }),
};

export const reanimated = { useReducedMotion: () => device.isMotionReduced };

export const localization = { getLocales: () => [device.locale] };

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: (algorithm: string, text: string) =>
    Promise.resolve(createHash(algorithm).update(text).digest('hex')),
  randomUUID,
};

export const secureStore = {
  getItemAsync: jest.fn((key: string) => Promise.resolve(device.keychain.get(key) ?? null)),
  setItemAsync: (key: string, value: string) => Promise.resolve(void device.keychain.set(key, value)),
  deleteItemAsync: (key: string) => Promise.resolve(void device.keychain.delete(key)),
};

export const contacts = {
  Fields: {},
  SortTypes: {},
  isAvailableAsync: () => Promise.resolve(true),
  requestPermissionsAsync: () => Promise.resolve(describePermission(device.permissions.contacts)),
  getContactsAsync: () => Promise.resolve({ data: device.contacts }),
};

export const location = {
  Accuracy: {},
  requestForegroundPermissionsAsync: () => Promise.resolve(describePermission(device.permissions.location)),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: await device.position })),
};

export const notifications = {
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: () => Promise.resolve(describePermission(device.permissions.notifications)),
  requestPermissionsAsync: jest.fn(() =>
    Promise.resolve(describePermission(device.permissions.notifications)),
  ),
  getDevicePushTokenAsync: () => Promise.resolve({ type: process.env.EXPO_OS, data: 'device-token' }),
  unregisterForNotificationsAsync: jest.fn(),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: () => Promise.resolve(Number(device.hasScreenLock)),
  authenticateAsync: jest.fn(
    () => new Promise((resolve) => (device.answerUnlockPrompt = (success) => resolve({ success }))),
  ),
};

export const screenCapture = {
  isAvailableAsync: () => Promise.resolve(true),
  preventScreenCaptureAsync: () => (device.isScreenCaptureBlocked = true),
  allowScreenCaptureAsync: () => (device.isScreenCaptureBlocked = false),
};

class FakeFile {
  readonly uri: string;
  readonly name: string | undefined;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return device.fileUris.has(this.uri);
  }

  write() {
    device.fileUris.add(this.uri);
  }

  delete() {
    device.fileUris.forEach((uri) => uri.startsWith(this.uri) && device.fileUris.delete(uri));
  }
}

function listCacheEntries() {
  const names = [...device.fileUris].flatMap((uri) => uri.replace(`${CACHE_URI}/`, '').split('/', 1));
  return names.map((name) => new FakeFile(CACHE_URI, name));
}

export const fileSystem = { File: FakeFile, Paths: { cache: { uri: CACHE_URI, list: listCacheEntries } } };

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync() {
    device.pickedImages.forEach(({ uri }) => device.fileUris.add(uri));
    return Promise.resolve({ assets: device.pickedImages.length > 0 ? device.pickedImages : null });
  },
};

export const imageContext = {
  resize: jest.fn(),
  renderAsync: jest.fn(() =>
    Promise.resolve({ saveAsync: () => Promise.resolve({ uri: createCacheFile('ImageManipulator') }) }),
  ),
};

export const imageManipulator = { SaveFormat: {}, ImageManipulator: { manipulate: () => imageContext } };

function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady: () => void }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => Promise.resolve({ uri: createCacheFile('Camera'), width: 3000, height: 4000 }),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}

function useCameraPermissions() {
  const [permission, setPermission] = useState(device.permissions.camera);
  const readPermission = () => setPermission(device.permissions.camera);
  return [describePermission(permission), readPermission, readPermission];
}

export const camera = { CameraView, useCameraPermissions };
