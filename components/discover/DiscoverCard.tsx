import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { INTENT_ICONS } from '@/components/profile/fields/choiceEditors';
import { ProfileCover } from '@/components/profile/ProfileCover';
import { listReasons } from '@/components/profile/sharedTraits';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import type { MemberProfile } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

import { AnswerButtons } from './AnswerButtons';
import { useAnswers } from './useAnswers';

const COLLAPSE_DURATION_MS = 240;

export function DiscoverCard({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { confirmLike, answerMember } = useAnswers();
  const durationMs = useReducedMotion() ? 0 : COLLAPSE_DURATION_MS;
  const height = useSharedValue(0);
  const collapse = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapse.get(),
    marginTop: -collapse.get() * height.get(),
  }));

  const sendAnswer = async (isLike: boolean): Promise<void> => {
    if (collapse.get() > 0 || (isLike && !(await confirmLike()))) return;
    collapse.set(withTiming(1, { duration: durationMs }));
    setTimeout(() => void answerMember(profile, isLike).then(() => collapse.set(0)), durationMs);
  };

  // The intent has a tag of its own, so the reason beside it says something else.
  const [reason] = listReasons(t, { ...profile.sharedTraits, intent: undefined });
  const quote = profile.familyValues || profile.about;
  return (
    <View style={styles.cell}>
      <Animated.View
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        style={[styles.card, { backgroundColor: colors.surface1 }, collapseStyle]}
      >
        <Pressable
          role="link"
          onPress={() => router.navigate(`/members/${profile.userId}`)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <ProfileCover profile={profile} />
          <Column gap={10} style={styles.summary}>
            <Row isWrapping gap={6}>
              <Tag icon={INTENT_ICONS[profile.intent]} text={getOptionLabel(t, 'Intent', profile.intent)} />
              {reason && <Tag color="accentText" {...reason} />}
            </Row>
            {quote !== '' && <AppText numberOfLines={3}>{`“${quote}”`}</AppText>}
          </Column>
        </Pressable>
        <View style={styles.actions}>
          <AnswerButtons name={profile.displayName} onAnswer={(isLike) => void sendAnswer(isLike)} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden', paddingBottom: 12 },
  card: { overflow: 'hidden', borderRadius: RADII.profileCard, borderCurve: 'continuous' },
  pressed: { opacity: 0.85 },
  summary: { paddingHorizontal: 16, paddingTop: 14 },
  actions: { padding: 16, paddingTop: 14 },
});
