import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { useCounts } from '@/hooks/useCounts';

export const TAB_NAMES = ['discover', 'likes', 'chats', 'profile'] as const;

const ICONS = { discover: 'compass', likes: 'heart', chats: 'chatbubble', profile: 'person' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { likeCount, unreadConversationCount, messageRequestCount, photoRequestCount } = useCounts();
  const counts = {
    discover: 0,
    likes: likeCount,
    chats: unreadConversationCount + messageRequestCount,
    profile: photoRequestCount,
  };

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface1, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <Row role="tablist" gap={0} style={layout.contentColumn}>
        {TAB_NAMES.map((name) => {
          const isActive = state.routes[state.index]?.name === name;
          const label = t(`shell.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={counts[name] > 0 ? t('shell.tabWithCount', { label, count: counts[name] }) : label}
              haptic="selection"
              onPress={() => navigation.navigate(name)}
              style={[layout.centered, styles.tab]}
            >
              <Icon
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                color={isActive ? 'text' : 'tertiary'}
              />
              <AppText
                variant="small"
                weight={isActive ? 'bold' : 'medium'}
                color={isActive ? 'text' : 'tertiary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
              <CountBadge count={counts[name]} style={styles.badge} />
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: 62, paddingTop: 4 },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 6 },
});
