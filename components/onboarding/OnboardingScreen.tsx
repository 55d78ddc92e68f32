import { useIsFocused } from '@react-navigation/native';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isProfileField, ProfileFieldForm } from '@/components/profile/fields/ProfileFieldForm';
import { useMe } from '@/context/MeContext';
import { useAction } from '@/hooks/useAction';
import { api } from '@/store/api';
import type { ProfileInput } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { onboardingStepOpened, profileDraftChanged } from '@/store/slices/drafts';

import { LocationStep } from './LocationStep';
import { OnboardingHeader } from './OnboardingHeader';
import { PhotosStep } from './PhotosStep';
import { PrivacyStep } from './PrivacyStep';
import { PublishStep } from './PublishStep';
import { canSkipStep, ONBOARDING_STEPS, type OnboardingStep } from './steps';

const LAST_PROFILE_STEP: OnboardingStep = 'about';
const OTHER_STEPS = {
  location: LocationStep,
  photos: PhotosStep,
  privacy: PrivacyStep,
  publish: PublishStep,
};

/** One step of onboarding. The answers and the step are stored, so it resumes after a restart. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const { step } = useLocalSearchParams<{ step: OnboardingStep }>();
  const savedFields = useMe().profile?.fields;
  const draft = useAppSelector((state) => state.drafts.profile);
  const [saveProfile] = api.useSaveProfileMutation();
  const index = ONBOARDING_STEPS.indexOf(step);
  const isAvailable = index >= 0 && (isProfileField(step) || savedFields !== undefined);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && isAvailable) dispatch(onboardingStepOpened(step));
  }, [dispatch, isFocused, isAvailable, step]);
  if (!isAvailable) return <Redirect href={`/onboarding/${ONBOARDING_STEPS[0]}`} />;

  // On another phone there is no draft, and the answers come from the server.
  const answers = draft.displayName ? draft : (savedFields ?? draft);
  const openNextStep = (): void => router.navigate(`/onboarding/${ONBOARDING_STEPS[index + 1]}`);
  const submitAnswers = async (profileInput: ProfileInput): Promise<void> => {
    if (step === LAST_PROFILE_STEP) await saveProfile({ profileInput }).unwrap();
    openNextStep();
  };
  const skipStep = (): void => run(() => submitAnswers(answers as ProfileInput));
  const header = (
    <OnboardingHeader index={index} onSkip={canSkipStep(step, answers) ? skipStep : undefined} />
  );

  if (isProfileField(step)) {
    return (
      <ProfileFieldForm
        field={step}
        initialValues={answers}
        header={header}
        submitLabel={t('common.continue')}
        onChange={(values) => dispatch(profileDraftChanged(values))}
        onSubmit={submitAnswers}
      />
    );
  }
  const Step = OTHER_STEPS[step];
  return <Step header={header} onNext={openNextStep} />;
}
