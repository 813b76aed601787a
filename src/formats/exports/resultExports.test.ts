import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';
import { parse } from 'papaparse';
import {
  createSimulatedResult,
  createSimulatedRows,
} from '../../../test/support/simulatedAnalysis';
import { writeResultCsv } from './writeResultCsv';
import { writeResultWorkbook } from './writeResultWorkbook';

const STUDY = { targetGeneNames: ['Il6', 'Tnf'], referenceGeneNames: ['Gapdh'] };

function readCsvRows(content) {
  const text = new TextDecoder().decode(writeResultCsv(content, 'Cq'));
  return parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

function readSheets(content, cqTerm = 'Cq') {
  return read(writeResultWorkbook(content, cqTerm)).Sheets;
}

function listRows(sheet) {
  return utils.sheet_to_json(sheet, { defval: null });
}

function listCellRows(sheet) {
  return utils.sheet_to_json(sheet, { header: 1, defval: null });
}

/** One well per gene, with Gapdh at Cq 20, so that the fold changes follow from `targetCq` alone. */
function createSampleRows(samples) {
  return samples.flatMap(({ targetCq, ...design }, index) => [
    { ...design, sample: `S${index + 1}`, gene: 'Il6', cq: targetCq },
    { ...design, sample: `S${index + 1}`, gene: 'Gapdh', role: 'reference', cq: 20 },
  ]);
}

describe('the saved result, the CSV and the workbook hold the same numbers', () => {
  const resultArbitrary = fc
    .record({
      question: fc.constantFrom(
        'twoGroups',
        'severalGroups',
        'time',
        'mainEffect',
        'interaction',
        'paired',
      ),
      seed: fc.integer({ min: 1, max: 1e9 }),
      replicateCount: fc.integer({ min: 2, max: 5 }),
      undetectedRowIndexes: fc.array(fc.nat(40), { maxLength: 2 }),
      settings: fc.record({ postHocTest: fc.constantFrom('dunnett', 'tukey', 'none') }),
    })
    .map((options) => {
      const rows = createSimulatedRows({ ...STUDY, ...options, technicalReplicateCount: 1 }).map(
        (row, index) => (options.undetectedRowIndexes.includes(index) ? { ...row, cq: null } : row),
      );
      return createSimulatedResult({ ...options, rows });
    });

  function assertForResults(assertResult) {
    fc.assert(fc.property(resultArbitrary, assertResult), { seed: 20270109, numRuns: 25 });
  }

  test('for wells', () => {
    assertForResults((content) => {
      const expectedRows = content.measurements.flatMap(({ geneName, wells }) =>
        wells.map(({ position, cq }) => ({ Gene: geneName, Well: position, 'Raw Cq': cq })),
      );

      expect(listRows(readSheets(content).Wells)).toMatchObject(expectedRows);
    });
  });

  test('for samples', () => {
    assertForResults((content) => {
      const expectedRows = content.genes.flatMap(({ geneName, conditions }) =>
        conditions
          .flatMap(({ replicates }) => replicates.flatMap(({ samples }) => samples))
          .map((sample) => ({
            Gene: geneName,
            Sample: content.samples[sample.sampleIndex].name,
            'Target Cq': sample.targetCq,
            'Reference Cq': sample.referenceCq,
            ΔCq: sample.deltaCq,
            ΔΔCq: sample.deltaDeltaCq,
            'Log2 fold change': sample.log2FoldChange,
            'Fold change': sample.foldChange,
          })),
      );
      const hasValue = (row) => row.ΔCq !== null;

      expect(readCsvRows(content).filter(hasValue)).toMatchObject(expectedRows);
      expect(listRows(readSheets(content).Samples).filter(hasValue)).toMatchObject(expectedRows);
    });
  });

  test('for groups', () => {
    assertForResults((content) => {
      const summaries = content.genes.flatMap((gene) => gene.conditions);

      expect(listRows(readSheets(content).Groups)).toMatchObject(
        summaries.map((summary) => ({
          n: summary.replicates.length,
          'Mean ΔCq': summary.meanDeltaCq,
          'Log2 fold change': summary.log2FoldChange,
          'Log2 SD': summary.log2StandardDeviation,
          'Log2 SEM': summary.log2StandardError,
          'Fold change': summary.foldChange,
          'Group mean 95% CI lower': summary.foldChangeInterval?.lower ?? null,
          'Group mean 95% CI upper': summary.foldChangeInterval?.upper ?? null,
        })),
      );
      expect(readCsvRows(content).filter((row) => row.ΔCq !== null)).toMatchObject(
        summaries.flatMap((summary) =>
          summary.replicates.map(() => ({
            'Group n': summary.replicates.length,
            'Group fold change': summary.foldChange,
            'Group log2 SD': summary.log2StandardDeviation,
            'Group log2 SEM': summary.log2StandardError,
            'Group mean 95% CI lower': summary.foldChangeInterval?.lower ?? null,
            'Group mean 95% CI upper': summary.foldChangeInterval?.upper ?? null,
          })),
        ),
      );
    });
  });

  test('for ANOVA terms and gene p-values', () => {
    assertForResults((content) => {
      const testRows = listRows(readSheets(content).Tests);
      const csvRows = readCsvRows(content);
      for (const { geneName, test } of content.genes) {
        const geneRows = testRows.filter((row) => row.Gene === geneName);

        expect(geneRows.filter((row) => row.Statistic === 'F')).toMatchObject(
          (test.anova?.terms ?? []).map((term) => ({
            'Term or comparison': term.label,
            'Sum of squares': term.sumOfSquares,
            Value: term.fStatistic,
            df: term.degreesOfFreedom,
            'Unadjusted p': term.pValue,
          })),
        );
        const adjustedCell = { 'Benjamini–Hochberg p': test.benjaminiHochbergPValue ?? null };
        expect(geneRows).toContainEqual(
          expect.objectContaining({ 'Unadjusted p': test.pValue ?? null, ...adjustedCell }),
        );
        expect(csvRows.find((row) => row.Gene === geneName)).toMatchObject({
          'Test p': test.pValue ?? null,
          ...adjustedCell,
        });
      }
    });
  });

  test('for comparisons', () => {
    assertForResults((content) => {
      const { test, conditions } = content.genes[0];
      const testRows = listRows(readSheets(content).Tests);
      const csvRows = readCsvRows(content);
      for (const comparison of test.comparisons ?? []) {
        const { foldChange, foldChangeInterval, pValue } = comparison;
        const baseline = content.conditions[comparison.baselineConditionIndex];
        const label = `${content.conditions[comparison.conditionIndex].label} vs ${baseline.label}`;
        const sampleName = conditions[comparison.conditionIndex].replicates[0].label;

        expect(testRows.find((row) => row['Term or comparison'] === label)).toMatchObject({
          'Fold change': foldChange,
          '95% CI lower': foldChangeInterval.lower,
          '95% CI upper': foldChangeInterval.upper,
          Value: comparison.statistic,
          df: comparison.degreesOfFreedom,
          'Unadjusted p': comparison.unadjustedPValue,
          'Adjusted p': test.adjustment === 'none' ? null : pValue,
        });
        if (test.adjustment === 'tukey' && !baseline.isControl) continue;
        expect(csvRows.find((row) => row.Sample === sampleName)).toMatchObject({
          'Compared with': baseline.label,
          'Comparison fold change': foldChange,
          'Comparison 95% CI lower': foldChangeInterval.lower,
          'Comparison 95% CI upper': foldChangeInterval.upper,
          'Comparison p': pValue,
        });
      }
    });
  });
});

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
