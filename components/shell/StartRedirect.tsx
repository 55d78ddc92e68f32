import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ONBOARDING_STEPS } from '@/components/onboarding/steps';
import { useAppSelector } from '@/store/hooks';
import { selectSessionStage } from '@/store/session';

/** Sends the user to the first screen of the part of the app that they may be in. */
export function StartRedirect(): ReactNode {
  const stage = useAppSelector(selectSessionStage);
  const auth = useAppSelector((state) => state.auth);
  const onboardingStep = useAppSelector((state) => state.drafts.onboardingStep ?? ONBOARDING_STEPS[0]);

  if (stage === 'signedOut') {
    if (auth.signUp) return <Redirect href="/birth-date" />;
    return <Redirect href={auth.pendingCode ? '/code' : '/welcome'} />;
  }
  if (stage === 'reviewer' || stage === 'moderator') return <Redirect href="/staff" />;
  if (auth.isDeletionRequested) return <Redirect href="/delete-account" />;
  if (stage === 'onboarding') return <Redirect href={`/onboarding/${onboardingStep}`} />;
  return <Redirect href={stage === 'suspended' ? '/suspended' : '/discover'} />;
}
