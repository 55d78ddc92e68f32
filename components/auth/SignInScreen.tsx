import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { api } from '@/store/api';
import type { IdentifierKind } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { codeSent, type PendingCode } from '@/store/slices/auth';

import { IdentifierForm } from './IdentifierForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: config } = api.useGetClientConfigQuery();
  const [kind, setKind] = useState<IdentifierKind>('email');
  const otherKind = kind === 'email' ? 'phone' : 'email';

  const openCodeScreen = (pendingCode: PendingCode): void => {
    dispatch(codeSent(pendingCode));
    router.navigate('/code');
  };
  return (
    <IdentifierForm key={kind} kind={kind} description={t('auth.signInHint')} onCodeSent={openCodeScreen}>
      {config?.isPhoneAvailable && (
        <Button
          variant="tertiary"
          label={t(`auth.${otherKind}.useInstead`)}
          onPress={() => setKind(otherKind)}
        />
      )}
    </IdentifierForm>
  );
}
