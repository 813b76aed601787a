import { createAssignedWells, findAssignmentProblem, togglePositions } from './assignWells';
import { createWell } from './well';

const IL6 = { name: 'Il6', isReference: false };
const GAPDH = { name: 'Gapdh', isReference: true };
const SERIES = { startQuantity: 0.3, dilutionFactor: 3, wellCountPerStep: 2, order: 'rowMajor' };
const MULTIPLEX_WELL = [
  createWell('A01', { geneName: 'Il6', sampleId: 's1' }),
  createWell('A01', { geneName: 'Gapdh', role: 'reference', sampleId: 's1' }),
];

function assignPositions(wells, positions, assignment) {
  return createAssignedWells(wells, new Set(positions), assignment);
}

test('keeps the samples when only a gene is assigned', () => {
  const wells = [createWell('A01', { sampleId: 's1' }), createWell('A02', { sampleId: 's2' })];

  expect(assignPositions(wells, ['A01', 'A02'], { genes: [GAPDH] })).toMatchObject([
    { sampleId: 's1', geneName: 'Gapdh', role: 'reference' },
    { sampleId: 's2', geneName: 'Gapdh', role: 'reference' },
  ]);
});

test('gives every gene of a multiplex well the assigned sample', () => {
  expect(assignPositions(MULTIPLEX_WELL, ['A01'], { sampleId: 's2' })).toMatchObject([
    { sampleId: 's2', geneName: 'Il6', role: 'target' },
    { sampleId: 's2', geneName: 'Gapdh', role: 'reference' },
  ]);
});

test('gives an added gene the sample of its well', () => {
  const wells = MULTIPLEX_WELL.slice(0, 1);

  expect(assignPositions(wells, ['A01'], { genes: [IL6, GAPDH] })).toEqual(MULTIPLEX_WELL);
});

test('removes the sample from a well that becomes an NTC', () => {
  expect(assignPositions(MULTIPLEX_WELL, ['A01'], { role: 'ntc' })).toMatchObject([
    { role: 'ntc', sampleId: null },
    { role: 'ntc', sampleId: null },
  ]);
});

test('keeps a control role when only a gene is assigned', () => {
  const wells = [createWell('A01', { role: 'ntc' })];

  expect(assignPositions(wells, ['A01'], { genes: [GAPDH] })).toMatchObject([{ role: 'ntc' }]);
});

test('prefers the chosen role to that of a single gene', () => {
  expect(assignPositions([], ['A01'], { genes: [GAPDH], role: 'target' })).toMatchObject([
    { role: 'target' },
  ]);
});

test('continues the technical replicate numbers of unselected wells', () => {
  const wells = assignPositions(MULTIPLEX_WELL, ['B02', 'B01'], { genes: [IL6], sampleId: 's1' });

  expect(wells).toMatchObject([
    { position: 'B01', technicalReplicate: 2 },
    { position: 'B02', technicalReplicate: 3 },
  ]);
});

test('changes nothing for an empty assignment', () => {
  const wells = [
    createWell('A01', {
      geneName: 'Il6',
      biologicalReplicate: 4,
      technicalReplicate: 7,
      skipNote: 'Dry',
    }),
  ];

  expect(assignPositions(wells, ['A01'], {})).toEqual(wells);
});

test.each([
  ['rowMajor', [0.3, 0.3, 0.1, 0.1]],
  ['columnMajor', [0.3, 0.1, 0.3, 0.1]],
])('fills a %s dilution series', (order, expectedQuantities) => {
  const assignment = { role: 'standard', genes: [IL6], series: { ...SERIES, order } };

  const wells = assignPositions([], ['A01', 'A02', 'B01', 'B02'], assignment);

  expect(wells.map((well) => well.quantity)).toEqual(expectedQuantities);
});

test('starts the dilution series anew for each gene', () => {
  const assignment = {
    role: 'standard',
    genes: [IL6, GAPDH],
    series: { ...SERIES, wellCountPerStep: 1 },
  };

  const wells = assignPositions([], ['A01', 'A02'], assignment);

  expect(wells.map((well) => well.quantity)).toEqual([0.3, 0.3, 0.1, 0.1]);
});

test.each([
  [{}, 'missingSampleOrGene'],
  [{ role: 'ntc' }, 'missingGene'],
  [{ role: 'standard', genes: [IL6] }, 'missingQuantity'],
  [{ sampleId: 's1' }, null],
])('assigning %j to an empty well has the problem %s', (assignment, expectedProblem) => {
  expect(findAssignmentProblem(assignPositions([], ['A01'], assignment))).toBe(expectedProblem);
});

test('selects positions unless all of them are selected', () => {
  const selection = new Set(['A01', 'A02']);

  expect([...togglePositions(selection, ['A02', 'A03'])]).toEqual(['A01', 'A02', 'A03']);
  expect([...togglePositions(selection, ['A02'])]).toEqual(['A01']);
});
