import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BareInput } from '@/components/ui/BareInput';
import { layout, Row } from '@/components/ui/Stacks';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { convertToPlainText } from '@/utils/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six cells drawn over one real input, so that autofill and paste work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const idleBorderColor = hasError ? colors.error : colors.border;
  return (
    <View>
      <BareInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(convertToPlainText(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
      <Row aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              layout.centered,
              {
                backgroundColor: colors.surface1,
                borderColor: index === value.length ? colors.text : idleBorderColor,
              },
            ]}
          >
            <AppText variant="title">{value[index] ?? ''}</AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 60, borderWidth: 1.5, borderRadius: RADII.slot, borderCurve: 'continuous' },
  cells: { pointerEvents: 'none' },
  // The text hides behind the first cell. A transparent input would get no touches, and so no paste menu, on iOS.
  input: { paddingLeft: 12, fontSize: 1 },
});
