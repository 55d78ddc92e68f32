import type { ReactNode } from 'react';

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
