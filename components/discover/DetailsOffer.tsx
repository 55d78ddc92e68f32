import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useOwnProfile } from '@/context/MeContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

/** Offers the optional details once onboarding, which leaves them out to stay short, is over. */
export function DetailsOffer(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { heritageRegions, prompts } = useOwnProfile().fields;
  const isDismissed = useAppSelector((state) => state.preferences.isDetailsOfferDismissed);
  if (isDismissed || heritageRegions.length > 0 || prompts.length > 0) return null;

  return (
    <View style={styles.offer}>
      <NoticeCard
        icon="leaf-outline"
        title={t('discover.offer.title')}
        description={t('discover.offer.description')}
      >
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            label={t('common.notNow')}
            onPress={() => dispatch(preferencesChanged({ isDetailsOfferDismissed: true }))}
          />
          <Button
            isCompact
            label={t('discover.offer.add')}
            onPress={() => router.navigate('/edit-profile')}
          />
        </ButtonRow>
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginBottom: 12 },
});
