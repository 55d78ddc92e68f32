import { getSvgPath } from 'figma-squircle';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, getTint } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

import { SurfaceContext } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './Stacks';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  /** Defaults to the next grey behind a plain icon, and to a tint of `color` behind a coloured one. */
  fill?: ColorName;
}

export function IconTile({ icon, size = 32, color = 'text', fill }: IconTileProps): ReactNode {
  const colors = useColors();
  const neutralFill = use(SurfaceContext) === 'surface1' ? colors.surface2 : colors.border;
  const defaultFill = color === 'text' ? neutralFill : getTint(colors[color]);
  const path = getSvgPath({ width: size, height: size, cornerRadius: size * 0.31, cornerSmoothing: 0.8 });
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Path d={path} fill={fill ? colors[fill] : defaultFill} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <Icon name={icon} size={Math.max(18, Math.round(size * 0.48))} color={color} />
      </View>
    </View>
  );
}
