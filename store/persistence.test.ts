import AsyncStorage from '@react-native-async-storage/async-storage';

import { LIMITS } from '@/constants/schema.generated';
import {
  buildLike,
  buildMemberDetail,
  buildMemberSummary,
  buildMessage,
  buildMessageRequest,
  buildPage,
  buildPhoto,
  buildProfile,
} from '@/test/fixtures';
import { fakeApi } from '@/test/network';
import { arrangeConversation, arrangeSession, readStoredText } from '@/test/scenarios';
import { flushStore, startStore } from '@/test/startStore';

import { socketEventReceived } from './actions';
import { api } from './api';
import type { MessagePage } from './api/generated';
import { listItems } from './api/lists';
import type { AppInstance } from './createStore';

let store: AppInstance['store'];

async function restartStore() {
  await flushStore();
  ({ store } = await startStore());
}

function listCachedHistories() {
  return api.util.selectCachedArgsForQuery(store.getState(), 'messages');
}

async function loadHistory(conversationId: string, page: MessagePage = buildPage(buildMessage())) {
  fakeApi.respond(`GET /conversations/${conversationId}/messages`, page);
  void store.dispatch(api.endpoints.messages.initiate(conversationId));
  await flushStore();
}

beforeEach(async () => {
  await arrangeSession();
  ({ store } = await startStore());
});

test('only the 20 most recently loaded conversations are kept', async () => {
  for (let index = 0; index <= 20; index += 1) await loadHistory(`chat-${index}`);

  await restartStore();

  expect(listCachedHistories()).toHaveLength(20);
  expect(listCachedHistories()).not.toContain('chat-0');
});

test('only the first page of a list is kept', async () => {
  await loadHistory('chat-1', { items: [buildMessage({ body: 'Newest' })], nextCursor: 'older' });
  fakeApi.respond(
    'GET /conversations/chat-1/messages?cursor=older',
    buildPage(buildMessage({ body: 'Oldest' })),
  );
  void store.dispatch(api.endpoints.messages.initiate('chat-1', { direction: 'forward' }));

  await restartStore();

  expect(listItems(api.endpoints.messages.select('chat-1')(store.getState()).data)).toMatchObject([
    { body: 'Newest' },
  ]);
});

test('the longest Tamil messages stay under the 2 MB that Android can read back', async () => {
  const items = Array.from({ length: 50 }, () => buildMessage({ body: 'க'.repeat(LIMITS.MessageBody.max) }));

  for (let index = 0; index < 10; index += 1) await loadHistory(`chat-${index}`, { items });

  expect(Buffer.byteLength(await readStoredText())).toBeLessThan(2_000_000);
});

test('the cache of another account is not loaded', async () => {
  await loadHistory('chat-1');
  await arrangeSession({ id: 'arul' });

  await restartStore();

  expect(listCachedHistories()).toEqual([]);
});

test('a damaged cache is ignored, and the session is kept', async () => {
  await AsyncStorage.setItem('kurinji.cache', '{"userId":"yal');

  ({ store } = await startStore());

  expect(store.getState().auth.userId).toBe('yalini');
});

test('the hide list is never written to the phone', async () => {
  fakeApi.respond('GET /me/viewer-denylist', buildPage({ id: 'entry-1', label: 'Chitra' }));

  void store.dispatch(api.endpoints.denylist.initiate());
  await flushStore();

  expect(JSON.stringify(store.getState())).toContain('Chitra');
  expect(await readStoredText()).not.toContain('Chitra');
});

describe('a member who can no longer be seen', () => {
  const member = buildMemberSummary({ photo: buildPhoto() });

  beforeEach(async () => {
    fakeApi.respond('GET /discover', buildPage(buildProfile()));
    fakeApi.respond('GET /members/kavin', buildMemberDetail());
    void store.dispatch(api.endpoints.discover.initiate({}));
    void store.dispatch(api.endpoints.findMember.initiate('kavin'));
    await flushStore();
  });

  test('is dropped when the server answers 404', async () => {
    fakeApi.refuse('GET /members/kavin', 'not_found');

    void store.dispatch(api.endpoints.findMember.initiate('kavin', { forceRefetch: true }));
    await flushStore();

    expect(await readStoredText()).not.toContain('Kavin');
  });

  test('is dropped from every list, even when no list can be fetched again', async () => {
    arrangeConversation({ member });
    fakeApi.respond('GET /likes', buildPage(buildLike({ member })));
    fakeApi.respond('GET /message-requests', buildPage({ ...buildMessageRequest(), member }));
    void store.dispatch(api.endpoints.conversations.initiate('started'));
    void store.dispatch(api.endpoints.receivedLikes.initiate());
    void store.dispatch(api.endpoints.messageRequests.initiate());
    await flushStore();
    fakeApi.isReachable = false;

    store.dispatch(socketEventReceived({ type: 'member.removed', userId: 'kavin' }));
    await flushStore();

    expect(await readStoredText()).not.toContain('photo-1');
  });
});
