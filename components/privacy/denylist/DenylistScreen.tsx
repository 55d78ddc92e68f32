import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { RemovableEntry } from '@/components/common/RemovableEntry';
import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';

import { DenylistActions } from './DenylistActions';

export function DenylistScreen(): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = useConfirmedAction();
  const query = api.useDenylistInfiniteQuery();
  useRefetchOnSync(query.refetch);
  const [removeDenylistEntry] = api.useRemoveDenylistEntryMutation();

  const confirmRemoval = (entryId: string): void =>
    confirmAndRun(
      {
        icon: 'eye-outline',
        title: t('privacy.denylist.removeTitle'),
        description: t('privacy.denylist.removeDescription'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      () => removeDenylistEntry({ entryId }).unwrap(),
      t('privacy.denylist.removed'),
    );
  return (
    <Screen>
      <Header title={t('privacy.denylist.title')} />
      <OfflineBanner />
      <PagedList
        query={query}
        data={listItems(query.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RemovableEntry
            title={item.label}
            actionLabel={t('common.remove')}
            onRemove={() => confirmRemoval(item.id)}
          />
        )}
        ListHeaderComponent={<DenylistActions />}
        empty={<Note text={t('privacy.denylist.empty')} />}
      />
    </Screen>
  );
}
