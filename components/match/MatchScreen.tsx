import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toMemberPhoto } from '@/components/common/MemberImage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { BrandScreen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { useMe } from '@/context/MeContext';
import { playHaptic } from '@/services/haptics';
import { api } from '@/store/api';
import type { Conversation } from '@/store/api/generated';
import { goBack } from '@/utils/navigation';

import { MatchPhotos } from './MatchPhotos';

function getNextStep({ isFirstMover, contactAction }: Conversation): 'yourMove' | 'theirMove' | 'eitherMove' {
  if (contactAction === 'awaiting_first_move' || contactAction === 'none') return 'theirMove';
  return isFirstMover ? 'yourMove' : 'eitherMove';
}

export function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const { data: conversation } = api.useGetConversationQuery({ conversationId });
  const ownPhoto = useMe().photos.find(({ visibility }) => visibility !== 'private_approval');
  const nextStep = conversation && getNextStep(conversation);
  const name = conversation?.displayName;
  useEffect(() => playHaptic('success'), []);

  return (
    <BrandScreen gradient="match">
      <ScreenBody gutter="form">
        <MatchPhotos
          ownPhoto={ownPhoto && toMemberPhoto(ownPhoto)}
          otherPhoto={conversation?.member?.photo}
        />
        <AppText role="heading" variant="display" isCentered>
          {t('match.heading')}
        </AppText>
        <AppText isCentered>{name ? t('match.description', { name }) : t('match.toast')}</AppText>
      </ScreenBody>
      <ScreenFooter gutter="form">
        {nextStep && (
          <Note isCentered icon="paper-plane" color="accentText" text={t(`match.${nextStep}`, { name })} />
        )}
        <Button
          label={t(nextStep === 'theirMove' ? 'match.openChat' : 'match.sayHello')}
          onPress={() => router.replace(`/conversations/${conversationId}`)}
        />
        <Button variant="tertiary" label={t('match.later')} onPress={goBack} />
      </ScreenFooter>
    </BrandScreen>
  );
}
