import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsOffline } from '@/hooks/useConnection';

import type { SafetyActions } from './useSafetyActions';

export function SafetyButtons({ actions }: { actions: SafetyActions }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ButtonRow>
      <Button
        variant="destructive"
        isCompact
        icon="flag-outline"
        label={t('safety.report.label')}
        isDisabled={isOffline}
        onPress={actions.openReport}
      />
      <Button
        variant="secondary"
        isCompact
        icon="ban-outline"
        label={t('safety.block.label')}
        isDisabled={isOffline}
        onPress={actions.confirmBlock}
      />
    </ButtonRow>
  );
}
