import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { useOverlays } from '@/context/OverlayContext';
import { api } from '@/store/api';
import type { CodeVerification } from '@/store/api/generated';
import type { PendingCode } from '@/store/slices/auth';
import { goBack } from '@/utils/navigation';

/** Adds or replaces the account's email address or phone number. */
export function IdentifierScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const kind = useLocalSearchParams<{ kind: string }>().kind === 'phone' ? 'phone' : 'email';
  const [pendingCode, setPendingCode] = useState<PendingCode>();
  const [verifyIdentifier] = api.useVerifyIdentifierMutation();

  const submitCode = async (codeVerification: CodeVerification): Promise<void> => {
    await verifyIdentifier({ codeVerification }).unwrap();
    showToast({ text: t('common.saved') });
    goBack();
  };
  if (!pendingCode)
    return (
      <IdentifierForm kind={kind} description={t('account.identifierHint')} onCodeSent={setPendingCode} />
    );
  return (
    <CodeForm
      pendingCode={pendingCode}
      onSubmit={submitCode}
      onResent={setPendingCode}
      onBack={() => setPendingCode(undefined)}
    />
  );
}
