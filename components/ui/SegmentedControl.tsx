import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTintBorder } from '@/constants/colors';
import { RADII, TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useHasLongText } from '@/hooks/useHasLongText';
import type { Option } from '@/utils/options';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Stacks';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  lockedValue?: Value;
  isOverGradient?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  lockedValue,
  isOverGradient,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const hasLongText = useHasLongText();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      isWrapping
      style={[
        styles.track,
        isOverGradient && styles.pill,
        { backgroundColor: isOverGradient ? getTintBorder(colors.background) : colors.surface1 },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[
              layout.row,
              styles.segment,
              isOverGradient && styles.pill,
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            <AppText
              variant={isOverGradient || hasLongText ? 'caption' : 'body'}
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'background' : 'text'}
            >
              {option.label}
            </AppText>
            {option.value === lockedValue && <Icon name="lock-closed" size={14} color="plus" />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, borderRadius: 18, borderCurve: 'continuous' },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.iconButton,
  },
  pill: { borderRadius: RADII.sheet },
});
