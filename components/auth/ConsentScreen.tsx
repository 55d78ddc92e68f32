import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { OptionCard } from '@/components/ui/OptionCard';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/session';
import { signInReset } from '@/store/slices/auth';
import { getErrorCode } from '@/utils/errors';

import { useRestartSignIn } from './useRestartSignIn';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const restartSignIn = useRestartSignIn();
  const { run, isBusy } = useAction();
  const { token: signUpToken = '', birthDate = '' } = useAppSelector((state) => state.auth.signUp) ?? {};
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const [consentsToSensitiveData, setConsentsToSensitiveData] = useState(false);
  const [createAccount] = api.useCreateAccountMutation();

  const submitAccount = async (): Promise<void> => {
    const request = createAccount({
      accountInput: { signUpToken, birthDate, acceptsTerms, consentsToSensitiveData, locale },
    });
    const errorCode = getErrorCode((await request).error);
    if (errorCode === 'underage') {
      dispatch(signInReset());
      router.dismissAll();
      return router.replace('/underage');
    }
    if (errorCode === 'sign_up_expired') restartSignIn();
    await dispatch(startSession(await request.unwrap()));
  };

  return (
    <FormScreen
      heading={t('auth.consent.heading')}
      description={t('auth.consent.description')}
      footer={
        <Button
          label={t('auth.consent.create')}
          isDisabled={!acceptsTerms || !consentsToSensitiveData}
          isBusy={isBusy}
          onPress={() => run(submitAccount)}
        />
      }
    >
      <OptionCard
        isCheckbox
        title={t('auth.consent.terms')}
        description={t('auth.consent.termsHint')}
        isSelected={acceptsTerms}
        onPress={() => setAcceptsTerms(!acceptsTerms)}
      />
      <OptionCard
        isCheckbox
        title={t('auth.consent.sensitive')}
        description={t('auth.consent.sensitiveHint')}
        isSelected={consentsToSensitiveData}
        onPress={() => setConsentsToSensitiveData(!consentsToSensitiveData)}
      />
      <LegalLinks documents={['terms', 'privacy']} />
    </FormScreen>
  );
}
