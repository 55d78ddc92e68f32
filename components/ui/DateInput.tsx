import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LIMITS } from '@/constants/schema.generated';
import { ThemeContext } from '@/context/ThemeContext';
import { formatDate } from '@/utils/dates';

import { FieldButton } from './FieldButton';

export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, or empty until a date is chosen. */
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const scheme = use(ThemeContext);
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => new Date());
  return (
    <>
      <FieldButton
        label={label}
        value={value ? formatDate(t, value) : t('common.choose')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          display="spinner"
          locale={i18n.language}
          themeVariant={scheme}
          value={value ? dayjs(value).toDate() : today}
          minimumDate={dayjs(today).subtract(LIMITS.Age.max, 'year').toDate()}
          maximumDate={today}
          onChange={(event, date) => {
            // Android's picker is a dialog that closes itself. The wheel on iOS stays in the page.
            setIsOpen(Platform.OS === 'ios');
            if (event.type === 'set') onChange(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}
