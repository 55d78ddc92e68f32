import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stacks';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

export function ProfileCardSkeleton(): ReactNode {
  const colors = useColors();
  return (
    <Skeleton style={[styles.card, { backgroundColor: colors.surface1 }]}>
      <Column style={[styles.photo, { backgroundColor: colors.surface2 }]}>
        <SkeletonBlock height={28} width="52%" color="border" />
        <SkeletonBlock height={16} width="38%" color="border" />
      </Column>
      <Column gap={10} style={styles.body}>
        <SkeletonBlock height={30} width="75%" />
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="66%" />
        <Row>
          <SkeletonBlock height={58} />
          <SkeletonBlock height={58} />
        </Row>
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADII.profileCard },
  photo: { aspectRatio: 0.8, justifyContent: 'flex-end', padding: 18 },
  body: { padding: 16, paddingTop: 4 },
});
