import { expect } from '@playwright/test';
import dayjs from 'dayjs';

import { Account, readSignInCode } from '../support/Account';
import { test } from '../support/fixtures';
import { createMember } from '../support/members';
import { createAccount, enterCode } from '../support/signUp';

test('acceptance: a 17-year-old is refused', async ({ openApp }) => {
  const app = await openApp();

  await createAccount(app, dayjs().subtract(17, 'year').format('YYYY-MM-DD'));

  await expect(app.findText('Kurinji is for people 18 and over')).toBeVisible();
});

test('a member signs in with their email in capitals', async ({ openApp }) => {
  const { email } = await createMember();
  const app = await openApp({ path: '/sign-in' });

  await enterCode(app, email.toUpperCase());

  await expect(app.findControl('tab', 'Discover')).toBeVisible();
});

test('onboarding resumes with the typed answer after a restart', async ({ openApp }) => {
  const app = await openApp({ account: await Account.signIn() });
  await app.fill('profile.name.label', 'நிலா');
  await app.press('common.continue');
  await app.page.waitForFunction(() => localStorage.getItem('kurinji.drafts')?.includes('"gender"'));

  await app.page.goto('/');
  await app.press('common.back');

  await expect(app.findControl('textbox', 'Name')).toHaveValue('நிலா');
});

test('a member verifies a phone number in Account', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/account' });

  await app.press('auth.phone.label');
  await app.fill('auth.phone.label', '(647) 555-0142');
  await app.press('auth.sendCode');
  await app.findText('Sent to').waitFor();
  await app.fill('auth.code.label', await readSignInCode('+16475550142'));

  await expect(app.findControl('button', 'Phone number, +1 647 555 0142')).toBeVisible();
});

test('signing out leaves nothing about the member in storage', async ({ openApp }) => {
  const account = await createMember();
  const app = await openApp({ account, path: '/account' });
  const readStorage = () => app.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(readStorage).toContain(account.email);

  await app.press('account.signOut.label');
  await app.confirm('account.signOut.label');

  await expect.poll(readStorage).not.toMatch(new RegExp(`${account.email}|${account.userId}`));
});

test('signing out of all devices signs out another device at once', async ({ openApp }) => {
  const account = await createMember();
  const otherDevice = await openApp({ account: await Account.signIn(account.email) });
  await otherDevice.findControl('tab', 'Discover').waitFor();
  const app = await openApp({ account, path: '/account' });

  await app.press('account.signOutEverywhere.label');
  await app.confirm('account.signOut.label');

  await expect(otherDevice.findControl('button', 'Sign in or join')).toBeVisible();
});
