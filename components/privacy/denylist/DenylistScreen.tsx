import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { RemovableEntry } from '@/components/common/RemovableEntry';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';

import { DenylistActions } from './DenylistActions';

export function DenylistScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useAction();
  const query = api.useDenylistInfiniteQuery();
  useRefetchOnSync(query.refetch);
  const [removeDenylistEntry] = api.useRemoveDenylistEntryMutation();

  const confirmRemoval = async (entryId: string): Promise<void> => {
    const question = {
      title: t('privacy.denylist.removeTitle'),
      description: t('privacy.denylist.removeDescription'),
      confirmLabel: t('common.remove'),
    };
    if (await confirm({ ...question, icon: 'eye-outline', isDestructive: true }))
      run(() => removeDenylistEntry({ entryId }).unwrap(), t('privacy.denylist.removed'));
  };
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
            onRemove={() => void confirmRemoval(item.id)}
          />
        )}
        ListHeaderComponent={<DenylistActions />}
        empty={<Note text={t('privacy.denylist.empty')} />}
      />
    </Screen>
  );
}
