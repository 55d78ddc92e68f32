import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstMessageSheet } from '@/components/chat/FirstMessageSheet';
import { AnswerButtons } from '@/components/discover/AnswerButtons';
import { useAnswers } from '@/components/discover/useAnswers';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { useOverlays } from '@/context/OverlayContext';
import { useIsOffline } from '@/hooks/useConnection';
import type { MemberDetail } from '@/store/api/generated';
import { goBack } from '@/utils/navigation';

/** The pinned Pass, message and Like. The message button appears only when the member's rule admits the viewer. */
export function MemberActions({ member }: { member: MemberDetail }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const isOffline = useIsOffline();
  const { confirmLike, answerMember } = useAnswers();
  const { profile, contactAction, conversationId, isLiked, isMatched } = member;

  const canWrite = conversationId !== undefined || contactAction === 'send' || contactAction === 'request';
  const messageLabel = t(
    contactAction === 'request' && !conversationId ? 'chat.sendRequest' : 'chat.sendMessage',
  );
  const openComposer = (): void => {
    if (conversationId) router.dismissTo(`/conversations/${conversationId}`);
    else
      showOverlay((close) => (
        <FirstMessageSheet recipient={profile} isRequest={contactAction === 'request'} onClose={close} />
      ));
  };
  const sendAnswer = async (isLike: boolean): Promise<void> => {
    if (isLike && !(await confirmLike())) return;
    goBack();
    await answerMember(profile, isLike);
  };

  return (
    <ScreenFooter hasBorder>
      {contactAction === 'pending' && (
        <Note
          isCentered
          icon="time-outline"
          text={t('chat.pending.description', { name: profile.displayName })}
        />
      )}
      {isLiked && !isMatched && (
        <Note
          isCentered
          icon="heart"
          color="accentText"
          text={t('member.liked', { name: profile.displayName })}
        />
      )}
      {isLiked || isMatched ? (
        canWrite && (
          <Button
            icon="chatbubble"
            label={messageLabel}
            isDisabled={isOffline && !conversationId}
            onPress={openComposer}
          />
        )
      ) : (
        <AnswerButtons name={profile.displayName} onAnswer={(isLike) => void sendAnswer(isLike)}>
          {canWrite && (
            <IconButton
              icon="chatbubble-outline"
              size={58}
              label={messageLabel}
              isDisabled={isOffline}
              onPress={openComposer}
            />
          )}
        </AnswerButtons>
      )}
    </ScreenFooter>
  );
}
