import * as Contacts from 'expo-contacts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { maskIdentifier, normalizeIdentifier } from '@/utils/identifier';
import { normalizeText } from '@/utils/text';

export interface DeviceContact {
  id: string;
  name: string;
  phoneNumbers: string[];
  emails: string[];
}

export interface AddressBook {
  /** With 'limited', the system shows the app only the contacts that the member selected. */
  access: 'all' | 'limited' | 'denied';
  contacts: DeviceContact[];
}

/** A number saved in national format could belong to any of `countries`, so every reading of it is returned. */
function normalizeIdentifiers(values: (string | undefined)[], countries: string[]): string[] {
  const readings = values.flatMap((value) =>
    countries.map((country) => normalizeIdentifier(value ?? '', country)),
  );
  return [...new Set(readings.filter((reading) => reading !== null))];
}

/** The name reaches the server as a label. Android names an unnamed contact by its number, which must not. */
function getContactName(name: string | undefined, identifier: string, countries: string[]): string {
  const text = normalizeText(name ?? '');
  return text && normalizeIdentifiers([text], countries).length === 0 ? text : maskIdentifier(identifier);
}

/** Asks for permission and reads the contacts that have a usable number or email address. */
export async function readAddressBook(countries: string[]): Promise<AddressBook> {
  const permission = (await Contacts.isAvailableAsync()) ? await Contacts.requestPermissionsAsync() : null;
  if (!permission?.granted) return { access: 'denied', contacts: [] };

  const { data } = await Contacts.getContactsAsync({
    fields: [Contacts.Fields.PhoneNumbers, Contacts.Fields.Emails],
    sort: Contacts.SortTypes.FirstName,
  });
  const contacts = data.flatMap((contact) => {
    const phoneNumbers = normalizeIdentifiers(
      contact.phoneNumbers?.map(({ number }) => number) ?? [],
      countries,
    );
    const emails = normalizeIdentifiers(contact.emails?.map(({ email }) => email) ?? [], countries);
    const firstIdentifier = phoneNumbers[0] ?? emails[0];
    return firstIdentifier
      ? {
          id: contact.id,
          name: getContactName(contact.name, firstIdentifier, countries),
          phoneNumbers,
          emails,
        }
      : [];
  });
  return { access: permission.accessPrivileges === 'limited' ? 'limited' : 'all', contacts };
}

export function hashIdentifiers(identifiers: string[]): Promise<string[]> {
  return Promise.all(
    identifiers.map((identifier) => digestStringAsync(CryptoDigestAlgorithm.SHA256, identifier)),
  );
}
