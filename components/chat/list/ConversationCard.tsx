import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { NameLine } from '@/components/common/NameLine';
import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import type { Conversation } from '@/store/api/generated';
import { formatAge } from '@/utils/dates';

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { id, member, displayName, presence, lastMessage, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const preview = lastMessage?.isOwn ? t('chat.ownPreview', { text: lastMessage.body }) : lastMessage?.body;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/conversations/${id}`)}
      style={[useCardStyle(), layout.row, styles.card]}
    >
      <Avatar photo={member?.photo} isOnline={presence?.isOnline} />
      <Column gap={2} isFilling>
        <Row style={layout.spread}>
          <NameLine name={displayName} isVerified={member?.isVerified} />
          <AppText variant="caption" color={isUnread ? 'text' : 'tertiary'}>
            {formatAge(t, lastMessage?.sentAt ?? conversation.createdAt)}
          </AppText>
        </Row>
        <Row>
          <AppText
            numberOfLines={1}
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'text' : 'secondary'}
            style={layout.fill}
          >
            {member ? preview : t('chat.ended.title')}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14, marginBottom: 8 },
});
