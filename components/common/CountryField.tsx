import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/components/ui/FieldButton';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useOverlays } from '@/context/OverlayContext';
import { COUNTRY_CODES, formatCountry } from '@/utils/format';

interface CountryFieldProps {
  label: string;
  value: string | undefined;
  onChange: (country: string) => void;
  /** Adds "Any", whose value is the empty string. */
  isOptional?: boolean;
}

export function CountryField({ label, value = '', onChange, isOptional }: CountryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  const openPicker = (): void => {
    const options = COUNTRY_CODES.map((code) => ({ value: code, label: formatCountry(t, code) }));
    options.sort((first, second) => (first.label < second.label ? -1 : 1));
    if (isOptional) options.unshift({ value: '', label: t('common.any') });
    showOverlay((close) => (
      <PickerSheet title={label} options={options} initialValue={value} onSubmit={onChange} onClose={close} />
    ));
  };
  return (
    <FieldButton
      label={label}
      value={value ? formatCountry(t, value) : t('common.any')}
      onPress={openPicker}
    />
  );
}
