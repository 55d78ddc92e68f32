import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from '../support/fixtures';
import { createMember } from '../support/members';
import { enterCode } from '../support/signUp';

test('the deletion page deletes the account after a sign-in', async ({ openApp }) => {
  const account = await createMember();
  const app = await openApp({ path: '/delete-account' });

  await app.press('account.delete.signInFirst');
  await enterCode(app, account.email);
  await app.press('account.delete.button');
  await app.confirm('account.delete.confirm');
  await app.findControl('button', 'Sign in or join').waitFor();

  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
});

test('the export downloads an archive with the photos', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/account' });

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('account.export.label'),
  ]);

  expect(readFileSync(await download.path(), 'latin1')).toContain('photos/1.jpg');
});

test('a new prompt appears in the preview', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/profile' });

  await app.press('profile.edit.button');
  await app.press('profile.prompt.add');
  await app.press('options.PromptKey.song');
  await app.fill('profile.prompt.answer', 'Munbe Vaa');
  await app.press('common.save');
  await app.findControl('button', /Munbe Vaa/).waitFor();
  await app.press('common.back');
  await app.press('profile.preview.button');

  await expect(app.findText('Munbe Vaa')).toBeVisible();
});

test('an edited name is saved', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/edit-profile' });

  await app.press('profile.name.label');
  await app.fill('profile.name.label', '  வெண்ணிலா ');
  await app.press('common.save');

  await expect(app.findControl('button', 'Name, வெண்ணிலா')).toBeVisible();
});
