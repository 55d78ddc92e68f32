import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { StatusBanners } from '@/components/plans/StatusBanners';
import { BrowsingBlocked } from '@/components/privacy/BrowsingBlocked';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stacks';
import { GUTTERS } from '@/constants/layout';
import { useMe } from '@/context/MeContext';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';
import { useAppSelector } from '@/store/hooks';
import { canBrowse } from '@/utils/visibility';

import { LikeTile } from './LikeTile';
import { PlusOffer } from './PlusOffer';

export function LikesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('shell.tabs.likes')} />
      <StatusBanners />
      {canBrowse(useMe()) ? <LikesGrid /> : <BrowsingBlocked />}
    </Screen>
  );
}

function LikesGrid(): ReactNode {
  const { t } = useTranslation();
  const answeredIds = useAppSelector((state) => state.discover.answeredIds);
  const query = api.useReceivedLikesInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      data={listItems(query.data).filter(({ id }) => !answeredIds.includes(id))}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LikeTile like={item} />}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={<PlusOffer />}
      skeleton={
        <Skeleton>
          {[0, 1].map((index) => (
            <Row key={index} gap={10}>
              <SkeletonBlock height={230} />
              <SkeletonBlock height={230} />
            </Row>
          ))}
        </Skeleton>
      }
      empty={
        <EmptyState title={t('likes.empty.title')} description={t('likes.empty.description')}>
          <Button label={t('profile.edit.title')} onPress={() => router.navigate('/edit-profile')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTERS.tab - 5, paddingBottom: 8 },
});
