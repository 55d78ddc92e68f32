import NetInfo from '@react-native-community/netinfo';
import { use, useEffect } from 'react';

import { AppLockContext } from '@/context/AppLockContext';
import { useServices } from '@/context/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import { useAppDispatch } from '@/store/hooks';
import { reachabilityChanged } from '@/store/slices/connection';

// By default NetInfo polls a third party. Our own requests show whether our server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the socket open while the app is in the foreground and unlocked. Otherwise the server sends pushes instead. */
export function useSocketConnection(): void {
  const { socket } = useServices();
  const dispatch = useAppDispatch();
  const isInBackground = useAppState() === 'background';
  const isLocked = use(AppLockContext);

  useEffect(() => {
    if (isInBackground || isLocked) return;
    socket.start();
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(reachabilityChanged(false));
      else socket.checkConnection();
    });
    return () => {
      unsubscribe();
      socket.stop();
    };
  }, [socket, dispatch, isInBackground, isLocked]);
}
