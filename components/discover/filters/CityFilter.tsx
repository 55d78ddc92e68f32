import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySearch } from '@/components/common/CitySearch';
import { FieldButton } from '@/components/ui/FieldButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextAction } from '@/components/ui/TextAction';
import { useOverlays } from '@/context/OverlayContext';
import type { City } from '@/store/api/generated';

interface CityFilterProps {
  cityName: string | undefined;
  onChange: (city: City | undefined) => void;
}

export function CityFilter({ cityName, onChange }: CityFilterProps): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const label = t('profile.city.label');

  const openSearch = (): void =>
    showOverlay((close) => {
      const selectCity = (city?: City): void => {
        onChange(city);
        close();
      };
      return (
        <Sheet
          title={label}
          onClose={close}
          action={<TextAction color="secondary" label={t('common.any')} onPress={selectCity} />}
        >
          <CitySearch onSelect={selectCity} />
        </Sheet>
      );
    });
  return <FieldButton label={label} value={cityName ?? t('common.any')} onPress={openSearch} />;
}
