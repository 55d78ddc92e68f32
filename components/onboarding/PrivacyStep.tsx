import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ContactSettings, DenylistRow } from '@/components/privacy/privacyRows';
import { usePrivacyUpdate } from '@/components/privacy/usePrivacyUpdate';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMe, useOwnProfile } from '@/context/MeContext';
import { formatCity } from '@/utils/format';

import type { StepProps } from './steps';

/** Offers the free privacy options before anyone can see the profile. */
export function PrivacyStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { privacy } = useMe();
  const city = formatCity(t, useOwnProfile().fields.city);
  const { updatePrivacy, isDisabled } = usePrivacyUpdate();
  const isCityHidden = privacy.geoShield === 'city';
  return (
    <FormScreen
      header={header}
      heading={t('onboarding.privacy.heading')}
      description={t('onboarding.privacy.description')}
      footer={<Button label={t('common.continue')} onPress={onNext} />}
    >
      <OfflineBanner />
      <SettingsGroup>
        <SettingsRow
          icon="location-outline"
          label={t('onboarding.privacy.hideCity')}
          description={t(`privacy.geoShield.${isCityHidden ? 'city' : 'off'}Effect`, { city })}
          isOn={isCityHidden}
          isDisabled={isDisabled}
          onPress={() => updatePrivacy({ geoShield: isCityHidden ? 'off' : 'city' })}
        />
        <DenylistRow onPress={() => router.navigate('/onboarding/hide-list')} />
      </SettingsGroup>
      <ContactSettings onOpenContactRule={() => router.navigate('/onboarding/contact-rule')} />
    </FormScreen>
  );
}
