import { expect } from '@playwright/test';

import { Account } from '../support/Account';
import { CONSOLE_BROWSER, test } from '../support/fixtures';
import { createMember } from '../support/members';

const HAVE_ENOUGH_DATA = 4;

test('acceptance: an approved selfie earns the badge and satisfies the verified-only rule', async ({
  openApp,
}) => {
  const [owner, account] = await Promise.all([
    createMember({ privacy: { contactRule: 'verified' } }),
    createMember(),
  ]);
  const app = await openApp({
    account,
    path: `/members/${owner.userId}`,
    browser: { permissions: ['camera'] },
  });
  await app.findControl('button', 'Like: Nila').waitFor();
  await expect(app.findControl('button', 'Send message')).toBeHidden();

  await test.step('take a selfie', async () => {
    await app.page.goto('/verification');
    await app.press('verification.start');
    // In a browser, expo-camera reports that it is ready before it has a frame to capture.
    await expect(app.page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
    await app.press('verification.capture');
    await app.press('verification.submit');
    await expect(app.findText('We’re taking a look')).toBeVisible();
  });

  await test.step('approve it from the keyboard', async () => {
    const staffApp = await openApp({
      account: await Account.signIn('reviewer@example.com'),
      browser: CONSOLE_BROWSER,
    });
    await staffApp.findControl('radio', /V-1004/).click();
    await staffApp.findText('Case V-1004').waitFor();
    await staffApp.page.keyboard.press('a');
    await expect(app.findText('You’re verified')).toBeVisible();
  });

  await app.page.goto('/profile');
  await expect(app.findControl('img', 'Verified')).toBeVisible();
  await app.page.goto(`/members/${owner.userId}`);
  await expect(app.findControl('button', 'Send message')).toBeVisible();
});

test('a reported member is suspended from the console, and comes back when it is lifted', async ({
  openApp,
}) => {
  const [target, reporter] = await Promise.all([createMember(), createMember()]);
  const targetApp = await openApp({ account: target });

  await test.step('report', async () => {
    const app = await openApp({ account: reporter, path: `/members/${target.userId}` });
    await app.press('safety.report.label');
    await app.press('options.ReportReason.harassment', 'radio');
    await app.press('safety.report.send');
    await expect(app.findText('Block them too?')).toBeVisible();
  });

  const staffApp = await openApp({
    account: await Account.signIn('moderator@example.com'),
    browser: CONSOLE_BROWSER,
  });
  await test.step('suspend', async () => {
    await staffApp.findControl('radio', /Harassment/).click();
    await staffApp.findControl('heading', 'Harassment').waitFor();
    await staffApp.press('staff.suspend');
    await staffApp.press('staff.suspendConfirm');
    await expect(targetApp.findText('Your account is suspended')).toBeVisible();
  });

  await test.step('lift', async () => {
    await staffApp.press('staff.suspensions', 'radio');
    await staffApp.press('staff.lift.label');
    await staffApp.confirm('staff.lift.label');
    await staffApp.findText('Nobody is suspended').waitFor();
    await targetApp.press('account.suspended.checkAgain');
    await expect(targetApp.findControl('tab', 'Discover')).toBeVisible();
  });
});
