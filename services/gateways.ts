/** A product as the app store describes it, in the store's language and currency. */
export interface StorePlan {
  id: string;
  title: string;
  monthlyPrice: string;
}

export interface BillingGateway {
  /** Resolves to no plans when purchases are unavailable. */
  getPlans(): Promise<StorePlan[]>;
  /** Resolves to a receipt for the server, or null when the member cancels. */
  purchase(plan: StorePlan): Promise<string | null>;
  /** Resolves to the receipt of an earlier purchase, or null. */
  restore(): Promise<string | null>;
}

export interface PushGateway {
  /** Resolves to this device's token, or null without permission. It prompts only when `canPrompt` is set. */
  requestToken(canPrompt: boolean): Promise<string | null>;
  register(token: string): Promise<void>;
  /** Stops pushes to this device even when the server cannot be told of a sign-out. */
  unregister(): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Gateways {
  apiUrl: string;
  billing: BillingGateway;
  createPushGateway(sendTokenToServer: (token: string) => Promise<void>): PushGateway;
}

/** Production billing until a store is connected. */
export const unavailableBillingGateway: BillingGateway = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.resolve(null),
  restore: () => Promise.resolve(null),
};
