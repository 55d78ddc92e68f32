import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { type FontSource, useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { FONT_FAMILIES } from '@/constants/typography';
import { ServicesContext } from '@/context/ServicesContext';
import type { AppInstance } from '@/store/createStore';

const FONTS: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require('@/assets/fonts/GoogleSans_400Regular.ttf') as FontSource,
  [FONT_FAMILIES.medium]: require('@/assets/fonts/GoogleSans_500Medium.ttf') as FontSource,
  [FONT_FAMILIES.bold]: require('@/assets/fonts/GoogleSans_700Bold.ttf') as FontSource,
  [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
};

/** Holds the splash screen until the fonts and the stored state have loaded. */
export function AppProviders({
  instance,
  children,
}: {
  instance: AppInstance;
  children: ReactNode;
}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => void instance.ready.finally(() => setIsRestored(true)), [instance]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Provider store={instance.store}>
          <ServicesContext value={instance.services}>{isReady && children}</ServicesContext>
        </Provider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
