import { en } from '@/locales/en';
import { i18n } from '@/services/i18n';

import { findLengthError, getErrorText } from './errors';

const t = i18n.getFixedT('en');

test.each([new Error('SQLSTATE 23505'), { code: 'added_in_a_later_version' }, undefined])(
  'an unknown error (%p) gets the general text',
  (error) => {
    expect(getErrorText(t, error)).toBe(en.errors.internal);
  },
);

test.each([
  ['\u200B ', en.errors.required],
  ['a', 'Use at least 2 characters.'],
  ['😀😀😀', undefined],
  ['abcd', 'Keep it to 3 characters.'],
])('with limits of 2 to 3, %j gives %j', (text, expected) => {
  expect(findLengthError(t, text, { min: 2, max: 3 })).toBe(expected);
});
