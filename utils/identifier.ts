import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { convertToPlainText } from './text';

const EMAIL_PATTERN = /^[a-z0-9_%+'-]+(\.[a-z0-9_%+'-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
// The first run of digits and separators, which leaves out a label or an extension.
const PHONE_PATTERN = /\+?[\s(]*\d[\d\s().\p{Pd}/]*/u;

/**
 * Returns a lower-case email address or an E.164 number, or null. `country` applies to a number in national
 * format. The result must equal the server's, or a hash would not match: both are tested on the same vectors.
 */
export function normalizeIdentifier(input: string, country: string): string | null {
  const text = convertToPlainText(input).toLowerCase();
  if (text.includes('@')) return EMAIL_PATTERN.test(text) ? text : null;

  const digits = PHONE_PATTERN.exec(text)?.[0].replace(/[^+\d]/g, '') ?? '';
  const countryCode = country.toUpperCase();
  const number = parsePhoneNumberFromString(
    digits,
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  return number?.isPossible() ? number.number : null;
}

export function formatIdentifier(identifier: string): string {
  return parsePhoneNumberFromString(identifier, { extract: false })?.formatInternational() ?? identifier;
}

/** Returns enough of an identifier for the member to recognise it, and too little to contact anyone. */
export function maskIdentifier(identifier: string): string {
  const [name = '', domain] = identifier.split('@');
  return domain ? `${name.slice(0, 2)}•••@${domain}` : `${name.slice(0, 3)} ••• ${name.slice(-4)}`;
}
