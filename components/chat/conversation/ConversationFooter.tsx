import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { useOverlays } from '@/context/OverlayContext';
import { useIsOffline } from '@/hooks/useConnection';
import type { Conversation } from '@/store/api/generated';

import { FirstMessageSheet } from '../FirstMessageSheet';
import { Composer } from './Composer';

/** The composer, or a notice that says why the member cannot write. */
export function ConversationFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const isOffline = useIsOffline();
  const { member, contactAction, displayName: name } = conversation;
  const state = member ? contactAction : 'ended';
  if (state === 'send') return <Composer conversation={conversation} />;

  return (
    <ScreenFooter>
      <NoticeCard
        icon={NOTICE_ICONS[state]}
        color={state === 'ended' ? 'secondary' : 'accentText'}
        title={t(`chat.${state}.title`)}
        description={t(`chat.${state}.description`, { name })}
      >
        {member && state === 'request' && (
          <Button
            isCompact
            label={t('chat.sendRequest')}
            isDisabled={isOffline}
            onPress={() =>
              showOverlay((close) => <FirstMessageSheet isRequest recipient={member} onClose={close} />)
            }
          />
        )}
      </NoticeCard>
    </ScreenFooter>
  );
}

const NOTICE_ICONS = {
  awaiting_first_move: 'hourglass-outline',
  request: 'mail-outline',
  pending: 'time-outline',
  none: 'lock-closed-outline',
  ended: 'chatbubble-outline',
} as const;
