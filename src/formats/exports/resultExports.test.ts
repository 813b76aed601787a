import { listCellRows, listRows, readCsvRows, readSheets } from '../../../test/support/readExports';
import { createSimulatedResult } from '../../../test/support/simulatedAnalysis';

const STUDY = { targetGeneNames: ['Il6', 'Tnf'], referenceGeneNames: ['Gapdh'] };

/** One well per gene, with Gapdh at Cq 20, so that the fold changes follow from `targetCq` alone. */
function createSampleRows(samples) {
  return samples.flatMap(({ targetCq, ...design }, index) => [
    { ...design, sample: `S${index + 1}`, gene: 'Il6', cq: targetCq },
    { ...design, sample: `S${index + 1}`, gene: 'Gapdh', role: 'reference', cq: 20 },
  ]);
}

describe('workbook', () => {
  test('lists a reference well once although two targets use it', () => {
    const rows = listRows(readSheets(createSimulatedResult(STUDY)).Wells);

    // 8 samples × 3 technical replicates.
    expect(rows.filter((row) => row.Gene === 'Gapdh')).toHaveLength(24);
  });

  test.each(['=1+1', 'MARCH1', '007', '<b>&"小鼠'])('stores the name %s as text', (geneName) => {
    const cell = readSheets(createSimulatedResult({ targetGeneNames: [geneName] })).Groups.A2;

    expect([cell.t, cell.v, cell.f]).toEqual(['s', geneName, undefined]);
  });

  test('lists excluded wells with their raw value, and left-out samples', () => {
    const rows = createSampleRows(
      ['Control', 'Control', 'LPS', 'LPS'].map((group) => ({ group, targetCq: 25.9 })),
    );
    rows[0].exclusionReason = 'Bubble';

    const sheets = readSheets(
      createSimulatedResult({ rows, settings: { leftOutSampleIds: ['S4'] } }),
      'Ct',
    );

    expect(listRows(sheets.Exclusions)).toMatchObject([
      { Well: 'A01', Sample: 'S1', 'Raw Ct': 25.9, Reason: 'Bubble' },
      { Sample: 'S4', Reason: 'Left out of the plan' },
      { Sample: 'S1', Gene: 'Il6', Reason: 'Il6 excluded in every well' },
    ]);
  });

  test('lists an excluded negative control', () => {
    const rows = [
      ...createSampleRows(['Control', 'LPS'].map((group) => ({ group, targetCq: 25 }))),
      { position: 'H12', gene: 'Il6', role: 'ntc', cq: 31.5, exclusionReason: 'Primer dimer' },
    ];

    expect(listRows(readSheets(createSimulatedResult({ rows })).Exclusions)).toMatchObject([
      { Well: 'H12', Sample: 'NTC', Gene: 'Il6', 'Raw Cq': 31.5, Reason: 'Primer dimer' },
    ]);
  });

  test('has a filter over all rows of a data sheet', () => {
    const { Wells } = readSheets(createSimulatedResult(STUDY));

    expect(Wells['!autofilter'].ref).toBe(Wells['!ref']);
  });

  test('contains no Cq if the chosen term is Ct', () => {
    const sheets = readSheets(createSimulatedResult(STUDY), 'Ct');

    expect(Object.values(sheets).map(listCellRows).join()).not.toContain('Cq');
  });

  test('lists the open flags', () => {
    const openFlags = [
      { kind: 'referenceDrift', geneName: 'Gapdh', driftCycles: 1.4, thresholdCycles: 1 },
    ];

    expect(listRows(readSheets({ ...createSimulatedResult(STUDY), openFlags }).Flags)).toEqual([
      {
        'Open flag': 'Reference drift',
        Where: 'Gapdh',
        Finding: expect.stringContaining('1.40 cycles'),
      },
    ]);
  });

  test('truncates text above the cell limit of Excel', () => {
    const content = { ...createSimulatedResult(STUDY), experimentName: 'x'.repeat(40_000) };

    expect(readSheets(content).Settings.B2.v).toHaveLength(32_767);
  });
});

describe('Prism sheet', () => {
  function readPrismRows(question, samples) {
    return listCellRows(
      readSheets(createSimulatedResult({ question, rows: createSampleRows(samples) })).Prism,
    );
  }

  test('puts the samples of a source on one row and leaves a gap for a missing one', () => {
    const rows = readPrismRows('paired', [
      { group: 'Control', source: 'D1', targetCq: 26 },
      { group: 'Control', source: 'D2', targetCq: 25 },
      { group: 'Control', source: 'D3', targetCq: 24 },
      { group: 'LPS', source: 'd3', targetCq: 21 },
      { group: 'LPS', source: 'D1', targetCq: 23 },
    ]);

    expect(rows.slice(0, 9)).toEqual([
      ['Il6: fold change, for plotting (Column table)', null, null],
      [null, 'Control', 'LPS'],
      ['D1', 0.5, 4],
      ['D2', 1, null],
      ['D3', 2, 16],
      [null, null, null],
      ['Il6: log2 fold change, for statistics (Column table)', null, null],
      [null, 'Control', 'LPS'],
      ['D1', -1, 2],
    ]);
  });

  test('gives time as a number and keeps the data sets aligned around an empty cell', () => {
    const rows = readPrismRows('time', [
      { group: 'Control', timeHours: 0, targetCq: 25 },
      { group: 'Control', timeHours: 0.5, targetCq: 25 },
      { group: 'Control', timeHours: 4, targetCq: 26 },
      { group: 'LPS', timeHours: 0.5, targetCq: 24 },
      { group: 'LPS', timeHours: 4, targetCq: 23 },
      { group: 'LPS', timeHours: 4, targetCq: 22 },
    ]);

    expect(rows.slice(2, 6)).toEqual([
      ['Time (h)', 'Control', null, 'LPS', null],
      [0, 1, null, null, null],
      [0.5, 1, null, 2, null],
      [4, 0.5, null, 4, 8],
    ]);
  });

  test('gives ΔCq when the control is not detected', () => {
    const rows = readPrismRows('twoGroups', [
      { group: 'Control', targetCq: null },
      { group: 'LPS', targetCq: 27 },
    ]);

    expect(rows.slice(0, 3)).toEqual([
      ['Il6: ΔCq (Column table)', null, null],
      [null, 'Control', 'LPS'],
      ['Replicate 1', null, 7],
    ]);
  });
});

test('the CSV keeps a row with empty values and the reason for an undetected sample', () => {
  const rows = createSampleRows([
    { group: 'Control', targetCq: 25 },
    { group: 'LPS', targetCq: null },
  ]);

  expect(readCsvRows(createSimulatedResult({ rows }))[1]).toMatchObject({
    Sample: 'S2',
    'Fold change': null,
    Note: 'Il6 not detected',
    Data: 'Simulated',
  });
});
