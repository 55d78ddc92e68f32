import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { StatusBanners } from '@/components/plans/StatusBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stacks';
import { useMe } from '@/context/MeContext';
import { useCounts } from '@/hooks/useCounts';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { api } from '@/store/api';
import type { Conversation, MessageRequest } from '@/store/api/generated';
import { listItems } from '@/store/api/lists';
import { formatCount } from '@/utils/format';

import { ConversationCard } from './ConversationCard';
import { MessageRequestCard } from './MessageRequestCard';
import { NewMatches } from './NewMatches';

const COLLAPSED_REQUEST_COUNT = 3;

type ChatsRow =
  Conversation | MessageRequest | { id: 'newMatches' | 'requests' | 'moreRequests' | 'conversations' };

function getRowType(row: ChatsRow): string {
  if ('firstText' in row) return 'request';
  return 'contactAction' in row ? 'conversation' : row.id;
}

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { messageRequestCount } = useCounts();
  const isPaused = useMe().privacy.paused;
  const [areRequestsExpanded, setAreRequestsExpanded] = useState(false);
  const matchesQuery = api.useConversationsInfiniteQuery('new_matches');
  const requestsQuery = api.useMessageRequestsInfiniteQuery();
  const conversationsQuery = api.useConversationsInfiniteQuery('started');
  const refetch = (): Promise<unknown> =>
    Promise.all([matchesQuery.refetch(), requestsQuery.refetch(), conversationsQuery.refetch()]);
  useRefetchOnFocus(refetch);

  const matches = listItems(matchesQuery.data);
  const requests = listItems(requestsQuery.data);
  const conversations = listItems(conversationsQuery.data);
  const shownRequests = areRequestsExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);

  const rows: ChatsRow[] = [];
  if (matches.length > 0) rows.push({ id: 'newMatches' });
  if (requests.length > 0) rows.push({ id: 'requests' }, ...shownRequests);
  if (shownRequests.length < requests.length || requestsQuery.hasNextPage) rows.push({ id: 'moreRequests' });
  if (conversations.length > 0) rows.push({ id: 'conversations' }, ...conversations);

  const showMoreRequests = (): void =>
    areRequestsExpanded ? void requestsQuery.fetchNextPage() : setAreRequestsExpanded(true);

  const renderRow = (row: ChatsRow, index: number): ReactElement => {
    if ('firstText' in row) return <MessageRequestCard key={row.id} request={row} />;
    if ('contactAction' in row) return <ConversationCard conversation={row} />;
    if (row.id === 'moreRequests')
      return <Button variant="tertiary" label={t('common.showMore')} onPress={showMoreRequests} />;
    return (
      <Column gap={10} style={[styles.section, index > 0 && styles.laterSection]}>
        <SectionLabel
          text={t(`chat.sections.${row.id}`, {
            total: formatCount(Math.max(messageRequestCount, requests.length)),
          })}
          style={styles.label}
        />
        {row.id === 'newMatches' && (
          <NewMatches
            matches={matches}
            onEndReached={() => matchesQuery.hasNextPage && void matchesQuery.fetchNextPage()}
          />
        )}
      </Column>
    );
  };

  return (
    <Screen isTab>
      <TabHeader title={t('shell.tabs.chats')} />
      <StatusBanners />
      {isPaused && (
        <Banner
          icon="pause"
          color="accentText"
          text={t('chat.paused')}
          onPress={() => router.navigate('/privacy')}
        />
      )}
      <PagedList
        query={{ ...conversationsQuery, refetch }}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={getRowType}
        renderItem={({ item, index }) => renderRow(item, index)}
        empty={
          <EmptyState kolam="square" title={t('chat.empty.title')} description={t('chat.empty.description')}>
            <Button label={t('chat.empty.action')} onPress={() => router.navigate('/discover')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: 8 },
  laterSection: { paddingTop: 14 },
  label: { marginHorizontal: 4 },
});
