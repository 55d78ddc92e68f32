import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { GUTTERS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useAction } from '@/hooks/useAction';

import { QueryFallback, type QueryStatus } from './QueryFallback';

export interface PagedQuery extends QueryStatus {
  currentData?: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: PagedQuery;
  data: Item[];
  empty: ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
}

/** A virtualised cursor list with its loading, empty and error states, and pull to refresh. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  errorTitle,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { run, isBusy: isRefreshing } = useAction();
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const isEmpty = props.data.length === 0;
  const canLoadMore = hasNextPage && !isFetching && !error;

  // An empty list never reaches its end, and a page can be empty when later ones are not.
  useEffect(() => {
    if (isEmpty && canLoadMore) fetchNextPage();
  }, [isEmpty, canLoadMore, fetchNextPage]);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.secondary}
      onRefresh={() => run(async () => query.refetch())}
    />
  );

  if (isEmpty) {
    return (
      <ScreenBody refreshControl={refreshControl}>
        {props.ListHeaderComponent as ReactNode}
        {query.currentData && !hasNextPage ? (
          empty
        ) : (
          <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />
        )}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={() => canLoadMore && fetchNextPage()}
      onEndReachedThreshold={2}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            variant="tertiary"
            label={t('common.showMore')}
            isBusy={isFetching}
            onPress={() => void fetchNextPage()}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTERS.tab, paddingBottom: 8 },
});
