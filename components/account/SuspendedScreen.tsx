import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/components/legal/ContactCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refetchMe } from '@/store/session';
import { formatDate } from '@/utils/dates';

import { DeleteAccountRow, ExportRow } from './accountRows';
import { SignOutButton } from './SignOutButton';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy } = useAction();
  const until = useAppSelector((state) => state.auth.suspension?.until);
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          kolam="small"
          title={t('account.suspended.title')}
          description={
            until
              ? t('account.suspended.until', { date: formatDate(t, until) })
              : t('account.suspended.permanent')
          }
        >
          <Button
            variant="secondary"
            isCompact
            icon="refresh"
            label={t('account.suspended.checkAgain')}
            isBusy={isBusy}
            onPress={() => run(() => dispatch(refetchMe()))}
          />
        </EmptyState>
        <ContactCard />
        <SettingsGroup>
          <ExportRow />
          <DeleteAccountRow />
        </SettingsGroup>
        <SignOutButton />
      </ScreenBody>
    </Screen>
  );
}
