import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { selectMe } from '@/store/api/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

/** A like, a first message, a request or a photo grant is a first contact. Accepting a request counts as a reply. */
type RevealingAction = 'firstContact' | 'reply';

/**
 * Returns a function that explains what an action reveals, and resolves to whether the member goes ahead.
 * It never depends on the recipient, or it would identify the people on the hide list.
 */
export function useRevealNotice(): (action: RevealingAction) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const privacy = useAppSelector(selectMe)?.privacy;
  const acknowledgedNotice = useAppSelector((state) => state.preferences.acknowledgedRevealNotice);

  return async (action) => {
    if (!privacy) return false;
    const reasons: ('unlisted' | 'shielded')[] = [];
    if (privacy.ghostMode || privacy.incognito || privacy.paused) reasons.push('unlisted');
    if (privacy.geoShield !== 'off' || privacy.denylistEntryCount > 0) reasons.push('shielded');
    const notice = reasons.join();
    // A reply crosses every shield and cannot be taken back, so it is confirmed each time.
    if (!notice || (action === 'firstContact' && notice === acknowledgedNotice)) return true;

    const description =
      action === 'reply'
        ? t('privacy.reveal.replyDescription')
        : reasons.map((reason) => t(`privacy.reveal.${reason}`)).join('\n\n');
    const isConfirmed = await confirm({
      icon: 'eye-outline',
      title: t(`privacy.reveal.${action}`),
      description,
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed && action === 'firstContact')
      dispatch(preferencesChanged({ acknowledgedRevealNotice: notice }));
    return isConfirmed;
  };
}
