import { expect } from '@playwright/test';

import { getFilterState, test } from '../support/fixtures';
import { createMatch, createMember } from '../support/members';

const NO_RESULTS = 'No one matches your filters';

// Each owner here speaks a language of their own, so that a filter shows them alone or nobody.

test('acceptance: a 10 km Geo-Shield hides from 6 km away and not from 15 km', async ({ openApp }) => {
  const owner = await createMember({
    profile: { languages: ['nl'] },
    coordinates: { latitude: 13, longitude: 80.2 },
    receipt: 'fake-active',
    privacy: { geoRadiusKm: 10 },
  });
  const viewer = await createMember({ coordinates: { latitude: 13.054, longitude: 80.2 } });
  const ownerApp = await openApp({ account: owner, path: '/privacy/geo-shield' });
  await ownerApp.press('privacy.geoShield.radius', 'radio');
  await ownerApp.press('common.save');
  await ownerApp.press('common.continue');
  await ownerApp.findText('Hidden within 10 km').waitFor();
  const browser = { permissions: ['geolocation'], geolocation: { latitude: 13.135, longitude: 80.2 } };
  const app = await openApp({ account: viewer, storedState: getFilterState({ languages: ['nl'] }), browser });
  await expect(app.findText(NO_RESULTS)).toBeVisible();

  await app.page.goto('/edit-profile/location');
  await app.press('profile.location.update');
  await app.findText('Location updated').waitFor();
  await app.press('common.back');

  await expect(app.findControl('button', 'Like: Nila')).toBeVisible();
});

test('acceptance: Ghost Mode ends when a cancelled plan lapses', async ({ openApp }) => {
  const owner = await createMember({ profile: { languages: ['sv'] }, receipt: 'fake-cancelled' });
  const ownerApp = await openApp({ account: owner, path: '/privacy' });
  await ownerApp.press('privacy.ghostMode.label', 'switch');
  await ownerApp.press('common.continue');
  await expect(ownerApp.findControl('switch', 'Ghost Mode')).toBeChecked();
  const app = await openApp({
    account: await createMember(),
    storedState: getFilterState({ languages: ['sv'] }),
  });
  await expect(app.findText(NO_RESULTS)).toBeVisible();

  // The store now reports that the cancelled period is over.
  await owner.sendRequest('POST', '/me/subscription', { receipt: 'fake-expired' });
  await app.page.reload();

  await expect(app.findControl('button', 'Like: Nila')).toBeVisible();
});

test('acceptance: a block ends the chat and removes the profile for the other member', async ({
  openApp,
}) => {
  const [blocker, blocked] = await Promise.all([createMember(), createMember()]);
  const path = `/conversations/${await createMatch(blocker, blocked)}`;
  const [blockerApp, app] = await Promise.all([
    openApp({ account: blocker, path }),
    openApp({ account: blocked, path }),
  ]);
  await app.findControl('link', /Nila/).click();

  await blockerApp.press('common.more');
  await blockerApp.press('safety.block.label');
  await blockerApp.confirm('safety.block.label');

  await expect(app.findText('This profile isn’t available')).toBeVisible();
  await app.press('common.goBack');
  await expect(app.findText('This conversation has ended')).toBeVisible();
});

test('a typed email on the hide list hides the member from its holder', async ({ openApp }) => {
  const [owner, relative] = await Promise.all([createMember(), createMember()]);
  const ownerApp = await openApp({ account: owner, path: '/privacy/hide-list' });

  await ownerApp.press('privacy.denylist.type');
  await ownerApp.fill('privacy.denylist.inputLabel', ` ${relative.email.toUpperCase()} `);
  await ownerApp.press('privacy.denylist.add');
  await ownerApp.findText('•••@example.com').waitFor();

  const app = await openApp({ account: relative, path: `/members/${owner.userId}` });
  await expect(app.findText('This profile isn’t available')).toBeVisible();
});

test('a locked option opens Plans, and buying Plus unlocks it', async ({ openApp }) => {
  const app = await openApp({ account: await createMember(), path: '/privacy' });

  await app.press('privacy.incognito.label');
  await app.findControl('button', /^Get Plus for/).click();
  await app.findText('You have Plus').waitFor();
  await app.press('common.close');

  await expect(app.findControl('switch', 'Incognito')).toBeEnabled();
});
