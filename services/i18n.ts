import 'dayjs/locale/ta';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { ta } from '@/locales/ta';
import type { Locale } from '@/store/api/generated';
import { COUNTRY_CODES } from '@/utils/format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ta' ? 'ta' : 'en';
}

export function getDeviceCountry(): string {
  return COUNTRY_CODES.find((code) => code === getLocales()[0].regionCode) ?? 'IN';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  resources: { en: { translation: en }, ta: { translation: ta } },
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});
