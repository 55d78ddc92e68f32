import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { en } from '@/locales/en';
import type { DenylistEntry } from '@/store/api/generated';
import { device } from '@/test/device';
import { buildMe, buildPage } from '@/test/fixtures';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

function hashText(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

beforeEach(async () => {
  await arrangeSession();
  device.contacts = [
    {
      id: '1',
      name: 'Chitra',
      phoneNumbers: [{ number: '+94 77 123 4567' }],
      emails: [{ email: 'Chitra@Example.com' }],
    },
    { id: '2', name: 'Mohan', phoneNumbers: [{ number: '(647) 555-0142' }, { number: '+1 647 555 0142' }] },
  ];
});

describe('the contacts rule', () => {
  beforeEach(async () => {
    fakeApi.respond('PUT /me/contact-hashes', buildMe());
    await renderApp('/privacy/contact-rule');
    await pressControl('radio', 'My contacts');
  });

  test('sends only the SHA-256 hash of each number', async () => {
    await pressButton('Use my contacts');

    expect(fakeApi.listBodies('PUT /me/contact-hashes')).toEqual([
      { hashes: ['+94771234567', '+16475550142'].map(hashText) },
    ]);
  });

  test('can be saved without permission, and says that no one qualifies', async () => {
    device.permissions.contacts = 'denied';

    await pressButton('Use my contacts');

    expect(screen.getByText('No one qualifies until you give access')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('says when the system shares only some contacts', async () => {
    device.permissions.contacts = 'limited';

    await pressButton('Use my contacts');

    expect(screen.getByText(en.privacy.contacts.limited.title)).toBeOnTheScreen();
  });
});

describe('the hide list', () => {
  const ADD_ROUTE = 'POST /me/viewer-denylist';

  async function submitEntry(text: string) {
    await pressButton('Type a number or email');
    await typeText('Phone number or email', text);
    await pressButton('Hide me from them');
  }

  beforeEach(async () => {
    fakeApi.respond(ADD_ROUTE, buildMe());
    fakeApi.respond(
      'GET /me/viewer-denylist',
      buildPage<DenylistEntry>({ id: 'entry-1', label: 'Periyamma' }),
    );
    await renderApp('/privacy/hide-list');
  });

  test('a chosen contact adds the hashes of all their numbers and emails, and nobody else', async () => {
    await pressButton('Choose from contacts');
    await pressControl('checkbox', 'Chitra');

    await pressButton('Hide me from 1 person');

    const hashes = ['+94771234567', 'chitra@example.com'].map(hashText);
    expect(fakeApi.listBodies(ADD_ROUTE)).toEqual([{ entries: [{ label: 'Chitra', hashes }] }]);
  });

  test('a typed number is sent as a hash with a masked label', async () => {
    await submitEntry('647-555-0142');

    expect(fakeApi.listBodies(ADD_ROUTE)).toEqual([
      { entries: [{ label: '+16 ••• 0142', hashes: [hashText('+16475550142')] }] },
    ]);
  });

  test('an incomplete number is refused beside its field', async () => {
    await submitEntry('555');

    expect(screen.getByText(en.errors.invalid_identifier)).toBeOnTheScreen();
    expect(fakeApi.listRequests(ADD_ROUTE)).toEqual([]);
  });

  test('denied contacts lead to the settings', async () => {
    device.permissions.contacts = 'denied';

    await pressButton('Choose from contacts');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('removing an entry first says what that reveals', async () => {
    await pressButton('Remove: Periyamma');

    expect(screen.getByText(en.privacy.denylist.removeDescription)).toBeOnTheScreen();
  });
});
