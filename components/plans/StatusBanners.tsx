import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/context/MeContext';

import { formatSubscription } from './formatSubscription';

/** The strips under a tab's header: offline, and a warning before Plus ends. */
export function StatusBanners(): ReactNode {
  const { t } = useTranslation();
  const { subscription } = useMe();
  const isPastDue = subscription.status === 'past_due';
  return (
    <>
      <OfflineBanner />
      {(isPastDue || subscription.isEndingSoon) && (
        <Banner
          icon={isPastDue ? 'card-outline' : 'time-outline'}
          color="plus"
          text={formatSubscription(t, subscription)}
          onPress={() => router.navigate('/plans')}
        />
      )}
    </>
  );
}
