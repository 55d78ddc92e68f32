import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { en } from '@/locales/en';
import { PING_INTERVAL_MS } from '@/services/ChatSocket';
import type { ServerEvent } from '@/store/api/generated';
import { buildMessage, buildPage } from '@/test/fixtures';
import {
  advanceTime,
  changeAppState,
  changeNetwork,
  pressButton,
  receiveEvents,
  typeText,
} from '@/test/interactions';
import { fakeApi, socketServer } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

const PATH = '/conversations/chat-1';

async function sendMessage(text: string) {
  await typeText('Your message', text);
  await pressButton('Send');
}

beforeEach(() => arrangeSession());

describe('an open conversation', () => {
  beforeEach(async () => {
    arrangeConversation({}, [buildMessage()]);
    await renderApp(PATH);
  });

  test('acceptance: an offline send shows "Sending…", and is delivered once after reconnecting', async () => {
    await changeNetwork('offline');
    await sendMessage('வணக்கம்');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await changeNetwork('online');

    expect(socketServer.receivedEvents.filter(({ type }) => type === 'message.send')).toMatchObject([
      { body: 'வணக்கம்' },
    ]);
    expect(screen.getAllByText('வணக்கம்')).toHaveLength(1);
    expect(screen.getByText(/^Sent ·/)).toBeOnTheScreen();
  });

  test('a message of invisible characters cannot be sent', async () => {
    await typeText('Your message', ' \u200B\n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an over-long message is trimmed before a whole Tamil letter, with a warning', async () => {
    await sendMessage(`${'a'.repeat(1999)}கி`);

    expect(socketServer.messages.at(-1)?.body).toBe('a'.repeat(1999));
    expect(screen.getByText('Your message was trimmed to 2000 characters.')).toBeOnTheScreen();
  });

  test('a refused message can be sent again', async () => {
    socketServer.refusalCode = 'contact_refused';
    await sendMessage('Hello');
    socketServer.refusalCode = undefined;

    await pressButton('Retry');

    expect(socketServer.listMessageBodies()).toEqual(['Message 1', 'Hello']);
  });

  test('a draft survives a restart', async () => {
    await typeText('Your message', 'Half a thought');

    await restartApp(PATH);

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a thought');
  });

  test('messages that arrive twice or out of order are shown once, in order', async () => {
    const events = [3, 2, 3].map((sequence): ServerEvent => ({
      type: 'message.new',
      message: buildMessage({ sequence }),
    }));

    await receiveEvents(...events);

    expect(screen.UNSAFE_getByType(FlashList).props.data).toMatchObject(
      [1, 2, 3].map((sequence) => ({ body: `Message ${sequence}` })),
    );
  });

  test('a message that arrives is marked as read', async () => {
    await receiveEvents({ type: 'message.new', message: buildMessage({ sequence: 2 }) });

    expect(socketServer.receivedEvents).toContainEqual({
      type: 'read',
      conversationId: 'chat-1',
      sequence: 2,
    });
  });

  test('a read receipt changes the delivery state', async () => {
    await sendMessage('Hello');

    await receiveEvents({
      type: 'read',
      conversationId: 'chat-1',
      sequence: 2,
      readAt: new Date().toISOString(),
    });

    expect(screen.getByText(/^Read ·/)).toBeOnTheScreen();
  });

  test('a presence event shows the member as online', async () => {
    const presence = { isOnline: true, lastActiveAt: new Date().toISOString() };

    await receiveEvents({ type: 'presence', userId: 'kavin', presence });

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('a message missed in the background is fetched on return', async () => {
    await changeAppState('background');
    socketServer.messages.push(buildMessage({ sequence: 2 }));

    await changeAppState('active');

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  test('a message that an open socket missed is fetched after the next ping', async () => {
    socketServer.messages.push(buildMessage({ sequence: 2 }));
    socketServer.hasMissedMessages = true;

    await advanceTime(PING_INTERVAL_MS);

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  test('when the other member ends it, it stays readable, without a composer or cached images', async () => {
    await receiveEvents({ type: 'member.removed', userId: 'kavin' });

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).toBeNull();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test('Unmatch ends it after a confirmation', async () => {
    fakeApi.handle('DELETE /conversations/chat-1', () => arrangeConversation({ member: undefined }));
    await pressButton('More options');
    await pressButton('Unmatch');

    await pressButton('Unmatch');

    expect(screen.getByText(en.chat.ended.title)).toBeOnTheScreen();
  });
});

test('older messages are loaded near the top of the list', async () => {
  arrangeConversation();
  fakeApi.respond(`GET ${PATH}/messages`, { items: [buildMessage({ sequence: 2 })], nextCursor: 'older' });
  fakeApi.respond(`GET ${PATH}/messages?cursor=older`, buildPage(buildMessage()));

  await renderApp(PATH);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

describe('the first move', () => {
  test('acceptance: there is no input until the first mover has written', async () => {
    arrangeConversation({ contactAction: 'awaiting_first_move' });
    await renderApp(PATH);
    expect(screen.getByText('Waiting for them to say hello')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).toBeNull();
    arrangeConversation({}, [buildMessage()]);

    await receiveEvents({ type: 'message.new', message: buildMessage() });

    expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
  });

  test('the first mover can let the other start', async () => {
    arrangeConversation({ isFirstMover: true });
    fakeApi.respond(`DELETE ${PATH}/first-move`);
    await renderApp(PATH);

    await pressButton('Let them start');

    expect(screen.getByText('Kavin can write first now.')).toBeOnTheScreen();
  });

  test('a member whose own rule stops a match from writing is led to Privacy', async () => {
    arrangeConversation({ isRefusedByOwnRule: true });
    await renderApp(PATH);

    await pressButton(/Your privacy rule stops Kavin/);

    expect(getPathname()).toBe('/privacy');
  });
});
