import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../actions';
import type { DiscoverMembersApiArg } from '../api/generated';

const MAX_ANSWERED_ID_COUNT = 500;

export type Filters = Omit<DiscoverMembersApiArg, 'cursor'>;

interface DiscoverState {
  filters: Filters;
  /** The name of the city that `filters.cityId` stands for. */
  cityName?: string;
  /** Members and received likes that were just liked or passed. Lists hide them before the server confirms. */
  answeredIds: string[];
}

type FilterSelection = Pick<DiscoverState, 'filters' | 'cityName'>;

const initialState: DiscoverState = { filters: {}, answeredIds: [] };

export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    filtersApplied: ({ answeredIds }, { payload }: PayloadAction<FilterSelection>) => ({
      ...payload,
      answeredIds,
    }),
    answerGiven(state, { payload }: PayloadAction<string>) {
      state.answeredIds = [...state.answeredIds, payload].slice(-MAX_ANSWERED_ID_COUNT);
    },
    answerWithdrawn(state, { payload }: PayloadAction<string>) {
      state.answeredIds = state.answeredIds.filter((id) => id !== payload);
    },
    answersCleared(state) {
      state.answeredIds = [];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { filtersApplied, answerGiven, answerWithdrawn, answersCleared } = discoverSlice.actions;
