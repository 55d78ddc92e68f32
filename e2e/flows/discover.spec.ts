import { expect } from '@playwright/test';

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
