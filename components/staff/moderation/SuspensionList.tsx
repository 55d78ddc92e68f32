import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { RemovableEntry } from '@/components/common/RemovableEntry';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/Stacks';
import { useAction } from '@/hooks/useAction';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';
import { formatDate } from '@/utils/dates';

export function SuspensionList(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useAction();
  const query = api.useSuspensionsInfiniteQuery();
  const [liftSuspension] = api.useLiftSuspensionMutation();

  const confirmLift = async (userId: string): Promise<void> => {
    const question = {
      title: t('staff.lift.title'),
      description: t('staff.lift.description'),
      confirmLabel: t('staff.lift.label'),
    };
    if (await confirm({ ...question, icon: 'lock-open-outline' }))
      run(() => liftSuspension({ userId }).unwrap(), t('staff.lift.done'));
  };
  return (
    <View style={[layout.fill, layout.contentColumn, styles.list]}>
      <PagedList
        query={query}
        data={listItems(query.data)}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item: { userId, displayName, suspendedUntil } }) => (
          <RemovableEntry
            title={displayName || t('common.hiddenMember')}
            description={
              suspendedUntil
                ? t('staff.suspendedUntil', { date: formatDate(t, suspendedUntil) })
                : t('staff.permanent')
            }
            actionLabel={t('staff.lift.label')}
            onRemove={() => void confirmLift(userId)}
          />
        )}
        empty={
          <EmptyState
            kolam="square"
            title={t('staff.noSuspensions.title')}
            description={t('staff.noSuspensions.description')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 20 },
});
