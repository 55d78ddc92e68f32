import { allowScreenCaptureAsync, isAvailableAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect } from 'react';

/** Blocks screenshots and recordings where the system allows it. On Android that also blanks the app switcher. */
export function useScreenCaptureBlock(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const availability = isAvailableAsync();
    void availability.then(async (isAvailable) => isAvailable && preventScreenCaptureAsync());
    return () => void availability.then(async (isAvailable) => isAvailable && allowScreenCaptureAsync());
  }, [isEnabled]);
}
