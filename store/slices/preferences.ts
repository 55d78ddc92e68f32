import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorScheme } from '@/constants/colors';

import { sessionEnded } from '../actions';
import type { Locale } from '../api/generated';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  theme: ThemePreference;
  /** Follows the device until the member chooses. */
  locale?: Locale;
  isAppLockEnabled?: boolean;
  hasBeenAskedForPush?: boolean;
  isDetailsOfferDismissed?: boolean;
  /** The hiding options under which the member last read what a like or a message reveals. */
  acknowledgedRevealNotice?: string;
}

const initialState: PreferencesState = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, ({ theme, locale }) => ({ theme, locale })),
});

export const { preferencesChanged } = preferencesSlice.actions;
