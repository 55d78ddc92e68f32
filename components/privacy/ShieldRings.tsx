import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

const SIZE = 250;
const CENTER = SIZE / 2;
const MIN_RADIUS = 70;
const MAX_RADIUS = 116;

/** Draws a shield as rings around a dot. `fraction` runs from 0 to 1, and is undefined when the shield is off. */
export function ShieldRings({ fraction, label }: { fraction: number | undefined; label: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const center = { cx: CENTER, cy: CENTER };
  const isOn = fraction !== undefined;
  const radius = MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * Math.sqrt(fraction ?? 0);
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          {...center}
          r={CENTER - 2}
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={2}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
        {isOn &&
          [1, 0.68, 0.36].map((scale) => (
            <Circle
              key={scale}
              {...center}
              r={radius * scale}
              fill={colors.accent}
              fillOpacity={0.18}
              stroke={colors.accentText}
              strokeWidth={scale === 1 ? 2 : 0.3}
            />
          ))}
        <Circle {...center} r={9} fill={colors.accent} stroke={colors.onAccent} strokeWidth={4} />
      </Svg>
      <AppText variant="caption" weight="medium" style={styles.you}>
        {t('privacy.geoShield.you')}
      </AppText>
      {isOn && (
        <View style={[styles.label, { top: CENTER - radius - 13, backgroundColor: colors.text }]}>
          <AppText variant="caption" weight="bold" color="background" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'center', marginVertical: 10 },
  you: { position: 'absolute', top: CENTER + 13 },
  label: {
    position: 'absolute',
    maxWidth: 200,
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
