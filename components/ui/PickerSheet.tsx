import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import type { Option } from '@/utils/options';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  options: Option<string>[];
  initialValue: string;
  onSubmit: (value: string) => void;
  onClose: () => void;
}

/** The system's picker, for a list too long for chips. */
export function PickerSheet({
  title,
  options,
  initialValue,
  onSubmit,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  const submitValue = (): void => {
    onSubmit(value);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={submitValue} />}>
      <Card style={styles.card}>
        <Picker
          accessibilityLabel={title}
          selectedValue={value}
          onValueChange={setValue}
          dropdownIconColor={colors.text}
          itemStyle={[styles.item, { color: colors.text }]}
          style={[styles.picker, styles.item, { color: colors.text, backgroundColor: colors.surface2 }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  picker: { minHeight: 56, borderWidth: 0 },
  item: { fontFamily: FONT_FAMILIES.medium, fontSize: 17 },
});
