import { createContext, type ReactNode, use } from 'react';

export type RenderOverlay = (close: () => void) => ReactNode;

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Overlays {
  /** Shows a sheet or a dialog above every screen, and below the app lock. */
  showOverlay: (render: RenderOverlay) => void;
  showToast: (toast: Toast) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlayContext');
  return overlays;
}
