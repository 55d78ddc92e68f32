import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import kolams from '@/assets/kolams.json';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

export type KolamName = keyof typeof kolams;

interface KolamProps {
  name: KolamName;
  size: number | `${number}%`;
  color?: ColorName;
}

export function Kolam({ name, size, color = 'accentText' }: KolamProps): ReactNode {
  const stroke = useColors()[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={kolams[name].viewBox}>
      {kolams[name].paths.map(({ d, strokeWidth }) => (
        <Path
          key={d}
          d={d}
          fill="none"
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
