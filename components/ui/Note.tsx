import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Stacks';

interface NoteProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  isCentered?: boolean;
}

/** A small explanation. In the error colour it is announced to screen readers. */
export function Note({ text, icon, color = 'secondary', isCentered }: NoteProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (color === 'error') AccessibilityInfo.announceForAccessibility(text);
  }, [color, text]);

  return (
    <View
      role={color === 'error' ? 'alert' : undefined}

      style={[styles.note, isCentered && styles.centered]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={15} color={color} />
        </View>
      )}
      <AppText variant="caption" color={color} isCentered={isCentered && !icon} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 7, paddingHorizontal: 4 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: 2 },
});
