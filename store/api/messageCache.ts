import { api } from '.';
import { messageDequeued } from '../slices/outbox';
import type { AppThunk } from '../types';
import type { Message, ReadEvent } from './generated';
import { listItems, type Pages, removeItems } from './lists';

function insertMessage(data: Pages<Message>, message: Message): void {
  const newestItems = data.pages[0]?.items;
  if (!newestItems || newestItems.some(({ id }) => id === message.id)) return;
  const index = newestItems.findIndex(({ sequence }) => sequence < message.sequence);
  newestItems.splice(index < 0 ? newestItems.length : index, 0, message);
}

function updateHistory(conversationId: string, update: (data: Pages<Message>) => void): AppThunk {
  return (dispatch) => {
    const applyUpdate = (): unknown => dispatch(api.util.updateQueryData('messages', conversationId, update));
    applyUpdate();
    // A response that is already in flight may predate the event, and would overwrite it.
    void dispatch(api.util.getRunningQueryThunk('messages', conversationId))?.then(applyUpdate);
  };
}

function updateConversationList(message: Message): AppThunk {
  return (dispatch) => {
    let isListed = false;
    dispatch(
      api.util.updateQueryData('conversations', 'started', (data) => {
        const conversation = listItems(data).find(
          ({ id, member }) => id === message.conversationId && member,
        );
        isListed = conversation !== undefined;
        if (!conversation || message.sequence <= (conversation.lastMessage?.sequence ?? 0)) return;
        conversation.lastMessage = message;
        if (!message.isOwn) conversation.unreadCount += 1;
        removeItems(data, ({ id }) => id === conversation.id);
        data.pages[0]?.items.unshift(conversation);
      }),
    );
    // A response that is already in flight may predate the message, and would overwrite it.
    const isFetching = dispatch(api.util.getRunningQueryThunk('conversations', 'started')) !== undefined;
    // A first message changes who may write, also when the list was fetched just after it.
    if (!isListed || isFetching || message.sequence === 1)
      dispatch(
        api.util.invalidateTags(['ConversationList', { type: 'Conversation', id: message.conversationId }]),
      );
  };
}

/** Adds a delivered message to the cache. Applying the same message twice changes nothing. */
export function cacheMessage(message: Message): AppThunk {
  return (dispatch) => {
    dispatch(updateHistory(message.conversationId, (data) => insertMessage(data, message)));
    dispatch(updateConversationList(message));
    dispatch(message.clientId ? messageDequeued(message.clientId) : api.util.invalidateTags(['Counts']));
  };
}

export function cacheReadReceipt({ conversationId, sequence, readAt }: ReadEvent): AppThunk {
  return updateHistory(conversationId, (data) => {
    for (const message of data.pages[0]?.items ?? []) {
      if (message.isOwn && message.sequence <= sequence) message.readAt ??= readAt;
    }
  });
}

/** Tells the server that the member has read up to `sequence`. Offline it does nothing, and is repeated after the sync. */
export function markConversationRead(conversationId: string, sequence: number): AppThunk {
  return (dispatch, _getState, { socket }) => {
    if (!socket.sendEvent({ type: 'read', conversationId, sequence })) return;
    dispatch(
      api.util.updateQueryData('conversations', 'started', (data) => {
        const conversation = listItems(data).find(({ id }) => id === conversationId);
        if (conversation) conversation.unreadCount = 0;
      }),
    );
  };
}

/** Keeps only the newest page of a closed conversation, so that reopening it refetches one page. */
export function trimHistory(conversationId: string): AppThunk {
  return updateHistory(conversationId, (data) => {
    data.pages.splice(1);
    data.pageParams.splice(1);
  });
}
