import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';

export function UnderageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          kolam="square"
          title={t('auth.underage.title')}
          description={t('auth.underage.description')}
        >
          <Button variant="secondary" label={t('common.close')} onPress={() => router.replace('/welcome')} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
