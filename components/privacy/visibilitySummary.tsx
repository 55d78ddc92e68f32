import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, useCardStyle } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layout } from '@/components/ui/Stacks';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useMe, useOwnProfile } from '@/context/MeContext';
import { formatCity } from '@/utils/format';
import { getVisibilityState } from '@/utils/visibility';

function useVisibilitySummary(): { title: string; description: string; icon: IconName } {
  const { t } = useTranslation();
  const me = useMe();
  const state = getVisibilityState(me);
  const values = { city: formatCity(t, useOwnProfile().fields.city), radius: me.privacy.geoRadiusKm };
  return {
    title: t(`privacy.summary.${state}.title`, values),
    description: t(`privacy.summary.${state}.description`, values),
    icon: state === 'everyone' ? 'eye' : 'shield-checkmark',
  };
}

/** Says in a few words who can see the member, and opens Privacy. */
export function VisibilityPill(): ReactNode {
  const { title, icon } = useVisibilitySummary();
  return (
    <Touchable onPress={() => router.navigate('/privacy')} style={[useCardStyle(), layout.row, styles.pill]}>
      <Icon name={icon} size={16} color="accentText" />
      <AppText variant="caption" weight="medium" numberOfLines={2} style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function VisibilityCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { icon, ...texts } = useVisibilitySummary();
  const card = (
    <Card tint="accentText" style={[layout.row, styles.card]}>
      <IconTile icon={icon} size={TOUCH_TARGET} color="onAccent" fill="accent" />
      <TitleBlock {...texts} />
      {onPress && <Icon name="chevron-forward" size={18} color="tertiary" />}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
  card: { gap: 12, padding: 14 },
});
