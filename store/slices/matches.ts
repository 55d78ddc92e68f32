import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../actions';

interface MatchesState {
  /** A like's response and the socket both report a match, in either order. */
  knownConversationIds: string[];
  unannouncedConversationId?: string;
}

const initialState: MatchesState = { knownConversationIds: [] };

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {
    matchCreated(state, { payload }: PayloadAction<string>) {
      if (state.knownConversationIds.includes(payload)) return;
      state.knownConversationIds.push(payload);
      state.unannouncedConversationId = payload;
    },
    matchAnnounced(state) {
      state.unannouncedConversationId = undefined;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { matchCreated, matchAnnounced } = matchesSlice.actions;
