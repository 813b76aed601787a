import { GROUP_VARIABLE } from '../../src/domain/analysis/designVariables';
import { analyseRows } from '../support/analysisRows';
import { convertAnovaTerm, convertDunnettTest, testReferenceCases } from './referenceCases';

const SKIP_REASONS = { groupTooSmall: 'groupTooSmall', incompleteSources: 'unmatchedBioSource' };

/** The vectors' name for each term of the app's ANOVA table, by the app's test method. */
const TERM_NAMES = {
  oneWayAnova: ['group'],
  blockedOneWayAnova: ['condition', 'subject'],
  twoWayAnova: ['factorA', 'factorB', 'interaction'],
  blockedTwoWayAnova: ['factorA', 'factorB', 'interaction', 'block'],
};

function createCustomFactor({ name, levels }) {
  return { variable: { kind: 'custom', name }, levelNames: levels, controlLevelName: levels[0] };
}

/** Time points and matching by source are left to the app's prefill. */
function convertDesign({ question, groups, controlGroup, factorA, factorB }) {
  if (question === 'time') return { question };
  if (factorA) return { question, factors: [factorA, factorB].map(createCustomFactor) };
  return {
    question: question === 'twoGroup' ? 'twoGroups' : question,
    factors: [{ variable: GROUP_VARIABLE, levelNames: groups, controlLevelName: controlGroup }],
  };
}

function analyseVector(input) {
  const rows = input.wells.map((well) => ({
    ...well,
    source: well.bioSource,
    timeHours: well.timeH,
  }));
  return analyseRows(rows, {
    ...convertDesign(input),
    targetGeneNames: input.targetGenes,
    referenceGeneNames: input.referenceGenes,
    calibratorSampleIds: input.calibratorSamples,
    isEfficiencyCorrected: input.efficiencies !== null,
    efficiencies: [...input.targetGenes, ...input.referenceGenes].map((geneName) => ({
      geneName,
      efficiencyPercent: 100 * ((input.efficiencies?.[geneName] ?? 2) - 1),
    })),
  });
}

function convertComparison(comparison, { conditions }) {
  const [levelA, levelB] = conditions[comparison.conditionIndex].label.split(' · ');
  return {
    levelA,
    levelB,
    groupIndex: comparison.conditionIndex,
    meanDifference: comparison.log2FoldChange,
    standardError: comparison.standardError,
    t: comparison.statistic,
    df: comparison.degreesOfFreedom,
    p: levelB ? comparison.unadjustedPValue : comparison.pValue,
    pHolm: comparison.pValue,
    ciLower: comparison.log2Interval.lower,
    ciUpper: comparison.log2Interval.upper,
  };
}

function convertTestDetails({ method, anova, adjustment, ...geneTest }, analysis) {
  const comparisons = geneTest.comparisons.map((comparison) =>
    convertComparison(comparison, analysis),
  );
  if (!anova) return comparisons[0];
  return {
    ...Object.fromEntries(
      anova.terms.map((term, index) => [TERM_NAMES[method][index], convertAnovaTerm(term)]),
    ),
    residual: convertAnovaTerm(anova.residual),
    ...(adjustment === 'holm'
      ? { simpleEffects: comparisons }
      : { dunnett: convertDunnettTest(comparisons) }),
  };
}

function convertTest(geneTest, analysis) {
  if (geneTest.status === 'skipped')
    return { p: null, skipReason: SKIP_REASONS[geneTest.reason.code] };
  return { p: geneTest.pValue, skipReason: null, details: convertTestDetails(geneTest, analysis) };
}

function convertGroup(summary, group) {
  return {
    group,
    n: summary.replicates.length,
    meanLog2Ratio: summary.log2FoldChange,
    sdLog2Ratio: summary.log2StandardDeviation,
    semLog2Ratio: summary.log2StandardError,
    log2RatioCiLower: summary.log2Interval?.lower ?? null,
    log2RatioCiUpper: summary.log2Interval?.upper ?? null,
    geometricMeanFoldChange: summary.foldChange,
    foldChangeCiLower: summary.foldChangeInterval?.lower ?? null,
    foldChangeCiUpper: summary.foldChangeInterval?.upper ?? null,
  };
}

/** The app keeps the usual Cq scale. The vectors' `meanCq` and `deltaCq` also subtract this mean. */
function getMeanCalibratorCq({ calibrations }, geneNames) {
  const grandMeans = geneNames.map((geneName) => {
    const calibration = calibrations.find((entry) => entry.geneName === geneName);
    return calibration ? calibration.calibratorMeanCq - calibration.offsetCycles : 0;
  });
  return grandMeans.reduce((sum, mean) => sum + mean) / geneNames.length;
}

function convertTarget(gene, analysis, input) {
  const targetShift = getMeanCalibratorCq(analysis, [gene.geneName]);
  const referenceShift = getMeanCalibratorCq(analysis, input.referenceGenes);
  return {
    gene: gene.geneName,
    samples: gene.conditions
      .flatMap(({ replicates, conditionIndex }) =>
        replicates.map((replicate) => ({
          sampleIndex: replicate.samples[0].sampleIndex,
          sample: replicate.label,
          group: input.groups[conditionIndex],
          meanCq: replicate.samples[0].targetCq - targetShift,
          deltaCq: replicate.deltaCq - targetShift + referenceShift,
          deltaCqRecentered: replicate.deltaCq,
          log2Ratio: replicate.log2FoldChange,
          foldChange: replicate.foldChange,
        })),
      )
      .sort((first, second) => first.sampleIndex - second.sampleIndex),
    excludedSamples: gene.leftOutSamples.map(
      ({ sampleIndex }) => analysis.samples[sampleIndex].name,
    ),
    groups: gene.conditions.map((summary, index) => convertGroup(summary, input.groups[index])),
    test: convertTest(gene.test, analysis),
  };
}

testReferenceCases('pipeline', (input) => {
  const analysis = analyseVector(input);
  return {
    plateOffsets: [...input.referenceGenes, ...input.targetGenes].flatMap((gene) =>
      analysis.calibrations
        .filter(({ geneName }) => geneName === gene)
        .map(({ runIndex, calibratorMeanCq }) => ({
          gene,
          plate: analysis.runs[runIndex].plateName,
          calibratorMeanCq,
        })),
    ),
    targets: analysis.genes.map((gene) => convertTarget(gene, analysis, input)),
  };
});

testReferenceCases('blocked-two-way-anova', ({ levelsA, levelsB, observations }) => {
  // Sorting by cell fixes the order of the levels and leaves the blocks shuffled.
  const rows = [...observations]
    .sort((first, second) =>
      `${first.levelA}${first.levelB}`.localeCompare(`${second.levelA}${second.levelB}`),
    )
    .flatMap(({ levelA, levelB, block, value }, index) => {
      const sample = { sample: `S${index}`, source: block, factors: { A: levelA, B: levelB } };
      return [
        { ...sample, gene: 'GENE1', cq: 25 - value },
        { ...sample, gene: 'REF1', role: 'reference', cq: 25 },
      ];
    });
  const analysis = analyseRows(rows, {
    question: 'interaction',
    factors: [
      createCustomFactor({ name: 'A', levels: levelsA }),
      createCustomFactor({ name: 'B', levels: levelsB }),
    ],
  });
  return convertTestDetails(analysis.genes[0].test, analysis);
});
