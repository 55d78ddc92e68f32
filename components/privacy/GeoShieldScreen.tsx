import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { layout, Row } from '@/components/ui/Stacks';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { ENUM_VALUES, LIMITS } from '@/constants/schema.generated';
import { useHasPlus, useMe, useOwnProfile } from '@/context/MeContext';
import { formatCity } from '@/utils/format';

import { PrivacyEditor } from './PrivacyEditor';
import { ShieldRings } from './ShieldRings';

/** The city shield reaches this far, so that suburbs count. */
const CITY_RADIUS_KM = 25;

export function GeoShieldScreen(): ReactNode {
  const { t } = useTranslation();
  const { privacy } = useMe();
  const hasPlus = useHasPlus();
  const city = formatCity(t, useOwnProfile().fields.city);
  const [mode, setMode] = useState(privacy.geoShield);
  const [radius, setRadius] = useState(privacy.geoRadiusKm);
  const { min, max } = LIMITS.GeoRadiusKm;
  const formatDistance = (distance: number): string => t('common.kilometres', { distance });
  const fractions = { off: undefined, city: CITY_RADIUS_KM / max, radius: radius / max };

  return (
    <PrivacyEditor title={t('privacy.geoShield.title')} update={{ geoShield: mode, geoRadiusKm: radius }}>
      <SegmentedControl
        label={t('privacy.geoShield.title')}
        options={ENUM_VALUES.GeoShield.map((value) => ({ value, label: t(`privacy.geoShield.${value}`) }))}
        value={mode}
        lockedValue={hasPlus ? undefined : 'radius'}
        onChange={(value) => (value === 'radius' && !hasPlus ? router.navigate('/plans') : setMode(value))}
      />
      <Card>
        <ShieldRings fraction={fractions[mode]} label={mode === 'city' ? city : formatDistance(radius)} />
        <AppText variant="header" isCentered>
          {t(`privacy.geoShield.${mode}Effect`, { city, radius })}
        </AppText>
        <Note isCentered text={t(`privacy.geoShield.${mode}Hint`)} />
      </Card>
      {mode === 'radius' && (
        <Card label={t('privacy.geoShield.radius')} value={formatDistance(radius)} style={styles.slider}>
          <ValueSlider
            label={t('privacy.geoShield.radius')}
            value={radius}
            range={LIMITS.GeoRadiusKm}
            step={5}
            onChange={setRadius}
          />
          <Row aria-hidden style={layout.spread}>
            <Note text={formatDistance(min)} />
            <Note text={formatDistance(max)} />
          </Row>
        </Card>
      )}
      {mode !== 'off' && <Note icon="information-circle-outline" text={t('privacy.geoShield.noLocation')} />}
      {mode !== 'off' && <Note icon="chatbubbles-outline" text={t('privacy.shieldLimits')} />}
    </PrivacyEditor>
  );
}

const styles = StyleSheet.create({
  slider: { gap: 0 },
});
