import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';
import type { Option } from '@/utils/options';

// Each language is named in itself, so that a member can find theirs whichever is active.
const LOCALE_OPTIONS: Option<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'ta', label: 'தமிழ்' },
];

export function LanguageSwitch({ isOverGradient }: { isOverGradient?: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('account.language')}
      options={LOCALE_OPTIONS}
      value={useLocale()}
      isOverGradient={isOverGradient}
      onChange={(locale) => dispatch(preferencesChanged({ locale }))}
    />
  );
}
