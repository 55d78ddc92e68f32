import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberImage } from '@/components/common/MemberImage';
import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Row } from '@/components/ui/Stacks';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { RADII } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { MemberDetail } from '@/store/api/generated';

export function PrivatePhotosCard({
  member: { profile, photoRequestAction },
}: {
  member: MemberDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const isOffline = useIsOffline();
  const confirmReveal = useRevealNotice();
  const [requestPhotoAccess] = api.useRequestPhotoAccessMutation();
  const lockedPhotos = profile.photos.filter(({ variant }) => variant === 'locked');
  const description = t(`member.privatePhotos.${photoRequestAction}`, { name: profile.displayName });

  if (photoRequestAction === 'granted')
    return <NoticeCard icon="lock-open-outline" title={t('photos.access.title')} description={description} />;
  if (lockedPhotos.length === 0) return null;

  const sendRequest = async (): Promise<void> => {
    if (await confirmReveal('firstContact'))
      run(() => requestPhotoAccess({ userId: profile.userId }).unwrap(), t('member.requestSent'));
  };
  return (
    <Card>
      <Row gap={14}>
        <MemberImage photo={lockedPhotos[0]} size="thumbnail" style={styles.tile} />
        <TitleBlock
          title={t('member.privatePhotos.count', { count: lockedPhotos.length })}
          description={description}
        />
      </Row>
      {photoRequestAction === 'request' && (
        <Button
          isCompact
          label={t('member.privatePhotos.ask')}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={() => void sendRequest()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: 68, height: 68, borderRadius: RADII.slot },
});
