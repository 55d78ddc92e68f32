import { createContext, use } from 'react';

import type { Me, OwnProfile } from '@/store/api/generated';

export const MeContext = createContext<Me | undefined>(undefined);

/** Returns the signed-in account. The route guards mount the screens that call this only when there is one. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called without a signed-in account');
  return me;
}

export function useOwnProfile(): OwnProfile {
  const { profile } = useMe();
  if (!profile) throw new Error('useOwnProfile was called before the profile was saved');
  return profile;
}

export function useHasPlus(): boolean {
  return useMe().subscription.plan === 'plus';
}
