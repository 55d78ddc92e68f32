import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MemberImage } from '@/components/common/MemberImage';
import { Gradient } from '@/components/ui/Gradient';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { COLORS } from '@/constants/colors';
import { GUTTERS, RADII } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { MemberProfile, Presence } from '@/store/api/generated';
import { formatPresence } from '@/utils/format';

import { ProfileHeadline } from '../ProfileHeadline';

interface PhotoPagerProps {
  profile: MemberProfile;
  presence?: Presence;
  height: number;
  topInset?: number;
}

export function PhotoPager({ profile, presence, height, topInset = 0 }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const width = useContentWidth();
  const [activeIndex, setActiveIndex] = useState(0);
  const { photos } = profile;
  const activeVariant = photos[activeIndex]?.variant;

  return (
    <ThemeContext value="dark">
      <View style={{ height, backgroundColor: COLORS.dark.surface2 }}>
        <ScrollView
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={t(`member.photo.${photo.variant}`, { name: profile.displayName })}
            >
              <MemberImage photo={photo} size="full" style={{ width, height }} />
            </View>
          ))}
        </ScrollView>
        <Gradient name="statusBarScrim" />
        <Gradient name="photoScrim" />
        <View style={[StyleSheet.absoluteFill, layout.spread, styles.overlay, { paddingTop: topInset + 4 }]}>
          <Row gap={4}>
            {photos.length > 1 &&
              photos.map((_, index) => (
                <View key={index} style={[styles.segment, index === activeIndex && styles.activeSegment]} />
              ))}
          </Row>
          <Column>
            {activeVariant === 'blurred' && (
              <Tag isOverPhoto icon="eye-off" text={t('member.clearsOnMatch')} />
            )}
            {presence && (
              <Tag
                isOverPhoto
                icon={presence.isOnline ? 'ellipse' : 'time-outline'}
                color={presence.isOnline ? 'success' : 'text'}
                text={formatPresence(t, presence)}
              />
            )}
            <Row>
              <ProfileHeadline profile={profile} />
            </Row>
          </Column>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: GUTTERS.tab, paddingBottom: 18, pointerEvents: 'none' },
  segment: { flex: 1, height: 3, borderRadius: RADII.pill, backgroundColor: COLORS.dark.text, opacity: 0.4 },
  activeSegment: { opacity: 1 },
});
