import { screen } from '@testing-library/react-native';

import { device } from '@/test/device';
import { buildMe, buildOwnProfile, buildPage, buildProfile, TORONTO } from '@/test/fixtures';
import { advanceTime, pressButton, pressButtonTwice, pressControl, typeText } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const UNPUBLISHED_PROFILE = buildOwnProfile({ isPublished: false });

async function chooseAndContinue(role: string, name: string) {
  await pressControl(role, name);
  await pressButton('Continue');
}

describe('the profile questions', () => {
  async function searchCity(text: string) {
    await chooseAndContinue('checkbox', 'Men');
    await typeText('City', text);
    await advanceTime(300);
  }

  beforeEach(async () => {
    await arrangeSession({ profile: undefined, photos: [] });
    fakeApi.respond('GET /cities', buildPage(TORONTO));
    fakeApi.respond('PUT /me/profile', buildMe({ profile: UNPUBLISHED_PROFILE }));
    await renderApp();
    await typeText('Name', 'யாழினி');
    await pressButton('Continue');
    await chooseAndContinue('radio', 'Woman');
  });

  test('answers from before and after a restart are saved together', async () => {
    await restartApp();
    await searchCity('toronto');
    await chooseAndContinue('button', 'Toronto');
    await chooseAndContinue('radio', 'Marriage');
    await chooseAndContinue('checkbox', 'Tamil');
    await pressButton('Skip');
    await pressButton('Skip');

    await pressButton('Skip');

    expect(fakeApi.listBodies('PUT /me/profile')).toEqual([
      { ...UNPUBLISHED_PROFILE.fields, displayName: 'யாழினி' },
    ]);
    expect(getPathname()).toBe('/onboarding/location');
  });

  test('Back reaches the earlier answer after a restart', async () => {
    await restartApp();

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Woman' })).toBeChecked();
  });

  test('correcting an earlier answer keeps the later ones', async () => {
    await pressButton('Back');
    await pressButton('Back');

    await typeText('Name', 'Yalini');
    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: 'Woman' })).toBeChecked();
  });

  test('a town that is not listed can be typed', async () => {
    await searchCity('Kokuvil');

    await chooseAndContinue('button', 'Use “Kokuvil”');

    expect(getPathname()).toBe('/onboarding/intent');
  });
});

describe('the steps after the profile', () => {
  beforeEach(() => arrangeSession({ profile: UNPUBLISHED_PROFILE }));

  test('only rounded coordinates leave the phone', async () => {
    fakeApi.respond('PUT /me/location', buildMe({ profile: UNPUBLISHED_PROFILE }));
    await renderApp('/onboarding/location');

    await pressButton('Share my location');

    expect(fakeApi.listBodies('PUT /me/location')).toEqual([{ latitude: 43.65, longitude: -79.38 }]);
  });

  test('a denied location offers the settings and the city alone', async () => {
    device.permissions.location = 'denied';
    await renderApp('/onboarding/location');

    await pressButton('Share my location');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Use only my city' })).toBeEnabled();
  });

  test('a double tap opens the next step once', async () => {
    await renderApp('/onboarding/location');
    await pressButtonTwice('Use only my city');

    await pressButton('Back');

    expect(getPathname()).toBe('/onboarding/location');
  });

  test('a private photo alone is not enough to continue', async () => {
    await arrangeSession({
      profile: UNPUBLISHED_PROFILE,
      photos: [{ id: 'photo-1', visibility: 'private_approval' }],
    });

    await renderApp('/onboarding/photos');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('the member can hide from their city before anyone sees them', async () => {
    await renderApp('/onboarding/privacy');

    await pressControl('switch', 'Hide from my city');

    expect(fakeApi.listBodies('PATCH /me/privacy')).toEqual([{ geoShield: 'city' }]);
  });

  test('the privacy step does not say that the member is hidden before they are', async () => {
    await renderApp('/onboarding/privacy');

    expect(screen.getByText('People nearby can see you')).toBeOnTheScreen();
  });

  test('a link to Discover does not skip onboarding', async () => {
    await renderApp('/discover');

    expect(getPathname()).toMatch(/^\/onboarding/);
    expect(fakeApi.listRequests('GET /discover')).toEqual([]);
  });

  test('"Show my profile" opens Discover', async () => {
    fakeApi.respond('GET /me/profile/preview', buildProfile());
    fakeApi.handle('PUT /me/profile/publication', () => arrangeSession().then(() => buildMe()));
    await renderApp('/onboarding/publish');

    await pressButton('Show my profile');

    expect(getPathname()).toBe('/discover');
  });
});
