import { useTranslation } from 'react-i18next';

import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { PhotoAccessDecision } from '@/store/api/generated';

interface PhotoAccessControls {
  decideAccess: (state: PhotoAccessDecision['state']) => void;
  isDisabled: boolean;
}

/** Grants, denies or revokes one member's access to the signed-in member's private photos. */
export function usePhotoAccessDecision(userId: string): PhotoAccessControls {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmReveal = useRevealNotice();
  const { run, isBusy } = useAction();
  const [setPhotoAccess] = api.useSetPhotoAccessMutation();

  const confirmDecision = async (state: PhotoAccessDecision['state']): Promise<boolean> => {
    if (state === 'denied') return true;
    if (state === 'granted') return confirmReveal('firstContact');
    return confirm({
      icon: 'lock-closed-outline',
      title: t('photos.access.revokeTitle'),
      description: t('photos.access.revokeDescription'),
      confirmLabel: t('photos.access.revoke'),
      isDestructive: true,
    });
  };

  const decideAccess = async (state: PhotoAccessDecision['state']): Promise<void> => {
    if (await confirmDecision(state))
      run(
        () => setPhotoAccess({ userId, photoAccessDecision: { state } }).unwrap(),
        t(`photos.access.${state}.done`),
      );
  };
  return { decideAccess: (state) => void decideAccess(state), isDisabled: useIsOffline() || isBusy };
}
