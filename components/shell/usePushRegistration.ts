import { useEffect, useEffectEvent } from 'react';

import { useMe } from '@/context/MeContext';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

/** Asks for permission once, after the first match, and registers the device's token at each later start. */
export function usePushRegistration(hasConversation: boolean): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const { isPushEnabled } = useMe();
  const hasBeenAsked = useAppSelector((state) => state.preferences.hasBeenAskedForPush);

  const registerDevice = useEffectEvent(async () => {
    dispatch(preferencesChanged({ hasBeenAskedForPush: true }));
    const token = await push.requestToken(!hasBeenAsked);
    if (token) await push.register(token);
  });
  useEffect(() => {
    // A failure needs no message, because the next start tries again.
    if (hasConversation && isPushEnabled) void Promise.allSettled([registerDevice()]);
  }, [hasConversation, isPushEnabled]);
}
