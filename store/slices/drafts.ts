import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../actions';
import type { ProfileInput } from '../api/generated';

interface DraftsState {
  /** Unsent text, by conversation id or, before there is a conversation, by the recipient's user id. */
  messages: Record<string, string>;
  profile: Partial<ProfileInput>;
  onboardingStep?: string;
}

const initialState: DraftsState = {
  messages: {},
  profile: {
    displayName: '',
    interestedIn: [],
    languages: [],
    familyValues: '',
    about: '',
    heritageRegions: [],
    details: {},
    prompts: [],
  },
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    messageDraftChanged(state, { payload }: PayloadAction<{ key: string; text: string }>) {
      if (payload.text) state.messages[payload.key] = payload.text;
      else delete state.messages[payload.key];
    },
    profileDraftChanged(state, { payload }: PayloadAction<Partial<ProfileInput>>) {
      state.profile = payload;
    },
    onboardingStepOpened(state, { payload }: PayloadAction<string>) {
      state.onboardingStep = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { messageDraftChanged, profileDraftChanged, onboardingStepOpened } = draftsSlice.actions;
