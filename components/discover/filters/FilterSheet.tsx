import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountryField } from '@/components/common/CountryField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextAction } from '@/components/ui/TextAction';
import type { City } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Filters, filtersApplied } from '@/store/slices/discover';
import { formatCity } from '@/utils/format';

import { CityFilter } from './CityFilter';
import { AgeFilter, DistanceFilter, ListFilter } from './filterCards';
import { removeInactiveFilters } from './filterRules';

const DETAIL_FILTERS = ['religions', 'heritageRegions', 'tamilFluencies', 'diets', 'relocations'] as const;

export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applied = useAppSelector((state) => state.discover);
  const [filters, setFilters] = useState(applied.filters);
  const [cityName, setCityName] = useState(applied.cityName);
  const changeFilters = (change: Filters): void => setFilters((current) => ({ ...current, ...change }));
  const filterProps = { filters, onChange: changeFilters };

  const changeCity = (city: City | undefined): void => {
    setCityName(city && formatCity(t, city));
    changeFilters({ cityId: city?.id });
  };
  const applyFilters = (): void => {
    dispatch(filtersApplied({ filters: removeInactiveFilters(filters), cityName }));
    onClose();
  };

  return (
    <Sheet
      title={t('discover.filters.title')}
      onClose={onClose}
      action={
        <TextAction color="secondary" label={t('discover.filters.reset')} onPress={() => setFilters({})} />
      }
      footer={<Button label={t('discover.filters.apply')} onPress={applyFilters} />}
    >
      <AgeFilter {...filterProps} />
      <DistanceFilter {...filterProps} />
      <CountryField
        isOptional
        label={t('common.country')}
        value={filters.country}
        onChange={(country) => changeFilters({ country })}
      />
      <ListFilter name="intents" hasChips {...filterProps} />
      <ListFilter name="languages" hasChips {...filterProps} />
      <Card>
        <SwitchRow
          label={t('discover.filters.verifiedOnly')}
          isOn={filters.verifiedOnly === true}
          onChange={(verifiedOnly) => changeFilters({ verifiedOnly })}
        />
      </Card>
      <SectionLabel text={t('discover.filters.details')} style={styles.section} />
      <CityFilter cityName={filters.cityId ? cityName : undefined} onChange={changeCity} />
      {DETAIL_FILTERS.map((name) => (
        <ListFilter key={name} name={name} {...filterProps} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 12, marginHorizontal: 4 },
});
