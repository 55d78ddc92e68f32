import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MemberImage } from '@/components/common/MemberImage';
import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { GUTTERS, RADII } from '@/constants/layout';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { MemberProfile } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

import { ProfileHeadline } from './ProfileHeadline';

const MAX_THUMBNAIL_COUNT = 2;
const NARROW_WIDTH = 360;

/** The top of a profile card. A blurred photo carries a prompt, so that there is a reason to read on. */
export function ProfileCover({
  profile,
  style,
}: {
  profile: MemberProfile;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const width = useContentWidth();
  const [cover, ...otherPhotos] = profile.photos;
  const isBlurred = cover?.variant === 'blurred';
  const prompt = profile.prompts[0];

  return (
    <MemberImage
      photo={cover}
      size="card"
      style={[styles.cover, { minHeight: (width - 2 * GUTTERS.tab) * 1.25 }, style]}
    >
      <Gradient name={isBlurred ? 'blurScrim' : 'photoScrim'} />
      <View style={layout.grow}>
        {isBlurred && <Tag isOverPhoto icon="eye-off" text={t('member.clearsOnMatch')} />}
      </View>
      {isBlurred && prompt && (
        <Column gap={4}>
          <AppText variant="label">{getOptionLabel(t, 'PromptKey', prompt.key)}</AppText>
          <AppText variant="quote" numberOfLines={4}>
            {prompt.answer}
          </AppText>
        </Column>
      )}
      <Row gap={6} style={styles.bottomRow}>
        <ProfileHeadline profile={profile} />
        <Row gap={6}>
          {otherPhotos.slice(width < NARROW_WIDTH ? -1 : -MAX_THUMBNAIL_COUNT).map((photo, index) => (
            <MemberImage key={index} photo={photo} size="thumbnail" style={styles.thumbnail} />
          ))}
        </Row>
      </Row>
    </MemberImage>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 22, padding: 16 },
  // A long name takes the whole width, and the thumbnails move above it.
  bottomRow: { flexWrap: 'wrap-reverse', alignItems: 'flex-start' },
  thumbnail: { width: 44, height: 54, borderRadius: RADII.tile },
});
