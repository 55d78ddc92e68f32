import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const SECONDS_PER_DAY = 24 * 60 * 60;

export const baseApi = createApi({
  baseQuery,
  // Cached data is shown at once and works offline, but a screen always asks again: a member may have hidden since.
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: SECONDS_PER_DAY,
  tagTypes: [
    'Me',
    'Counts',
    'Discover',
    'Member',
    'Preview',
    'Likes',
    'ConversationList',
    'Conversation',
    'MessageRequests',
    'PhotoAccess',
    'Denylist',
    'Blocks',
    'Verification',
    'StaffQueue',
    'ReportCase',
    'Suspensions',
  ],
  endpoints: () => ({}),
});
