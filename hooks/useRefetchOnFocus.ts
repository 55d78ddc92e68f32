import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRefetchOnSync } from './useConnection';

/** Calls `refetch` when the member returns to a screen that stayed mounted, and after every sync. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const onFocus = useEffectEvent(refetch);
  useEffect(() => {
    if (isFocused && !wasFocused.current) onFocus();
    wasFocused.current = isFocused;
  }, [isFocused]);
  useRefetchOnSync(refetch);
}
