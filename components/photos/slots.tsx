import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberImage, toMemberPhoto } from '@/components/common/MemberImage';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, TOUCH_TARGET } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { ThemeContext, useColors } from '@/context/ThemeContext';
import { useHasLongText } from '@/hooks/useHasLongText';
import type { OwnPhoto, PhotoVisibility } from '@/store/api/generated';

import type { PendingUpload } from './usePhotoUploads';

const VISIBILITY_ICONS: Record<PhotoVisibility, IconName> = {
  public: 'eye',
  blurred_until_match: 'eye-off',
  private_approval: 'lock-closed',
};

export function PhotoSlot({
  photo,
  position,
  onPress,
}: {
  photo: OwnPhoto;
  position: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLongText = useHasLongText();
  const visibility = t(`photos.visibility.${photo.visibility}.short`);
  return (
    <Touchable aria-label={t('photos.slot', { position, visibility })} onPress={onPress}>
      <MemberImage photo={toMemberPhoto(photo)} size="thumbnail" style={[styles.slot, styles.filled]}>
        <Row gap={4} style={[styles.pill, { backgroundColor: colors.photoControl }]}>
          {!hasLongText && <Icon name={VISIBILITY_ICONS[photo.visibility]} size={14} />}
          <AppText
            variant="small"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={layout.shrink}
          >
            {visibility}
          </AppText>
        </Row>
      </MemberImage>
    </Touchable>
  );
}

export function UploadSlot({
  upload,
  onRetry,
  onDiscard,
}: {
  upload: PendingUpload;
  onRetry: () => void;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ThemeContext value="dark">
      <View style={styles.slot}>
        <Image accessibilityLabel="" source={upload.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
        <View style={[layout.fill, styles.veil, { backgroundColor: colors.backdrop }]}>
          {upload.hasFailed ? (
            <>
              <Touchable
                aria-label={t('common.retry')}
                onPress={onRetry}
                style={[layout.fill, layout.centered]}
              >
                <Icon name="refresh" />
                <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {t('photos.retry')}
                </AppText>
              </Touchable>
              <Touchable
                aria-label={t('common.remove')}
                onPress={onDiscard}
                style={[styles.discard, layout.centered]}
              >
                <Icon name="trash-outline" size={18} />
              </Touchable>
            </>
          ) : (
            <Column gap={6}>
              <AppText
                aria-hidden
                variant="small"
                isCentered
              >{`${Math.round(upload.progress * 100)}%`}</AppText>
              <ProgressBar label={t('photos.uploading')} fraction={upload.progress} />
            </Column>
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

export function EmptySlot({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('photos.add')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.slot,
        styles.empty,
        layout.centered,
        { backgroundColor: colors.surface1, borderColor: colors.tertiary },
      ]}
    >
      <Icon name="add" size={26} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { aspectRatio: 0.85, overflow: 'hidden', borderRadius: RADII.slot, borderCurve: 'continuous' },
  filled: { justifyContent: 'flex-end', alignItems: 'flex-start', padding: 5 },
  pill: { maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 3, borderRadius: RADII.pill },
  veil: { justifyContent: 'center', paddingHorizontal: 10 },
  discard: { height: TOUCH_TARGET },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
});
