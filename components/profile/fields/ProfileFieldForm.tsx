import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Note } from '@/components/ui/Note';
import type { ProfileInput } from '@/store/api/generated';
import { getErrorText } from '@/utils/errors';

import {
  GenderEditor,
  IntentEditor,
  InterestedInEditor,
  LanguagesEditor,
  ReligionEditor,
} from './choiceEditors';
import { CityEditor } from './CityEditor';
import { TextEditor } from './TextEditor';

const EDITORS = {
  name: <TextEditor name="name" />,
  gender: <GenderEditor />,
  interestedIn: <InterestedInEditor />,
  city: <CityEditor />,
  intent: <IntentEditor />,
  languages: <LanguagesEditor />,
  religion: <ReligionEditor />,
  familyValues: <TextEditor name="familyValues" />,
  about: <TextEditor name="about" />,
  occupation: <TextEditor name="occupation" />,
};

export type ProfileField = keyof typeof EDITORS;

export function isProfileField(name: string): name is ProfileField {
  return Object.hasOwn(EDITORS, name);
}

interface ProfileFieldFormProps {
  field: ProfileField;
  initialValues: Partial<ProfileInput>;
  header?: ReactNode;
  submitLabel: string;
  isDisabled?: boolean;
  onChange: (values: Partial<ProfileInput>) => void;
  onSubmit: (values: ProfileInput) => Promise<void>;
}

/** One profile question, as onboarding and Edit profile both ask it. */
export function ProfileFieldForm({
  field,
  initialValues,
  header,
  submitLabel,
  isDisabled,
  onChange,
  onSubmit,
}: ProfileFieldFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<ProfileInput>({ defaultValues: initialValues, mode: 'onChange', delayError: 600 });
  const { isValid, isSubmitting, errors } = useFormState({ control: form.control });

  // The form's other values date from its mount, before the answers to later steps.
  const reportChange = useEffectEvent((values: ProfileInput, path: string) => {
    const name = path.split('.')[0] as keyof ProfileInput;
    // The form keeps changing its own object, and the store freezes what it is given.
    onChange({ ...initialValues, [name]: structuredClone(values[name]) });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && reportChange(values, name),
      }),
    [form],
  );

  const submitForm = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => form.setError('root', { message: getErrorText(t, error) })),
  );
  const errorText = errors.root?.message;

  return (
    <FormScreen
      header={header}
      heading={t(`profile.${field}.heading`, { name: initialValues.displayName?.trim() })}
      description={t(`profile.${field}.description`)}
      footer={
        <>
          {errorText ? (
            <Note icon="alert-circle" color="error" text={errorText} />
          ) : (
            <Note isCentered text={t('profile.changeLater')} />
          )}
          <Button
            label={submitLabel}
            isDisabled={isDisabled || (!isValid && !errorText)}
            isBusy={isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormProvider {...form}>{EDITORS[field]}</FormProvider>
    </FormScreen>
  );
}
