import { screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { en } from '@/locales/en';
import type { Role } from '@/store/api/generated';
import { device } from '@/test/device';
import { buildLike, buildMessage, buildPage, buildProfile } from '@/test/fixtures';
import {
  changeAppState,
  changeNetwork,
  openScreen,
  performAction,
  pressButton,
  pressButtonTwice,
  pressControl,
  receiveEvents,
} from '@/test/interactions';
import { fakeApi, socketServer } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

beforeEach(() => arrangeSession());

describe('a cold start with no network', () => {
  beforeEach(async () => {
    arrangeConversation({}, [buildMessage(), buildMessage({ sequence: 2 })]);
    fakeApi.respond('GET /discover', buildPage(buildProfile({ userId: 'arul', displayName: 'Arul' })));
    fakeApi.respond('GET /likes', buildPage(buildLike()));
    await renderApp();
    await openScreen('/conversations/chat-1');
    await changeNetwork('offline');
    await restartApp();
  });

  test.each([
    ['Discover', 'Arul'],
    ['Likes', 'Marriage'],
    ['Chats', 'Message 2'],
    ['Profile', 'Yalini'],
  ])('shows the cached %s under a banner', async (tab, expected) => {
    await pressControl('tab', tab);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(en.common.offline)).toBeOnTheScreen();
  });

  test('is read-only', () => {
    for (const name of ['Like: Arul', 'Pass: Arul', 'Filters'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('shows a cached conversation with its composer', async () => {
    await openScreen('/conversations/chat-1');

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toBeEnabled();
  });

  test('loads fresh data when the network returns', async () => {
    fakeApi.respond('GET /discover', buildPage(buildProfile()));

    await changeNetwork('online');

    expect(screen.getByRole('button', { name: 'Like: Kavin' })).toBeEnabled();
    expect(screen.queryByText(en.common.offline)).toBeNull();
  });
});

test('with no network and nothing cached, Retry opens the app', async () => {
  fakeApi.isReachable = false;
  await renderApp();
  fakeApi.isReachable = true;

  await pressButton('Retry');

  expect(getPathname()).toBe('/discover');
});

test('the socket is closed in the background, so that the server sends pushes', async () => {
  await renderApp();

  await changeAppState('background');

  expect(socketServer.connections).toHaveLength(1);
  expect(socketServer.listOpenConnections()).toEqual([]);
});

test('a revoked session closes an open sheet and returns to Welcome', async () => {
  await renderApp();
  await pressButton('Filters');
  fakeApi.refusedAccessTokens.add('access-1');
  fakeApi.refuse('POST /auth/refresh', 'unauthorized');

  await performAction(() => socketServer.closeConnections());

  expect(screen.getByRole('button', { name: 'Sign in or join' })).toBeOnTheScreen();
});

test.each<Role>(['member', 'reviewer'])('screenshots are blocked for a %s', async (role) => {
  await arrangeSession({ role });
  fakeApi.respond('GET /staff/verifications', buildPage());

  await renderApp();

  expect(device.isScreenCaptureBlocked).toBe(true);
});

test('a screen that throws offers a restart', async () => {
  const reloadApp = jest.fn();
  Object.assign(globalThis.expo, { reloadAppAsync: reloadApp });
  jest.mocked(console.error).mockImplementationOnce(jest.fn());
  fakeApi.respond('GET /discover', buildPage({ userId: 'profile-without-fields' }));
  await renderApp();
  jest.mocked(console.error).mockClear();

  await pressButton('Restart');

  expect(reloadApp).toHaveBeenCalled();
});

describe('push permission', () => {
  async function receiveFirstMatch() {
    arrangeConversation();
    await receiveEvents({ type: 'match.created', userId: 'kavin', conversationId: 'chat-1' });
  }

  beforeEach(() => renderApp());

  test('is not asked for before the first match', () => {
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is asked for after the first match, and the token is registered', async () => {
    await receiveFirstMatch();

    expect(fakeApi.listBodies('PUT /me/push-token')).toEqual([{ token: `${Platform.OS}:device-token` }]);
  });

  test('is not asked for again after a denial', async () => {
    device.permissions.notifications = 'denied';
    await receiveFirstMatch();

    await restartApp();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(fakeApi.listRequests('PUT /me/push-token')).toEqual([]);
  });
});

test('a double tap opens a screen once', async () => {
  await renderApp('/profile');
  await pressButtonTwice(/^Account/);

  await pressButton('Back');

  expect(getPathname()).toBe('/profile');
});
