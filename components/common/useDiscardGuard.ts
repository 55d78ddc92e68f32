import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { goBack } from '@/utils/navigation';

/** Returns a function that asks before unsaved changes are thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: 'create-outline',
      title: t('common.discard.title'),
      description: t('common.discard.description'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved changes. The returned function leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
    goBack();
  };
}
