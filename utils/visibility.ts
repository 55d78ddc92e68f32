import type { Me, OwnPhoto, PrivacyUpdate } from '@/store/api/generated';

export type VisibilityState =
  'paused' | 'noPhoto' | 'ghost' | 'incognito' | 'radius' | 'city' | 'denylist' | 'everyone';

export function hasVisiblePhoto(photos: OwnPhoto[]): boolean {
  return photos.some(({ visibility }) => visibility !== 'private_approval');
}

/** Returns the strictest thing that limits who can see the member. */
export function getVisibilityState({ privacy, photos }: Me): VisibilityState {
  if (privacy.paused) return 'paused';
  if (!hasVisiblePhoto(photos)) return 'noPhoto';
  if (privacy.ghostMode) return 'ghost';
  if (privacy.incognito) return 'incognito';
  if (privacy.geoShield !== 'off') return privacy.geoShield;
  return privacy.denylistEntryCount > 0 ? 'denylist' : 'everyone';
}

export function canBrowse(me: Me): boolean {
  return !me.privacy.paused && hasVisiblePhoto(me.photos);
}

/** Whether `settings` turns on a way of hiding that ends with Plus. */
export function hasPlusHiding({ ghostMode, incognito, geoShield }: PrivacyUpdate): boolean {
  return ghostMode === true || incognito === true || geoShield === 'radius';
}
