import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { FieldButton } from '@/components/ui/FieldButton';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Stacks';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { LIMITS } from '@/constants/schema.generated';
import { useOverlays } from '@/context/OverlayContext';
import { selectMe } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Filters } from '@/store/slices/discover';
import { type EnumValue, formatOptions, listOptions } from '@/utils/options';

import { AGE_RANGE, LIST_FILTERS } from './filterRules';

const DEFAULT_DISTANCE_KM = 100;
const INLINE_CHIP_COUNT = 3;

interface FilterProps {
  filters: Filters;
  onChange: (change: Filters) => void;
}

export function AgeFilter({
  filters: { minAge = AGE_RANGE.min, maxAge = AGE_RANGE.max },
  onChange,
}: FilterProps): ReactNode {
  const { t } = useTranslation();
  const sliders = [
    {
      label: t('discover.filters.from'),
      value: minAge,
      onChange: (age: number) => onChange({ minAge: age, maxAge: Math.max(age, maxAge) }),
    },
    {
      label: t('discover.filters.to'),
      value: maxAge,
      onChange: (age: number) => onChange({ minAge: Math.min(age, minAge), maxAge: age }),
    },
  ];
  return (
    <Card
      label={t('discover.filters.age')}
      value={t('discover.filters.ageRange', {
        min: minAge,
        max: maxAge === AGE_RANGE.max ? `${maxAge}+` : maxAge,
      })}
      style={styles.sliders}
    >
      {sliders.map((slider) => (
        <Row key={slider.label}>
          <AppText aria-hidden variant="caption" color="secondary" style={styles.sliderLabel}>
            {slider.label}
          </AppText>
          <ValueSlider
            {...slider}
            label={`${t('discover.filters.age')}: ${slider.label}`}
            range={AGE_RANGE}
          />
        </Row>
      ))}
    </Card>
  );
}

export function DistanceFilter({ filters: { maxDistanceKm }, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectMe)?.profile;
  const hasPosition = profile?.hasCoordinates === true || profile?.fields.city.id !== undefined;
  const label = t('discover.filters.distance');
  return (
    <Card
      label={label}
      value={
        maxDistanceKm
          ? t('discover.filters.within', { distance: maxDistanceKm })
          : t('discover.filters.worldwide')
      }
    >
      {maxDistanceKm !== undefined && (
        <ValueSlider
          label={label}
          value={maxDistanceKm}
          range={LIMITS.FilterDistanceKm}
          step={5}
          onChange={(value) => onChange({ maxDistanceKm: value })}
        />
      )}
      {hasPosition || maxDistanceKm ? (
        <SwitchRow
          label={t('discover.filters.lookWorldwide')}
          isOn={!maxDistanceKm}
          onChange={(isOn) => onChange({ maxDistanceKm: isOn ? undefined : DEFAULT_DISTANCE_KM })}
        />
      ) : (
        <Note text={t('errors.location_required')} />
      )}
    </Card>
  );
}

/** With `hasChips`, the first few values are offered in the card itself. */
export function ListFilter({
  name,
  hasChips,
  filters,
  onChange,
}: FilterProps & { name: keyof typeof LIST_FILTERS; hasChips?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { enumName, labelKey } = LIST_FILTERS[name];
  const options = listOptions(t, enumName);
  const values: EnumValue<typeof enumName>[] = filters[name] ?? [];
  const summary = { label: t(labelKey), value: formatOptions(t, enumName, values) || t('common.any') };
  const setValues = (newValues: string[]): void => onChange({ [name]: newValues });
  const openSheet = (): void =>
    showOverlay((close) => (
      <ChoiceSheet
        title={summary.label}
        options={options}
        initialValues={values}
        onSubmit={setValues}
        onClose={close}
      />
    ));

  if (!hasChips) return <FieldButton {...summary} onPress={openSheet} />;
  return (
    <Card {...summary}>
      <ChipGroup options={options.slice(0, INLINE_CHIP_COUNT)} values={values} onChange={setValues}>
        {options.length > INLINE_CHIP_COUNT && (
          <Chip label={t('discover.filters.more')} onPress={openSheet} />
        )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  sliders: { gap: 0, paddingBottom: 4 },
  sliderLabel: { minWidth: 44, flexShrink: 0 },
});
