import { allowScreenCaptureAsync, isAvailableAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useId } from 'react';

/** Blocks screenshots and recordings where the system allows it. On Android that also blanks the app switcher. */
export function useScreenCaptureBlock(): void {
  const key = useId();
  useEffect(() => {
    const availability = isAvailableAsync();
    void availability.then(async (isAvailable) => isAvailable && preventScreenCaptureAsync(key));
    return () => void availability.then(async (isAvailable) => isAvailable && allowScreenCaptureAsync(key));
  }, [key]);
}
