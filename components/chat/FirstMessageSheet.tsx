import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import { useOverlays } from '@/context/OverlayContext';
import { api } from '@/store/api';
import type { MemberSummary } from '@/store/api/generated';
import { listItems } from '@/store/api/lists';
import { findLengthError, getErrorText } from '@/utils/errors';

import { useMessageDraft } from './useMessageDraft';

interface FirstMessageSheetProps {
  recipient: Pick<MemberSummary, 'userId' | 'displayName'>;
  isRequest: boolean;
  onClose: () => void;
}

export function FirstMessageSheet({
  recipient: { userId, displayName: name },
  isRequest,
  onClose,
}: FirstMessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const confirmReveal = useRevealNotice();
  const [body, setBody] = useMessageDraft(userId);
  // One id for every attempt, so that a retry after a lost response sends once.
  const [clientId] = useState(randomUUID);
  const [sendFirstMessage, { error, isLoading }] = api.useSendFirstMessageMutation();
  const { data: requests } = api.useMessageRequestsInfiniteQuery();
  const limits = isRequest ? LIMITS.RequestText : LIMITS.MessageBody;
  const lengthError = findLengthError(t, body, limits);

  const sendMessage = async (): Promise<void> => {
    // Writing to someone whose request is waiting accepts it.
    const isReply = listItems(requests).some(({ member }) => member.userId === userId);
    if (!(await confirmReveal(isReply ? 'reply' : 'firstContact'))) return;
    const { data } = await sendFirstMessage({ userId, firstMessageInput: { clientId, body } });
    if (!data) return;
    setBody('');
    onClose();
    if (data.conversationId) router.navigate(`/conversations/${data.conversationId}`);
    else showToast({ text: t('member.requestSent') });
  };

  return (
    <Sheet
      title={t('chat.writeTo', { name })}
      onClose={onClose}
      footer={
        <Button
          label={t('chat.send')}
          isDisabled={lengthError !== undefined}
          isBusy={isLoading}
          onPress={() => void sendMessage()}
        />
      }
    >
      <TextField
        label={t('chat.messageLabel')}
        value={body}
        errorText={(body ? lengthError : undefined) ?? (error && getErrorText(t, error))}
        characterLimit={limits.max}
        onChangeText={setBody}
        multiline
        autoFocus
      />
      {isRequest && <Note icon="mail-outline" text={t('chat.request.description', { name })} />}
    </Sheet>
  );
}
