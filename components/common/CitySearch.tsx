import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import { getDeviceCountry } from '@/services/i18n';
import { api } from '@/store/api';
import type { City } from '@/store/api/generated';
import { formatCity, formatCountry } from '@/utils/format';
import { truncateText } from '@/utils/text';

import { QueryFallback } from './QueryFallback';

const SEARCH_DELAY_MS = 200;

interface CitySearchProps {
  onSelect: (city: City) => void;
  /** Offers the typed text as a town that the gazetteer does not list. */
  onUseTypedName?: (name: string) => void;
}

export function formatCityRegion(t: TFunction, city: City): string {
  return [city.region, formatCountry(t, city.country)].filter(Boolean).join(', ');
}

export function CitySearch({ onSelect, onUseTypedName }: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(truncateText(text, LIMITS.CityName.max)), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const search = api.useSearchCitiesQuery({ query, preferredCountry: getDeviceCountry() }, { skip: !query });
  const cities = search.error ? undefined : search.data?.items;

  return (
    <>
      <TextField
        label={t('profile.city.label')}
        placeholder={t('profile.city.placeholder')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        autoFocus
      />
      {query !== '' && !cities && <QueryFallback query={search} />}
      {query !== '' && cities && (
        <SettingsGroup>
          {cities.map((city) => (
            <SettingsRow
              key={city.id}
              icon="location-outline"
              label={formatCity(t, city)}
              description={formatCityRegion(t, city)}
              onPress={() => onSelect(city)}
            />
          ))}
          {onUseTypedName && (
            <SettingsRow
              icon="create-outline"
              label={t('profile.city.useTyped', { name: query })}
              description={t('profile.city.notListed')}
              onPress={() => onUseTypedName(query)}
            />
          )}
        </SettingsGroup>
      )}
      {!onUseTypedName && query !== '' && cities?.length === 0 && <Note text={t('profile.city.noResults')} />}
    </>
  );
}
