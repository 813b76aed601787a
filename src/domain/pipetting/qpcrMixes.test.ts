import { createWells } from '../../../test/support/rtRecords';
import { calculateQpcrMixes } from './qpcrMixes';
import { validateQpcrRecipe } from './validateQpcrRecipe';

const RECIPE = {
  reactionVolumeUl: 10,
  masterMixName: 'SYBR',
  masterMixVolumeUl: 5,
  forwardPrimerVolumeUl: 0.4,
  reversePrimerVolumeUl: 0.4,
  probeVolumeUl: 0,
  cdnaVolumeUl: 2,
  lossFactor: 0.1,
};

const DUPLEX_WELLS = createWells([
  { position: 'A01', geneName: 'Tnf' },
  { position: 'A01', geneName: 'Actb' },
  { position: 'A02', geneName: 'Actb' },
  { position: 'A02', geneName: 'Tnf' },
]);

function listTotals(mix) {
  return mix.result.value.components.map(({ name, geneName, totalVolumeUl }) => [
    name,
    geneName,
    totalVolumeUl,
  ]);
}

test('a mix covers 24 sample wells and 4 controls with 10% loss, without cDNA', () => {
  const roles = [...Array(24).fill('target'), 'ntc', 'ntc', 'noRt', 'standard'];

  const [mix] = calculateQpcrMixes(RECIPE, createWells(roles.map((role) => ({ role }))));

  expect(listTotals(mix)).toEqual([
    ['SYBR', null, 154],
    ['Water', null, 67.76],
    ['Forward primer', null, 12.32],
    ['Reverse primer', null, 12.32],
  ]);
  expect(mix.result.value).toMatchObject({ volumePerWellUl: 8, totalVolumeUl: 246.4 });
});

test('skipped wells and wells without a gene are in no mix', () => {
  const mixes = calculateQpcrMixes(
    RECIPE,
    createWells([{}, { skipNote: 'Cracked' }, { geneName: '' }]),
  );

  expect(mixes).toMatchObject([{ positions: ['A01'] }]);
});

test('spellings of one gene share a mix under the first spelling', () => {
  const mixes = calculateQpcrMixes(
    RECIPE,
    createWells([{ geneName: 'Tnf' }, { geneName: 'TNF ' }]),
  );

  expect(mixes).toMatchObject([{ geneNames: ['Tnf'], positions: ['A01', 'A02'] }]);
});

test('a multiplex mix holds the primers and probe of each gene, with less water', () => {
  const mixes = calculateQpcrMixes({ ...RECIPE, probeVolumeUl: 0.2, lossFactor: 0 }, DUPLEX_WELLS);

  expect(mixes.flatMap(listTotals)).toEqual([
    ['SYBR', null, 10],
    ['Water', null, 2],
    ['Forward primer', 'Tnf', 0.8],
    ['Reverse primer', 'Tnf', 0.8],
    ['Probe', 'Tnf', 0.4],
    ['Forward primer', 'Actb', 0.8],
    ['Reverse primer', 'Actb', 0.8],
    ['Probe', 'Actb', 0.4],
  ]);
});

test('a multiplex mix fails when its primers overfill the well', () => {
  const [mix] = calculateQpcrMixes({ ...RECIPE, cdnaVolumeUl: 4 }, DUPLEX_WELLS);

  expect(mix.result.error).toEqual({
    code: 'componentsExceedReaction',
    componentVolumeUl: 10.6,
    reactionVolumeUl: 10,
  });
});

test('a recipe with a water volume of 0 is valid', () => {
  expect(validateQpcrRecipe({ ...RECIPE, cdnaVolumeUl: 4.2 })).toEqual({
    ok: true,
    value: { waterVolumeUl: 0 },
  });
});
