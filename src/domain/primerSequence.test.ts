import { findInvalidBase, normaliseSequence } from './primerSequence';

test('removes end labels and spaces from a pasted sequence', () => {
  expect(normaliseSequence("5′-acg TTN gca-3'")).toBe('ACGTTNGCA');
});

test.each([
  ['ACGXT', 'X'],
  ['acg ryn', null],
  ['', null],
])('the first invalid base of "%s" is %s', (text, expectedBase) => {
  expect(findInvalidBase(text)).toBe(expectedBase);
});
