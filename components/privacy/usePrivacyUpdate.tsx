import { useTranslation } from 'react-i18next';

import { useMe } from '@/context/MeContext';
import { useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { PrivacyUpdate } from '@/store/api/generated';
import { hasPlusHiding } from '@/utils/visibility';

import { LapseSheet } from './LapseSheet';

interface PrivacyControls {
  /** Saves `update`, first asking "If Plus ends" when it turns on a way of hiding that needs Plus. */
  updatePrivacy: (update: PrivacyUpdate, onSaved?: () => void) => void;
  askAboutLapse: () => void;
  isBusy: boolean;
  isDisabled: boolean;
}

export function usePrivacyUpdate(): PrivacyControls {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { run, isBusy } = useAction();
  const { pauseOnLapse } = useMe().privacy;
  const [sendUpdate] = api.useUpdatePrivacyMutation();

  // A switch shows its own result. A screen that closes on saving needs the toast.
  const saveUpdate = (privacyUpdate: PrivacyUpdate, onSaved?: () => void): void =>
    run(() => sendUpdate({ privacyUpdate }).unwrap().then(onSaved), onSaved && t('common.saved'));

  const askThenSave = (update: PrivacyUpdate, onSaved?: () => void): void =>
    showOverlay((close) => (
      <LapseSheet
        initialValue={pauseOnLapse}
        onSubmit={(value) => saveUpdate({ ...update, pauseOnLapse: value }, onSaved)}
        onClose={close}
      />
    ));

  return {
    updatePrivacy: (update, onSaved) => (hasPlusHiding(update) ? askThenSave : saveUpdate)(update, onSaved),
    askAboutLapse: () => askThenSave({}),
    isBusy,
    isDisabled: useIsOffline() || isBusy,
  };
}
