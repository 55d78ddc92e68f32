import { expect, test } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import type { Me } from '@/store/api/generated';

import { Account } from '../support/Account';
import { DEMO_LOGINS_PATH, DEMO_NAMES, getDemoAccount } from './demoLogins';

test('the demo accounts sign in', async () => {
  const entries = await Promise.all(
    DEMO_NAMES.map(async (name) => [name, (await Account.signIn(`${name}@example.com`)).tokens]),
  );
  writeFileSync(DEMO_LOGINS_PATH, JSON.stringify(Object.fromEntries(entries)));

  const me = await getDemoAccount('yalini').sendRequest<Me>('GET', '/me');

  expect(me.profile?.fields.displayName).toBe('Yalini');
});
