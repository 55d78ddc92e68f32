import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LockedTile } from '@/components/ui/LockedTile';
import { layout } from '@/components/ui/Stacks';
import { ThemeContext, useColors } from '@/context/ThemeContext';
import type { MemberPhoto, OwnPhoto, PhotoSize, PhotoVariant } from '@/store/api/generated';

import { AuthenticatedImage } from './AuthenticatedImage';

interface MemberImageProps {
  photo: MemberPhoto | undefined;
  size: PhotoSize;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Returns one of the member's own photos in the form that MemberImage takes. */
export function toMemberPhoto({ id, visibility }: OwnPhoto, variant: PhotoVariant = 'clear'): MemberPhoto {
  return { id, variant, isPublic: visibility === 'public' };
}

/** A photo in the variant that the server chose. The variant is part of the URL, so a match loads a new image. */
export function MemberImage({ photo, size, style, children }: MemberImageProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface2 }, style]}>
      {photo && photo.variant !== 'locked' && (
        <AuthenticatedImage
          path={`/photos/${photo.id}?variant=${photo.variant}&size=${size}`}

          isPublic={photo.isPublic}
        />
      )}
      {photo?.variant === 'locked' && <LockedTile />}
      {!photo && (
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <Icon name="person" size={22} color="tertiary" />
        </View>
      )}
      <ThemeContext value="dark">{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderCurve: 'continuous' },
});
