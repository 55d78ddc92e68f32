import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AuthenticatedImage } from '@/components/common/AuthenticatedImage';
import { MemberImage } from '@/components/common/MemberImage';
import { Gradient } from '@/components/ui/Gradient';
import type { ReceivedLike } from '@/store/api/generated';
import { countDaysSince } from '@/utils/dates';

export function formatLikedOn(t: TFunction, { likedOn }: ReceivedLike): string {
  return t('likes.likedDaysAgo', { count: countDaysSince(likedOn) });
}

/** The sender's cover photo on Plus, and the server's anonymous blur on Free. */
export function LikeImage({
  like,
  style,
  children,
}: {
  like: ReceivedLike;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  return (
    <MemberImage photo={like.member?.photo} size="card" style={style}>
      {!like.member && <AuthenticatedImage path={`/likes/${like.id}/image`} />}
      <Gradient name="photoScrim" />
      {children}
    </MemberImage>
  );
}
