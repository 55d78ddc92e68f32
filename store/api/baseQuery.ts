import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';

import { isRequestError, type RequestError } from '@/utils/errors';

import { sessionEnded } from '../actions';
import type { Services } from '../services';
import { suspensionChanged } from '../slices/auth';
import { reachabilityChanged } from '../slices/connection';

const REQUEST_TIMEOUT_MS = 15_000;
const PUBLIC_PATH = /^\/(auth|config)\b/;
const NETWORK_ERROR: RequestError = { code: 'network', message: 'no response from the server' };

export type RequestResult<Data = unknown> =
  { data: Data; error?: undefined } | { error: RequestError; data?: undefined };

/** A failure without the server's error body is a timeout, a lost connection or a proxy's error page. */
export function toFailure(body: unknown): { error: RequestError } {
  return { error: isRequestError(body) ? body : NETWORK_ERROR };
}

/** Sends with a valid access token. A 401 gets one refresh and one retry, and a second 401 signs out. */
export async function sendAuthenticated<Data>(
  api: BaseQueryApi,
  send: (accessToken: string) => Promise<RequestResult<Data>>,
): Promise<RequestResult<Data>> {
  const { tokenManager } = api.extra as Services;
  // A slow upload can outlast its session, and must not be retried as the next account.
  const userId = tokenManager.getTokens()?.userId;
  const isSameAccount = (): boolean => userId !== undefined && tokenManager.getTokens()?.userId === userId;
  const sendWith = (token: string | undefined): Promise<RequestResult<Data>> =>
    token && isSameAccount() ? send(token) : Promise.resolve({ error: NETWORK_ERROR });

  const accessToken = await tokenManager.getValidAccessToken();
  let result = await sendWith(accessToken);
  if (result.error?.code === 'unauthorized')
    result = await sendWith(await tokenManager.replaceAccessToken(accessToken));
  if (!isSameAccount()) return result;

  const code = result.error?.code;
  api.dispatch(reachabilityChanged(code !== 'network' && code !== 'unavailable'));
  if (code === 'unauthorized') api.dispatch(sessionEnded());
  if (code === 'account_suspended') api.dispatch(suspensionChanged({ until: result.error?.suspendedUntil }));
  return result;
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, RequestError> = (args, api) => {
  const fetchJson = fetchBaseQuery({ baseUrl: (api.extra as Services).apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const send = async (accessToken?: string): Promise<RequestResult> => {
    const { data, error } = await fetchJson(
      { ...args, headers: { Authorization: accessToken && `Bearer ${accessToken}` } },
      api,
      {},
    );
    return error ? toFailure(error.data) : { data };
  };
  return PUBLIC_PATH.test(args.url) ? send() : sendAuthenticated(api, send);
};
