import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { socketOpened } from '../actions';

const initialState = {
  isReachable: true,
  /** Increases whenever events may have been missed. Mounted queries refetch when it does. */
  syncCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReachable = payload;
    },
    syncRequested(state) {
      state.syncCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(socketOpened, (state) => ({ isReachable: true, syncCount: state.syncCount + 1 })),
});

export const { reachabilityChanged, syncRequested } = connectionSlice.actions;
