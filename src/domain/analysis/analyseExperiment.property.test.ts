import fc from 'fast-check';
import {
  createExperimentData,
  createPlanSettings,
  analyseRows,
} from '../../../test/support/analysisRows';
import {
  createSimulatedResult,
  createSimulatedRows,
} from '../../../test/support/simulatedAnalysis';
import { analyseExperiment } from './analyseExperiment';
import { planSettingsSchema } from './planSettings';
import { resultContentSchema } from './resultContent';

const PARAMETERS = { seed: 1001, numRuns: 30 };
const seedArbitrary = fc.integer({ min: 1_000, max: 1_000_000 });
const studyArbitrary = fc.record({
  question: fc.constantFrom(...planSettingsSchema.shape.question.options),
  replicateCount: fc.integer({ min: 3, max: 5 }),
  targetGeneNames: fc.constant(['Il6', 'Tnf']),
  seed: seedArbitrary,
});

function listLog2FoldChanges({ genes }) {
  const conditions = genes.flatMap((gene) => gene.conditions);
  return conditions
    .flatMap((summary) => [summary, ...summary.replicates])
    .map(({ log2FoldChange }) => log2FoldChange);
}

test('shuffling the wells changes nothing', () => {
  fc.assert(
    fc.property(studyArbitrary, fc.gen(), (study, generate) => {
      const data = createExperimentData(createSimulatedRows(study));
      const settings = createPlanSettings(data, { question: study.question });
      const runs = data.runs.map(({ run, wellMeasurements }) => ({
        run,
        wellMeasurements: generate(fc.shuffledSubarray, wellMeasurements, {
          minLength: wellMeasurements.length,
        }),
      }));

      expect(analyseExperiment({ ...data, runs }, settings)).toEqual(
        analyseExperiment(data, settings),
      );
    }),
    PARAMETERS,
  );
});

test('adding a constant to every Cq of a gene changes no fold change', () => {
  const efficiencies = ['Il6', 'Tnf', 'Gapdh', 'Hprt'].map((geneName, index) => ({
    geneName,
    efficiencyPercent: 91 + 4 * index,
  }));
  const shiftArbitrary = fc.double({ min: -5, max: 5, noNaN: true });
  fc.assert(
    fc.property(
      studyArbitrary,
      fc.constantFrom('Il6', 'Gapdh'),
      shiftArbitrary,
      fc.boolean(),
      (study, gene, shiftCycles, isEfficiencyCorrected) => {
        const settings = { question: study.question, isEfficiencyCorrected, efficiencies };
        const rows = createSimulatedRows(study);
        const shiftedRows = rows.map((row) =>
          row.gene === gene ? { ...row, cq: row.cq + shiftCycles } : row,
        );

        const expectedValues = listLog2FoldChanges(analyseRows(rows, settings)).map((value) =>
          expect.closeTo(value, 10),
        );
        expect(listLog2FoldChanges(analyseRows(shiftedRows, settings))).toEqual(expectedValues);
      },
    ),
    PARAMETERS,
  );
});

test('swapping two groups inverts the fold change and keeps p', () => {
  fc.assert(
    fc.property(fc.constantFrom('twoGroups', 'paired'), seedArbitrary, (question, seed) => {
      const rows = createSimulatedRows({ question, seed });
      const originalAnalysis = analyseRows(rows, { question });
      const factors = [{ ...originalAnalysis.settings.factors[0], controlLevelName: 'LPS' }];

      const swappedAnalysis = analyseRows(rows, { question, factors });

      originalAnalysis.genes.forEach((gene, index) => {
        const [comparison] = gene.test.comparisons;
        const [swappedComparison] = swappedAnalysis.genes[index].test.comparisons;
        expect(swappedComparison.foldChange * comparison.foldChange).toBeCloseTo(1, 10);
        expect(swappedComparison.pValue / comparison.pValue).toBeCloseTo(1, 10);
      });
    }),
    PARAMETERS,
  );
});

test('any pattern of non-detects and runs gives a result that can be saved', () => {
  const patternArbitrary = fc.array(
    fc.record({
      isDetected: fc.nat(9).map((value) => value > 0),
      plate: fc.constantFrom('A', 'B'),
    }),
    { minLength: 1, maxLength: 23 },
  );
  fc.assert(
    fc.property(
      studyArbitrary,
      patternArbitrary,
      fc.boolean(),
      (study, pattern, hasComparableRuns) => {
        const rows = createSimulatedRows({ ...study, technicalReplicateCount: 1 }).map(
          (row, index) => {
            const { isDetected, plate } = pattern[index % pattern.length];
            return { ...row, plate, cq: isDetected ? row.cq : null };
          },
        );

        const result = createSimulatedResult({ ...study, rows, settings: { hasComparableRuns } });

        expect(resultContentSchema.safeParse(result).error).toBeUndefined();
      },
    ),
    { ...PARAMETERS, numRuns: 150 },
  );
});
