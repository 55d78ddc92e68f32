import { combineSlices } from '@reduxjs/toolkit';

import { api } from './api';
import { authSlice } from './slices/auth';
import { connectionSlice } from './slices/connection';
import { discoverSlice } from './slices/discover';
import { draftsSlice } from './slices/drafts';
import { matchesSlice } from './slices/matches';
import { outboxSlice } from './slices/outbox';
import { preferencesSlice } from './slices/preferences';

export const rootReducer = combineSlices(
  api,
  authSlice,
  connectionSlice,
  discoverSlice,
  draftsSlice,
  matchesSlice,
  outboxSlice,
  preferencesSlice,
);
