import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

const THUMB_TRAVEL = 20;

/** The look of a switch. The row around it is the control, so the whole row is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 200 }) },
      { scale: withTiming(isOn ? 1.2 : 1) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.text : colors.border,
          borderColor: isOn ? colors.text : colors.tertiary,
        },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.background : colors.secondary }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 4, borderWidth: 1, borderRadius: RADII.pill },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
});
