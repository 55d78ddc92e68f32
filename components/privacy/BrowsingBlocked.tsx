import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { useMe } from '@/context/MeContext';

import { usePrivacyUpdate } from './usePrivacyUpdate';

/** Replaces Discover and Likes while the member is paused or has no visible photo. */
export function BrowsingBlocked(): ReactNode {
  const { t } = useTranslation();
  const { paused } = useMe().privacy;
  const { updatePrivacy, isBusy, isDisabled } = usePrivacyUpdate();
  const state = paused ? 'paused' : 'noPhoto';
  return (
    <ScreenBody>
      <EmptyState
        kolam="square"
        title={t(`privacy.summary.${state}.title`)}
        description={t(`privacy.summary.${state}.description`)}
      >
        {paused ? (
          <Button
            label={t('privacy.resume')}
            isBusy={isBusy}
            isDisabled={isDisabled}
            onPress={() => updatePrivacy({ paused: false })}
          />
        ) : (
          <Button label={t('photos.add')} onPress={() => router.navigate('/photos')} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
