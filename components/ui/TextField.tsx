import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { countCharacters } from '@/utils/text';

import { AppText } from './AppText';
import { BareInput } from './BareInput';
import { useCardStyle } from './Card';
import { Note } from './Note';
import { Column } from './Stacks';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  errorText?: string;
  /** Shows a counter. Longer text can still be typed or pasted, so that nothing is cut off silently. */
  characterLimit?: number;
}

export function TextField({ label, errorText, characterLimit, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(props.value);
  const idleBorderColor = isFocused ? colors.text : colors.border;
  return (
    <Column>
      <AppText aria-hidden variant="label" color="tertiary" style={styles.label}>
        {label}
      </AppText>
      <View style={[useCardStyle(), styles.box, { borderColor: errorText ? colors.error : idleBorderColor }]}>
        <BareInput
          aria-label={label}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="small"
            color={length > characterLimit ? 'error' : 'tertiary'}
            style={styles.counter}
          >{`${length} / ${characterLimit}`}</AppText>
        )}
      </View>
      {errorText !== undefined && <Note icon="alert-circle" color="error" text={errorText} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 4 },
  box: { padding: 0, gap: 0, borderWidth: 1.5 },
  input: { minHeight: 57, paddingHorizontal: 18, fontFamily: FONT_FAMILIES.medium, fontSize: 17 },
  multiline: { minHeight: 124, maxHeight: 220, paddingTop: 16, lineHeight: 26, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 16, paddingBottom: 10 },
});
