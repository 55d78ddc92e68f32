import { FakeApi } from './FakeApi';
import { FakeSocketServer } from './FakeSocketServer';
import { createXMLHttpRequestClass } from './FakeXMLHttpRequest';
import { buildCounts, buildPage, buildTokens } from './fixtures';

const LIST_PATHS = [
  '/discover',
  '/likes',
  '/conversations',
  '/message-requests',
  '/me/viewer-denylist',
] as const;

export let fakeApi: FakeApi;
export let socketServer: FakeSocketServer;

/** Replaces the network with a server whose lists are all empty. */
export function resetNetwork(): void {
  fakeApi = new FakeApi();
  socketServer = new FakeSocketServer();
  Object.assign(globalThis, {
    XMLHttpRequest: createXMLHttpRequestClass(fakeApi),
    WebSocket: socketServer.WebSocket,
  });

  LIST_PATHS.forEach((path) => fakeApi.respond(`GET ${path}`, buildPage()));
  fakeApi.respond('GET /config', { isPhoneAvailable: true, contactEmail: 'help@kurinji.test' });
  fakeApi.respond('GET /me/counts', buildCounts());
  fakeApi.respond('PUT /me/push-token');
  fakeApi.respond('POST /auth/refresh', buildTokens({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
  fakeApi.respond('POST /auth/sign-out');
}
