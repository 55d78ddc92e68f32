import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationExplanation } from '@/components/profile/location/LocationExplanation';
import { useLocationSharing } from '@/components/profile/location/useLocationSharing';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';

import type { StepProps } from './steps';

export function LocationStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { shareLocation, failure, isBusy } = useLocationSharing(onNext);
  return (
    <FormScreen
      header={header}
      heading={t('profile.location.heading')}
      description={t('profile.location.description')}
      footer={
        <>
          <Button label={t('profile.location.share')} isBusy={isBusy} onPress={shareLocation} />
          <Button variant="tertiary" label={t('profile.location.useCityOnly')} onPress={onNext} />
        </>
      }
    >
      <LocationExplanation failure={failure} />
    </FormScreen>
  );
}
