import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/session';

/** Returns a function that signs out of this device after a confirmation. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasUnsentMessages = useAppSelector((state) => state.outbox.length > 0);

  const confirmSignOut = async (): Promise<void> => {
    const description = t(hasUnsentMessages ? 'account.signOut.unsent' : 'account.signOut.description');
    if (
      await confirm({
        icon: 'log-out-outline',
        title: t('account.signOut.title'),
        description,
        confirmLabel: t('account.signOut.label'),
      })
    )
      dispatch(signOut());
  };
  return () => void confirmSignOut();
}
