import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ShieldRings } from '@/components/privacy/ShieldRings';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { useOwnProfile } from '@/context/MeContext';
import { useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';

import { LocationExplanation } from './LocationExplanation';
import { useLocationSharing } from './useLocationSharing';

export function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { run } = useAction();
  const isOffline = useIsOffline();
  const { hasCoordinates } = useOwnProfile();
  const [clearLocation] = api.useClearLocationMutation();
  const { shareLocation, failure, isBusy } = useLocationSharing(() =>
    showToast({ text: t('profile.location.updated') }),
  );
  return (
    <Screen>
      <Header title={t('profile.location.label')} />
      <OfflineBanner />
      <ScreenBody>
        <ShieldRings
          fraction={hasCoordinates ? 0 : undefined}
          label={t('common.kilometres', { distance: 1 })}
        />
        <LocationExplanation failure={failure} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('profile.location.update')}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={shareLocation}
        />
        {hasCoordinates && (
          <Button
            variant="tertiary"
            label={t('profile.location.remove')}
            isDisabled={isOffline}
            onPress={() => run(() => clearLocation().unwrap(), t('profile.location.removed'))}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
