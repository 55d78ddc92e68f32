import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const BUBBLE_WIDTHS = ['62%', '48%', '70%', '40%', '56%'] as const;

export function MessagesSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.own}>
          <SkeletonBlock height={44} width={width} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end' },
  own: { alignItems: 'flex-end' },
});
