import { convertToPlainText, countCharacters, normalizeText, truncateText } from './text';

// கொ, written as a consonant and two vowel signs. NFC joins the signs.
const DECOMPOSED_KO = '\u0B95\u0BC6\u0BBE';

test.each(['', ' \n\t', '\u200B\u200D', '\u00A0\uFEFF', '\u3164'])('invisible text %j is empty', (text) => {
  expect(normalizeText(text)).toBe('');
});

test('text is trimmed and composed', () => {
  expect(normalizeText(` ${DECOMPOSED_KO}\n`)).toBe('\u0B95\u0BCA');
});

test.each([
  ['an emoji', '😀', 1],
  ['a Tamil word', 'தமிழ்', 5],
  ['a decomposed vowel sign', DECOMPOSED_KO, 2],
])('%s is counted in code points after NFC', (_name, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each([
  ['a Tamil letter with its vowel sign', 'தமிழ்', 2, 'த'],
  ['a joined emoji whole', 'a👩‍👩‍👧', 4, 'a'],
  ['text that fits exactly', 'தமிழ்', 5, 'தமிழ்'],
])('truncation keeps %s', (_name, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('Tamil and full-width digits become ASCII, without the marks that pasting adds', () => {
  expect(convertToPlainText('\u202A௧௨௩４５６\u202C ')).toBe('123456');
});
