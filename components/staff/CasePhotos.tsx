import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';

import { ZoomableImage } from './ZoomableImage';

interface CasePhotosProps {
  casePath: string;
  photoIds: string[];
  onRemove?: (photoId: string) => void;
}

export function CasePhotos({ casePath, photoIds, onRemove }: CasePhotosProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel text={t('staff.profilePhotos')} />
      {photoIds.length === 0 && <Note text={t('staff.noPhotos')} />}
      <Row isWrapping gap={0} style={styles.grid}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={[styles.cell, photoIds.length > 2 && styles.narrowCell]}>
            <ZoomableImage
              path={`${casePath}/photos/${photoId}`}
              label={t('staff.photo', { position: index + 1 })}
              aspectRatio={1.1}
            />
            {onRemove && (
              <TextAction
                icon="trash-outline"
                color="error"
                label={t('staff.removePhoto')}
                onPress={() => onRemove(photoId)}
              />
            )}
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4, marginBottom: 6 },
  cell: { width: '50%', padding: 4 },
  narrowCell: { width: '33.33%' },
});
