import { analyseRows, createGroupRows } from '../../../test/support/analysisRows';

// On Plate 1, `LPS 1` has Il6 at Cq 27 and Gapdh at Cq 20.
const FIRST_RUN_ROWS = [...createGroupRows('Control', [5]), ...createGroupRows('LPS', [7])];

function analyseRepeat(wells, settings) {
  const repeatedRows = wells.map((well) => ({ sample: 'LPS 1', plate: 'Plate 2', ...well }));
  const analysis = analyseRows([...FIRST_RUN_ROWS, ...repeatedRows], settings);
  return { analysis, treated: analysis.genes[0].conditions[1] };
}

test('a repeated sample and gene uses the later run alone', () => {
  const { analysis, treated } = analyseRepeat([{ gene: 'Il6', cq: 29 }]);

  expect(treated.meanDeltaCq).toBe(9);
  expect(analysis.measurements.filter(({ isSuperseded }) => isSuperseded)).toMatchObject([
    { meanCq: 27 },
  ]);
});

test('a target uses the reference from its own run', () => {
  const { treated } = analyseRepeat([
    { gene: 'Il6', cq: 29 },
    { gene: 'Gapdh', cq: 21 },
  ]);

  expect(treated.meanDeltaCq).toBe(8);
});

test('a reference that is repeated alone does not replace the one beside the target', () => {
  expect(analyseRepeat([{ gene: 'Gapdh', cq: 21 }]).treated.meanDeltaCq).toBe(7);
});

test('the plan can choose the earlier run', () => {
  const runChoices = [{ sampleId: 'LPS 1', geneName: 'Il6', plateId: 'Plate 1' }];

  const { treated } = analyseRepeat(
    [
      { gene: 'Il6', cq: 29 },
      { gene: 'Gapdh', cq: 21 },
    ],
    { runChoices },
  );

  expect(treated.meanDeltaCq).toBe(7);
});

test('a non-detect in the later run replaces the earlier value', () => {
  expect(analyseRepeat([{ gene: 'Il6', cq: null }]).treated.status).toBe('notDetected');
});

test.each([
  ['absent', { cq: null, isAbsent: true }],
  ['excluded', { cq: 29, exclusionReason: 'Bubble' }],
])('a later run whose wells are all %s leaves the earlier value in use', (_, well) => {
  expect(analyseRepeat([{ gene: 'Il6', ...well }]).treated.meanDeltaCq).toBe(7);
});

test('a left-out plate is not used', () => {
  const { analysis, treated } = analyseRepeat([{ gene: 'Il6', cq: 29 }], {
    leftOutPlateIds: ['Plate 2'],
  });

  expect(treated.meanDeltaCq).toBe(7);
  expect(analysis.runs).toHaveLength(1);
});

test('a plate that holds none of the plan’s samples is not a run of the result', () => {
  const rows = [...FIRST_RUN_ROWS, ...createGroupRows('Dex', [6], { plate: 'Plate 2' })];

  const { runs } = analyseRows(rows, { question: 'twoGroups' });

  expect(runs.map(({ plateName }) => plateName)).toEqual(['Plate 1']);
});
