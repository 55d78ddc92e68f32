import { expect } from '@playwright/test';

import type { Me } from '@/store/api/generated';

import { getDemoPhotoPath } from '../support/Account';
import { test } from '../support/fixtures';
import { createMatch, createMember } from '../support/members';
import { listShownVariants } from '../support/photos';
import { pickPhotos } from '../support/signUp';

const WITH_PRIVATE_PHOTO = { 'woman-01-a': 'public', 'woman-01-b': 'private_approval' } as const;

test('acceptance: a blurred photo turns clear on an open screen at the match', async ({ openApp }) => {
  const [owner, viewer] = await Promise.all([
    createMember({ photos: { 'woman-01-a': 'blurred_until_match' } }),
    createMember(),
  ]);
  const app = await openApp({ account: viewer, path: `/members/${owner.userId}` });
  await expect.poll(() => listShownVariants(app)).toEqual(['blurred']);

  await createMatch(viewer, owner);
  await app.press('match.later');

  await expect.poll(() => listShownVariants(app)).toEqual(['clear']);
});

test('acceptance: a private photo opens on approval and locks again on revocation', async ({ openApp }) => {
  const [owner, viewer] = await Promise.all([createMember({ photos: WITH_PRIVATE_PHOTO }), createMember()]);
  const ownerApp = await openApp({ account: owner, path: '/photo-requests' });
  const viewerApp = await openApp({ account: viewer, path: `/members/${owner.userId}` });

  await viewerApp.press('member.privatePhotos.ask');
  await ownerApp.press('photos.access.approve');
  await expect.poll(() => listShownVariants(viewerApp)).toEqual(['clear', 'clear']);
  await ownerApp.press('photos.access.granted.tab', 'radio');
  await ownerApp.press('photos.access.revoke');
  await ownerApp.confirm('photos.access.revoke');

  await expect(viewerApp.findControl('img', 'Locked private photo of Nila')).toBeAttached();
});

test('acceptance: auto-release opens the private photos at the fifth message', async ({ openApp }) => {
  const [owner, viewer] = await Promise.all([
    createMember({ photos: WITH_PRIVATE_PHOTO, receipt: 'fake-active', privacy: { autoReleaseN: 5 } }),
    createMember(),
  ]);
  const conversationId = await createMatch(owner, viewer);
  const ownerApp = await openApp({ account: owner, path: '/privacy/auto-release' });
  await ownerApp.press('privacy.autoRelease.after_messages.title', 'radio');
  await ownerApp.save();
  for (const body of ['One', 'Two', 'Three', 'Four']) await owner.sendMessage(viewer, body);
  const viewerApp = await openApp({ account: viewer, path: `/conversations/${conversationId}` });

  await viewerApp.sendMessage('Five');
  await viewerApp.findControl('link', /Nila/).click();

  await expect.poll(() => listShownVariants(viewerApp)).toEqual(['clear', 'clear']);
});

test('a failed upload succeeds on Retry', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/photos' });
  await app.page.route('**/photos', (route) => route.abort(), { times: 1 });
  await pickPhotos(app, getDemoPhotoPath('scene-01'));

  await app.press('common.retry');

  await expect(app.findControl('button', 'Photo 2, Blurred')).toBeVisible();
});

test('an upload succeeds at 200 kbit/s', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/photos' });
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 300,
    downloadThroughput: -1,
    uploadThroughput: 25_000,
  });

  await pickPhotos(app, getDemoPhotoPath('scene-01'));

  await expect(app.findControl('button', 'Photo 2, Blurred')).toBeVisible();
});

test('dragging a photo to the first slot makes it the cover', async ({ openApp }) => {
  const account = await createMember({
    photos: { 'woman-01-a': 'public', 'woman-01-b': 'blurred_until_match' },
  });
  const app = await openApp({ account, path: '/photos' });
  await app.findControl('button', 'Photo 2, Blurred').hover();
  const target = await app.findControl('button', 'Photo 1, Public').boundingBox();

  await app.page.mouse.down();
  // A drag starts with a long press.
  await app.page.waitForTimeout(1000);
  await app.page.mouse.move(Number(target?.x) + 20, Number(target?.y) + 60, { steps: 20 });
  await app.page.waitForTimeout(500);
  await app.page.mouse.up();

  await expect
    .poll(async () => (await account.sendRequest<Me>('GET', '/me')).photos[0]?.visibility)
    .toBe('blurred_until_match');
});
