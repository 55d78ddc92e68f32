import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Kolam } from '@/components/ui/Kolam';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { layout } from '@/components/ui/Stacks';
import { AppLockContext } from '@/context/AppLockContext';
import { useAppState } from '@/hooks/useAppState';
import { verifyDeviceOwner } from '@/services/deviceLock';
import { useAppSelector } from '@/store/hooks';

/** Covers the app in the app switcher and, with app lock on, until the member unlocks it. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled === true);
  const appState = useAppState();
  const [needsUnlock, setNeedsUnlock] = useState(isEnabled);
  const isPrompting = useRef(false);

  // Only the move to the background locks: Android's passcode screen reports an unlock while the app is still there.
  const [renderedAppState, setRenderedAppState] = useState(appState);
  if (appState !== renderedAppState) {
    setRenderedAppState(appState);
    if (appState === 'background') setNeedsUnlock(isEnabled);
  }

  const isLocked = isEnabled && needsUnlock;
  const isInSwitcher = appState === 'background' || appState === 'inactive';

  const requestUnlock = async (): Promise<void> => {
    if (isPrompting.current) return;
    isPrompting.current = true;
    const isOwner = await verifyDeviceOwner(t('shell.unlock')).finally(() => (isPrompting.current = false));
    if (isOwner) setNeedsUnlock(false);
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
      <View collapsable={false} aria-hidden={isLocked} style={layout.fill}>
        <AppLockContext value={isLocked}>{children}</AppLockContext>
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
