import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { unregisterForNotificationsAsync } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';

import { device } from '@/test/device';
import { buildMe, buildOutboxMessage, buildPrivacy } from '@/test/fixtures';
import { fakeApi, socketServer } from '@/test/network';
import { arrangeSession, readStoredText } from '@/test/scenarios';
import { flushStore, startStore } from '@/test/startStore';

import { api } from './api';
import { selectMe } from './api/selectors';
import type { AppInstance } from './createStore';
import { refetchMe, selectSessionStage, signOut } from './session';
import { codeSent, signUpStarted } from './slices/auth';
import { messageDraftChanged } from './slices/drafts';
import { messageQueued } from './slices/outbox';
import { preferencesChanged } from './slices/preferences';

const SELFIE_URI = 'file:///cache/Camera/selfie.jpg';

describe('at start-up', () => {
  beforeEach(() => arrangeSession());

  test('a reinstall does not open the account that the keychain kept', async () => {
    await AsyncStorage.clear();

    const { store } = await startStore();

    expect(selectSessionStage(store.getState())).toBe('signedOut');
    expect(device.keychain.size).toBe(0);
  });

  test('stored state without tokens is signed out', async () => {
    device.keychain.clear();

    const { store } = await startStore();

    expect(selectSessionStage(store.getState())).toBe('signedOut');
  });

  test('a keychain that cannot be decrypted leads to sign-in', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('could not decrypt the value'));

    const { store } = await startStore();

    expect(selectSessionStage(store.getState())).toBe('signedOut');
  });

  test('a selfie and an export that an earlier run left behind are deleted', async () => {
    device.fileUris.add(SELFIE_URI).add('file:///cache/my-data.zip');

    await startStore();

    expect([...device.fileUris]).toEqual([]);
  });
});

describe('signing out', () => {
  let store: AppInstance['store'];

  async function signOutAndFlush() {
    store.dispatch(signOut());
    await flushStore();
  }

  beforeEach(async () => {
    await arrangeSession();
    const instance = await startStore();
    store = instance.store;
    instance.services.socket.start();
    void store.dispatch(refetchMe());
    await flushStore();
  });

  test('revokes the refresh token', async () => {
    await signOutAndFlush();

    expect(fakeApi.listBodies('POST /auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('leaves no token, cache, draft or unsent message, even when the server is unreachable', async () => {
    fakeApi.isReachable = false;
    socketServer.state = 'silent';
    store.dispatch(messageDraftChanged({ key: 'chat-1', text: 'secret draft' }));
    store.dispatch(messageQueued(buildOutboxMessage('secret message')));
    await flushStore();

    await signOutAndFlush();

    expect(device.keychain.size).toBe(0);
    expect((await readStoredText()) + JSON.stringify(store.getState())).not.toMatch(/secret|yalini/i);
  });

  test('removes cached images and temporary files', async () => {
    device.fileUris.add(SELFIE_URI);

    await signOutAndFlush();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect([...device.fileUris]).toEqual([]);
  });

  test('closes the socket and stops pushes', async () => {
    await signOutAndFlush();

    expect(socketServer.listOpenConnections()).toEqual([]);
    expect(unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  test('keeps only the theme and the language of the preferences', async () => {
    store.dispatch(preferencesChanged({ theme: 'dark', locale: 'ta', acknowledgedRevealNotice: 'shielded' }));

    await signOutAndFlush();

    expect(store.getState().preferences).toEqual({ theme: 'dark', locale: 'ta' });
  });

  test('discards a response that arrives afterwards', async () => {
    const respond = fakeApi.defer('GET /me');
    void store.dispatch(refetchMe());
    await flushStore();
    await signOutAndFlush();

    respond(buildMe());
    await flushStore();

    expect(selectMe(store.getState())).toBeUndefined();
  });
});

test('a slow read of the account does not undo a confirmed privacy change', async () => {
  await arrangeSession({ privacy: buildPrivacy({ paused: true }) });
  const { store } = await startStore();
  const respond = fakeApi.defer('GET /me');
  void store.dispatch(api.endpoints.getMe.initiate());
  void store.dispatch(api.endpoints.updatePrivacy.initiate({ privacyUpdate: { paused: false } }));
  await flushStore();
  fakeApi.respond('GET /me', buildMe());

  respond(buildMe({ privacy: buildPrivacy({ paused: true }) }));
  await flushStore();

  expect(selectMe(store.getState())?.privacy.paused).toBe(false);
});

test('a code sent to another address abandons the sign-up in progress', async () => {
  const { store } = await startStore();
  store.dispatch(signUpStarted('sign-up-token'));

  store.dispatch(codeSent({ identifier: 'arul@example.com', kind: 'email', sentAtMs: Date.now() }));

  expect(store.getState().auth.signUp).toBeUndefined();
});
