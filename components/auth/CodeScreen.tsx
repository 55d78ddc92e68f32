import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { api } from '@/store/api';
import type { CodeVerification } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/session';
import { codeSent, signUpStarted } from '@/store/slices/auth';

import { CodeForm } from './CodeForm';
import { useRestartSignIn } from './useRestartSignIn';

export function CodeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const restartSignIn = useRestartSignIn();
  const storedCode = useAppSelector((state) => state.auth.pendingCode);
  // Signing in or going back clears the stored one while this screen is still animating out.
  const [initialCode] = useState(storedCode);
  const [verifyCode] = api.useVerifyCodeMutation();
  if (!initialCode) return <Redirect href="/welcome" />;

  const submitCode = async (codeVerification: CodeVerification): Promise<void> => {
    const { tokens, signUpToken = '' } = await verifyCode({ codeVerification }).unwrap();
    if (tokens) return dispatch(startSession(tokens));
    dispatch(signUpStarted(signUpToken));
    router.replace('/birth-date');
  };
  return (
    <CodeForm
      pendingCode={storedCode ?? initialCode}
      onSubmit={submitCode}
      onResent={(code) => dispatch(codeSent(code))}
      onBack={restartSignIn}
    />
  );
}
