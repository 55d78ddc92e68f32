import { ENUM_VALUES } from '@/constants/schema.generated';
import type { EnumName } from '@/utils/options';
import { containsTamil } from '@/utils/text';

import { en } from './en';
import { ta } from './ta';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.+?}}/g))].sort().join();
}

const english = new Map(flattenTexts(en));
const tamil = new Map(flattenTexts(ta));

test('both languages have the same keys', () => {
  expect([...tamil.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no text is empty', () => {
  expect([...english, ...tamil].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both languages have the same placeholders', () => {
  const differing = [...english].filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(tamil.get(key)),
  );

  // The Tamil composer has no room for a name, and a city has a name in each language.
  expect(differing.map(([key]) => key)).toEqual(['chat.placeholder', 'common.cityName']);
});

test('no Tamil text is left in English', () => {
  const untranslated = [...tamil].filter(
    ([, text]) => !containsTamil(text) && /[a-z]{3}/i.test(text.replace(/{{.+?}}|Kurinji|Plus/g, '')),
  );

  expect(untranslated).toEqual([]);
});

test.each<[keyof typeof ENUM_VALUES, string]>([
  ...(Object.keys(en.options) as EnumName[]).map((name): [EnumName, string] => [name, `options.${name}.*`]),
  ['AccountStatus', 'staff.accountStatus.*'],
  ['AutoRelease', 'privacy.autoRelease.*.title'],
  ['ContactRule', 'privacy.contactRule.*.title'],
  ['ErrorCode', 'errors.*'],
  ['GeoShield', 'privacy.geoShield.*'],
  ['PhotoAccessState', 'photos.access.*.tab'],
  ['PhotoRequestAction', 'member.privatePhotos.*'],
  ['PhotoVariant', 'member.photo.*'],
  ['PhotoVisibility', 'photos.visibility.*.title'],
  ['Plan', 'plans.*'],
  ['PreviewAudience', 'profile.preview.*'],
  ['ReportState', 'staff.reportState.*'],
  ['VerificationState', 'verification.*.title'],
])('every %s has a label', (name, pattern) => {
  const keys = ENUM_VALUES[name].map((value) => pattern.replace('*', value));

  expect(keys.filter((key) => !english.has(key))).toEqual([]);
});
