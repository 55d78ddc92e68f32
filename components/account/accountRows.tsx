import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { sessionEnded } from '@/store/actions';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const [saveExport] = api.useSaveExportMutation();
  return (
    <SettingsRow
      icon="download-outline"
      label={t('account.export.label')}
      description={t(isBusy ? 'account.export.preparing' : 'account.export.description')}
      isDisabled={useIsOffline() || isBusy}
      onPress={() => run(() => saveExport().unwrap())}
    />
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="trash-outline"
      isDestructive
      label={t('account.delete.label')}
      onPress={() => router.navigate('/delete-account')}
    />
  );
}

export function SignOutEverywhereRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAndRun = useConfirmedAction();
  const [signOutEverywhere] = api.useSignOutEverywhereMutation();
  const label = t('account.signOutEverywhere.label');

  const endAllSessions = async (): Promise<void> => {
    await signOutEverywhere().unwrap();
    dispatch(sessionEnded());
  };
  const confirmSignOut = (): void =>
    confirmAndRun(
      {
        icon: 'phone-portrait-outline',
        title: label,
        description: t('account.signOutEverywhere.description'),
        confirmLabel: t('account.signOut.label'),
        isDestructive: true,
      },
      endAllSessions,
    );
  return (
    <SettingsRow
      icon="phone-portrait-outline"
      label={label}
      isDisabled={useIsOffline()}
      onPress={confirmSignOut}
    />
  );
}
