import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList, type PagedQuery } from '@/components/common/PagedList';
import { QueryFallback } from '@/components/common/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { KeyCap } from '@/components/ui/KeyCap';
import { Note } from '@/components/ui/Note';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { layout, Row } from '@/components/ui/Stacks';
import { GUTTERS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { formatAge } from '@/utils/dates';

import { QueueCard } from './QueueCard';
import type { CaseProps } from './useCaseDecision';
import { type QueueItem, useCaseSelection } from './useCaseSelection';
import { useIsWideConsole } from './useIsWideConsole';
import { useShortcuts } from './useShortcuts';

export const QUEUE_POLLING = { pollingInterval: 15_000 };

interface CaseQueueProps<Item> {
  query: PagedQuery & { data?: { pages: { items: Item[]; totalCount: number }[] } };
  casePrefix: string;
  describeItem: (item: Item) => string;
  CaseView: (props: CaseProps) => ReactNode;
}

/** The queue beside the open case. A narrow window shows the case alone, and Skip moves through the queue. */
export function CaseQueue<Item extends QueueItem>({
  query,
  casePrefix,
  describeItem,
  CaseView,
}: CaseQueueProps<Item>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWideConsole();
  const { openItems, selectedId, selectCase, moveSelection, closeCase } = useCaseSelection(
    query.data?.pages.flatMap(({ items }) => items) ?? [],
  );
  useShortcuts({ j: () => moveSelection(1), k: () => moveSelection(-1) });

  if (!selectedId) {
    return (
      <View style={[layout.fill, layout.contentColumn, styles.status]}>
        <ScreenBody>
          {query.data ? (
            <EmptyState title={t('staff.empty.title')} description={t('staff.empty.description')} />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenBody>
      </View>
    );
  }
  const oldestCreatedAt = openItems.map(({ createdAt }) => createdAt).sort()[0];
  return (
    <View style={[layout.fill, isWide && styles.columns]}>
      <View style={isWide && [styles.sidebar, { borderColor: colors.border }]}>
        <Row isWrapping style={[layout.spread, styles.bar]}>
          <AppText role="heading" variant="subtitle">
            {t('staff.waiting', { total: query.data?.pages[0]?.totalCount })}
          </AppText>
          {oldestCreatedAt && <Note text={t('staff.oldest', { age: formatAge(t, oldestCreatedAt) })} />}
        </Row>
        {isWide && (
          <>
            <PagedList
              query={query}
              data={openItems}
              extraData={selectedId}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <QueueCard
                  item={item}
                  caseName={`${casePrefix}-${item.caseNumber}`}
                  description={describeItem(item)}
                  isSelected={item.id === selectedId}
                  onPress={() => selectCase(item.id)}
                />
              )}
              empty={null}
            />
            <Row gap={4} style={styles.bar}>
              <KeyCap name="j" />
              <Note text={t('staff.next')} />
              <KeyCap name="k" />
              <Note text={t('staff.previous')} />
            </Row>
          </>
        )}
      </View>
      <View style={layout.fill}>
        <CaseView
          key={selectedId}
          caseId={selectedId}
          onClosed={() => closeCase(selectedId)}
          onSkip={() => moveSelection(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: 20 },
  columns: { flexDirection: 'row' },
  sidebar: { width: 320, borderRightWidth: StyleSheet.hairlineWidth },
  bar: { paddingHorizontal: GUTTERS.form, paddingVertical: 18 },
});
