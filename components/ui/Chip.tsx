import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTintBorder } from '@/constants/colors';
import { RADII, TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Undefined makes the chip a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, isSelected, isDisabled }: ChipProps): ReactNode {
  const colors = useColors();
  const unselectedColor = isDisabled ? 'tertiary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { borderColor: getTintBorder(colors.secondary) },
      ]}
    >
      <AppText variant="caption" weight="medium" color={isSelected ? 'background' : unselectedColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
});
