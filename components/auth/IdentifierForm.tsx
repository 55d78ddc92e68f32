import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryField } from '@/components/common/CountryField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Note } from '@/components/ui/Note';
import { TextField } from '@/components/ui/TextField';
import { getDeviceCountry } from '@/services/i18n';
import type { IdentifierKind } from '@/store/api/generated';
import type { PendingCode } from '@/store/slices/auth';
import { getErrorText } from '@/utils/errors';
import { normalizeIdentifier } from '@/utils/identifier';

import { useCodeRequest } from './useCodeRequest';

const INPUT_PROPS = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface IdentifierFormProps {
  kind: IdentifierKind;
  description: string;
  onCodeSent: (pendingCode: PendingCode) => void;
  children?: ReactNode;
}

/** Asks for an email address or a phone number, and sends a code to it. */
export function IdentifierForm({ kind, description, onCodeSent, children }: IdentifierFormProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useCodeRequest();
  const [country, setCountry] = useState(getDeviceCountry);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { input: '' } });
  const { field, fieldState, formState } = useController({ control, name: 'input' });

  const submitForm = handleSubmit(async ({ input }) => {
    const identifier = normalizeIdentifier(input, country);
    if (!identifier) return setError('input', { message: t(`auth.${kind}.invalid`) });
    await requestCode(identifier).then(onCodeSent, (error: unknown) =>
      setError('input', { message: getErrorText(t, error) }),
    );
  });

  return (
    <FormScreen
      heading={t(`auth.${kind}.heading`)}
      description={description}
      footer={
        <>
          <Note isCentered icon="lock-closed" text={t(`auth.${kind}.privacy`)} />
          <Button
            label={t('auth.sendCode')}
            isDisabled={!field.value}
            isBusy={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {kind === 'phone' && <CountryField label={t('common.country')} value={country} onChange={setCountry} />}
      <TextField
        {...INPUT_PROPS[kind]}
        label={t(`auth.${kind}.label`)}
        value={field.value}
        errorText={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {children}
    </FormScreen>
  );
}
