import { adjustBenjaminiHochberg, adjustHolm } from '../../src/domain/statistics/adjustPValues';
import { calculateOneWayAnova, calculateTwoWayAnova } from '../../src/domain/statistics/anova';
import { createDistributionCache } from '../../src/domain/statistics/distributionCache';
import { calculateGeNormMValues } from '../../src/domain/statistics/geNorm';
import {
  calculateDunnettComparisons,
  calculateSimpleEffects,
  calculateTukeyComparisons,
} from '../../src/domain/statistics/postHocTests';
import { calculatePairedTest, calculateWelchTest } from '../../src/domain/statistics/tTests';
import { listStandardCurves } from '../../src/domain/analysis/standardCurves';
import { createExperimentData } from '../support/analysisRows';
import { convertAnovaTerm, convertDunnettTest, testReferenceCases } from './referenceCases';

function convertTTest(tTest) {
  const { tStatistic, degreesOfFreedom, pValue, interval } = tTest;
  return {
    ...tTest,
    t: tStatistic,
    df: degreesOfFreedom,
    p: pValue,
    ciLower: interval.lower,
    ciUpper: interval.upper,
  };
}

function convertPostHocComparison(comparison) {
  const { adjustedPValue, tStatistic } = comparison;
  return {
    ...convertTTest(comparison),
    q: Math.SQRT2 * Math.abs(tStatistic),
    p: adjustedPValue,
    pMultcomp: adjustedPValue,
    pQuadrature: adjustedPValue,
  };
}

function runPostHocTest(calculateComparisons, groups, { residual }) {
  return calculateComparisons({ groups, residual }, 0, createDistributionCache()).map(
    convertPostHocComparison,
  );
}

testReferenceCases('welch', ({ control, treated }) =>
  convertTTest(calculateWelchTest(control, treated)),
);

testReferenceCases('paired', ({ control, treated }) =>
  convertTTest(calculatePairedTest(control, treated)),
);

testReferenceCases('one-way-anova', ({ groups }) => {
  const anova = calculateOneWayAnova(groups, { isBlocked: false });
  return {
    group: convertAnovaTerm(anova.factor),
    residual: convertAnovaTerm(anova.residual),
    dunnett: convertDunnettTest(runPostHocTest(calculateDunnettComparisons, groups, anova)),
    tukey: runPostHocTest(calculateTukeyComparisons, groups, anova),
  };
});

testReferenceCases('repeated-measures', ({ subjects }) => {
  const groups = subjects[0].map((_, index) => subjects.map((values) => values[index]));
  const anova = calculateOneWayAnova(groups, { isBlocked: true });
  return {
    condition: convertAnovaTerm(anova.factor),
    subject: convertAnovaTerm(anova.block),
    residual: convertAnovaTerm(anova.residual),
    dunnett: convertDunnettTest(runPostHocTest(calculateDunnettComparisons, groups, anova)),
  };
});

testReferenceCases('two-way-anova', ({ levelsA, levelsB, observations }) => {
  const cells = levelsA.map((levelA) =>
    levelsB.map((levelB) =>
      observations
        .filter((row) => row.levelA === levelA && row.levelB === levelB)
        .map(({ value }) => value),
    ),
  );
  const anova = calculateTwoWayAnova(cells, { isBlocked: false });
  return {
    factorA: convertAnovaTerm(anova.firstFactor),
    factorB: convertAnovaTerm(anova.secondFactor),
    interaction: convertAnovaTerm(anova.interaction),
    residual: convertAnovaTerm(anova.residual),
    simpleEffects: calculateSimpleEffects(cells, anova.residual, 0).map((effect) => ({
      ...convertTTest(effect),
      levelA: levelsA[Math.floor(effect.groupIndex / levelsB.length)],
      levelB: levelsB[effect.groupIndex % levelsB.length],
      pHolm: effect.adjustedPValue,
    })),
  };
});

testReferenceCases('p-adjust', ({ pValues }) => ({
  holm: adjustHolm(pValues),
  benjaminiHochberg: adjustBenjaminiHochberg(pValues),
}));

testReferenceCases('standard-curve', (input) => {
  const rows = input.points.map((point) => ({ ...point, gene: 'GENE1', role: 'standard' }));
  const [{ points, fit }] = listStandardCurves(createExperimentData(rows).runs);
  const { rSquared, slopeInterval, efficiencyPercent, efficiencyPercentInterval } = fit.value;
  return {
    ...fit.value,
    n: points.length,
    r2: rSquared,
    slopeCiLower: slopeInterval.lower,
    slopeCiUpper: slopeInterval.upper,
    efficiency: 1 + efficiencyPercent / 100,
    efficiencyCiLower: 1 + efficiencyPercentInterval.lower / 100,
    efficiencyCiUpper: 1 + efficiencyPercentInterval.upper / 100,
  };
});

testReferenceCases('genorm', ({ genes }) => {
  const mValues = calculateGeNormMValues(
    genes.map(({ cq, efficiency }) => ({ cqValues: cq, amplificationFactor: efficiency })),
  );
  return { mValues: mValues.map((m, index) => ({ gene: genes[index].gene, m })) };
});
