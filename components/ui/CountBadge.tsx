import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { formatCount } from '@/utils/format';

import { AppText } from './AppText';
import { layout } from './Stacks';

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, layout.centered, { backgroundColor: colors.text }, style]}>
      <AppText variant="small" weight="bold" color="background" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, minHeight: 20, paddingHorizontal: 5, borderRadius: RADII.pill },
});
