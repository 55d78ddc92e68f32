import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  PINNED_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { containsTamil } from '@/utils/text';

const LARGE_SIZE = 28;
const MEDIUM_SIZE = 15;

/** The most that the system's font size setting may enlarge text here. */
export const MaxFontScaleContext = createContext(2);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

/** Tamil is taller and much longer than English, and the serif face has no Tamil letters. */
function getFontStyle(variant: TextVariant, weight: FontWeight, isTamil: boolean): TextStyle {
  const { size, lineHeight } = TEXT_VARIANTS[variant];
  if (!isTamil) return { fontFamily: FONT_FAMILIES[weight], fontSize: size, lineHeight };

  let fontSize: number = size;
  if (size >= MEDIUM_SIZE) fontSize = Math.round(size * (size >= LARGE_SIZE ? 0.76 : 0.92));
  return {
    fontFamily: FONT_FAMILIES[weight === 'serif' ? 'bold' : weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.55),
  };
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  const { i18n } = useTranslation();
  const isTamil = typeof props.children === 'string' ? containsTamil(props.children) : i18n.language === 'ta';
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].size >= LARGE_SIZE ? PINNED_FONT_SCALE : maxFontScale}
      {...props}
      style={[
        getFontStyle(variant, weight ?? TEXT_VARIANTS[variant].weight, isTamil),
        { color: colors[color] },
        variant === 'label' && !isTamil && styles.tracked,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tracked: { letterSpacing: 1.2, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});
