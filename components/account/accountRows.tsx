import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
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
      onPress={() => router.push('/delete-account')}
    />
  );
}

export function SignOutEverywhereRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { run } = useAction();
  const [signOutEverywhere] = api.useSignOutEverywhereMutation();
  const label = t('account.signOutEverywhere.label');

  const confirmSignOut = async (): Promise<void> => {
    const question = {
      title: label,
      description: t('account.signOutEverywhere.description'),
      confirmLabel: t('account.signOut.label'),
    };
    if (!(await confirm({ ...question, icon: 'phone-portrait-outline', isDestructive: true }))) return;
    await signOutEverywhere().unwrap();
    dispatch(sessionEnded());
  };
  return (
    <SettingsRow
      icon="phone-portrait-outline"
      label={label}
      isDisabled={useIsOffline()}
      onPress={() => run(confirmSignOut)}
    />
  );
}
