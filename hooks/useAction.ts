import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';
import { getErrorText } from '@/utils/errors';

interface Action {
  isBusy: boolean;
  /** Runs `action`, then shows `successText` or the failure in a toast. */
  run: (action: () => Promise<unknown>, successText?: string) => void;
}

export function useAction(): Action {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);

  const run: Action['run'] = (action, successText) => {
    setIsBusy(true);
    action()
      .then(() => successText && showToast({ text: successText }))
      .catch((error: unknown) => showToast({ text: getErrorText(t, error) }))
      .finally(() => setIsBusy(false));
  };
  return { isBusy, run };
}
