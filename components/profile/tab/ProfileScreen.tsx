import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { toMemberPhoto } from '@/components/common/MemberImage';
import { NameLine } from '@/components/common/NameLine';
import { StatusBanners } from '@/components/plans/StatusBanners';
import { VisibilityCard } from '@/components/privacy/visibilitySummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Column, Row } from '@/components/ui/Stacks';
import { useMe, useOwnProfile } from '@/context/MeContext';
import { useCounts } from '@/hooks/useCounts';

import { CompletenessCard } from './CompletenessCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { photos, subscription } = useMe();
  const { fields, age, isVerified } = useOwnProfile();
  const { photoRequestCount } = useCounts();
  return (
    <Screen isTab>
      <StatusBanners />
      <ScreenBody>
        <Row gap={16} style={styles.identity}>
          <Avatar photo={photos[0] && toMemberPhoto(photos[0])} size={88} />
          <Column isFilling>
            <NameLine variant="title" name={fields.displayName} age={age} isVerified={isVerified} />
            <ButtonRow>
              <Button
                variant="secondary"
                isCompact
                icon="create-outline"
                label={t('profile.edit.button')}
                onPress={() => router.navigate('/edit-profile')}
              />
              <Button
                variant="secondary"
                isCompact
                icon="eye-outline"
                label={t('profile.preview.button')}
                onPress={() => router.navigate('/preview')}
              />
            </ButtonRow>
          </Column>
        </Row>
        <VisibilityCard onPress={() => router.navigate('/privacy')} />
        <CompletenessCard />
        <SettingsGroup title={t('profile.groups.photosAndPrivacy')}>
          <SettingsRow
            icon="images-outline"
            label={t('photos.title')}
            onPress={() => router.navigate('/photos')}
          />
          <SettingsRow
            icon="key-outline"
            label={t('photos.access.title')}
            value={t('photos.access.requestCount', { count: photoRequestCount })}
            onPress={() => router.navigate('/photo-requests')}
          />
          <SettingsRow
            icon="shield-outline"
            label={t('privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <SettingsRow
            icon="checkmark-circle-outline"
            label={t('verification.row')}
            value={t(isVerified ? 'common.verified' : 'verification.notVerified')}
            valueColor={isVerified ? 'verified' : 'secondary'}
            onPress={() => router.navigate('/verification')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('profile.groups.planAndAccount')}>
          <SettingsRow
            icon="sparkles"
            iconColor="plus"
            label={t('plans.row')}
            value={t(`plans.${subscription.plan}`)}
            onPress={() => router.navigate('/plans')}
          />
          <SettingsRow
            icon="person-outline"
            label={t('account.title')}
            onPress={() => router.navigate('/account')}
          />
        </SettingsGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: 14, paddingBottom: 8 },
});
