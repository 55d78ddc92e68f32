import { createContext, type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type ColorName, getTint, getTintBorder } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';
import { layout, Row } from './Stacks';

interface CardProps extends ViewProps {
  label?: string;
  /** Shown in bold opposite the label. */
  value?: string;
  tint?: ColorName;
}

/** The fill of cards and inputs. A sheet, which is itself surface 1, provides surface 2. */
export const SurfaceContext = createContext<ColorName>('surface1');

export function useCardStyle(tint?: ColorName): StyleProp<ViewStyle> {
  const colors = useColors();
  const surface = use(SurfaceContext);
  return [
    styles.card,
    tint
      ? { backgroundColor: getTint(colors[tint]), borderColor: getTintBorder(colors[tint]) }
      : { backgroundColor: colors[surface], borderColor: colors.border },
  ];
}

export function Card({ label, value, tint, style, children, ...props }: CardProps): ReactNode {
  return (
    <View {...props} style={[useCardStyle(tint), style]}>
      {label !== undefined && (
        <Row isWrapping style={layout.spread}>
          <SectionLabel text={label} />
          {value !== undefined && (
            <AppText weight="bold" style={layout.shrink}>
              {value}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: 8,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
  },
});
