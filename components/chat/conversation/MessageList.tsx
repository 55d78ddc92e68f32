import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/common/QueryFallback';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { useRefetchOnSync, useSyncCount } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { Conversation } from '@/store/api/generated';
import { listItems } from '@/store/api/lists';
import { markConversationRead, trimHistory } from '@/store/api/messageCache';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { MatchIntroduction } from './MatchIntroduction';
import { MessageItem } from './MessageItem';
import { buildMessageRows, type MessageRow } from './messageRows';
import { MessagesSkeleton } from './MessagesSkeleton';

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const dispatch = useAppDispatch();
  const { id, member, lastMessage } = conversation;
  const query = api.useMessagesInfiniteQuery(id);
  useRefetchOnSync(query.refetch);
  useEffect(() => () => dispatch(trimHistory(id)), [dispatch, id]);

  const history = listItems(query.data);
  const outbox = useAppSelector((state) => state.outbox);
  const unsent = outbox.filter(({ conversationId }) => conversationId === id);
  const rows = buildMessageRows(history, unsent);

  // The list follows new messages only from near its end.
  const list = useRef<FlashListRef<MessageRow>>(null);
  const lastUnsentId = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (lastUnsentId) list.current?.scrollToEnd();
  }, [lastUnsentId]);

  const lastIncomingSequence = history.find(({ isOwn }) => !isOwn)?.sequence;
  const isFocused = useIsFocused();
  const syncCount = useSyncCount();
  useEffect(() => {
    if (isFocused && lastIncomingSequence) dispatch(markConversationRead(id, lastIncomingSequence));
  }, [dispatch, id, isFocused, lastIncomingSequence, syncCount]);

  if (rows.length === 0) {
    const isHistoryMissing = !query.data && lastMessage !== undefined;
    return (
      <ScreenBody>
        {isHistoryMissing ? (
          <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
        ) : (
          member && <MatchIntroduction member={member} />
        )}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <MessageItem {...item} />}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 }}
      onStartReached={() => query.hasNextPage && void query.fetchNextPage()}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 10 },
});
