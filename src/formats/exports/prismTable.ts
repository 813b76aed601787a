import type { GeneResult, Replicate } from '../../domain/analysis/geneResult';
import type { ResultContent } from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import { isTimeCourse } from '../../domain/results/resultDesign';
import type { CqTerm } from '../../domain/units';
import type { Table } from './table';

type Quantity = { name: string; field: 'foldChange' | 'log2FoldChange' | 'deltaCq' };

type ReplicateMatrix = {
  replicateLabels: string[];
  /** By condition index, then by index into `replicateLabels`. */
  values: (number | null)[][];
};

/** A replicate without a source matches no other. */
function getMatchKey(replicate: Replicate): string | Replicate {
  return replicate.sourceName ?? replicate;
}

/** Gives each source the same index in every condition, and leaves a gap where it has no value. */
function createMatchedMatrix({ conditions }: GeneResult, { field }: Quantity): ReplicateMatrix {
  const keys = [...new Set(conditions.flatMap(({ replicates }) => replicates.map(getMatchKey)))];
  return {
    replicateLabels: keys.map((key) => (typeof key === 'string' ? key : key.label)),
    values: conditions.map(({ replicates }) => {
      const valuesByKey = new Map(
        replicates.map((replicate) => [getMatchKey(replicate), replicate[field]]),
      );
      return keys.map((key) => valuesByKey.get(key) ?? null);
    }),
  };
}

function createUnmatchedMatrix({ conditions }: GeneResult, { field }: Quantity): ReplicateMatrix {
  const length = Math.max(...conditions.map(({ replicates }) => replicates.length));
  return {
    replicateLabels: Array.from({ length }, (_, index) => `Replicate ${index + 1}`),
    values: conditions.map(({ replicates }) =>
      Array.from({ length }, (_, index) => replicates[index]?.[field] ?? null),
    ),
  };
}

/** Prism's Column table: a column per condition and a row per replicate. */
function createColumnBlock(
  { conditions }: ResultContent,
  { replicateLabels, values }: ReplicateMatrix,
): Table {
  return [
    [null, ...conditions.map(({ label }) => label)],
    ...replicateLabels.map((label, index) => [
      label,
      ...values.map((column) => column[index] ?? null),
    ]),
  ];
}

/**
 * Prism's Grouped and XY tables: a row per level of the first factor, a data set per level of the
 * second, and a subcolumn per replicate.
 */
function createSubcolumnBlock(
  { factors, conditions }: ResultContent,
  { replicateLabels, values }: ReplicateMatrix,
): Table {
  const rowFactor = getElement(factors, 0);
  const isTime = rowFactor.kind === 'time';
  const dataSetNames = factors[1]?.levelNames ?? [null];
  const valueRows = rowFactor.levelNames.map((levelName, rowIndex) => {
    const rowConditions = conditions.filter(({ levelIndexes }) => levelIndexes[0] === rowIndex);
    const cells = dataSetNames.flatMap((_, dataSetIndex) => {
      const condition = rowConditions.find(
        ({ levelIndexes }) => (levelIndexes[1] ?? 0) === dataSetIndex,
      );
      return condition
        ? getElement(values, conditions.indexOf(condition))
        : replicateLabels.map(() => null);
    });
    return [isTime ? getElement(rowConditions, 0).timeHours : levelName, ...cells];
  });
  return [
    [null, ...dataSetNames.flatMap(() => replicateLabels)],
    [
      isTime ? `${rowFactor.name} (h)` : rowFactor.name,
      ...dataSetNames.flatMap((name) =>
        replicateLabels.map((_, index) => (index === 0 ? name : null)),
      ),
    ],
    ...valueRows,
  ];
}

const COLUMN_LAYOUT = { name: 'Column', createBlock: createColumnBlock };
const GROUPED_LAYOUT = { name: 'Grouped', createBlock: createSubcolumnBlock };
const XY_LAYOUT = { name: 'XY', createBlock: createSubcolumnBlock };

/** Prism plots a time course from an XY table, and runs a one-way ANOVA on a Column table. */
function listLayouts(content: ResultContent) {
  if (content.factors.length === 2) return [isTimeCourse(content) ? XY_LAYOUT : GROUPED_LAYOUT];
  return isTimeCourse(content) ? [XY_LAYOUT, COLUMN_LAYOUT] : [COLUMN_LAYOUT];
}

function listQuantities(gene: GeneResult, cqTerm: CqTerm): Quantity[] {
  if (!gene.hasFoldChanges) return [{ name: `Δ${cqTerm}`, field: 'deltaCq' }];
  return [
    { name: 'fold change, for plotting', field: 'foldChange' },
    { name: 'log2 fold change, for statistics', field: 'log2FoldChange' },
  ];
}

/** Stacks one titled block per gene, layout and quantity. Each value is one biological replicate. */
export function createPrismTable(content: ResultContent, cqTerm: CqTerm): Table {
  const createMatrix = content.settings.isMatchedBySource
    ? createMatchedMatrix
    : createUnmatchedMatrix;
  return content.genes.flatMap((gene) =>
    listLayouts(content).flatMap((layout) =>
      listQuantities(gene, cqTerm).flatMap((quantity) => [
        [`${gene.geneName}: ${quantity.name} (${layout.name} table)`],
        ...layout.createBlock(content, createMatrix(gene, quantity)),
        [],
      ]),
    ),
  );
}
