import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { hasDeviceLock, verifyDeviceOwner } from '@/services/deviceLock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const { run } = useAction();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled === true);

  // Turning it off asks too, or anyone holding the unlocked phone could.
  const toggleLock = async (): Promise<void> => {
    if (!isEnabled && !(await hasDeviceLock())) return showToast({ text: t('privacy.appLock.unavailable') });
    if (await verifyDeviceOwner(t('privacy.appLock.label')))
      dispatch(preferencesChanged({ isAppLockEnabled: !isEnabled }));
  };
  return (
    <SettingsRow
      icon="finger-print-outline"
      label={t('privacy.appLock.label')}
      description={t('privacy.appLock.description')}
      isOn={isEnabled}
      onPress={() => run(toggleLock)}
    />
  );
}
