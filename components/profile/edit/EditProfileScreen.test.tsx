import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import type { ProfileInput } from '@/store/api/generated';
import { buildMe, buildOwnProfile, buildPhoto, buildProfile } from '@/test/fixtures';
import { openScreen, pressButton, pressControl, typeText } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const SAVE_ROUTE = 'PUT /me/profile';

beforeEach(async () => {
  await arrangeSession();
  fakeApi.handle<ProfileInput>(SAVE_ROUTE, ({ body }) =>
    buildMe({ profile: buildOwnProfile({ fields: body }) }),
  );
  await renderApp('/edit-profile');
});

describe('a text field', () => {
  beforeEach(async () => {
    await pressButton('About, Add');
    await typeText('About', 'I teach.');
  });

  test('shows in the list once it is saved', async () => {
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'About, I teach.' })).toBeOnTheScreen();
  });

  test('keeps its text when the save fails', async () => {
    fakeApi.refuse(SAVE_ROUTE, 'invalid_value');

    await pressButton('Save');

    expect(screen.getByText(en.errors.invalid_value)).toBeOnTheScreen();
    expect(screen.getByLabelText('About')).toHaveDisplayValue('I teach.');
  });

  test('cannot be saved over its limit', async () => {
    await typeText('About', 'அ'.repeat(501));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    ['Keep editing', '/edit-profile/about'],
    ['Discard', '/edit-profile'],
  ])('asks before it is left unsaved, and "%s" leads to %s', async (label, expected) => {
    await pressButton('Back');

    await pressButton(label);

    expect(getPathname()).toBe(expected);
  });
});

test('a detail is chosen in a sheet', async () => {
  await pressButton('Diet, Add');
  await pressControl('checkbox', 'Vegan');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Diet, Vegan' })).toBeOnTheScreen();
});

test('a prompt is chosen and answered', async () => {
  await pressButton('Add a prompt');
  await pressButton('My kind of Sunday');
  await typeText('Your answer', 'Appam with the family');

  await pressButton('Save');

  expect(fakeApi.listBodies(SAVE_ROUTE)).toMatchObject([
    { prompts: [{ key: 'sunday', answer: 'Appam with the family' }] },
  ]);
});

test('the preview shows what the server serves to the chosen audience', async () => {
  fakeApi.respond('GET /me/profile/preview', buildProfile({ displayName: 'Yalini' }));
  fakeApi.respond(
    'GET /me/profile/preview?audience=match',
    buildProfile({ displayName: 'Yalini', photos: [buildPhoto({ variant: 'clear' })] }),
  );
  await openScreen('/preview');

  await pressControl('radio', 'Match');

  expect(screen.getByLabelText('Photo of Yalini')).toBeOnTheScreen();
});
