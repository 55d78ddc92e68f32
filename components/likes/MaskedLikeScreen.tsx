import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NameLine } from '@/components/common/NameLine';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { AnswerButtons } from '@/components/discover/AnswerButtons';
import { useAnswers } from '@/components/discover/useAnswers';
import { UnavailableProfile } from '@/components/profile/detail/UnavailableProfile';
import { SafetyButtons } from '@/components/safety/SafetyButtons';
import { useSafetyActions } from '@/components/safety/useSafetyActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { RADII } from '@/constants/layout';
import { api } from '@/store/api';
import { selectListedLike } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';
import { getErrorCode } from '@/utils/errors';
import { goBack } from '@/utils/navigation';
import { formatOptions, getOptionLabel } from '@/utils/options';

import { formatLikedOn, LikeImage } from './LikeImage';

/** Profile detail for a like on Free. It holds only what the server sends: no name, user id or photo id. */
export function MaskedLikeScreen(): ReactNode {
  const { t } = useTranslation();
  const { likeId } = useLocalSearchParams<{ likeId: string }>();
  const query = api.useGetReceivedLikeQuery({ likeId });
  const listedLike = useAppSelector((state) => selectListedLike(state, likeId));
  const { confirmLike, answerLike } = useAnswers();
  const safety = useSafetyActions({ reference: { kind: 'like', id: likeId }, onBlocked: goBack });
  const like = query.data ?? listedLike;
  const isGone = getErrorCode(query.error) === 'not_found';

  if (!like || isGone) return <UnavailableProfile query={query} isGone={isGone} />;
  if (like.member) return <Redirect href={`/members/${like.member.userId}`} />;

  const sendAnswer = async (isLike: boolean): Promise<void> => {
    if (isLike && !(await confirmLike())) return;
    goBack();
    await answerLike(likeId, isLike);
  };
  return (
    <Screen>
      <Header title={formatLikedOn(t, like)} />
      <OfflineBanner />
      <ScreenBody>
        <LikeImage like={like} style={styles.photo}>
          <NameLine variant="title" name={t('likes.someone')} age={like.age} isVerified={like.isVerified} />
          <AppText>{t('likes.maskedHint')}</AppText>
          <Button
            variant="plus"
            isCompact
            icon="sparkles"
            label={t('plans.getPlus')}
            onPress={() => router.navigate('/plans')}
            style={styles.plusButton}
          />
        </LikeImage>
        <Card label={t('profile.intent.label')} value={getOptionLabel(t, 'Intent', like.intent)} />
        <Card label={t('member.speaks')} value={formatOptions(t, 'Language', like.languages)} />
        <SafetyButtons actions={safety} />
      </ScreenBody>
      <ScreenFooter hasBorder>
        <AnswerButtons onAnswer={(isLike) => void sendAnswer(isLike)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { minHeight: 440, justifyContent: 'flex-end', gap: 4, padding: 18, borderRadius: RADII.profileCard },
  plusButton: { alignSelf: 'flex-start', marginTop: 8 },
});
