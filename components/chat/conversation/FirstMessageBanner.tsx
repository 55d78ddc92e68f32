import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { GUTTERS } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { Conversation } from '@/store/api/generated';

/** Tells the member when their own settings keep a match from writing first. */
export function FirstMessageBanner({
  conversation: { id, displayName: name, isFirstMover, isRefusedByOwnRule },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const isOffline = useIsOffline();
  const [waiveFirstMove] = api.useWaiveFirstMoveMutation();

  if (isRefusedByOwnRule)
    return (
      <Banner
        icon="shield-outline"
        color="accentText"
        text={t('chat.ownRule', { name })}
        onPress={() => router.navigate('/privacy')}
      />
    );
  if (!isFirstMover) return null;
  return (
    <View style={styles.notice}>
      <NoticeCard
        icon="paper-plane-outline"
        title={t('chat.firstMove.title')}
        description={t('chat.firstMove.description', { name })}
      >
        <Button
          variant="secondary"
          isCompact
          label={t('chat.firstMove.waive')}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={() =>
            run(() => waiveFirstMove({ conversationId: id }).unwrap(), t('chat.firstMove.waived', { name }))
          }
        />
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTERS.tab, paddingVertical: 8 },
});
