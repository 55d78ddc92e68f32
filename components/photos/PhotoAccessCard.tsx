import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/common/RequestCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { PhotoAccessEntry, PhotoAccessState } from '@/store/api/generated';

import { usePhotoAccessDecision } from './usePhotoAccessDecision';

export function PhotoAccessCard({
  entry,
  state,
}: {
  entry: PhotoAccessEntry;
  state: PhotoAccessState;
}): ReactNode {
  const { t } = useTranslation();
  const { decideAccess, isDisabled } = usePhotoAccessDecision(entry.userId);
  const buttonProps = { isCompact: true, isDisabled };
  return (
    <RequestCard
      member={entry.member}
      createdAt={entry.updatedAt}
      text={entry.isAutomatic ? t('photos.access.automatic') : t(`photos.access.${state}.status`)}
    >
      <ButtonRow>
        {state === 'pending' && (
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('photos.access.deny')}
            onPress={() => decideAccess('denied')}
          />
        )}
        {state === 'granted' ? (
          <Button
            {...buttonProps}
            variant="destructive"
            label={t('photos.access.revoke')}
            onPress={() => decideAccess('revoked')}
          />
        ) : (
          <Button
            {...buttonProps}
            label={t('photos.access.approve')}
            onPress={() => decideAccess('granted')}
          />
        )}
      </ButtonRow>
    </RequestCard>
  );
}
