import { ChatSocket } from '@/services/ChatSocket';
import type { Gateways } from '@/services/gateways';
import { TokenManager } from '@/services/TokenManager';
import { getErrorCode } from '@/utils/errors';

import { sessionEnded, socketDisconnected, socketEventReceived, socketOpened } from './actions';
import { api } from './api';
import type { Services } from './services';
import type { AppDispatch } from './types';

/** Connects the services to the store, which is created after them and so is reached through `getDispatch`. */
export function createServices(gateways: Gateways, getDispatch: () => AppDispatch): Services {
  const tokenManager = new TokenManager({
    async requestRefresh(refreshToken) {
      const request = api.endpoints.refreshTokens.initiate(
        { refreshTokenInput: { refreshToken } },
        { track: false },
      );
      const { data, error } = await getDispatch()(request);
      return data ?? (getErrorCode(error) === 'unauthorized' ? 'rejected' : 'failed');
    },
    onRejected: () => void getDispatch()(sessionEnded()),
  });

  const socket = new ChatSocket({
    url: `${gateways.apiUrl.replace(/^http/, 'ws')}/ws`,
    getAccessToken: () => tokenManager.getValidAccessToken(),
    onOpen: () => void getDispatch()(socketOpened()),
    onEvent: (event) => void getDispatch()(socketEventReceived(event)),
    onDisconnect: () => void getDispatch()(socketDisconnected()),
  });

  const push = gateways.createPushGateway(async (token) => {
    await getDispatch()(
      api.endpoints.registerPushToken.initiate({ pushTokenInput: { token } }, { track: false }),
    ).unwrap();
  });

  return { apiUrl: gateways.apiUrl, billing: gateways.billing, tokenManager, socket, push };
}
