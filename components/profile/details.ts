import type { TFunction } from 'i18next';

import type { ProfileDetails } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

/** The optional profile details that are one choice from a list, in the order that profiles show them. */
export const CHOICE_DETAILS = [
  { name: 'tamilFluency', enumName: 'TamilFluency', icon: 'chatbubbles-outline', group: 'culture' },
  { name: 'religion', enumName: 'Religion', icon: 'flower-outline', group: 'culture' },
  { name: 'diet', enumName: 'Diet', icon: 'restaurant-outline', group: 'culture' },
  { name: 'marriageTimeline', enumName: 'MarriageTimeline', icon: 'calendar-outline', group: 'future' },
  { name: 'familyInvolvement', enumName: 'FamilyInvolvement', icon: 'people-outline', group: 'future' },
  { name: 'relocation', enumName: 'Relocation', icon: 'airplane-outline', group: 'future' },
  { name: 'children', enumName: 'Children', icon: 'happy-outline', group: 'future' },
  { name: 'maritalStatus', enumName: 'MaritalStatus', icon: 'heart-half-outline', group: 'background' },
  { name: 'education', enumName: 'Education', icon: 'school-outline', group: 'background' },
] as const;

export type ChoiceDetail = (typeof CHOICE_DETAILS)[number];

export function formatDetail(
  t: TFunction,
  { name, enumName }: ChoiceDetail,
  details: ProfileDetails,
): string | undefined {
  const value = details[name];
  return value && getOptionLabel(t, enumName, value);
}

export function formatHeight(t: TFunction, heightCm: number): string {
  const totalInches = Math.round(heightCm / 2.54);
  return t('profile.heightValue', { heightCm, feet: Math.floor(totalInches / 12), inches: totalInches % 12 });
}
