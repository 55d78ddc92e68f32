import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NameLine } from '@/components/common/NameLine';
import { INTENT_ICONS } from '@/components/profile/fields/choiceEditors';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTERS, RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useHasLongText } from '@/hooks/useHasLongText';
import type { ReceivedLike } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

import { formatLikedOn, LikeImage } from './LikeImage';

export function LikeTile({ like }: { like: ReceivedLike }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLongText = useHasLongText();
  const minHeight = (useContentWidth() / 2 - GUTTERS.tab) * 1.3;
  const { member } = like;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(member ? `/members/${member.userId}` : `/received-likes/${like.id}`)}
      style={styles.cell}
    >
      <LikeImage like={like} style={[styles.tile, { minHeight }]}>
        {member?.photo?.variant !== 'clear' && (
          <View style={[styles.lock, { backgroundColor: colors.photoControl }]}>
            <Icon name={member ? 'eye-off' : 'lock-closed'} size={16} color={member ? 'text' : 'plus'} />
          </View>
        )}
        <Tag
          isOverPhoto
          icon={hasLongText ? undefined : INTENT_ICONS[like.intent]}
          text={getOptionLabel(t, 'Intent', like.intent)}
        />
        <View>
          {member && <NameLine name={member.displayName} age={like.age} isVerified={like.isVerified} />}
          <AppText variant="caption" weight="medium">
            {formatLikedOn(t, like)}
          </AppText>
        </View>
      </LikeImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 5 },
  tile: { justifyContent: 'flex-end', gap: 6, padding: 12, borderRadius: RADII.card },
  lock: { position: 'absolute', top: 10, right: 10, padding: 8, borderRadius: RADII.pill },
});
