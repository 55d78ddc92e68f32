import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../actions';
import type { CodeDelivery } from '../api/generated';

export type PendingCode = CodeDelivery & { sentAtMs: number };

interface AuthState {
  userId?: string;
  /** Stored, because reading the code in another app can make the system end this one. */
  pendingCode?: PendingCode;
  signUp?: { token: string; birthDate?: string };
  suspension?: { until?: string };
  /** Set when a visitor to the deletion page has to sign in first. */
  isDeletionRequested?: boolean;
}

const initialState: AuthState = {};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    codeSent(state, { payload }: PayloadAction<PendingCode>) {
      state.pendingCode = payload;
      state.signUp = undefined;
    },
    signInReset(state) {
      state.pendingCode = state.signUp = undefined;
    },
    signUpStarted(state, { payload }: PayloadAction<string>) {
      state.signUp = { token: payload };
    },
    birthDateEntered(state, { payload }: PayloadAction<string>) {
      if (state.signUp) state.signUp.birthDate = payload;
    },
    signedIn: (state, { payload }: PayloadAction<string>) => ({
      userId: payload,
      isDeletionRequested: state.isDeletionRequested,
    }),
    suspensionChanged(state, { payload }: PayloadAction<AuthState['suspension']>) {
      state.suspension = payload;
    },
    deletionRequestChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeletionRequested = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {
  codeSent,
  signInReset,
  signUpStarted,
  birthDateEntered,
  signedIn,
  suspensionChanged,
  deletionRequestChanged,
} = authSlice.actions;
