import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { api } from '@/store/api';
import { selectListedConversation } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';
import { getErrorCode } from '@/utils/errors';

import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { FirstMessageBanner } from './FirstMessageBanner';
import { MessageList } from './MessageList';

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const query = api.useGetConversationQuery({ conversationId });
  useRefetchOnFocus(query.refetch);
  const listedConversation = useAppSelector((state) => selectListedConversation(state, conversationId));
  const conversation = query.data ?? listedConversation;

  if (!conversation || getErrorCode(query.error) === 'not_found') {
    return (
      <Screen>
        <Header />
        <ScreenBody>
          <QueryFallback query={query} />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <ConversationHeader conversation={conversation} />
      <OfflineBanner text={t('chat.offline')} />
      {conversation.member && <FirstMessageBanner conversation={conversation} />}
      <MessageList conversation={conversation} />
      <ConversationFooter conversation={conversation} />
    </Screen>
  );
}
