import { api } from '.';
import type { RootState } from '../types';
import type { Conversation, Me, MemberProfile, ReceivedLike } from './generated';
import { listItems } from './lists';

const selectMeQuery = api.endpoints.getMe.select();

export function selectMe(state: RootState): Me | undefined {
  return selectMeQuery(state).data;
}

/** Finds a profile in Discover's pages, so that its screen opens at once and offline. */
export function selectListedProfile(state: RootState, userId: string): MemberProfile | undefined {
  const { data } = api.endpoints.discover.select(state.discover.filters)(state);
  return listItems(data).find((profile) => profile.userId === userId);
}

export function selectListedLike(state: RootState, likeId: string): ReceivedLike | undefined {
  return listItems(api.endpoints.receivedLikes.select()(state).data).find(({ id }) => id === likeId);
}

export function selectListedConversation(state: RootState, conversationId: string): Conversation | undefined {
  return api.util
    .selectCachedArgsForQuery(state, 'conversations')
    .flatMap((section) => listItems(api.endpoints.conversations.select(section)(state).data))
    .find(({ id }) => id === conversationId);
}

export function selectHasWritten(state: RootState, conversationId: string): boolean {
  const pages = api.endpoints.messages.select(conversationId)(state).data?.pages ?? [];
  return (
    pages.some(({ items }) => items.some(({ isOwn }) => isOwn)) ||
    state.outbox.some((message) => message.conversationId === conversationId)
  );
}
