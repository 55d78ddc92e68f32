import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the parent's main axis. */
  isFilling?: boolean;
}

export function Row({
  gap = 8,
  isFilling,
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[layout.row, { gap }, isFilling && layout.fill, isWrapping && layout.wrap, style]}
    />
  );
}

export function Column({ gap = 8, isFilling, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, isFilling && layout.fill, style]} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  rigid: { flexShrink: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  contentColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginHorizontal: 'auto' },
});
