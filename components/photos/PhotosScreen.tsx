import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMe } from '@/context/MeContext';
import { useCounts } from '@/hooks/useCounts';
import { hasVisiblePhoto } from '@/utils/visibility';

import { PhotoGrid } from './PhotoGrid';

export function PhotosScreen(): ReactNode {
  const { t } = useTranslation();
  const { photos } = useMe();
  const { photoRequestCount } = useCounts();
  return (
    <Screen>
      <Header title={t('photos.title')} />
      <OfflineBanner />
      {!hasVisiblePhoto(photos) && (
        <Banner icon="eye-off-outline" color="plus" text={t('privacy.summary.noPhoto.description')} />
      )}
      <ScreenBody>
        <PhotoGrid />
        <SettingsGroup title={t('photos.access.title')}>
          <SettingsRow
            icon="key-outline"
            label={t('photos.access.row')}
            value={t('photos.access.requestCount', { count: photoRequestCount })}
            onPress={() => router.navigate('/photo-requests')}
          />
        </SettingsGroup>
      </ScreenBody>
    </Screen>
  );
}
