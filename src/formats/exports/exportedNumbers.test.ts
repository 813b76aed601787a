import fc from 'fast-check';
import { listRows, readCsvRows, readSheets } from '../../../test/support/readExports';
import {
  createSimulatedResult,
  createSimulatedRows,
} from '../../../test/support/simulatedAnalysis';

const STUDY = { targetGeneNames: ['Il6', 'Tnf'], referenceGeneNames: ['Gapdh'] };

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
