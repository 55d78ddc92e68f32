import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { layout } from './Stacks';

/** The radio or checkbox at the end of an option. */
export function SelectionMark({
  isSelected,
  isCheckbox,
}: {
  isSelected: boolean;
  isCheckbox?: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        layout.centered,
        isCheckbox && styles.checkbox,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { borderColor: colors.tertiary },
      ]}
    >
      {isSelected && (
        <Icon name={isCheckbox ? 'checkmark' : 'ellipse'} size={isCheckbox ? 18 : 10} color="background" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 2, borderRadius: RADII.pill },
  checkbox: { borderRadius: 8 },
});
