import { i18n } from '@/services/i18n';

import { formatAge, formatDate, formatDay } from './dates';
import { formatCount, formatList, formatPresence } from './format';

const t = i18n.getFixedT('en');

beforeEach(() => jest.setSystemTime(new Date('2030-03-14T12:00:00')));

test.each([
  ['2030-03-14T12:05:00', 'now'],
  ['2030-03-14T11:56:00', '4m'],
  ['2030-03-14T09:00:00', '3h'],
  ['2030-03-12T09:00:00', '2d'],
  ['2030-02-01T09:00:00', '1 Feb'],
])('the age of %s is "%s"', (date, expected) => {
  expect(formatAge(t, date)).toBe(expected);
});

test.each([
  ['2030-03-14T00:00:00', 'Today'],
  ['2030-03-13T23:59:00', 'Yesterday'],
  ['2030-03-11T09:00:00', 'Monday'],
  ['2030-03-07T09:00:00', '7 March 2030'],
])('the day of %s is "%s"', (date, expected) => {
  expect(formatDay(t, date)).toBe(expected);
});

test('a date in Tamil names the month in Tamil', () => {
  expect(formatDate(i18n.getFixedT('ta'), '2030-03-07')).toBe('7 மார்ச் 2030');
});

test.each([
  ['2030-03-14T11:50:00', 'Active 10 min ago'],
  ['2030-03-14T08:00:00', 'Active today'],
  ['2030-03-13T08:00:00', 'Active yesterday'],
  ['2030-03-10T08:00:00', 'Active 4 days ago'],
])('a last visit at %s reads "%s" without Intl.PluralRules', (lastActiveAt, expected) => {
  expect(formatPresence(t, { isOnline: false, lastActiveAt })).toBe(expected);
});

test('a list ends with "and"', () => {
  expect(formatList(t, ['Jaffna', 'Vanni', 'Kongu'])).toBe('Jaffna, Vanni and Kongu');
});

test('a count at the limit of the server reads as "or more"', () => {
  expect([49, 50].map(formatCount)).toEqual(['49', '50+']);
});
