import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext, useColors } from '@/context/ThemeContext';

import { Gradient } from './Gradient';
import { layout } from './Stacks';

interface ScreenProps {
  children: ReactNode;
  /** A tab's bottom inset belongs to the tab bar. */
  isTab?: boolean;
  /** Lets a photo reach under the status bar. */
  isEdgeToEdge?: boolean;
  isWide?: boolean;
  background?: ReactNode;
}

/** The frame of every screen. It keeps the content clear of the system bars and the keyboard. */
export function Screen({ children, isTab, isEdgeToEdge, isWide, background }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isTab}
        keyboardVerticalOffset={-paddingBottom}
        style={layout.fill}
      >
        <View
          style={[
            layout.fill,
            !isWide && layout.contentColumn,
            { paddingTop: isEdgeToEdge ? 0 : insets.top, paddingBottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen on a violet gradient, which is dark in either theme. */
export function BrandScreen({
  gradient,
  children,
}: {
  gradient: 'welcome' | 'match';
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen background={<Gradient name={gradient} />}>{children}</Screen>
    </ThemeContext>
  );
}
