import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStorage } from '@/services/tokenStorage';
import type { AccountUpdate, Conversation, Me, Message, PrivacyUpdate } from '@/store/api/generated';

import { buildConversation, buildMe, buildMemberDetail, buildPage, buildTokens } from './fixtures';
import { fakeApi, socketServer } from './network';

/** Leaves on the phone what an earlier sign-in would have, and serves the account. */
export async function arrangeSession(overrides?: Partial<Me>): Promise<void> {
  const me = buildMe(overrides);
  fakeApi.respond('GET /me', me);
  fakeApi.handle<AccountUpdate>('PATCH /me', ({ body }) => Object.assign(me, body));
  fakeApi.handle<PrivacyUpdate>('PATCH /me/privacy', ({ body }) =>
    Object.assign(me, { privacy: { ...me.privacy, ...body } }),
  );

  const tokens = buildTokens({ userId: me.id });
  await tokenStorage.write(
    JSON.stringify({ ...tokens, expiresAtMs: Date.now() + tokens.expiresInSeconds * 1000 }),
  );
  await AsyncStorage.setItem('kurinji.auth', JSON.stringify({ userId: me.id }));
}

/** Serves the conversation with Kavin. Its history is whatever the socket server has stored. */
export function arrangeConversation(overrides?: Partial<Conversation>, messages: Message[] = []): void {
  const conversation = buildConversation({ lastMessage: messages.at(-1), ...overrides });
  socketServer.messages.push(...messages);
  fakeApi.respond('GET /conversations?section=started', buildPage(conversation));
  fakeApi.respond('GET /conversations/chat-1', conversation);
  fakeApi.handle('GET /conversations/chat-1/messages', () => ({
    items: [...socketServer.messages].reverse(),
  }));
  fakeApi.respond('GET /members/kavin', buildMemberDetail({ isMatched: true, conversationId: 'chat-1' }));
}

/** Returns everything that the app has written to AsyncStorage, as one text. */
export async function readStoredText(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join('\n');
}
