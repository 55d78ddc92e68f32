import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';

interface LapseSheetProps {
  initialValue: boolean;
  onSubmit: (pauseOnLapse: boolean) => void;
  onClose: () => void;
}

export function LapseSheet({ initialValue, onSubmit, onClose }: LapseSheetProps): ReactNode {
  const { t } = useTranslation();
  const [pauseOnLapse, setPauseOnLapse] = useState(initialValue);
  const submitChoice = (): void => {
    onClose();
    onSubmit(pauseOnLapse);
  };
  return (
    <Sheet
      title={t('privacy.lapse.title')}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={submitChoice} />}
    >
      <AppText color="secondary">{t('privacy.lapse.description')}</AppText>
      <OptionCard
        icon="eye-outline"
        title={t('privacy.lapse.show')}
        description={t('privacy.lapse.showHint')}
        isSelected={!pauseOnLapse}
        onPress={() => setPauseOnLapse(false)}
      />
      <OptionCard
        icon="pause"
        title={t('privacy.lapse.pause')}
        description={t('privacy.lapse.pauseHint')}
        isSelected={pauseOnLapse}
        onPress={() => setPauseOnLapse(true)}
      />
    </Sheet>
  );
}
