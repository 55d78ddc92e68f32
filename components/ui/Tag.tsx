import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getTint } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stacks';

interface TagProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  isOverPhoto?: boolean;
}

/** A small pill that states a fact. Over a photo, `color` applies to the icon only. */
export function Tag({ text, icon, color = 'text', isOverPhoto }: TagProps): ReactNode {
  const colors = useColors();
  const fill = color === 'text' ? colors.surface2 : getTint(colors[color]);
  return (
    <Row gap={6} style={[styles.tag, { backgroundColor: isOverPhoto ? colors.photoControl : fill }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 9 : 15} color={color} />}
      <AppText variant="caption" weight="medium" color={isOverPhoto ? 'text' : color} style={layout.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADII.slot,
  },
});
