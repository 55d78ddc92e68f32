import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Note } from '@/components/ui/Note';
import { useMe } from '@/context/MeContext';
import { hasVisiblePhoto } from '@/utils/visibility';

import type { StepProps } from './steps';

export function PhotosStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const canContinue = hasVisiblePhoto(useMe().photos);
  return (
    <FormScreen
      header={header}
      heading={t('photos.heading')}
      description={t('photos.description')}
      footer={
        <>
          {!canContinue && <Note isCentered text={t('photos.needOne')} />}
          <Button label={t('common.continue')} isDisabled={!canContinue} onPress={onNext} />
        </>
      }
    >
      <PhotoGrid />
    </FormScreen>
  );
}
