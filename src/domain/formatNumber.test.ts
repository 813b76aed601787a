import { formatFixed, formatFoldChange, formatPValue, formatTrimmed } from './formatNumber';

test.each([
  [10_000, 0, '10,000'],
  [1.005, 2, '1.01'],
  [-1234.56789, 4, '−1,234.5679'],
  [-0.001, 2, '0.00'],
  [null, 2, '–'],
])('formats %p with %i decimals as %s', (value, decimalCount, expected) => {
  expect(formatFixed(value, decimalCount)).toBe(expected);
});

test('omits trailing zeros from a trimmed number', () => {
  expect(formatTrimmed(3.4)).toBe('3.4');
});

test.each([
  [0.00123, '0.0012'],
  [0.3, '0.30'],
  [9.996, '10.0'],
  [43.31, '43.3'],
])('formats the fold change %p as %s', (foldChange, expected) => {
  expect(formatFoldChange(foldChange)).toBe(expected);
});

test.each([
  [0.00009, '< 0.0001'],
  [0.000141, '0.00014'],
  [0.03156, '0.032'],
  [0.5, '0.50'],
  [0.999, '1.0'],
])('formats the p-value %p as %s', (pValue, expected) => {
  expect(formatPValue(pValue)).toBe(expected);
});

test('a p-value below 0.05 is never displayed as 0.050', () => {
  expect([0.0496, 0.049999, 0.0504].map(formatPValue)).toEqual(['0.0496', '0.0499', '0.050']);
});
