import { useTranslation } from 'react-i18next';

import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { type Toast, useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { memberRemoved } from '@/store/actions';
import { api } from '@/store/api';
import type { LikeResult, MemberProfile } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { answerGiven, answerWithdrawn } from '@/store/slices/discover';
import { matchCreated } from '@/store/slices/matches';
import { getErrorCode, getErrorText } from '@/utils/errors';

interface Answers {
  /** Resolves to false when the member, told what a like reveals, backs out. */
  confirmLike: () => Promise<boolean>;
  answerMember: (member: Pick<MemberProfile, 'userId' | 'displayName'>, isLike: boolean) => Promise<void>;
  answerLike: (likeId: string, isLike: boolean) => Promise<void>;
}

/** Like and Pass. The card goes at once, and comes back if the server does not confirm. */
export function useAnswers(): Answers {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const { run } = useAction();
  const confirmReveal = useRevealNotice();
  const { likeMember, passMember, undoPass, answerReceivedLike } = api.endpoints;

  const sendAnswer = async (id: string, request: Promise<unknown>, toast: Toast): Promise<void> => {
    dispatch(answerGiven(id));
    await request.then(
      (result) => {
        const conversationId = (result as LikeResult | null)?.conversationId;
        if (conversationId) dispatch(matchCreated(conversationId));
        else showToast(toast);
      },
      (error: unknown) => {
        dispatch(getErrorCode(error) === 'not_found' ? memberRemoved(id) : answerWithdrawn(id));
        showToast({ text: getErrorText(t, error) });
      },
    );
  };

  const restoreMember = async (userId: string): Promise<void> => {
    await dispatch(undoPass.initiate({ userId })).unwrap();
    dispatch(answerWithdrawn(userId));
  };

  return {
    confirmLike: () => confirmReveal('firstContact'),
    answerMember({ userId, displayName: name }, isLike) {
      if (isLike)
        return sendAnswer(userId, dispatch(likeMember.initiate({ userId })).unwrap(), {
          text: t('member.liked', { name }),
        });
      return sendAnswer(userId, dispatch(passMember.initiate({ userId })).unwrap(), {
        text: t('discover.passed', { name }),
        action: { label: t('discover.undo'), onPress: () => run(() => restoreMember(userId)) },
      });
    },
    answerLike: (likeId, isLike) =>
      sendAnswer(likeId, dispatch(answerReceivedLike.initiate({ likeId, likeAnswer: { isLike } })).unwrap(), {
        text: t(isLike ? 'likes.liked' : 'likes.passed'),
      }),
  };
}
