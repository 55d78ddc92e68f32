import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTintBorder } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';

/** Shows a keyboard shortcut. */
export function KeyCap({ name, color = 'secondary' }: { name: string; color?: ColorName }): ReactNode {
  return (
    <View aria-hidden style={[styles.cap, { borderColor: getTintBorder(useColors()[color]) }]}>
      <AppText variant="small" weight="bold" color={color} isCentered>
        {name.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: { minWidth: 22, paddingVertical: 1, borderWidth: 1, borderRadius: 6 },
});
