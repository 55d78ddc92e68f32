import type { PrivacySettings } from '@/store/api/generated';
import { buildMe, buildPrivacy } from '@/test/fixtures';

import { canBrowse, getVisibilityState, type VisibilityState } from './visibility';

test.each<[Partial<PrivacySettings>, VisibilityState]>([
  [{}, 'everyone'],
  [{ denylistEntryCount: 1 }, 'denylist'],
  [{ denylistEntryCount: 1, geoShield: 'city' }, 'city'],
  [{ geoShield: 'radius', incognito: true }, 'incognito'],
  [{ incognito: true, ghostMode: true }, 'ghost'],
  [{ ghostMode: true, paused: true }, 'paused'],
])('the strictest limit of %j is %s', (privacy, expected) => {
  expect(getVisibilityState(buildMe({ privacy: buildPrivacy(privacy) }))).toBe(expected);
});

test('a member with only private photos cannot browse', () => {
  expect(canBrowse(buildMe({ photos: [{ id: 'photo-1', visibility: 'private_approval' }] }))).toBe(false);
});
