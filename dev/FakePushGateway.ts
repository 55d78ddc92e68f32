import { randomUUID } from 'expo-crypto';

import type { PushGateway } from '@/services/gateways';

/** Grants permission when prompted, and registers a made-up device token with the server. */
export class FakePushGateway implements PushGateway {
  private token: string | null = null;

  constructor(readonly register: (token: string) => Promise<void>) {}

  requestToken(canPrompt: boolean): Promise<string | null> {
    if (canPrompt) this.token ??= `fake:${randomUUID()}`;
    return Promise.resolve(this.token);
  }

  unregister(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
