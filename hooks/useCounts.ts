import { api } from '@/store/api';
import type { Counts } from '@/store/api/generated';

const NO_COUNTS: Counts = {
  likeCount: 0,
  unreadConversationCount: 0,
  messageRequestCount: 0,
  photoRequestCount: 0,
};

/** Reads the counts that the tab bar keeps up to date. */
export function useCounts(): Counts {
  return api.endpoints.getCounts.useQueryState().data ?? NO_COUNTS;
}
