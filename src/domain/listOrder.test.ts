import { applyPartialOrder, sortEntries } from './listOrder';

const ENTRIES = [
  { id: 'a', name: 'Plate 10', date: '2027-01-05', createdAt: 1 },
  { id: 'b', name: 'Plate 2', date: '2027-01-04', createdAt: 2 },
  { id: 'c', name: 'Plate 3', date: '2027-01-05', createdAt: 3 },
];

test.each([
  ['date', ['c', 'a', 'b']],
  ['name', ['b', 'c', 'a']],
  ['manual', ['b', 'a', 'c']],
])('sorts by %s', (sortMode, expectedIds) => {
  expect(sortEntries(ENTRIES, sortMode, ['b', 'a', 'c']).map(({ id }) => id)).toEqual(expectedIds);
});

test('puts a new entry first in manual order', () => {
  expect(sortEntries(ENTRIES, 'manual', ['b', 'a']).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test('reordering a filtered list keeps the other ids at their index', () => {
  expect(applyPartialOrder(['a', 'b', 'c', 'd'], ['d', 'b'])).toEqual(['a', 'd', 'c', 'b']);
});
