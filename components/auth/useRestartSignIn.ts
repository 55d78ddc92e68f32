import { router } from 'expo-router';

import { useAppDispatch } from '@/store/hooks';
import { signInReset } from '@/store/slices/auth';

/** Returns a function that forgets the sign-in in progress and goes back to its first question. */
export function useRestartSignIn(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    router.dismissTo('/sign-in');
    dispatch(signInReset());
  };
}
