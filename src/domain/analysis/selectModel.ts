import { getElement } from '../collections';
import type { Result } from '../result';
import type { SkipReason } from './geneTest';
import type { ResolvedDesign } from './resolveDesign';
import type { ResultFactor } from './resultContent';

export const MIN_REPLICATE_COUNT = 3;

/** The conditions that enter a test. */
export type ModelLayout = {
  /** One row for one factor; otherwise a row per level of the first factor. */
  conditionIndexes: number[][];
  controlColumnIndex: number;
};

type Cell = { label: string; conditionIndex: number; isTestable: boolean };

function selectOneFactorModel(
  { conditions }: ResolvedDesign,
  isTestable: boolean[],
): Result<ModelLayout, SkipReason> {
  const conditionIndexes = conditions.map((_, index) => index).filter((index) => isTestable[index]);
  const controlColumnIndex = conditionIndexes.findIndex((index) => conditions[index]?.isControl);
  if (controlColumnIndex >= 0 && conditionIndexes.length >= 2) {
    return { ok: true, value: { conditionIndexes: [conditionIndexes], controlColumnIndex } };
  }
  const conditionLabels = conditions
    .filter((_, index) => !isTestable[index])
    .map(({ label }) => label);
  return { ok: false, error: { code: 'groupTooSmall', conditionLabels } };
}

function createCellGrid(
  { conditions }: ResolvedDesign,
  first: ResultFactor,
  second: ResultFactor,
  isTestable: boolean[],
): Cell[][] {
  return first.levelNames.map((rowName, rowIndex) =>
    second.levelNames.map((columnName, columnIndex) => {
      const conditionIndex = conditions.findIndex(
        ({ levelIndexes }) => levelIndexes[0] === rowIndex && levelIndexes[1] === columnIndex,
      );
      return {
        label: `${rowName} · ${columnName}`,
        conditionIndex,
        isTestable: isTestable[conditionIndex] ?? false,
      };
    }),
  );
}

/** For each pair of rows: the columns that are testable in both, with every row that has them. */
function listCompleteLayouts(grid: Cell[][], controlLevelIndex: number): ModelLayout[] {
  return grid.flatMap((firstRow, firstRowIndex) =>
    grid.slice(firstRowIndex + 1).map((secondRow) => {
      const columnIndexes = firstRow.flatMap((cell, index) =>
        cell.isTestable && secondRow[index]?.isTestable ? [index] : [],
      );
      const conditionIndexes = grid
        .map((row) => columnIndexes.map((index) => getElement(row, index)))
        .filter((cells) => cells.every((cell) => cell.isTestable))
        .map((cells) => cells.map((cell) => cell.conditionIndex));
      return { conditionIndexes, controlColumnIndex: columnIndexes.indexOf(controlLevelIndex) };
    }),
  );
}

function countColumns(layout: ModelLayout): number {
  return getElement(layout.conditionIndexes, 0).length;
}

function countCells(layout: ModelLayout): number {
  return layout.conditionIndexes.length * countColumns(layout);
}

/** Drops whole levels until no cell is too small, keeping the most cells, then the most columns. */
function selectTwoFactorModel(
  grid: Cell[][],
  controlLevelIndex: number,
): Result<ModelLayout, SkipReason> {
  const [largestLayout] = listCompleteLayouts(grid, controlLevelIndex)
    .filter((layout) => layout.controlColumnIndex >= 0 && countColumns(layout) >= 2)
    .sort(
      (first, second) =>
        countCells(second) - countCells(first) || countColumns(second) - countColumns(first),
    );
  if (largestLayout) return { ok: true, value: largestLayout };
  const conditionLabels = grid
    .flat()
    .filter((cell) => !cell.isTestable)
    .map(({ label }) => label);
  return { ok: false, error: { code: 'incompleteFactorial', conditionLabels } };
}

/** Chooses the conditions that can be tested. `replicateCounts` is n by condition index. */
export function selectModel(
  design: ResolvedDesign,
  replicateCounts: number[],
): Result<ModelLayout, SkipReason> {
  const isTestable = replicateCounts.map((count) => count >= MIN_REPLICATE_COUNT);
  const [first, second] = design.factors;
  if (!first || !second) return selectOneFactorModel(design, isTestable);
  return selectTwoFactorModel(
    createCellGrid(design, first, second, isTestable),
    second.controlLevelIndex,
  );
}
