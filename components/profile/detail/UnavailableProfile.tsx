import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryStatus } from '@/components/common/QueryFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { goBack } from '@/utils/navigation';

import { ProfileCardSkeleton } from '../ProfileCardSkeleton';

/** Stands for a profile that is loading, failed to load, or is gone. It never says why one is gone. */
export function UnavailableProfile({ query, isGone }: { query: QueryStatus; isGone: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header />
      <ScreenBody>
        {isGone ? (
          <EmptyState
            kolam="square"
            title={t('member.unavailable.title')}
            description={t('member.unavailable.description')}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={goBack} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={<ProfileCardSkeleton />} />
        )}
      </ScreenBody>
    </Screen>
  );
}
