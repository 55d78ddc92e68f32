import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';

import { Note } from '@/components/ui/Note';
import { LIMITS } from '@/constants/schema.generated';
import { useMe } from '@/context/MeContext';
import { useOverlays } from '@/context/OverlayContext';
import { useIsOffline } from '@/hooks/useConnection';
import type { OwnPhoto } from '@/store/api/generated';

import { PhotoSheet } from './PhotoSheet';
import { EmptySlot, PhotoSlot, UploadSlot } from './slots';
import { usePhotoOrder } from './usePhotoOrder';
import { type PendingUpload, usePhotoUploads } from './usePhotoUploads';

interface Slot {
  key: string;
  photo?: OwnPhoto;
  upload?: PendingUpload;
}

/** The member's six photo slots, which can be dragged into order. */
export function PhotoGrid(): ReactNode {
  const { t } = useTranslation();
  const { photos } = useMe();
  const { showOverlay } = useOverlays();
  const { uploads, addPhotos, retryUpload, discardUpload } = usePhotoUploads();
  const storeOrder = usePhotoOrder();
  const isOffline = useIsOffline();

  const emptyCount = Math.max(LIMITS.PhotoIds.max - photos.length - uploads.length, 0);
  const slots: Slot[] = [
    ...photos.map((photo) => ({ key: photo.id, photo })),
    ...uploads.map((upload) => ({ key: upload.clientId, upload })),
    ...Array.from({ length: emptyCount }, (_, index) => ({ key: `empty-${emptyCount - index}` })),
  ];

  const renderSlot = ({ photo, upload }: Slot, index: number): ReactNode => {
    if (upload)
      return (
        <UploadSlot
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onDiscard={() => discardUpload(upload)}
        />
      );
    if (!photo) return <EmptySlot isDisabled={isOffline} onPress={() => addPhotos(emptyCount)} />;
    return (
      <PhotoSlot
        photo={photo}
        position={index + 1}
        onPress={() => showOverlay((close) => <PhotoSheet photoId={photo.id} onClose={close} />)}
      />
    );
  };

  return (
    <>
      <Sortable.Grid
        columns={3}
        rowGap={8}
        columnGap={8}
        customHandle
        sortEnabled={!isOffline}
        itemEntering={null}
        itemExiting={null}
        data={slots.slice(0, LIMITS.PhotoIds.max)}
        renderItem={({ item, index }) => (
          <Sortable.Handle mode={item.photo ? 'draggable' : 'fixed-order'}>
            {renderSlot(item, index)}
          </Sortable.Handle>
        )}
        onDragEnd={({ data, fromIndex, toIndex }) =>
          fromIndex !== toIndex && storeOrder(data.flatMap(({ photo }) => photo?.id ?? []))
        }
      />
      {photos.length > 0 && <Note icon="hand-left-outline" text={t('photos.gridHint')} />}
    </>
  );
}
