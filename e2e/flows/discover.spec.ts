import { expect, type Response } from '@playwright/test';
import { Account, API_URL } from '../support/Account';

import { getFilterState, test } from '../support/fixtures';
import { createMember } from '../support/members';

test('Undo brings back a passed profile', async ({ openApp }) => {
  await createMember({ profile: { languages: ['es'] } });
  const app = await openApp({
    account: await createMember(),
    storedState: getFilterState({ languages: ['es'] }),
  });
  await app.press('discover.pass');

  await app.press('discover.undo');

  await expect(app.findControl('button', 'Like: Nila')).toBeInViewport();
});

test('Widen filters shows the profiles that the filters excluded', async ({ openApp }) => {
  await createMember();
  const app = await openApp({ account: await createMember(), storedState: getFilterState({ minAge: 69 }) });

  await app.press('discover.empty.widen');

  await expect(app.findControl('button', /^Like: /).first()).toBeVisible();
});

test('liking back a masked like makes a match', async ({ openApp }) => {
  const [admirer, account] = await Promise.all([
    createMember({ profile: { displayName: 'Iniyan' } }),
    createMember(),
  ]);
  await admirer.likeMember(account);
  const app = await openApp({ account, path: '/likes' });
  await app.findControl('link', /Liked you/).click();

  await app.press('discover.like');

  await expect(app.findText('Iniyan likes you too')).toBeVisible();
});

test('the first Discover screen downloads less than 400 KB', async ({ openApp }) => {
  const responses: Response[] = [];
  const app = await openApp({
    account: await Account.signIn('senthuran@example.com'),
    preparePage: (page) =>
      page.on('response', (response) => response.url().startsWith(API_URL) && responses.push(response)),
  });
  await app.findText('Abirami').waitFor();
  await expect.poll(() => app.page.locator('img').count()).toBeGreaterThanOrEqual(6);

  const sizes = await Promise.all(responses.map((response) => response.request().sizes()));

  const byteCount = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  console.log(`First Discover screen: ${Math.round(byteCount / 1000)} KB in ${sizes.length} responses`);
  expect(byteCount).toBeLessThan(400_000);
});
