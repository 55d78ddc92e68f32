import { ENUM_VALUES, LIMITS } from '@/constants/schema.generated';
import { truncateText } from '@/utils/text';

import type { MemberOptions } from '../support/members';

export function repeatToLength(length: number): string {
  return truncateText('அன்பும் அறனும் உடைத்தாயின் இல்வாழ்க்கை, and a home full of books. '.repeat(40), length);
}

/** A member with every text at its limit. */
export const LONG_MEMBER: MemberOptions = {
  photos: {
    'woman-02-a': 'blurred_until_match',
    'woman-02-b': 'public',
    'scene-05': 'private_approval',
    'scene-02': 'private_approval',
  },
  privacy: { contactRule: 'anyone' },
  profile: {
    displayName: 'Thirunavukkarasu Sivasubramaniam Iniyaal',
    city: { name: 'Sri Jayewardenepura Kotte', country: 'LK' },
    languages: [...ENUM_VALUES.Language],
    heritageRegions: ['east', 'south', 'hill_country'],
    familyValues: repeatToLength(LIMITS.FamilyValues.max),
    about: repeatToLength(LIMITS.About.max),
    details: { occupation: repeatToLength(LIMITS.Occupation.max) },
    prompts: [{ key: 'festival', answer: repeatToLength(LIMITS.PromptAnswer.max) }],
  },
};
