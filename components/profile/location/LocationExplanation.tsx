import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/common/PermissionNotice';
import { NoticeCard } from '@/components/ui/NoticeCard';

import type { LocationFailure } from './useLocationSharing';

export function LocationExplanation({ failure }: { failure: LocationFailure | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {failure && (
        <PermissionNotice
          icon="location-outline"
          title={t(`profile.location.${failure}`)}
          description={t('profile.location.failureHint')}
        />
      )}
      <NoticeCard
        icon="locate-outline"
        title={t('profile.location.roundedTitle')}
        description={t('profile.location.rounded')}
      />
      <NoticeCard
        icon="shield-outline"
        title={t('profile.location.withoutTitle')}
        description={t('profile.location.without')}
      />
    </>
  );
}
