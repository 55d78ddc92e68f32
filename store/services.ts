import type { ChatSocket } from '@/services/ChatSocket';
import type { BillingGateway, PushGateway } from '@/services/gateways';
import type { TokenManager } from '@/services/TokenManager';

/** The long-lived objects that thunks, listeners and screens share. */
export interface Services {
  apiUrl: string;
  tokenManager: TokenManager;
  socket: ChatSocket;
  billing: BillingGateway;
  push: PushGateway;
}
