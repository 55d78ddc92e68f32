import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { NameLine } from '@/components/common/NameLine';
import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { useSafetyActions } from '@/components/safety/useSafetyActions';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import { layout } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { api } from '@/store/api';
import type { Conversation } from '@/store/api/generated';
import { formatPresence } from '@/utils/format';

export function ConversationHeader({
  conversation: { id, member, displayName, presence, isMatch },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = useConfirmedAction();
  const safety = useSafetyActions({
    reference: { kind: 'conversation', id },
    userId: member?.userId,
    name: displayName,
  });
  const [unmatch] = api.useUnmatchMutation();
  const endLabel = t(isMatch ? 'chat.unmatch.label' : 'chat.unmatch.endChat');

  const openProfile = (): void => router.navigate(`/members/${member?.userId}`);
  const endConversation = (): void =>
    confirmAndRun(
      {
        icon: 'heart-dislike-outline',
        title: t('chat.unmatch.title'),
        description: t('chat.unmatch.description'),
        confirmLabel: endLabel,
        isDestructive: true,
      },
      () => unmatch({ conversationId: id }).unwrap(),
    );
  const menuItems: SettingsRowProps[] = [
    { icon: 'person-outline', label: t('chat.viewProfile'), onPress: openProfile },
    { icon: 'heart-dislike-outline', label: endLabel, onPress: endConversation },
  ];

  return (
    <Header
      hasBorder
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => safety.openMenu(member ? menuItems : [])}
        />
      }
    >
      <Touchable role="link" disabled={!member} onPress={openProfile} style={[layout.row, styles.identity]}>
        <Avatar photo={member?.photo} size={TOUCH_TARGET} />
        <View style={layout.fill}>
          <NameLine variant="header" name={displayName} isVerified={member?.isVerified} />
          {presence && (
            <AppText variant="caption" color={presence.isOnline ? 'success' : 'secondary'} numberOfLines={1}>
              {formatPresence(t, presence)}
            </AppText>
          )}
        </View>
      </Touchable>
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 12 },
});
