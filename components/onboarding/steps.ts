import type { ReactNode } from 'react';

import type { ProfileInput } from '@/store/api/generated';

export const ONBOARDING_STEPS = [
  'name',
  'gender',
  'interestedIn',
  'city',
  'intent',
  'languages',
  'religion',
  'familyValues',
  'about',
  'location',
  'photos',
  'privacy',
  'publish',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface StepProps {
  header: ReactNode;
  onNext: () => void;
}

/** An optional question offers Skip for as long as it has no answer. */
export function canSkipStep(step: OnboardingStep, answers: Partial<ProfileInput>): boolean {
  if (step === 'religion') return !answers.details?.religion;
  return (step === 'familyValues' || step === 'about') && !answers[step];
}
