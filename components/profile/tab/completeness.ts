import { LIMITS } from '@/constants/schema.generated';
import type { ProfileInput } from '@/store/api/generated';

type CompletenessItem = 'photos' | 'familyValues' | 'about' | 'roots' | 'details' | 'prompts';

const RECOMMENDED_PHOTO_COUNT = 2;
const RECOMMENDED_DETAIL_COUNT = 5;

/** Returns how complete a profile is, and the next thing worth adding. */
export function getCompleteness(
  fields: ProfileInput,
  photoCount: number,
): { fraction: number; nextItem?: CompletenessItem } {
  const progress: [CompletenessItem, number][] = [
    ['roots', fields.heritageRegions.length],
    ['details', Object.keys(fields.details).length / RECOMMENDED_DETAIL_COUNT],
    ['familyValues', fields.familyValues.length],
    ['about', fields.about.length],
    ['prompts', fields.prompts.length / LIMITS.Prompts.max],
    ['photos', photoCount / RECOMMENDED_PHOTO_COUNT],
  ];
  return {
    fraction: progress.reduce((sum, [, fraction]) => sum + Math.min(fraction, 1), 0) / progress.length,
    nextItem: progress.find(([, fraction]) => fraction < 1)?.[0],
  };
}
