import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { en } from '@/locales/en';
import { buildOwnProfile } from '@/test/fixtures';
import { openScreen, pressButton, pressControl, pressHardwareBack } from '@/test/interactions';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

beforeEach(() => arrangeSession());

test('the back button closes only the top sheet', async () => {
  await renderApp();
  await pressButton('Filters');
  await pressButton('Diet, Any');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('the back button cancels a dialog and stays on its screen', async () => {
  await renderApp();
  await openScreen('/account');
  await pressButton('Sign out');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

test('the back button asks before it discards a change', async () => {
  await renderApp();
  await openScreen('/privacy/contact-rule');
  await pressControl('radio', 'Anyone');

  await pressHardwareBack();

  expect(screen.getByText(en.common.discard.title)).toBeOnTheScreen();
});

test('the back button leaves the app from Discover', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderApp();

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalled();
});

test('the back button opens the previous step of a resumed onboarding', async () => {
  await arrangeSession({ profile: buildOwnProfile({ isPublished: false }) });
  await renderApp('/onboarding/photos');

  await pressHardwareBack();

  expect(getPathname()).toBe('/onboarding/location');
});
