import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import type { MemberPhoto } from '@/store/api/generated';

import { MemberImage } from './MemberImage';

interface AvatarProps {
  photo: MemberPhoto | undefined;
  size?: number;
  isOnline?: boolean;
  hasRing?: boolean;
}

export function Avatar({ photo, size = 52, isOnline, hasRing }: AvatarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={hasRing && [styles.ring, { borderColor: colors.accent }]}>
      <MemberImage
        photo={photo}
        size="thumbnail"
        style={{ width: size, height: size, borderRadius: RADII.pill }}
      />
      {isOnline && (
        <View style={[styles.dot, { backgroundColor: colors.success, borderColor: colors.surface1 }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
