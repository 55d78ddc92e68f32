import { getDeviceLocale } from '@/services/i18n';
import type { Locale } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';

export function useLocale(): Locale {
  return useAppSelector((state) => state.preferences.locale) ?? getDeviceLocale();
}
