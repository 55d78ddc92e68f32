import { createContext, use } from 'react';

import { type Colors, COLORS, type ColorScheme } from '@/constants/colors';

/** Content over a photo or the brand gradient provides 'dark' again, whatever the member's theme. */
export const ThemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS[use(ThemeContext)];
}
