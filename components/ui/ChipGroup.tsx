import type { ReactNode } from 'react';

import { type Option, toggleValue } from '@/utils/options';

import { Chip } from './Chip';
import { Row } from './Stacks';

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
  /** With 1, choosing a chip replaces the previous choice. */
  maxCount?: number;
  children?: ReactNode;
}

export function ChipGroup<Value extends string>({
  options,
  values,
  onChange,
  maxCount = Infinity,
  children,
}: ChipGroupProps<Value>): ReactNode {
  const isFull = maxCount > 1 && values.length >= maxCount;
  return (
    <Row isWrapping>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={values.includes(value)}
          isDisabled={isFull && !values.includes(value)}
          onPress={() => onChange(toggleValue(values, value).slice(-maxCount))}
        />
      ))}
      {children}
    </Row>
  );
}
