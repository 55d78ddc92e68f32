import { useOwnProfile } from '@/context/MeContext';
import { getDeviceCountry } from '@/services/i18n';

/** The countries that a number saved without its country code could belong to. */
export function usePhoneCountries(): string[] {
  return [...new Set([useOwnProfile().fields.city.country, getDeviceCountry()])];
}
