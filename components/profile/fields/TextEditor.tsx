import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import type { ProfileInput } from '@/store/api/generated';
import { findLengthError } from '@/utils/errors';

const TEXT_FIELDS = {
  name: { path: 'displayName', limits: LIMITS.DisplayName, isMultiline: false },
  occupation: { path: 'details.occupation', limits: LIMITS.Occupation, isMultiline: false },
  familyValues: { path: 'familyValues', limits: LIMITS.FamilyValues, isMultiline: true },
  about: { path: 'about', limits: LIMITS.About, isMultiline: true },
} as const;

export function TextEditor({ name }: { name: keyof typeof TEXT_FIELDS }): ReactNode {
  const { t } = useTranslation();
  const { path, limits, isMultiline } = TEXT_FIELDS[name];
  const findError = (text = ''): string | undefined =>
    findLengthError(t, text, limits) ??
    (name === 'name' && !/\p{L}/u.test(text) ? t('errors.invalid_name') : undefined);
  const { field, fieldState } = useController<ProfileInput, typeof path>({
    name: path,
    rules: { validate: findError },
  });
  return (
    <TextField
      label={t(`profile.${name}.label`)}
      placeholder={t(`profile.${name}.placeholder`)}
      value={field.value ?? ''}
      errorText={fieldState.error?.message}
      characterLimit={isMultiline ? limits.max : undefined}
      onChangeText={field.onChange}
      multiline={isMultiline}
      autoCapitalize={name === 'name' ? 'words' : 'sentences'}
      autoFocus
    />
  );
}
