import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { Conversation } from '@/store/api/generated';

export function NewMatches({
  matches,
  onEndReached,
}: {
  matches: Conversation[];
  onEndReached: () => void;
}): ReactNode {
  return (
    <FlashList
      horizontal
      showsHorizontalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      data={matches}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <Touchable
          role="link"
          onPress={() => router.navigate(`/conversations/${item.id}`)}
          style={styles.match}
        >
          <Avatar hasRing photo={item.member?.photo} size={64} isOnline={item.presence?.isOnline} />
          <AppText variant="caption" weight="medium" numberOfLines={1}>
            {item.displayName}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  match: { width: 76, gap: 4, marginRight: 10, alignItems: 'center' },
});
