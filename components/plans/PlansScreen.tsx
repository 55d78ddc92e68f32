import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { layout, Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';
import { useHasPlus, useMe } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';
import { formatDate } from '@/utils/dates';

import { formatSubscription } from './formatSubscription';
import { PlanTable } from './PlanTable';
import { useBilling } from './useBilling';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const { subscription } = useMe();
  const hasPlus = useHasPlus();
  const isOffline = useIsOffline();
  const { plans, isBusy, purchasePlan, restorePurchase } = useBilling();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const canPurchase = !hasPlus || subscription.status !== 'active';
  const selectedPlan = canPurchase ? plans?.[selectedIndex] : undefined;

  return (
    <Screen>
      <Header
        isModal
        action={
          <TextAction
            color="secondary"
            label={t('plans.restore')}
            isDisabled={isOffline || isBusy}
            onPress={restorePurchase}
          />
        }
      >
        <Row gap={6} style={layout.centered}>
          <Icon name="sparkles" size={18} color="plus" />
          <AppText role="heading" variant="header" color="plus" style={layout.shrink}>
            {t('plans.title')}
          </AppText>
        </Row>
      </Header>
      <OfflineBanner />
      <ScreenBody>
        <AppText role="heading" variant="heading" style={styles.heading}>
          {t('plans.heading')}
        </AppText>
        {hasPlus && (
          <NoticeCard
            icon="sparkles"
            color="plus"
            title={t('plans.current')}
            description={`${formatSubscription(t, subscription)} ${t('plans.manage')}`}
          />
        )}
        <PlanTable />
        {canPurchase && !plans && (
          <Skeleton>
            <SkeletonBlock height={76} />
          </Skeleton>
        )}
        {canPurchase && plans?.length === 0 && (
          <NoticeCard
            icon="storefront-outline"
            color="plus"
            title={t('plans.unavailable.title')}
            description={t('plans.unavailable.description')}
          />
        )}
        {canPurchase &&
          plans?.map((plan, index) => (
            <OptionCard
              key={plan.id}
              title={plan.title}
              description={t('plans.price', {
                price: plan.monthlyPrice,
                date: formatDate(t, dayjs().add(1, 'month').toISOString()),
              })}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        <LegalLinks documents={['terms', 'privacy']} />
      </ScreenBody>
      {selectedPlan && (
        <ScreenFooter hasBorder>
          <Button
            label={t('plans.pay', { price: selectedPlan.monthlyPrice })}
            isBusy={isBusy}
            isDisabled={isOffline}
            onPress={() => purchasePlan(selectedPlan)}
          />
          <Note isCentered text={t('plans.renewalTerms')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { margin: 4 },
});
