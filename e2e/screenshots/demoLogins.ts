import { readFileSync } from 'node:fs';

import type { Tokens } from '@/store/api/generated';

import { Account } from '../support/Account';

export const DEMO_NAMES = ['yalini', 'senthuran', 'reviewer', 'moderator'] as const;
export const DEMO_LOGINS_PATH = 'server/.data/demo-logins.json';

export type DemoName = (typeof DEMO_NAMES)[number];

/** Returns a demo account that the setup signed in once, because an identifier gets few codes an hour. */
export function getDemoAccount(name: DemoName): Account {
  const tokensByName = JSON.parse(readFileSync(DEMO_LOGINS_PATH, 'utf8')) as Record<DemoName, Tokens>;
  return new Account(`${name}@example.com`, tokensByName[name]);
}
