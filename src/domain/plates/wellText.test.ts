import { formatPositionRanges, formatQuantity } from './wellText';

test.each([
  [['B07'], 'B07'],
  [['B02', 'A01', 'A02', 'B01'], 'A01–B02'],
  [['A11', 'A12', 'B01'], 'A11–A12, B01'],
])('formats the positions %j as %s', (positions, expectedText) => {
  expect(formatPositionRanges(positions)).toBe(expectedText);
});

test.each([
  [1e6, '1,000,000'],
  [100 / 3, '33.3333'],
  [1e-7, '1e-7'],
])('formats the quantity %d as %s', (quantity, expectedText) => {
  expect(formatQuantity(quantity)).toBe(expectedText);
});
