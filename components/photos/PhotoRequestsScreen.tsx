import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTERS } from '@/constants/layout';
import { ENUM_VALUES } from '@/constants/schema.generated';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { PhotoAccessState } from '@/store/api/generated';
import { listItems } from '@/store/api/lists';

import { PhotoAccessCard } from './PhotoAccessCard';

export function PhotoRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<PhotoAccessState>('pending');
  const query = api.usePhotoAccessInfiniteQuery(state);
  useRefetchOnSync(query.refetch);
  const options = ENUM_VALUES.PhotoAccessState.map((value) => ({
    value,
    label: t(`photos.access.${value}.tab`),
  }));

  return (
    <Screen>
      <Header title={t('photos.access.title')} />
      <OfflineBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('photos.access.title')}
          options={options}
          value={state}
          onChange={setState}
        />
      </View>
      <PagedList
        query={query}
        data={listItems(query.currentData)}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <PhotoAccessCard key={item.userId} entry={item} state={state} />}
        empty={
          <EmptyState
            kolam="square"
            title={t(`photos.access.${state}.emptyTitle`)}
            description={t(`photos.access.${state}.emptyDescription`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTERS.tab, paddingBottom: 10 },
});
