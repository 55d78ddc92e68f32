import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useAction } from '@/hooks/useAction';
import { sessionEnded } from '@/store/actions';
import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deletionRequestChanged } from '@/store/slices/auth';

import { ExportRow } from './accountRows';

/** Deletes the account. The app stores link to this page, so it also works for a visitor who is not signed in. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();
  const isSignedIn = useAppSelector((state) => state.auth.userId !== undefined);
  const [deleteAccount] = api.useDeleteAccountMutation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) dispatch(deletionRequestChanged(false));
  }, [dispatch, isSignedIn, isFocused]);

  const startSignIn = (): void => {
    dispatch(deletionRequestChanged(true));
    router.replace('/sign-in');
  };
  const sendDeletion = async (): Promise<void> => {
    await deleteAccount().unwrap();
    dispatch(sessionEnded());
    router.replace('/');
  };
  const confirmDeletion = async (): Promise<void> => {
    const question = {
      title: t('account.delete.confirmTitle'),
      description: t('account.delete.confirmDescription'),
      confirmLabel: t('account.delete.confirm'),
    };
    if (await confirm({ ...question, icon: 'trash-outline', isDestructive: true }))
      run(sendDeletion, t('account.delete.done'));
  };

  return (
    <FormScreen
      heading={t('account.delete.heading')}
      description={t('account.delete.description')}
      footer={
        isSignedIn ? (
          <Button
            variant="destructive"
            label={t('account.delete.button')}
            isBusy={isBusy}
            onPress={() => void confirmDeletion()}
          />
        ) : (
          <Button label={t('account.delete.signInFirst')} onPress={startSignIn} />
        )
      }
    >
      <NoticeCard
        icon="eye-off-outline"
        title={t('account.delete.now.title')}
        description={t('account.delete.now.description')}
      />
      <NoticeCard
        icon="calendar-outline"
        title={t('account.delete.later.title')}
        description={t('account.delete.later.description')}
      />
      <NoticeCard
        icon="sparkles-outline"
        color="plus"
        title={t('account.delete.plus.title')}
        description={t('account.delete.plus.description')}
      />
      {isSignedIn && (
        <SettingsGroup>
          <ExportRow />
        </SettingsGroup>
      )}
    </FormScreen>
  );
}
