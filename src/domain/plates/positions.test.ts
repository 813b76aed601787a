import { getPositionAtIndex, isPositionInFormat, parsePosition } from './positions';

test.each([
  ['A1', 'A01'],
  [' b07 ', 'B07'],
  ['P24', 'P24'],
  ['A0', null],
  ['A25', null],
  ['Q1', null],
])('parses the position %j as %p', (text, expected) => {
  expect(parsePosition(text)).toBe(expected);
});

test.each([
  [96, 'B01'],
  [384, 'A13'],
])('locates index 12 of a %i-well plate at %s', (format, expected) => {
  expect(getPositionAtIndex(12, format)).toBe(expected);
});

test.each([
  ['H12', true],
  ['I01', false],
  ['A13', false],
])('reports whether %s is on a 96-well plate', (position, expected) => {
  expect(isPositionInFormat(position, 96)).toBe(expected);
});
