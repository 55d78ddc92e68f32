import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { StatusBanners } from '@/components/plans/StatusBanners';
import { BrowsingBlocked } from '@/components/privacy/BrowsingBlocked';
import { ProfileCardSkeleton } from '@/components/profile/ProfileCardSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/context/MeContext';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';
import { useAppSelector } from '@/store/hooks';
import { canBrowse } from '@/utils/visibility';

import { DetailsOffer } from './DetailsOffer';
import { DiscoverCard } from './DiscoverCard';
import { DiscoverEmpty } from './DiscoverEmpty';
import { DiscoverHeader } from './DiscoverHeader';

/** Cards within this distance below the screen are rendered early, which loads their photos. */
const PREFETCH_DISTANCE = 900;
const MAX_LIST_AGE_MS = 30 * 60_000;

export function DiscoverScreen(): ReactNode {
  return (
    <Screen isTab>
      <DiscoverHeader />
      <StatusBanners />
      {canBrowse(useMe()) ? <DiscoverList /> : <BrowsingBlocked />}
    </Screen>
  );
}

function DiscoverList(): ReactNode {
  const { t } = useTranslation();
  const { filters, answeredIds } = useAppSelector((state) => state.discover);
  const query = api.useDiscoverInfiniteQuery(filters);
  // A refetch reorders the list, so a brief reconnect must not make a member who is reading lose their position.
  useRefetchOnSync(() => {
    const isStale = Date.now() - (query.fulfilledTimeStamp ?? Infinity) > MAX_LIST_AGE_MS;
    if (query.isError || isStale) void query.refetch();
  });

  return (
    <PagedList
      key={JSON.stringify(filters)}
      query={query}
      data={listItems(query.currentData).filter(({ userId }) => !answeredIds.includes(userId))}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <DiscoverCard key={item.userId} profile={item} />}
      drawDistance={PREFETCH_DISTANCE}
      ListHeaderComponent={<DetailsOffer />}
      skeleton={<ProfileCardSkeleton />}
      empty={<DiscoverEmpty />}
      errorTitle={t('discover.loadFailed')}
    />
  );
}
