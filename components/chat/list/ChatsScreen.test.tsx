import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import {
  buildConversation,
  buildCounts,
  buildMessage,
  buildMessageRequest,
  buildPage,
  buildPrivacy,
} from '@/test/fixtures';
import { performAction, pressButton, pullToRefresh, receiveEvents } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

beforeEach(() => arrangeSession());

test('with no conversations, it says where matches will appear', async () => {
  await renderApp('/chats');

  expect(screen.getByText('Your matches will appear here')).toBeOnTheScreen();
});

test('a new message updates the preview and the count on the tab', async () => {
  arrangeConversation({}, [buildMessage()]);
  await renderApp('/chats');
  fakeApi.respond('GET /me/counts', buildCounts({ unreadConversationCount: 1 }));

  await receiveEvents({ type: 'message.new', message: buildMessage({ sequence: 2 }) });

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chats, 1 new' })).toBeOnTheScreen();
});

test('a list that was requested before a new message does not hide it', async () => {
  const message = buildMessage({ sequence: 2 });
  arrangeConversation({}, [buildMessage()]);
  await renderApp('/chats');
  const respondWithList = fakeApi.defer('GET /conversations?section=started');
  await pullToRefresh();
  arrangeConversation({}, [message]);
  await receiveEvents({ type: 'message.new', message });

  await performAction(() => respondWithList(buildPage(buildConversation({ lastMessage: buildMessage() }))));

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

describe('a message request', () => {
  const ACCEPT_ROUTE = 'PUT /message-requests/request-1/acceptance';

  beforeEach(() => {
    fakeApi.respond('GET /message-requests', buildPage(buildMessageRequest()));
    fakeApi.handle(ACCEPT_ROUTE, () => {
      arrangeConversation({ isMatch: false }, [buildMessage()]);
      return { conversationId: 'chat-1' };
    });
  });

  test('opens the conversation when it is accepted', async () => {
    await renderApp('/chats');

    await pressButton('Accept');

    expect(getPathname()).toBe('/conversations/chat-1');
  });

  test('is declined after a confirmation', async () => {
    fakeApi.handle('DELETE /message-requests/request-1', () =>
      fakeApi.respond('GET /message-requests', buildPage()),
    );
    await renderApp('/chats');
    await pressButton('Decline');

    await pressButton('Decline');

    expect(screen.getByText(en.chat.empty.title)).toBeOnTheScreen();
  });

  test('is not accepted by a shielded member until they know what that reveals', async () => {
    await arrangeSession({ privacy: buildPrivacy({ geoShield: 'city' }) });
    await renderApp('/chats');

    await pressButton('Accept');

    expect(screen.getByText(en.privacy.reveal.replyDescription)).toBeOnTheScreen();
    expect(fakeApi.listRequests(ACCEPT_ROUTE)).toEqual([]);
  });
});
