import { analyseRows, createGroupRows } from '../../../test/support/analysisRows';

const sources = ['D1', 'D2', 'D3', 'D4'];
const ROWS = [
  ...createGroupRows('Control', [4, 5, 6, 5]),
  ...createGroupRows('LPS', [7, 7.5, 8, 9]),
];
const PAIRED_ROWS = [
  ...createGroupRows('Control', [4, 5, 6, 5], { sources }),
  ...createGroupRows('LPS', [7, 7.5, 8, 9], { sources }),
];

const analyseTarget = (rows, settings) => analyseRows(rows, settings).genes[0];
const updateRows = (rows, predicate, fields) =>
  rows.map((row) => (predicate(row) ? { ...row, ...fields } : row));
const moveToSecondPlate = (rows, predicate) => updateRows(rows, predicate, { plate: 'Plate 2' });

describe('a gene in several runs', () => {
  test('is tested if every run holds the groups in the same proportions', () => {
    const gene = analyseTarget(moveToSecondPlate(ROWS, ({ sample }) => sample.endsWith('4')));

    expect(gene).toMatchObject({ runHandling: 'balanced', test: { status: 'completed' } });
  });

  test('is descriptive only if run and group are confounded', () => {
    const gene = analyseTarget(moveToSecondPlate(ROWS, ({ group }) => group === 'LPS'));

    expect(gene.test.reason).toEqual({ code: 'runsConfounded', geneNames: ['Il6', 'Gapdh'] });
    expect(gene.conditions[1].status).toBe('descriptiveOnly');
  });

  test('is tested, with a caveat, if only a group outside the model is in another run', () => {
    const gene = analyseTarget([...ROWS, ...createGroupRows('Dex', [3, 4], { plate: 'Plate 2' })]);

    expect(gene).toMatchObject({
      runHandling: 'confoundedOutsideModel',
      test: { status: 'completed' },
    });
  });

  test('blocks the test of a target even as a reference', () => {
    const rows = moveToSecondPlate(ROWS, ({ group, gene }) => group === 'LPS' && gene === 'Gapdh');

    expect(analyseTarget(rows).test.reason).toEqual({
      code: 'runsConfounded',
      geneNames: ['Gapdh'],
    });
  });

  test('is tested once the runs are stated to be comparable', () => {
    const gene = analyseTarget(
      moveToSecondPlate(ROWS, ({ group }) => group === 'LPS'),
      { hasComparableRuns: true },
    );

    expect(gene).toMatchObject({ runHandling: 'statedComparable', test: { status: 'completed' } });
  });

  test('is not corrected by a calibrator that one run lacks', () => {
    const rows = [
      ...moveToSecondPlate(ROWS, ({ group }) => group === 'LPS'),
      ...createGroupRows('Pool', [5]),
    ];

    const analysis = analyseRows(rows, { question: 'twoGroups', calibratorSampleIds: ['Pool 1'] });

    expect(analysis).toMatchObject({ calibrations: [], genes: [{ runHandling: 'confounded' }] });
  });
});

describe('a paired design', () => {
  test('is tested if each source stays within one run', () => {
    const gene = analyseTarget(moveToSecondPlate(PAIRED_ROWS, ({ source }) => source === 'D4'));

    expect(gene).toMatchObject({ runHandling: 'matchedWithinRuns', test: { method: 'paired' } });
  });

  test('is tested if the target and the reference are on different plates', () => {
    expect(
      analyseTarget(moveToSecondPlate(PAIRED_ROWS, ({ gene }) => gene === 'Gapdh')).test.method,
    ).toBe('paired');
  });

  test('names a source whose samples are in different runs', () => {
    const gene = analyseTarget(moveToSecondPlate(PAIRED_ROWS, ({ sample }) => sample === 'LPS 2'));

    expect(gene.test.reason).toEqual({ code: 'sourcesSpanRuns', sourceNames: ['D2'] });
  });

  test('names a sample without a source', () => {
    const rows = updateRows(PAIRED_ROWS, ({ source }) => source === 'D4', { source: ' ' });

    expect(analyseTarget(rows).test.reason).toEqual({
      code: 'missingSources',
      sampleNames: ['Control 4', 'LPS 4'],
    });
  });

  test('is blocked by an incomplete source until that source is left out', () => {
    const rows = PAIRED_ROWS.filter(({ sample }) => sample !== 'LPS 4');

    expect(analyseTarget(rows).test.reason).toEqual({
      code: 'incompleteSources',
      sourceNames: ['D4'],
    });
    expect(analyseTarget(rows, { leftOutSampleIds: ['Control 4'] }).test.method).toBe('paired');
  });
});
