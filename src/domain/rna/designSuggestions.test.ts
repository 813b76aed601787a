import { GROUP_VARIABLE, TIME_VARIABLE } from '../analysis/designVariables';
import { SOURCE_COLUMN } from './designColumns';
import { listDesignSuggestions } from './designSuggestions';

/** The first word of each name is its group. */
function listSuggestedValues(names, column) {
  const samples = names.map((name) => ({
    id: name,
    name,
    groupName: name.split(' ')[0],
    timeHours: null,
    factors: [],
    biologicalSourceId: '',
  }));
  return listDesignSuggestions(samples, column).map((suggestion) => suggestion.values);
}

test('suggests each repeated word of the names, and not the replicate number', () => {
  const names = ['WT_Veh_1', 'WT-Dex-1', 'Il6-/- Veh 1', 'Il6-/- Dex 1'];

  expect(listSuggestedValues(names, GROUP_VARIABLE)).toEqual([
    ['WT', 'WT', 'Il6-/-', 'Il6-/-'],
    ['Veh', 'Dex', 'Veh', 'Dex'],
  ]);
});

test('omits the words that another factor already holds', () => {
  const samples = ['WT Veh', 'WT Dex', 'KO Veh', 'KO Dex'].map((name) => ({
    name,
    groupName: '',
    timeHours: null,
    factors: [{ factorName: 'Genotype', levelName: name.split(' ')[0] }],
  }));

  expect(listDesignSuggestions(samples, { kind: 'custom', name: 'Treatment' })).toEqual([
    { kind: 'fromNames', values: ['Veh', 'Dex', 'Veh', 'Dex'] },
  ]);
});

test('converts the times in names to hours', () => {
  const names = ['D1_0h', 'D1 30min', 'D1 1,5 h', 'Mouse 4 D1 2d'];

  expect(listSuggestedValues(names, TIME_VARIABLE)).toEqual([[0, 0.5, 1.5, 48]]);
});

test('suggests no times if one name has none', () => {
  expect(listSuggestedValues(['D1 4h', 'D1 5 mM'], TIME_VARIABLE)).toEqual([]);
});

test('matches donors by replicate number when a condition lacks one', () => {
  const names = ['PBS 1', 'PBS 2', 'PBS 3', 'LPS 1', 'LPS 3'];

  expect(listSuggestedValues(names, SOURCE_COLUMN)).toEqual([
    ['Donor 1', 'Donor 2', 'Donor 3', 'Donor 1', 'Donor 3'],
  ]);
});

test('matches consecutively numbered samples in natural order', () => {
  expect(listSuggestedValues(['PBS 7', 'PBS 8', 'LPS 10', 'LPS 9'], SOURCE_COLUMN)).toEqual([
    ['Donor 1', 'Donor 2', 'Donor 2', 'Donor 1'],
  ]);
});

test('does not match consecutively numbered conditions of unequal size', () => {
  expect(listSuggestedValues(['PBS 1', 'PBS 2', 'LPS 3'], SOURCE_COLUMN)).toEqual([]);
});

test('suggests only the donors that the names state', () => {
  const names = ['PBS D1 rna', 'PBS D2 rna', 'LPS D2 rna', 'LPS D3 rna'];

  expect(listSuggestedValues(names, SOURCE_COLUMN)).toEqual([['D1', 'D2', 'D2', 'D3']]);
});

test('does not suggest a group name as the donor', () => {
  expect(listSuggestedValues(['Il6 1', 'Il6 2', 'Il4 1', 'Il4 2'], SOURCE_COLUMN)).toEqual([
    ['Donor 1', 'Donor 2', 'Donor 1', 'Donor 2'],
  ]);
});
