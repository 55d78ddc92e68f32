import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { RemovableEntry } from '@/components/common/RemovableEntry';
import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/Stacks';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';
import { formatDate } from '@/utils/dates';

export function SuspensionList(): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = useConfirmedAction();
  const query = api.useSuspensionsInfiniteQuery();
  const [liftSuspension] = api.useLiftSuspensionMutation();

  const confirmLift = (userId: string): void =>
    confirmAndRun(
      {
        icon: 'lock-open-outline',
        title: t('staff.lift.title'),
        description: t('staff.lift.description'),
        confirmLabel: t('staff.lift.label'),
      },
      () => liftSuspension({ userId }).unwrap(),
      t('staff.lift.done'),
    );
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
            onRemove={() => confirmLift(userId)}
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
