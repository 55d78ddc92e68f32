import vectors from '@/server/internal/identifier/testdata/vectors.json';

import { formatIdentifier, maskIdentifier, normalizeIdentifier } from './identifier';

test.each(vectors)('$input in $country is normalised as on the server', ({ input, country, expected }) => {
  expect(normalizeIdentifier(input, country)).toBe(expected);
});

test.each([
  ['chitra@example.com', 'ch•••@example.com'],
  ['+94771234567', '+94 ••• 4567'],
])('%s is masked as %s', (identifier, expected) => {
  expect(maskIdentifier(identifier)).toBe(expected);
});

test('an email address that contains a number is not formatted as one', () => {
  expect(formatIdentifier('a+16475550142@example.com')).toBe('a+16475550142@example.com');
});
