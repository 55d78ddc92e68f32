import type { FetchArgs, InfiniteData } from '@reduxjs/toolkit/query/react';

import type { Filters } from '../slices/discover';
import {
  type BlockPage,
  type ConversationPage,
  type ConversationSection,
  type DenylistPage,
  type DiscoverPage,
  generatedApi,
  type MessagePage,
  type MessageRequestPage,
  type PhotoAccessPage,
  type PhotoAccessState,
  type ReceivedLikePage,
  type ReportQueue,
  type SuspensionPage,
  type VerificationQueue,
} from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export type Pages<Item> = InfiniteData<Page<Item>, string>;

const FIRST_PAGE = '';

const infiniteQueryOptions = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor,
};

function getPageRequest(url: string, cursor: string, params: object = {}): FetchArgs {
  return { url, params: { ...params, cursor: cursor === FIRST_PAGE ? undefined : cursor } };
}

export function listItems<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function removeItems<Item>(data: Pages<Item>, isRemoved: (item: Item) => boolean): void {
  data.pages.forEach((page) => (page.items = page.items.filter((item) => !isRemoved(item))));
}

/** The cursor lists as infinite queries, which the generator cannot write. */
export const listsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    discover: build.infiniteQuery<DiscoverPage, Filters, string>({
      infiniteQueryOptions: { ...infiniteQueryOptions, refetchCachedPages: false },
      query: ({ queryArg, pageParam }) => getPageRequest('/discover', pageParam, queryArg),
      providesTags: ['Discover'],
    }),
    receivedLikes: build.infiniteQuery<ReceivedLikePage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/likes', pageParam),
      providesTags: ['Likes'],
    }),
    conversations: build.infiniteQuery<ConversationPage, ConversationSection, string>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => getPageRequest('/conversations', pageParam, { section: queryArg }),
      providesTags: ['ConversationList'],
    }),
    messages: build.infiniteQuery<MessagePage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => getPageRequest(`/conversations/${queryArg}/messages`, pageParam),
    }),
    messageRequests: build.infiniteQuery<MessageRequestPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/message-requests', pageParam),
      providesTags: ['MessageRequests'],
    }),
    photoAccess: build.infiniteQuery<PhotoAccessPage, PhotoAccessState, string>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => getPageRequest('/me/photo-access', pageParam, { state: queryArg }),
      providesTags: ['PhotoAccess'],
    }),
    denylist: build.infiniteQuery<DenylistPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/me/viewer-denylist', pageParam),
      providesTags: ['Denylist'],
    }),
    blocks: build.infiniteQuery<BlockPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/blocks', pageParam),
      providesTags: ['Blocks'],
    }),
    verificationQueue: build.infiniteQuery<VerificationQueue, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/staff/verifications', pageParam),
      providesTags: ['StaffQueue'],
    }),
    reportQueue: build.infiniteQuery<ReportQueue, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/staff/reports', pageParam),
      providesTags: ['StaffQueue'],
    }),
    suspensions: build.infiniteQuery<SuspensionPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => getPageRequest('/staff/suspensions', pageParam),
      providesTags: ['Suspensions'],
    }),
  }),
});
