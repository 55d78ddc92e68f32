import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { E2E_API_PORT } from '@/dev/ports';
import type {
  FirstMessageResult,
  LikeResult,
  OwnPhoto,
  PhotoVisibility,
  SignInResult,
  Tokens,
} from '@/store/api/generated';

export const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;

export function getDemoPhotoPath(name: string): string {
  return `server/dev/seed/photos/${name}.jpg`;
}

export async function readSignInCode(identifier: string): Promise<string> {
  return (await fetch(`${API_URL}/dev/code?identifier=${encodeURIComponent(identifier)}`)).text();
}

async function sendRequest<Result>(
  method: string,
  path: string,
  body?: object,
  accessToken?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}` },
    body: body instanceof FormData ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} responded with ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Result;
}

/** An account on the test server, for arranging through the API what a test is not about. */
export class Account {
  constructor(
    readonly email: string,
    readonly tokens: Tokens,
  ) {}

  get userId(): string {
    return this.tokens.userId;
  }

  /** Signs in, first creating the account of an adult if there is none. */
  static async signIn(email = `${randomUUID()}@example.com`): Promise<Account> {
    await sendRequest('POST', '/auth/codes', { identifier: email });
    const { tokens, signUpToken } = await sendRequest<SignInResult>('POST', '/auth/sessions', {
      identifier: email,
      code: await readSignInCode(email),
    });
    const accountInput = {
      signUpToken,
      birthDate: '1996-04-14',
      acceptsTerms: true,
      consentsToSensitiveData: true,
    };
    return new Account(email, tokens ?? (await sendRequest<Tokens>('POST', '/auth/accounts', accountInput)));
  }

  sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    return sendRequest(method, path, body, this.tokens.accessToken);
  }

  async uploadImage<Result = OwnPhoto>(
    path: string,
    photoName: string,
    visibility?: PhotoVisibility,
  ): Promise<Result> {
    const form = new FormData();
    form.append('image', await openAsBlob(getDemoPhotoPath(photoName)));
    if (visibility) form.append('visibility', visibility);
    return this.sendRequest('POST', path, form);
  }

  likeMember(other: Account): Promise<LikeResult> {
    return this.sendRequest('PUT', `/members/${other.userId}/like`);
  }

  sendMessage(other: Account, body: string): Promise<FirstMessageResult> {
    return this.sendRequest('POST', `/members/${other.userId}/messages`, { clientId: randomUUID(), body });
  }
}
