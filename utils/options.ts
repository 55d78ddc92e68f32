import type { ParseKeys, TFunction } from 'i18next';

import { ENUM_VALUES } from '@/constants/schema.generated';
import type englishOptions from '@/locales/en/options.json';

/** An API enum whose values have labels. */
export type EnumName = keyof typeof englishOptions;
export type EnumValue<Name extends EnumName> = (typeof ENUM_VALUES)[Name][number];

export interface Option<Value> {
  value: Value;
  label: string;
}

export function getOptionLabel<Name extends EnumName>(
  t: TFunction,
  name: Name,
  value: EnumValue<Name>,
): string {
  return t(`options.${name}.${value}` as ParseKeys);
}

export function listOptions<Name extends EnumName>(t: TFunction, name: Name): Option<EnumValue<Name>>[] {
  return ENUM_VALUES[name].map((value) => ({ value, label: getOptionLabel(t, name, value) }));
}

export function formatOptions<Name extends EnumName>(
  t: TFunction,
  name: Name,
  values: EnumValue<Name>[],
): string {
  return values.map((value) => getOptionLabel(t, name, value)).join(', ');
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
