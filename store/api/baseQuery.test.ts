import { tokenStorage } from '@/services/tokenStorage';
import { buildErrorResponse, FakeResponse } from '@/test/FakeApi';
import { buildCounts, buildTokens } from '@/test/fixtures';
import { fakeApi } from '@/test/network';
import { arrangeSession, readStoredText } from '@/test/scenarios';
import { flushStore, startStore, STORAGE_DELAY_MS } from '@/test/startStore';

import { api } from '.';
import type { AppInstance } from '../createStore';
import { refetchMe, signOut, startSession } from '../session';

let store: AppInstance['store'];

function requestCounts() {
  return store.dispatch(api.endpoints.getCounts.initiate(undefined, { forceRefetch: true }));
}

async function fetchCounts(durationMs = 100) {
  const request = requestCounts();
  await jest.advanceTimersByTimeAsync(durationMs);
  return request;
}

function listSentTokens() {
  return fakeApi.listRequests('GET /me/counts').map(({ accessToken }) => accessToken);
}

function isSignedIn() {
  return store.getState().auth.userId !== undefined;
}

beforeEach(async () => {
  await arrangeSession();
  ({ store } = await startStore());
});

test('a public operation carries no token', async () => {
  void store.dispatch(api.endpoints.getClientConfig.initiate());
  await flushStore();

  expect(fakeApi.requests).toMatchObject([{ route: 'GET /config', accessToken: undefined }]);
});

test('an expired token is refreshed before the request', async () => {
  jest.setSystemTime(Date.now() + 15 * 60_000);

  await fetchCounts();

  expect(listSentTokens()).toEqual(['access-2']);
});

test.each([
  [14_900, 'pending'],
  [15_100, 'rejected'],
])('after %d ms, a request with no answer is %s', async (durationMs, expected) => {
  fakeApi.defer('GET /me/counts');

  void requestCounts();
  await jest.advanceTimersByTimeAsync(durationMs);

  expect(api.endpoints.getCounts.select()(store.getState()).status).toBe(expected);
});

test('an error page from a proxy counts as an unreachable server', async () => {
  fakeApi.respond('GET /me/counts', new FakeResponse(502, '<html>Bad Gateway</html>'));

  await fetchCounts();

  expect(store.getState().connection.isReachable).toBe(false);
});

test('an unreachable server is probed until it answers', async () => {
  fakeApi.isReachable = false;
  await fetchCounts(12_000);
  fakeApi.isReachable = true;

  await jest.advanceTimersByTimeAsync(6_000);

  expect(store.getState().connection).toEqual({ isReachable: true, syncCount: 1 });
});

test('a request of one account is never retried as the next account', async () => {
  const respond = fakeApi.defer('POST /photos');
  void store.dispatch(api.endpoints.uploadPhotoFile.initiate({ uri: 'file:///cache/photo.jpg' }));
  await flushStore();
  store.dispatch(signOut());
  void store.dispatch(startSession(buildTokens({ userId: 'arul', accessToken: 'access-of-arul' })));
  await flushStore();

  respond(buildErrorResponse('unauthorized'));
  await flushStore();

  expect(fakeApi.listRequests('POST /photos')).toMatchObject([{ accessToken: 'access-1' }]);
  expect(store.getState().auth.userId).toBe('arul');
});

describe('after a 401', () => {
  beforeEach(() => void fakeApi.refusedAccessTokens.add('access-1'));

  test('the request is retried with a refreshed token', async () => {
    const { data } = await fetchCounts();

    expect(listSentTokens()).toEqual(['access-1', 'access-2']);
    expect(data).toEqual(buildCounts());
  });

  test('the rotated tokens are stored in the keychain and nowhere else', async () => {
    await fetchCounts(STORAGE_DELAY_MS);

    expect(await tokenStorage.read()).toContain('refresh-2');
    expect(await readStoredText()).not.toMatch(/access-|refresh-/);
  });

  test('concurrent requests share one refresh', async () => {
    void store.dispatch(refetchMe());

    await fetchCounts();

    expect(fakeApi.listBodies('POST /auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('a rejected refresh signs out', async () => {
    fakeApi.refuse('POST /auth/refresh', 'unauthorized');

    await fetchCounts();

    expect(isSignedIn()).toBe(false);
  });

  test('a second 401 signs out without another refresh', async () => {
    fakeApi.refusedAccessTokens.add('access-2');

    await fetchCounts();

    expect(isSignedIn()).toBe(false);
    expect(fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['times out', new Promise(jest.fn())],
    ['gets 500', buildErrorResponse('internal')],
    ['gets 503', buildErrorResponse('unavailable')],
    ['is rate limited', buildErrorResponse('rate_limited')],
    ['gets the 401 page of a Wi-Fi portal', new FakeResponse(401, '<html>Log in</html>')],
  ])('a refresh that %s keeps the session', async (_name, response) => {
    fakeApi.respond('POST /auth/refresh', response);

    const { error } = await fetchCounts(16_000);

    expect(error).toMatchObject({ code: 'network' });
    expect(isSignedIn()).toBe(true);
  });
});
