import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { en } from '@/locales/en';
import { device } from '@/test/device';
import { buildMessage } from '@/test/fixtures';
import { changeAppState, performAction, pressButton, pressControl } from '@/test/interactions';
import { socketServer } from '@/test/network';
import { renderApp, restartApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

function answerPrompt(isOwner: boolean) {
  return performAction(() => device.answerUnlockPrompt?.(isOwner));
}

function isCovered() {
  return screen.queryByTestId('privacy-cover') !== null;
}

beforeEach(() => arrangeSession());

test.each(['inactive', 'background'] as const)('the app is covered while it is %s', async (state) => {
  await renderApp();

  await changeAppState(state);

  expect(isCovered()).toBe(true);
});

test('app lock cannot be turned on without a screen lock', async () => {
  device.hasScreenLock = false;
  await renderApp('/privacy');

  await pressControl('switch', 'App lock');

  expect(screen.getByText(en.privacy.appLock.unavailable)).toBeOnTheScreen();
});

test.each([true, false])('turning app lock on follows the answer of the system (%s)', async (isOwner) => {
  await renderApp('/privacy');
  await pressControl('switch', 'App lock');
  await answerPrompt(isOwner);

  await restartApp();

  expect(isCovered()).toBe(isOwner);
});

describe('with app lock on', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem(
      'kurinji.preferences',
      JSON.stringify({ theme: 'system', isAppLockEnabled: true }),
    );
    arrangeConversation({}, [buildMessage()]);
    await renderApp('/conversations/chat-1');
  });

  test('a failed unlock hides the content, from screen readers too', async () => {
    await answerPrompt(false);

    expect(isCovered()).toBe(true);
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  test('Unlock asks again, and opens the app', async () => {
    await answerPrompt(false);

    await pressButton('Unlock');
    await answerPrompt(true);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('a locked app neither shows the member as online nor reads their messages', async () => {
    await answerPrompt(false);

    expect(socketServer.connections).toHaveLength(0);
  });

  test('the socket opens once the app is unlocked', async () => {
    await answerPrompt(true);

    expect(socketServer.listOpenConnections()).toHaveLength(1);
  });

  test.each([
    ['background', true],
    ['inactive', false],
  ] as const)('after being %s, it is locked again: %s', async (state, expected) => {
    await answerPrompt(true);

    await changeAppState(state);
    await changeAppState('active');

    expect(isCovered()).toBe(expected);
  });

  test('a phone whose screen lock was removed does not shut the member out', async () => {
    device.hasScreenLock = false;

    await restartApp();

    expect(isCovered()).toBe(false);
  });

  // Up to Android 10, the passcode screen is another activity, which sends the app to the background.
  test('an unlock that is reported before the app is active again counts', async () => {
    await changeAppState('background');

    await answerPrompt(true);
    await changeAppState('active');

    expect(isCovered()).toBe(false);
  });

  test('returning from the passcode screen opens no second prompt', async () => {
    await changeAppState('background');

    await changeAppState('active');

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });
});
