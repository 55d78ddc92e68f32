import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { readRoundedPosition } from '@/services/location';
import { api } from '@/store/api';

export type LocationFailure = 'denied' | 'unavailable';

interface LocationSharing {
  shareLocation: () => void;
  failure?: LocationFailure;
  isBusy: boolean;
}

/** Sends the rounded position when the member asks, and at no other time. */
export function useLocationSharing(onShared: () => void): LocationSharing {
  const { run, isBusy } = useAction();
  const [failure, setFailure] = useState<LocationFailure>();
  const [updateLocation] = api.useUpdateLocationMutation();

  const sendPosition = async (): Promise<void> => {
    const position = await readRoundedPosition();
    if (typeof position === 'string') return setFailure(position);
    setFailure(undefined);
    await updateLocation({ coordinates: position }).unwrap();
    onShared();
  };
  return { shareLocation: () => run(sendPosition), failure, isBusy };
}
