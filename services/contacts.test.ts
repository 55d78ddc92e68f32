import { device } from '@/test/device';

import { readAddressBook } from './contacts';

test('a number in national format is read for each possible country', async () => {
  device.contacts = [{ id: '1', name: 'Chitra', phoneNumbers: [{ number: '98765 43210' }] }];

  const { contacts } = await readAddressBook(['CA', 'IN']);

  expect(contacts[0]?.phoneNumbers).toEqual(['+19876543210', '+919876543210']);
});

test('a contact with no usable number or email is left out', async () => {
  device.contacts = [{ id: '1', name: 'Voicemail', phoneNumbers: [{ number: '*86' }] }, { id: '2' }];

  const { contacts } = await readAddressBook(['CA']);

  expect(contacts).toEqual([]);
});

test.each([undefined, '+94 77 123 4567'])(
  'a contact whose name is %p is labelled with a masked number',
  async (name) => {
    device.contacts = [{ id: '1', name, phoneNumbers: [{ number: '+94 77 123 4567' }] }];

    const { contacts } = await readAddressBook(['CA']);

    expect(contacts[0]?.name).toBe('+94 ••• 4567');
  },
);
