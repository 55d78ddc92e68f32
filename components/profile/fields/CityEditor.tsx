import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CitySearch, formatCityRegion } from '@/components/common/CitySearch';
import { CountryField } from '@/components/common/CountryField';
import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { getDeviceCountry } from '@/services/i18n';
import type { City } from '@/store/api/generated';
import { formatCity } from '@/utils/format';

export function CityEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<{ city?: City | null }, 'city'>({
    name: 'city',
    rules: { required: true },
  });
  const city = field.value;

  if (!city)
    return (
      <CitySearch
        onSelect={field.onChange}
        onUseTypedName={(name) => field.onChange({ name, country: getDeviceCountry() })}
      />
    );
  return (
    <>
      <NoticeCard icon="location" title={formatCity(t, city)} description={formatCityRegion(t, city)}>
        <Button
          variant="secondary"
          isCompact
          label={t('profile.city.change')}
          onPress={() => field.onChange(null)}
        />
      </NoticeCard>
      {city.id === undefined && (
        <CountryField
          label={t('common.country')}
          value={city.country}
          onChange={(country) => field.onChange({ ...city, country })}
        />
      )}
    </>
  );
}
