import type { Coordinates, PhotoVisibility, PrivacyUpdate, ProfileInput } from '@/store/api/generated';

import { Account } from './Account';

const DEFAULT_PROFILE: ProfileInput = {
  displayName: 'Nila',
  gender: 'nonbinary',
  // No demo member is non-binary, so test members and demo members never see each other.
  interestedIn: ['nonbinary'],
  city: { name: 'Chennai', country: 'IN' },
  intent: 'marriage',
  languages: ['ta', 'en'],
  familyValues: 'We eat together.',
  about: '',
  heritageRegions: ['chennai'],
  details: {},
  prompts: [],
};

export interface MemberOptions {
  profile?: Partial<ProfileInput>;
  /** Visibility by demo photo name. */
  photos?: Record<string, PhotoVisibility>;
  coordinates?: Coordinates;
  receipt?: string;
  privacy?: PrivacyUpdate;
  isPublished?: boolean;
}

export async function createMember({
  profile,
  photos = { 'woman-09-a': 'public' },
  coordinates,
  receipt,
  privacy,
  isPublished = true,
}: MemberOptions = {}): Promise<Account> {
  const member = await Account.signIn();
  await member.sendRequest('PUT', '/me/profile', { ...DEFAULT_PROFILE, ...profile });
  for (const [name, visibility] of Object.entries(photos))
    await member.uploadImage('/photos', name, visibility);
  if (coordinates) await member.sendRequest('PUT', '/me/location', coordinates);
  if (receipt) await member.sendRequest('POST', '/me/subscription', { receipt });
  if (privacy) await member.sendRequest('PATCH', '/me/privacy', privacy);
  if (isPublished) await member.sendRequest('PUT', '/me/profile/publication');
  return member;
}

/** Matches two members and returns the id of their conversation. */
export async function createMatch(first: Account, second: Account): Promise<string> {
  await first.likeMember(second);
  return String((await second.likeMember(first)).conversationId);
}
