import { LIMITS } from '@/constants/schema.generated';
import type { Filters } from '@/store/slices/discover';

export const AGE_RANGE = { min: LIMITS.Age.min, max: 70 };

/** The filters that take several values of an enum. */
export const LIST_FILTERS = {
  intents: { enumName: 'Intent', labelKey: 'profile.intent.label' },
  languages: { enumName: 'Language', labelKey: 'profile.languages.label' },
  religions: { enumName: 'Religion', labelKey: 'profile.details.religion' },
  heritageRegions: { enumName: 'HeritageRegion', labelKey: 'profile.details.heritageRegions' },
  tamilFluencies: { enumName: 'TamilFluency', labelKey: 'profile.details.tamilFluency' },
  diets: { enumName: 'Diet', labelKey: 'profile.details.diet' },
  relocations: { enumName: 'Relocation', labelKey: 'profile.details.relocation' },
} as const;

/** Drops every filter that excludes nobody. The server refuses an empty list, and the slider's ends mean "any age". */
export function removeInactiveFilters({ minAge, maxAge, ...others }: Filters): Filters {
  const filters = {
    ...others,
    minAge: minAge !== AGE_RANGE.min && minAge,
    maxAge: maxAge !== AGE_RANGE.max && maxAge,
  };
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value)),
  );
}

/** Counts the age range as one filter. */
export function countFilters({ minAge, maxAge, ...others }: Filters): number {
  return Object.keys(others).length + (minAge || maxAge ? 1 : 0);
}
