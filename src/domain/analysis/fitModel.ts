import { getElement } from '../collections';
import {
  calculateOneWayAnova,
  calculateTwoWayAnova,
  type ErrorModel,
  type FTest,
} from '../statistics/anova';
import type { DistributionCache } from '../statistics/distributionCache';
import {
  calculateDunnettComparisons,
  calculateSimpleEffects,
  calculateTukeyComparisons,
  type GroupComparison,
} from '../statistics/postHocTests';
import { calculatePairedTest, calculateWelchTest } from '../statistics/tTests';
import { convertToFoldChange, convertToFoldChangeInterval } from './foldChange';
import type { AnovaTerm, Comparison, CompletedTest, GeneTest } from './geneTest';
import type { PlanSettings } from './planSettings';
import type { ModelLayout } from './selectModel';
import { listLog2Expressions, type Observation } from './summariseConditions';
import { getAdjustment, getTestMethod, isTwoLevelQuestion } from './testMethod';

type Model = {
  /** The log2 values of each condition, in the shape of `ModelLayout.conditionIndexes`. */
  cells: number[][][];
  controlColumnIndex: number;
  settings: PlanSettings;
  distributions: DistributionCache;
};

/** `null` if the values have no variance. */
type Fit = (Pick<CompletedTest, 'pValue' | 'anova'> & { comparisons: GroupComparison[] }) | null;

const POST_HOC_TESTS = { dunnett: calculateDunnettComparisons, tukey: calculateTukeyComparisons };

function getFactorName(settings: PlanSettings, factorIndex: number): string {
  return getElement(settings.factors, factorIndex).variable.name;
}

function createAnovaTable(
  { residual, block }: ErrorModel,
  factorTerms: (FTest & Pick<AnovaTerm, 'term' | 'label'>)[],
  primaryTerm: AnovaTerm['term'],
) {
  const blockTerms = block ? [{ ...block, term: 'source' as const, label: 'Source' }] : [];
  const terms = [...factorTerms, ...blockTerms].map((term) => ({
    ...term,
    isPrimary: term.term === primaryTerm,
  }));
  return { terms, residual };
}

function fitTTest({ cells, controlColumnIndex: baselineIndex, settings }: Model): Fit {
  const groups = getElement(cells, 0);
  const groupIndex = 1 - baselineIndex;
  const calculateTest = settings.question === 'paired' ? calculatePairedTest : calculateWelchTest;
  const test = calculateTest(getElement(groups, baselineIndex), getElement(groups, groupIndex));
  if (!test) return null;
  const comparison = { ...test, baselineIndex, groupIndex, adjustedPValue: test.pValue };
  return { pValue: test.pValue, anova: null, comparisons: [comparison] };
}

function fitOneFactor({ cells, controlColumnIndex, settings, distributions }: Model): Fit {
  const groups = getElement(cells, 0);
  const anova = calculateOneWayAnova(groups, { isBlocked: settings.isMatchedBySource });
  if (!anova) return null;
  const adjustment = getAdjustment(settings);
  const label = getFactorName(settings, 0);
  return {
    pValue: anova.factor.pValue,
    anova: createAnovaTable(
      anova,
      [{ ...anova.factor, term: 'firstFactor', label }],
      'firstFactor',
    ),
    comparisons:
      adjustment === 'dunnett' || adjustment === 'tukey'
        ? POST_HOC_TESTS[adjustment](
            { groups, residual: anova.residual },
            controlColumnIndex,
            distributions,
          )
        : [],
  };
}

function fitTwoFactors({ cells, controlColumnIndex, settings }: Model): Fit {
  const anova = calculateTwoWayAnova(cells, { isBlocked: settings.isMatchedBySource });
  if (!anova) return null;
  const firstName = getFactorName(settings, 0);
  const secondName = getFactorName(settings, 1);
  const primaryTerm = settings.question === 'mainEffect' ? 'secondFactor' : 'interaction';
  return {
    pValue: anova[primaryTerm].pValue,
    anova: createAnovaTable(
      anova,
      [
        { ...anova.firstFactor, term: 'firstFactor', label: firstName },
        { ...anova.secondFactor, term: 'secondFactor', label: secondName },
        { ...anova.interaction, term: 'interaction', label: `${firstName} × ${secondName}` },
      ],
      primaryTerm,
    ),
    comparisons: calculateSimpleEffects(cells, anova.residual, controlColumnIndex),
  };
}

function fitPlannedTest(model: Model): Fit {
  if (isTwoLevelQuestion(model.settings.question)) return fitTTest(model);
  return model.settings.factors.length === 1 ? fitOneFactor(model) : fitTwoFactors(model);
}

function createComparison(
  comparison: GroupComparison,
  conditionIndexes: number[],
  adjustment: CompletedTest['adjustment'],
): Comparison {
  const { tStatistic, meanDifference, interval } = comparison;
  return {
    baselineConditionIndex: getElement(conditionIndexes, comparison.baselineIndex),
    conditionIndex: getElement(conditionIndexes, comparison.groupIndex),
    log2FoldChange: meanDifference,
    standardError: comparison.standardError,
    log2Interval: interval,
    foldChange: convertToFoldChange(meanDifference),
    foldChangeInterval: convertToFoldChangeInterval(interval),
    statistic: adjustment === 'tukey' ? Math.SQRT2 * Math.abs(tStatistic) : tStatistic,
    degreesOfFreedom: comparison.degreesOfFreedom,
    pValue: comparison.adjustedPValue,
    unadjustedPValue: comparison.pValue,
  };
}

/** Gives every condition of a complete matched design the same order of sources. */
function sortObservationsBySource(observations: Observation[]): Observation[] {
  return [...observations].sort((first, second) =>
    (first.sourceName ?? '') < (second.sourceName ?? '') ? -1 : 1,
  );
}

/** Runs the plan's test on the conditions of `layout`. `observations` is by condition index. */
export function fitModel(
  layout: ModelLayout,
  observations: Observation[][],
  settings: PlanSettings,
  distributions: DistributionCache,
): GeneTest {
  const orderedObservations = settings.isMatchedBySource
    ? observations.map(sortObservationsBySource)
    : observations;
  const cells = layout.conditionIndexes.map((row) =>
    row.map((index) => listLog2Expressions(getElement(orderedObservations, index))),
  );
  const fit = fitPlannedTest({
    cells,
    controlColumnIndex: layout.controlColumnIndex,
    settings,
    distributions,
  });
  if (!fit) return { status: 'skipped', reason: { code: 'zeroVariance' } };
  const adjustment = getAdjustment(settings);
  const conditionIndexes = layout.conditionIndexes.flat();
  return {
    status: 'completed',
    method: getTestMethod(settings),
    pValue: fit.pValue,
    benjaminiHochbergPValue: null,
    anova: fit.anova,
    adjustment,
    comparisons: fit.comparisons.map((comparison) =>
      createComparison(comparison, conditionIndexes, adjustment),
    ),
  };
}
