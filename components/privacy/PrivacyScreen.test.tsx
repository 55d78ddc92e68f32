import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import type { Block } from '@/store/api/generated';
import { buildPage, buildPlusSubscription } from '@/test/fixtures';
import { moveSlider, pressButton, pressControl } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

function listUpdates() {
  return fakeApi.listBodies('PATCH /me/privacy');
}

describe('on Free', () => {
  beforeEach(async () => {
    await arrangeSession();
    await renderApp('/privacy');
  });

  test.each(['Ghost Mode', 'Incognito', 'Hide online status', 'Auto-release'])(
    '%s is locked and opens Plans',
    async (label) => {
      await pressButton(`${label}, Needs Plus`);

      expect(getPathname()).toBe('/plans');
      expect(listUpdates()).toEqual([]);
    },
  );

  test('a radius opens Plans', async () => {
    await pressButton(/^Geo-Shield/);

    await pressControl('radio', /^Radius/);

    expect(getPathname()).toBe('/plans');
  });

  test.each([
    ['Pause my profile', { paused: true }],
    ['I make the first move', { firstMove: true }],
    ['Approve messages', { messageApproval: true }],
  ])('"%s" can be turned on', async (name, expected) => {
    await pressControl('switch', name);

    expect(listUpdates()).toEqual([expected]);
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  test('a change is not shown until the server confirms it', async () => {
    fakeApi.defer('PATCH /me/privacy');

    await pressControl('switch', 'Pause my profile');

    expect(screen.getByRole('switch', { name: 'Pause my profile' })).not.toBeChecked();
  });

  test('a contact rule that fails to save stays chosen, with the reason', async () => {
    fakeApi.refuse('PATCH /me/privacy', 'internal');
    await pressButton('Who can start a chat');
    await pressControl('radio', 'Verified people');

    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Verified people' })).toBeChecked();
    expect(screen.getByText(en.errors.internal)).toBeOnTheScreen();
  });

  test('Unblock first says that nothing is restored', async () => {
    fakeApi.respond(
      'GET /blocks',
      buildPage<Block>({ id: 'block-1', displayName: 'Kavin', createdAt: '2030-03-14' }),
    );
    await pressButton('Blocked people');

    await pressButton('Unblock: Kavin');

    expect(screen.getByText(en.safety.unblock.description)).toBeOnTheScreen();
  });
});

describe('on Plus', () => {
  beforeEach(async () => {
    await arrangeSession({ subscription: buildPlusSubscription() });
    await renderApp('/privacy');
  });

  test('Ghost Mode asks "If Plus ends", where showing the profile is the default', async () => {
    await pressControl('switch', 'Ghost Mode');

    expect(screen.getByRole('radio', { name: 'Show my profile' })).toBeChecked();
    expect(listUpdates()).toEqual([]);
  });

  test('incognito is saved together with a chosen pause', async () => {
    await pressControl('switch', 'Incognito');
    await pressControl('radio', 'Pause my profile');

    await pressButton('Continue');

    expect(listUpdates()).toEqual([{ incognito: true, pauseOnLapse: true }]);
  });

  test('a saved radius appears in the summary', async () => {
    await pressButton(/^Geo-Shield/);
    await pressControl('radio', 'Radius');
    await moveSlider('Radius', 10);
    await pressButton('Save');

    await pressButton('Continue');

    expect(screen.getByText('Hidden within 10 km')).toBeOnTheScreen();
  });

  test('auto-release is saved with its message count', async () => {
    await pressButton('Auto-release');
    await pressControl('radio', en.privacy.autoRelease.after_messages.title);
    await moveSlider('Messages', 5);

    await pressButton('Save');

    expect(listUpdates()).toEqual([{ autoRelease: 'after_messages', autoReleaseN: 5 }]);
  });
});
