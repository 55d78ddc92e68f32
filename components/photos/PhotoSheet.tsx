import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberImage, toMemberPhoto } from '@/components/common/MemberImage';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { layout, Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';
import { RADII } from '@/constants/layout';
import { ENUM_VALUES } from '@/constants/schema.generated';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { PhotoVariant, PhotoVisibility } from '@/store/api/generated';
import { selectMe } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';
import { hasVisiblePhoto } from '@/utils/visibility';

import { usePhotoOrder } from './usePhotoOrder';

const PREVIEW_VARIANTS: Record<PhotoVisibility, PhotoVariant> = {
  public: 'clear',
  blurred_until_match: 'blurred',
  private_approval: 'locked',
};

/** One photo's visibility, position and removal. */
export function PhotoSheet({ photoId, onClose }: { photoId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();
  const isDisabled = useIsOffline() || isBusy;
  const storeOrder = usePhotoOrder();
  const [updatePhoto] = api.useUpdatePhotoMutation();
  const [deletePhoto] = api.useDeletePhotoMutation();
  const { photos = [], profile } = useAppSelector(selectMe) ?? {};
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;

  const otherPhotos = photos.filter(({ id }) => id !== photoId);
  const isLastVisible =
    profile?.isPublished === true && hasVisiblePhoto([photo]) && !hasVisiblePhoto(otherPhotos);

  const changeVisibility = async (visibility: PhotoVisibility): Promise<void> => {
    const hidesProfile = isLastVisible && visibility === 'private_approval';
    const warning = {
      icon: 'eye-off-outline',
      title: t('photos.lastVisible.title'),
      description: t('photos.lastVisible.description'),
      confirmLabel: t('common.continue'),
    } as const;
    if (!hidesProfile || (await confirm(warning)))
      run(() => updatePhoto({ photoId, photoUpdate: { visibility } }).unwrap());
  };

  const removePhoto = async (): Promise<void> => {
    const description = t(isLastVisible ? 'photos.lastVisible.description' : 'photos.remove.description');
    if (
      !(await confirm({
        icon: 'trash-outline',
        title: t('photos.remove.title'),
        description,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }))
    )
      return;
    onClose();
    run(() => deletePhoto({ photoId }).unwrap(), t('photos.remove.done'));
  };

  const movePhoto = (newIndex: number): void => {
    const photoIds = otherPhotos.map(({ id }) => id);
    photoIds.splice(newIndex, 0, photoId);
    storeOrder(photoIds);
  };

  return (
    <Sheet
      title={t('photos.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} isBusy={isBusy} onPress={onClose} />}
    >
      {ENUM_VALUES.PhotoVisibility.map((visibility) => (
        <OptionCard
          key={visibility}
          title={t(`photos.visibility.${visibility}.title`)}
          description={t(`photos.visibility.${visibility}.description`)}
          preview={
            <MemberImage
              photo={toMemberPhoto(photo, PREVIEW_VARIANTS[visibility])}
              size="thumbnail"
              style={styles.preview}
            />
          }
          isSelected={photo.visibility === visibility}
          isDisabled={isDisabled}
          onPress={() => void changeVisibility(visibility)}
        />
      ))}
      <Row isWrapping style={layout.spread}>
        <TextAction
          icon="arrow-back"
          label={t('photos.moveEarlier')}
          isDisabled={isDisabled || index === 0}
          onPress={() => movePhoto(index - 1)}
        />
        <TextAction
          icon="arrow-forward"
          label={t('photos.moveLater')}
          isDisabled={isDisabled || index === otherPhotos.length}
          onPress={() => movePhoto(index + 1)}
        />
        <TextAction
          icon="trash-outline"
          color="error"
          label={t('common.remove')}
          isDisabled={isDisabled}
          onPress={() => void removePhoto()}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: 48, height: 56, borderRadius: RADII.iconButton },
});
