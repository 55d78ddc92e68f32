import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { COLORS } from '@/constants/colors';
import { ThemeContext } from '@/context/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { i18n } from '@/services/i18n';
import { useAppSelector } from '@/store/hooks';

/** Applies the member's theme and language, or the device's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { background, backdrop } = COLORS[scheme];
  const [navigationTheme, paperTheme] =
    scheme === 'dark' ? [DarkTheme, MD3DarkTheme] : [DefaultTheme, MD3LightTheme];
  const locale = useLocale();

  useEffect(() => void i18n.changeLanguage(locale), [locale]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeContext value={scheme}>
      <NavigationThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <PaperProvider theme={{ ...paperTheme, colors: { ...paperTheme.colors, backdrop } }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
