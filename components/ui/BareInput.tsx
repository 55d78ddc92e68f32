import { type ReactNode, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { ThemeContext, useColors } from '@/context/ThemeContext';

/** A text input in the theme's colours, with no box of its own. */
export function BareInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={use(ThemeContext)}
      placeholderTextColor={colors.tertiary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});
