import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { en } from '@/locales/en';
import { ta } from '@/locales/ta';
import { device } from '@/test/device';
import { buildErrorResponse } from '@/test/FakeApi';
import { buildMe } from '@/test/fixtures';
import { performAction, pressButton, pressControl, typeText } from '@/test/interactions';
import { fakeApi, socketServer } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

beforeEach(() => arrangeSession());

describe('Account', () => {
  beforeEach(() => renderApp('/account'));

  test('signing out returns to Welcome', async () => {
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(getPathname()).toBe('/welcome');
  });

  test.each([
    ['confirms', undefined, '/welcome'],
    ['fails', buildErrorResponse('internal'), '/account'],
  ])('signing out of all devices follows the server when it %s', async (_name, response, expected) => {
    fakeApi.respond('DELETE /me/sessions', response);
    await pressButton('Sign out of all devices');

    await pressButton('Sign out');

    expect(getPathname()).toBe(expected);
  });

  test('deleting the account ends the session after a confirmation', async () => {
    fakeApi.respond('DELETE /me');
    await pressButton('Delete account');
    await pressButton('Delete my account');

    await pressButton('Delete');

    expect(getPathname()).toBe('/welcome');
    expect(device.keychain.size).toBe(0);
  });

  test('the export is offered to the share sheet', async () => {
    fakeApi.respond('GET /me/export', new ArrayBuffer(8));

    await pressButton('Download my data');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/my-data.zip', expect.anything());
  });

  test('a phone number is added with a code', async () => {
    fakeApi.respond('POST /auth/codes', { identifier: '+16475550142', kind: 'phone' });
    fakeApi.respond('POST /me/identifiers', buildMe({ phone: '+16475550142' }));
    await pressButton('Phone number, Add');
    await typeText('Phone number', '647 555 0142');
    await pressButton('Send code');

    await typeText('Six-digit code', '123456');

    expect(screen.getByRole('button', { name: 'Phone number, +1 647 555 0142' })).toBeOnTheScreen();
  });

  test('turning pushes on without permission leads to the settings', async () => {
    device.permissions.notifications = 'denied';
    await pressControl('switch', 'Notifications');

    await pressControl('switch', 'Notifications');

    expect(screen.getByText(en.account.push.deniedTitle)).toBeOnTheScreen();
  });

  test('Tamil applies to the app after a restart, and to the pushes of the account', async () => {
    await pressControl('radio', 'தமிழ்');

    await restartApp('/account');

    expect(screen.getByRole('heading', { name: ta.account.title })).toBeOnTheScreen();
    expect(fakeApi.listBodies('PATCH /me')).toEqual([{ locale: 'ta' }]);
  });
});

describe('a suspension', () => {
  beforeEach(async () => {
    await renderApp();
    fakeApi.refuse('GET /me', 'account_suspended', { suspendedUntil: '2030-03-14T12:00:00' });
    await performAction(() => socketServer.closeConnections());
  });

  test('shows its end date, and still offers the export and deletion', () => {
    expect(screen.getByText(/You can come back on 14 March 2030/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download my data' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
  });

  test('that was lifted lets the member back in', async () => {
    fakeApi.respond('GET /me', buildMe());

    await pressButton('Check again');

    expect(getPathname()).toBe('/discover');
  });
});
