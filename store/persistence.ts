import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from './api';
import type { Pages } from './api/lists';
import type { AppThunk, RootState } from './types';

export const STORAGE_PREFIX = 'kurinji.';
export const PERSISTED_SLICES: (keyof RootState)[] = ['auth', 'discover', 'drafts', 'outbox', 'preferences'];

const CACHE_KEY = `${STORAGE_PREFIX}cache`;

/** Android cannot read back a stored value of over 2 MB, and a Tamil character takes three bytes. */
const MAX_CACHE_LENGTH = 500_000;

/** The queries that a cold start can show offline, most important first, with how many of each are kept. */
const MAX_ENTRY_COUNTS: Partial<Record<keyof typeof api.endpoints, number>> = {
  getMe: 1,
  getCounts: 1,
  getClientConfig: 1,
  conversations: 2,
  messageRequests: 1,
  receivedLikes: 1,
  discover: 1,
  messages: 20,
  getConversation: 20,
  findMember: 20,
};

type CacheEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

function keepFirstPage(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as Pages<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function listCacheEntries(state: RootState): unknown[] {
  const queries = Object.values(state.api.queries)
    .flatMap((query) => (query?.data ? query : []))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0));
  let totalLength = 0;
  return Object.entries(MAX_ENTRY_COUNTS)
    .flatMap(([name, maxCount]) =>
      queries.filter(({ endpointName }) => endpointName === name).slice(0, maxCount),
    )
    .map(({ endpointName, originalArgs, data }) => ({
      endpointName,
      arg: originalArgs,
      value: keepFirstPage(data as object),
    }))
    .filter((entry) => (totalLength += JSON.stringify(entry).length) <= MAX_CACHE_LENGTH);
}

/** Stores the signed-in account's cached screens, or removes them when nobody is signed in. */
export function storeCache(state: RootState): Promise<void> {
  const { userId } = state.auth;
  return userId
    ? AsyncStorage.setItem(CACHE_KEY, JSON.stringify({ userId, entries: listCacheEntries(state) }))
    : AsyncStorage.removeItem(CACHE_KEY);
}

export function restoreCache(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const cache = JSON.parse((await AsyncStorage.getItem(CACHE_KEY)) ?? 'null') as {
      userId: string;
      entries: CacheEntries;
    } | null;
    if (cache?.userId === userId) dispatch(api.util.upsertQueryEntries(cache.entries));
  };
}

/** Writes the outbox now. The persisted slices are otherwise written after a short delay. */
export function storeOutbox(state: RootState): Promise<void> {
  return AsyncStorage.setItem(`${STORAGE_PREFIX}outbox`, JSON.stringify(state.outbox));
}
