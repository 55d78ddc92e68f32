import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBanners } from '@/components/plans/StatusBanners';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useHasPlus, useMe, useOwnProfile } from '@/context/MeContext';
import { formatCity } from '@/utils/format';
import { hasPlusHiding } from '@/utils/visibility';

import { AppLockRow } from './AppLockRow';
import { ContactSettings, DenylistRow, PrivacySwitch } from './privacyRows';
import { usePrivacyUpdate } from './usePrivacyUpdate';
import { VisibilityCard } from './visibilitySummary';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { privacy } = useMe();
  const hasPlus = useHasPlus();
  const { askAboutLapse, isDisabled } = usePrivacyUpdate();
  const city = formatCity(t, useOwnProfile().fields.city);
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <StatusBanners />
      <ScreenBody>
        <VisibilityCard />
        <SettingsGroup title={t('privacy.groups.see')}>
          <SettingsRow
            icon="location-outline"
            label={t('privacy.geoShield.title')}
            description={t(`privacy.geoShield.${privacy.geoShield}Effect`, {
              city,
              radius: privacy.geoRadiusKm,
            })}
            value={t(`privacy.geoShield.${privacy.geoShield}`)}
            onPress={() => router.navigate('/privacy/geo-shield')}
          />
          <DenylistRow onPress={() => router.navigate('/privacy/hide-list')} />
          <PrivacySwitch name="paused" />
          <PrivacySwitch name="ghostMode" />
          <PrivacySwitch name="incognito" />
          <PrivacySwitch name="hideOnline" />
          {hasPlusHiding(privacy) && (
            <SettingsRow
              icon="sparkles-outline"
              label={t('privacy.lapse.title')}
              description={t(privacy.pauseOnLapse ? 'privacy.lapse.pause' : 'privacy.lapse.show')}
              isDisabled={isDisabled}
              onPress={askAboutLapse}
            />
          )}
        </SettingsGroup>
        <ContactSettings onOpenContactRule={() => router.navigate('/privacy/contact-rule')} />
        <SettingsGroup>
          <SettingsRow
            icon="ban-outline"
            label={t('safety.blocked.title')}
            onPress={() => router.navigate('/privacy/blocked')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('photos.title')}>
          <SettingsRow
            icon="lock-open-outline"
            label={t('privacy.autoRelease.title')}
            description={
              hasPlus
                ? t(`privacy.autoRelease.${privacy.autoRelease}.description`, { total: privacy.autoReleaseN })
                : t('privacy.autoRelease.description')
            }
            isLocked={!hasPlus}
            onPress={() => router.navigate(hasPlus ? '/privacy/auto-release' : '/plans')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('privacy.groups.phone')}>
          <AppLockRow />
        </SettingsGroup>
        <Note icon="information-circle-outline" text={t('privacy.screenshots')} />
      </ScreenBody>
    </Screen>
  );
}
