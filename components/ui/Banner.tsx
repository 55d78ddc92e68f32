import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getTint } from '@/constants/colors';
import { GUTTERS, TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stacks';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A thin strip under the header. */
export function Banner({ icon, text, color = 'text', onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const content = (
    <Row
      role="alert"
      style={[
        styles.banner,
        onPress && styles.pressable,
        { backgroundColor: color === 'text' ? colors.surface2 : getTint(colors[color]) },
      ]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" weight="medium" color={color} style={layout.shrink}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={14} color={color} />}
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={text} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', marginBottom: 8, paddingHorizontal: GUTTERS.tab, paddingVertical: 8 },
  pressable: { minHeight: TOUCH_TARGET },
});
