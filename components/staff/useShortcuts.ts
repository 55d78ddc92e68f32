import { useEffect, useEffectEvent } from 'react';

/** Calls the handler of a pressed key. A phone has no document, and so no shortcuts. */
export function useShortcuts(handlers: Record<string, (() => void) | undefined>): void {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    // A held key must not decide the next case too, and a key must not reach the case behind a dialog.
    const isIgnored =
      event.repeat ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      document.querySelector('[aria-modal]');
    if (!isIgnored) handlers[event.key.toLowerCase()]?.();
  });
  useEffect(() => {
    if (typeof document === 'undefined') return;
    const listener = (event: KeyboardEvent): void => handleKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
