import { centralF, lstsq } from 'jstat';
import { getElement } from '../collections';
import { calculateMean, calculateSum, calculateSumOfSquares } from './descriptive';
import { MIN_STANDARD_ERROR } from './tDistribution';

type Group = readonly number[];
/** With `isBlocked`, every group holds one value per block, in the same block order. */
type ModelOptions = { isBlocked: boolean };

export type Variation = { sumOfSquares: number; degreesOfFreedom: number };
export type FTest = Variation & { fStatistic: number; pValue: number };
export type ErrorModel = { residual: Variation; block: FTest | null };
type OneWayAnova = ErrorModel & { factor: FTest };
type TwoWayAnova = ErrorModel & { firstFactor: FTest; secondFactor: FTest; interaction: FTest };

export function calculateMeanSquare(variation: Variation): number {
  return variation.sumOfSquares / variation.degreesOfFreedom;
}

function transposeMatrix<Item>(rows: readonly (readonly Item[])[]): Item[][] {
  return getElement(rows, 0).map((_, columnIndex) =>
    rows.map((row) => getElement(row, columnIndex)),
  );
}

function calculateDotProduct(first: readonly number[], second: readonly number[]): number {
  return calculateSum(first.map((value, index) => value * getElement(second, index)));
}

function testVariation(variation: Variation, residual: Variation): FTest {
  const fStatistic = calculateMeanSquare(variation) / calculateMeanSquare(residual);
  const pValue = centralF.sf(fStatistic, variation.degreesOfFreedom, residual.degreesOfFreedom);
  return { ...variation, fStatistic, pValue };
}

function calculateWeightedVariation(means: number[], weights: number[]): Variation {
  const grandMean = calculateDotProduct(means, weights) / calculateSum(weights);
  const squaredDeviations = means.map((mean) => (mean - grandMean) ** 2);
  return {
    sumOfSquares: calculateDotProduct(squaredDeviations, weights),
    degreesOfFreedom: means.length - 1,
  };
}

function calculateBetweenGroupVariation(groups: readonly Group[]): Variation {
  const groupSizes = groups.map((group) => group.length);
  return calculateWeightedVariation(groups.map(calculateMean), groupSizes);
}

function calculateWithinGroupVariation(groups: readonly Group[]): Variation {
  return {
    sumOfSquares: calculateSum(groups.map(calculateSumOfSquares)),
    degreesOfFreedom: calculateSum(groups.map((group) => group.length - 1)),
  };
}

/** Returns the variation that remains after group means and block means are removed. */
function calculateBlockedResidual(groups: readonly Group[]): Variation {
  const centeredGroups = groups.map((group) => {
    const mean = calculateMean(group);
    return group.map((value) => value - mean);
  });
  const blocks = transposeMatrix(centeredGroups);
  return {
    sumOfSquares: calculateWithinGroupVariation(blocks).sumOfSquares,
    degreesOfFreedom: (groups.length - 1) * (blocks.length - 1),
  };
}

function fitErrorModel(groups: readonly Group[], { isBlocked }: ModelOptions): ErrorModel | null {
  const residual = isBlocked
    ? calculateBlockedResidual(groups)
    : calculateWithinGroupVariation(groups);
  if (Math.sqrt(calculateMeanSquare(residual)) < MIN_STANDARD_ERROR) return null;
  if (!isBlocked) return { residual, block: null };
  const blockVariation = calculateBetweenGroupVariation(transposeMatrix(groups));
  return { residual, block: testVariation(blockVariation, residual) };
}

/** Returns `null` if the residual SD is zero. */
export function calculateOneWayAnova(
  groups: readonly Group[],
  options: ModelOptions,
): OneWayAnova | null {
  const model = fitErrorModel(groups, options);
  if (!model) return null;
  return {
    ...model,
    factor: testVariation(calculateBetweenGroupVariation(groups), model.residual),
  };
}

/** Yates's weighted squares of means, which is the Type III sum of squares of the row factor. */
function calculateRowVariation(rows: readonly (readonly Group[])[]): Variation {
  return calculateWeightedVariation(
    rows.map((cells) => calculateMean(cells.map(calculateMean))),
    rows.map((cells) => cells.length ** 2 / calculateSum(cells.map((cell) => 1 / cell.length))),
  );
}

/** The lack of fit of the additive model to the cell means, each weighted by its cell size. */
function calculateInteractionVariation(rows: readonly (readonly Group[])[]): Variation {
  const grandMean = calculateMean(rows.flat(2));
  const equations = rows.flatMap((cells, rowIndex) =>
    cells.map((cell, columnIndex) => {
      const weight = Math.sqrt(cell.length);
      const rowIndicators = rows.map((_, index) => (index === rowIndex ? weight : 0));
      const columnIndicators = cells.map((_, index) => (index === columnIndex ? weight : 0));
      return {
        predictors: [...rowIndicators, ...columnIndicators.slice(1)],
        response: weight * (calculateMean(cell) - grandMean),
      };
    }),
  );
  const coefficients = lstsq(
    equations.map(({ predictors }) => predictors),
    equations.map(({ response }) => response),
  );
  const squaredResiduals = equations.map(
    ({ predictors, response }) => (response - calculateDotProduct(predictors, coefficients)) ** 2,
  );
  return {
    sumOfSquares: calculateSum(squaredResiduals),
    degreesOfFreedom: equations.length - coefficients.length,
  };
}

/**
 * Type III ANOVA of `cells[firstLevelIndex][secondLevelIndex]`. No cell may be empty. Returns `null`
 * if the residual SD is zero.
 */
export function calculateTwoWayAnova(
  cells: readonly (readonly Group[])[],
  options: ModelOptions,
): TwoWayAnova | null {
  const model = fitErrorModel(cells.flat(), options);
  if (!model) return null;
  return {
    ...model,
    firstFactor: testVariation(calculateRowVariation(cells), model.residual),
    secondFactor: testVariation(calculateRowVariation(transposeMatrix(cells)), model.residual),
    interaction: testVariation(calculateInteractionVariation(cells), model.residual),
  };
}
