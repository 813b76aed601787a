import { calculateTestRows } from '../../../test/support/rtRows';
import { DEFAULT_RT_TEMPLATE } from '../../data/records/shippedTemplates';
import { calculateMasterMixes, sumRnaMassNg } from './masterMixes';

function listMixTotals(rowFields) {
  const mixes = calculateMasterMixes(
    { protocol: DEFAULT_RT_TEMPLATE, lossFactor: 0.1 },
    calculateTestRows(rowFields),
  );
  return mixes.map((mix) =>
    Object.fromEntries(mix.components.map(({ name, totalVolumeUl }) => [name, totalVolumeUl])),
  );
}

test('each step has a mix of volume per reaction × total portions × (1 + lossFactor)', () => {
  expect(listMixTotals([{ portions: 1.5 }, { portions: 3.5 }])).toEqual([
    { 'gDNA buffer': 11 },
    { '5× RT buffer': 22, 'Primer mix': 5.5, 'RT enzyme': 5.5 },
  ]);
});

test('no-RT rows share a step without enzyme and have their own mix with water for the other', () => {
  expect(listMixTotals([{ portions: 2 }, { rowType: 'noRt' }])).toEqual([
    { 'gDNA buffer': 6.6 },
    { '5× RT buffer': 8.8, 'Primer mix': 2.2, 'RT enzyme': 2.2 },
    { '5× RT buffer': 4.4, 'Primer mix': 1.1, Water: 1.1 },
  ]);
});

test('the total of a mix is the sum of its displayed components: 2.42 + 0.61 + 0.61', () => {
  const rows = calculateTestRows([{ portions: 0.55 }]);

  const mixes = calculateMasterMixes({ protocol: DEFAULT_RT_TEMPLATE, lossFactor: 0.1 }, rows);

  expect(mixes[1].totalVolumeUl).toBe(3.64);
});

describe('a row with an error', () => {
  const rowFields = [{ portions: 2 }, { concentrationNgPerUl: 10 }];

  test('is left out of the mixes', () => {
    expect(listMixTotals(rowFields)[0]).toEqual({ 'gDNA buffer': 4.4 });
  });

  test('is left out of the total RNA', () => {
    expect(sumRnaMassNg(calculateTestRows(rowFields))).toBe(2000);
  });
});
