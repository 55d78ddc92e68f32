import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/common/RequestCard';
import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { useSafetyActions } from '@/components/safety/useSafetyActions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout, Row } from '@/components/ui/Stacks';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { MessageRequest } from '@/store/api/generated';

export function MessageRequestCard({
  request: { id, member, firstText, createdAt },
}: {
  request: MessageRequest;
}): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = useConfirmedAction();
  const confirmReveal = useRevealNotice();
  const { run, isBusy } = useAction();
  const isDisabled = useIsOffline() || isBusy;
  const safety = useSafetyActions({
    reference: { kind: 'member', id: member.userId },
    name: member.displayName,
  });
  const [acceptMessageRequest] = api.useAcceptMessageRequestMutation();
  const [declineMessageRequest] = api.useDeclineMessageRequestMutation();

  const acceptRequest = async (): Promise<void> => {
    if (!(await confirmReveal('reply'))) return;
    const { conversationId } = await acceptMessageRequest({ requestId: id }).unwrap();
    router.navigate(`/conversations/${conversationId}`);
  };
  const declineRequest = (): void =>
    confirmAndRun(
      {
        icon: 'close-circle-outline',
        title: t('chat.decline.title'),
        description: t('chat.decline.description'),
        confirmLabel: t('chat.decline.label'),
        isDestructive: true,
      },
      () => declineMessageRequest({ requestId: id }).unwrap(),
      t('chat.decline.done'),
    );

  return (
    <RequestCard member={member} text={firstText} createdAt={createdAt}>
      <Row>
        <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => safety.openMenu([])} />
        <Button
          variant="secondary"
          isCompact
          label={t('chat.decline.label')}
          isDisabled={isDisabled}
          onPress={declineRequest}
          style={layout.fill}
        />
        <Button
          isCompact
          label={t('chat.accept')}
          isDisabled={isDisabled}
          onPress={() => run(acceptRequest)}
          style={layout.fill}
        />
      </Row>
    </RequestCard>
  );
}
