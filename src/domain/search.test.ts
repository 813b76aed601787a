import { parseSearchTerms, splitAtMatches } from './search';

function listMatches(text, searchText) {
  return splitAtMatches(text, parseSearchTerms(searchText))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test.each([
  ['kinetics_LPS.xlsx', 'lps', ['LPS']],
  ['Plate 2 · LPS', 'lps plate', ['Plate', 'LPS']],
  ['Straße 1', 'strasse', ['Straße']],
  ['Dex (10 nM)', '(10', ['(10']],
  ['肝脏 1', '肝', ['肝']],
  ['Plate 1', '.*', []],
])('marks the parts of %j that match %j', (text, searchText, expected) => {
  expect(listMatches(text, searchText)).toEqual(expected);
});
