import { clearImageCaches } from '@/services/images';

import { api } from '.';
import type { AppThunk } from '../types';
import type { Conversation, MemberSummary, PresenceEvent } from './generated';
import { listItems, type Pages, removeItems } from './lists';

function updateConversationsWith(userId: string, update: (conversation: Conversation) => void): AppThunk {
  const updateIfMatching = (conversation: Conversation): void => {
    if (conversation.member?.userId === userId) update(conversation);
  };
  return (dispatch, getState) => {
    for (const section of api.util.selectCachedArgsForQuery(getState(), 'conversations')) {
      dispatch(
        api.util.updateQueryData('conversations', section, (data) =>
          listItems(data).forEach(updateIfMatching),
        ),
      );
    }
    for (const argument of api.util.selectCachedArgsForQuery(getState(), 'getConversation')) {
      dispatch(api.util.updateQueryData('getConversation', argument, updateIfMatching));
    }
  };
}

export function cachePresence({ userId, presence }: PresenceEvent): AppThunk {
  return (dispatch) => {
    dispatch(updateConversationsWith(userId, (conversation) => (conversation.presence = presence)));
    dispatch(api.util.updateQueryData('findMember', userId, (member) => member && { ...member, presence }));
  };
}

/** Drops a member's profile and images at once, without waiting for a refetch that could fail. */
export function evictMember(userId: string): AppThunk {
  const removeEntries = (data: Pages<{ member?: MemberSummary }>): void =>
    removeItems(data, ({ member }) => member?.userId === userId);
  return (dispatch, getState) => {
    dispatch(api.util.updateQueryData('findMember', userId, () => null));
    dispatch(api.util.updateQueryData('receivedLikes', undefined, removeEntries));
    dispatch(api.util.updateQueryData('messageRequests', undefined, removeEntries));
    for (const filters of api.util.selectCachedArgsForQuery(getState(), 'discover')) {
      dispatch(
        api.util.updateQueryData('discover', filters, (data) =>
          removeItems(data, (profile) => profile.userId === userId),
        ),
      );
    }
    dispatch(
      updateConversationsWith(
        userId,
        (conversation) => (conversation.member = conversation.presence = undefined),
      ),
    );
    dispatch(
      api.util.invalidateTags(['ConversationList', 'MessageRequests', 'Likes', 'PhotoAccess', 'Counts']),
    );
    void clearImageCaches();
  };
}
