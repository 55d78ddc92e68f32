import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Kolam } from '@/components/ui/Kolam';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { layout } from '@/components/ui/Stacks';
import { useAppState } from '@/hooks/useAppState';
import { verifyDeviceOwner } from '@/services/deviceLock';
import { useAppSelector } from '@/store/hooks';

/** Covers the app in the app switcher and, with app lock on, until the member unlocks it. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled === true);
  const appState = useAppState();
  const [needsUnlock, setNeedsUnlock] = useState(isEnabled);
  if (isEnabled && appState === 'background' && !needsUnlock) setNeedsUnlock(true);

  const isLocked = isEnabled && needsUnlock;
  const isInSwitcher = appState === 'background' || appState === 'inactive';

  const requestUnlock = async (): Promise<void> => {
    if (await verifyDeviceOwner(t('shell.unlock'))) setNeedsUnlock(false);
  };

  // The system's prompt makes iOS "inactive", so prompting on "active" would never end.
  const shouldPrompt = isLocked && appState !== 'background';
  const onPrompt = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (!shouldPrompt) return;
    Keyboard.dismiss();
    void onPrompt();
  }, [shouldPrompt]);

  return (
    <>
      <View aria-hidden={isLocked} style={layout.fill}>
        {children}
      </View>
      {(isLocked || isInSwitcher) && (
        <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
          <Screen>
            <View style={[layout.fill, layout.centered]}>
              <Kolam name="logo" size={96} />
            </View>
            <ScreenFooter gutter="form">
              {isLocked && (
                <Button
                  icon="lock-open-outline"
                  label={t('shell.unlock')}
                  onPress={() => void requestUnlock()}
                />
              )}
            </ScreenFooter>
          </Screen>
        </View>
      )}
    </>
  );
}
