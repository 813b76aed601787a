import {
  areNamesEqual,
  createNumberedName,
  listDistinctNames,
  sortByName,
  validateName,
} from './names';

test.each([
  ['D1', 'd1 '],
  ['caf\u00e9', 'cafe\u0301'],
  ['10 \u00b5M', '10 \u03bcM'],
  ['Straße', 'STRASSE'],
])('matches %s with %s', (first, second) => {
  expect(areNamesEqual(first, second)).toBe(true);
});

test('distinguishes names with different leading zeros', () => {
  expect(areNamesEqual('007', '7')).toBe(false);
});

test('lists the first spelling of each non-blank name', () => {
  expect(listDistinctNames(['Gapdh', ' ', 'GAPDH', 'Il6 '])).toEqual(['Gapdh', 'Il6']);
});

test('sorts numbers inside names by value', () => {
  expect(sortByName(['S10', 's2', 'S1'], (name) => name)).toEqual(['S1', 's2', 'S10']);
});

test('accepts a name of 80 characters', () => {
  expect(validateName('x'.repeat(80)).ok).toBe(true);
});

test.each([
  ['  ', { code: 'emptyName' }],
  ['x'.repeat(81), { code: 'nameTooLong', maxLength: 80 }],
])('rejects the name %j', (name, error) => {
  expect(validateName(name)).toEqual({ ok: false, error });
});

test('numbers a new name with the lowest unused integer', () => {
  expect(createNumberedName('Plate', ['plate 1', 'Plate 3'])).toBe('Plate 2');
});
