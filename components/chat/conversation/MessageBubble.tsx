import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import type { MessageRow } from './messageRows';

export const MessageBubble = memo(function MessageBubble({
  body,
  isOwn,
}: Pick<MessageRow, 'body' | 'isOwn'>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: isOwn ? colors.text : colors.surface2 }]}>
      <AppText selectable color={isOwn ? 'background' : 'text'}>
        {body}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
});
