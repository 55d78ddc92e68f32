import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTintBorder } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

interface ValueSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
}

export function ValueSlider({ label, value, range, step = 1, onChange }: ValueSliderProps): ReactNode {
  const colors = useColors();
  return (
    <Slider
      // The slider hands its props straight to a native view, which ignores aria-label.
      accessibilityLabel={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      tapToSeek
      onValueChange={(position) => onChange(Math.round(position))}
      minimumTrackTintColor={colors.text}
      maximumTrackTintColor={getTintBorder(colors.secondary)}
      thumbTintColor={colors.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, flexGrow: 1 },
});
