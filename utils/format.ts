import type { TFunction } from 'i18next';

import englishCountries from '@/locales/en/countries.json';
import type { City, Presence } from '@/store/api/generated';

import { countDaysSince } from './dates';

type CountryCode = keyof typeof englishCountries;

/** The server stops counting here. */
const MAX_COUNT = 50;
const MS_PER_MINUTE = 60_000;

export const COUNTRY_CODES = Object.keys(englishCountries);

export function formatCount(count: number): string {
  return count >= MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

export function formatCountry(t: TFunction, code: string): string {
  return t(`countries.${code as CountryCode}`, { defaultValue: code });
}

export function formatCity(t: TFunction, city: City): string {
  return t('common.cityName', { name: city.name, tamilName: city.tamilName ?? city.name });
}

/** Joins items as "a, b and c". */
export function formatList(t: TFunction, items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

export function formatPresence(t: TFunction, { isOnline, lastActiveAt }: Presence): string {
  if (isOnline) return t('time.online');
  const minuteCount = Math.ceil((Date.now() - Date.parse(lastActiveAt)) / MS_PER_MINUTE);
  if (minuteCount < 60) return t('time.activeMinutesAgo', { count: Math.max(minuteCount, 1) });
  return t('time.activeDaysAgo', { count: countDaysSince(lastActiveAt) });
}
