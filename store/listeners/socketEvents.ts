import { memberRemoved, socketEventReceived } from '../actions';
import { api } from '../api';
import type { Resource, ServerEvent } from '../api/generated';
import { cachePresence, evictMember } from '../api/memberCache';
import { cacheMessage, cacheReadReceipt } from '../api/messageCache';
import { syncRequested } from '../slices/connection';
import { matchCreated } from '../slices/matches';
import type { AppDispatch, StartListening } from '../types';

const { invalidateTags } = api.util;

const TAGS_BY_RESOURCE: Record<Resource, Parameters<typeof invalidateTags>[0]> = {
  me: ['Me', 'Verification'],
  likes: ['Likes', 'Counts'],
  // This follows every read. The list is already up to date on the device that did the reading.
  conversations: ['Counts'],
  message_requests: ['MessageRequests', 'Counts'],
  photo_access: ['PhotoAccess', 'Counts'],
};

function applyEvent(event: ServerEvent, dispatch: AppDispatch): unknown {
  switch (event.type) {
    case 'message.new':
      return dispatch(cacheMessage(event.message));
    case 'read':
      return dispatch(cacheReadReceipt(event));
    case 'presence':
      return dispatch(cachePresence(event));
    case 'match.created':
      dispatch(invalidateTags([{ type: 'Member', id: event.userId }]));
      return dispatch(matchCreated(event.conversationId));
    case 'member.changed':
      return dispatch(invalidateTags([{ type: 'Member', id: event.userId }, 'ConversationList']));
    case 'member.removed':
      return dispatch(memberRemoved(event.userId));
    case 'resource.changed':
      return dispatch(invalidateTags(TAGS_BY_RESOURCE[event.resource]));
    case 'pong':
      return event.hasMissedMessages && dispatch(syncRequested());
    default:
      // The outbox handles the replies to its own sends.
      return undefined;
  }
}

export function addSocketEventListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload }, { dispatch }) => void applyEvent(payload, dispatch),
  });
  startListening({
    actionCreator: memberRemoved,
    effect: ({ payload }, { dispatch }) => dispatch(evictMember(payload)),
  });
  startListening({
    actionCreator: matchCreated,
    effect: (_action, { dispatch }) =>
      void dispatch(invalidateTags(['ConversationList', 'MessageRequests', 'Likes', 'Counts'])),
  });
}
