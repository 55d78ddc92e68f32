import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppSelector } from '@/store/hooks';

/** Whether the server is unreachable, in which case everything but the composer is read-only. */
export function useIsOffline(): boolean {
  return useAppSelector((state) => !state.connection.isReachable);
}

export function useSyncCount(): number {
  return useAppSelector((state) => state.connection.syncCount);
}

/** Calls `refetch` whenever events may have been missed, as after a reconnect. */
export function useRefetchOnSync(refetch: () => unknown): void {
  const syncCount = useSyncCount();
  const mountedSyncCount = useRef(syncCount);
  const onSync = useEffectEvent(refetch);
  useEffect(() => {
    if (syncCount !== mountedSyncCount.current) onSync();
  }, [syncCount]);
}
