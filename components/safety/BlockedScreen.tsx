import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { RemovableEntry } from '@/components/common/RemovableEntry';
import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';
import { formatDate } from '@/utils/dates';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = useConfirmedAction();
  const query = api.useBlocksInfiniteQuery();
  useRefetchOnSync(query.refetch);
  const [unblockMember] = api.useUnblockMemberMutation();

  const confirmUnblock = (blockId: string): void =>
    confirmAndRun(
      {
        icon: 'person-add-outline',
        title: t('safety.unblock.title'),
        description: t('safety.unblock.description'),
        confirmLabel: t('safety.unblock.label'),
      },
      () => unblockMember({ blockId }).unwrap(),
      t('safety.unblock.done'),
    );
  return (
    <Screen>
      <Header title={t('safety.blocked.title')} />
      <OfflineBanner />
      <PagedList
        query={query}
        data={listItems(query.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RemovableEntry
            title={item.displayName ?? t('common.hiddenMember')}
            description={formatDate(t, item.createdAt)}
            actionLabel={t('safety.unblock.label')}
            onRemove={() => confirmUnblock(item.id)}
          />
        )}
        empty={
          <EmptyState
            kolam="square"
            title={t('safety.blocked.emptyTitle')}
            description={t('safety.blocked.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
