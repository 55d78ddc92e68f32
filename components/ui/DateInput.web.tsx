import { type ReactNode, use } from 'react';

import { TOUCH_TARGET } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { ThemeContext, useColors } from '@/context/ThemeContext';

import { Card } from './Card';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = use(ThemeContext);
  return (
    <Card label={label}>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          minHeight: TOUCH_TARGET,
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme,
          font: `17px ${FONT_FAMILIES.medium}`,
        }}
      />
    </Card>
  );
}
