import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

const PULSE_DURATION_MS = 900;

/** Pulses the SkeletonBlocks inside it, which take the shape of the content that is loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  color?: ColorName;
}

export function SkeletonBlock({ height, width = '100%', color = 'surface2' }: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { width, height, backgroundColor: useColors()[color] }]} />;
}

export function RowsSkeleton({ rowHeight = 78 }: { rowHeight?: number }): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} height={rowHeight} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
  block: { flexShrink: 1, borderRadius: RADII.button },
});
