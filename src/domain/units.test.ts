import { convertFromUnit, formatConcentration, formatMass, formatYield } from './units';

test('converts µg to ng without binary rounding error', () => {
  expect(convertFromUnit(1.005, 'µg')).toBe(1005);
});

test.each([
  [10_000, 'ng', '10,000'],
  [2480, 'µg', '2.48'],
  [0.25, 'ng', '0.25'],
])('formats %p ng in %s as %s', (massNg, unit, expected) => {
  expect(formatYield(massNg, unit)).toBe(expected);
});

test('keeps the precision of a concentration in µg/µL', () => {
  expect(formatConcentration(312.5, 'µg/µL')).toBe('0.3125');
});

test.each([
  ['ng', '112.5'],
  ['µg', '0.1125'],
])('formatMass keeps the decimals of 112.5 ng in %s', (unit, expectedText) => {
  expect(formatMass(112.5, unit)).toBe(expectedText);
});
