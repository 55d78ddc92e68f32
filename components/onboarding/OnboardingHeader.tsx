import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/account/useSignOut';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import { useOverlays } from '@/context/OverlayContext';
import { useBackButton } from '@/hooks/useBackButton';

import { ONBOARDING_STEPS } from './steps';

export function OnboardingHeader({ index, onSkip }: { index: number; onSkip?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const confirmSignOut = useSignOut();
  const stepCount = ONBOARDING_STEPS.length;

  const exitItems: SettingsRowProps[] = [
    { icon: 'log-out-outline', label: t('account.signOut.label'), onPress: confirmSignOut },
    {
      icon: 'trash-outline',
      label: t('account.delete.label'),
      isDestructive: true,
      onPress: () => router.navigate('/delete-account'),
    },
  ];
  // After a restart the earlier steps are not on the stack.
  const openPreviousStep = (): void => {
    if (index === 0)
      showOverlay((close) => <MenuSheet title={t('onboarding.leave')} items={exitItems} onClose={close} />);
    else if (router.canGoBack()) router.back();
    else router.replace(`/onboarding/${ONBOARDING_STEPS[index - 1]}`);
  };
  useBackButton(openPreviousStep, useIsFocused() && index > 0);

  const progressText = t('onboarding.progress', { step: index + 1, stepCount });
  return (
    <Header
      onBack={openPreviousStep}
      action={
        onSkip ? (
          <Button variant="tertiary" isCompact label={t('common.skip')} onPress={onSkip} />
        ) : (
          <AppText aria-hidden variant="caption" color="secondary">
            {progressText}
          </AppText>
        )
      }
    >
      <ProgressBar label={progressText} fraction={(index + 1) / stepCount} />
    </Header>
  );
}
