import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';

import { AppearanceProvider } from './AppearanceProvider';

/** The error boundary of the whole app. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppearanceProvider>
      <Screen>
        <ScreenBody>
          <EmptyState kolam="small" title={t('shell.crash.title')} description={t('shell.crash.description')}>
            <Button icon="refresh" label={t('shell.crash.restart')} onPress={() => void reloadAppAsync()} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    </AppearanceProvider>
  );
}
