import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MemberImage } from '@/components/common/MemberImage';
import { Icon } from '@/components/ui/Icon';
import { Kolam } from '@/components/ui/Kolam';
import { layout, Row } from '@/components/ui/Stacks';
import { GUTTERS, RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { MemberPhoto } from '@/store/api/generated';

const REVEAL_DELAY_MS = 500;
const REVEAL_DURATION_MS = 450;

/** Two tilted photos. One that was blurred until now fades to clear. */
export function MatchPhotos({
  ownPhoto,
  otherPhoto,
}: {
  ownPhoto: MemberPhoto | undefined;
  otherPhoto: MemberPhoto | undefined;
}): ReactNode {
  const colors = useColors();
  const width = Math.min(useContentWidth(), 420);
  const frameStyle = [styles.frame, { width: width * 0.4, height: width * 0.51, borderColor: colors.text }];
  const blurOpacity = useSharedValue(1);
  const blurStyle = useAnimatedStyle(() => ({ opacity: blurOpacity.get() }));
  const wasBlurred = otherPhoto?.isPublic === false;
  useEffect(() => {
    if (wasBlurred)
      blurOpacity.set(withDelay(REVEAL_DELAY_MS, withTiming(0, { duration: REVEAL_DURATION_MS })));
  }, [blurOpacity, wasBlurred]);

  return (
    <View aria-hidden style={[layout.centered, styles.stage]}>
      <View style={[StyleSheet.absoluteFill, styles.kolam]}>
        <Kolam name="large" size="100%" />
      </View>
      <Row gap={0}>
        <MemberImage photo={ownPhoto} size="card" style={[frameStyle, styles.left]} />
        <MemberImage photo={otherPhoto} size="card" style={[frameStyle, styles.right]}>
          {wasBlurred && (
            <Animated.View style={[layout.fill, blurStyle]}>
              <MemberImage photo={{ ...otherPhoto, variant: 'blurred' }} size="card" style={layout.fill} />
            </Animated.View>
          )}
        </MemberImage>
      </Row>
      <View
        style={[layout.centered, styles.heart, { backgroundColor: colors.accent, borderColor: colors.text }]}
      >
        <Icon name="heart" size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 260, marginVertical: 16 },
  kolam: { marginHorizontal: -2 * GUTTERS.form, opacity: 0.8 },
  frame: { borderWidth: 3, borderRadius: RADII.sheet },
  left: { marginRight: -6, transform: [{ rotate: '-8deg' }] },
  right: { marginTop: 26, marginLeft: -6, transform: [{ rotate: '8deg' }] },
  heart: { width: 56, height: 56, marginTop: -40, borderWidth: 3, borderRadius: RADII.pill },
});
