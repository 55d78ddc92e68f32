import type { Tokens } from '@/store/api/generated';

import { tokenStorage } from './tokenStorage';

const EXPIRY_MARGIN_MS = 30_000;

type StoredTokens = Tokens & { expiresAtMs: number };

interface TokenManagerCallbacks {
  /** Resolves to 'rejected' when the server refuses the token, and to 'failed' on a timeout or a server fault. */
  requestRefresh(refreshToken: string): Promise<Tokens | 'rejected' | 'failed'>;
  onRejected(): void;
}

/** Owns the tokens and the one refresh that concurrent callers share. */
export class TokenManager {
  private tokens: StoredTokens | null = null;
  private pendingRefresh: Promise<boolean> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly callbacks: TokenManagerCallbacks) {}

  getTokens = (): Tokens | null => this.tokens;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async loadTokens(): Promise<void> {
    this.setTokens(JSON.parse((await tokenStorage.read()) ?? 'null') as StoredTokens | null);
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.setTokens({ ...tokens, expiresAtMs: Date.now() + tokens.expiresInSeconds * 1000 });
    await tokenStorage.write(JSON.stringify(this.tokens));
  }

  async clearTokens(): Promise<void> {
    this.setTokens(null);
    await tokenStorage.clear();
  }

  /** Resolves to an unexpired access token, or undefined when signed out or when the refresh fails. */
  async getValidAccessToken(): Promise<string | undefined> {
    const isExpired = this.tokens !== null && Date.now() > this.tokens.expiresAtMs - EXPIRY_MARGIN_MS;
    return isExpired ? this.replaceAccessToken(this.tokens?.accessToken) : this.tokens?.accessToken;
  }

  /** Resolves to the successor of a token that the server refused, or undefined when there is none. */
  async replaceAccessToken(refusedToken: string | undefined): Promise<string | undefined> {
    if (!this.tokens || this.tokens.accessToken !== refusedToken) return this.tokens?.accessToken;
    this.pendingRefresh ??= this.refreshTokens(this.tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return (await this.pendingRefresh) ? this.tokens.accessToken : undefined;
  }

  private async refreshTokens(current: StoredTokens): Promise<boolean> {
    const result = await this.callbacks.requestRefresh(current.refreshToken);
    // The member can have signed out while the request was in flight.
    if (this.tokens !== current || result === 'failed') return false;
    if (result === 'rejected') {
      this.callbacks.onRejected();
      return false;
    }
    await this.saveTokens(result);
    return this.tokens !== null;
  }

  private setTokens(tokens: StoredTokens | null): void {
    this.tokens = tokens;
    this.listeners.forEach((listener) => listener());
  }
}
