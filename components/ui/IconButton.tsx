import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './Stacks';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'inverted' | 'overPhoto';
  size?: number;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = TOUCH_TARGET,
  count = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const isInverted = variant === 'inverted' && !isDisabled;
  const iconColor = isInverted ? 'background' : 'text';
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      {variant === 'overPhoto' ? (
        <View style={[styles.circle, layout.centered, { backgroundColor: colors.photoControl }]}>
          <Icon name={icon} color="onAccent" />
        </View>
      ) : (
        <IconTile
          icon={icon}
          size={size}
          color={isDisabled ? 'tertiary' : iconColor}
          fill={isInverted ? 'text' : 'surface2'}
        />
      )}
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.pill },
  badge: { position: 'absolute', top: -5, right: -5 },
});
