import { getElement } from '../../domain/collections';
import type { ResultContent } from '../../domain/analysis/resultContent';
import type { CsvCell } from '../writeCsv';

export type Table = CsvCell[][];

/** A cell without a value stays empty. */
export type Column<Row> = [header: string, getCell: (row: Row) => CsvCell | undefined];

/** Returns the header row followed by one row per element of `rows`. */
export function createTable<Row>(
  columns: readonly Column<NoInfer<Row>>[],
  rows: readonly Row[],
): Table {
  const cellGetters = columns.map(([, getCell]) => getCell);
  return [
    columns.map(([header]) => header),
    ...rows.map((row) => cellGetters.map((getCell) => getCell(row) ?? null)),
  ];
}

/** Returns one column per factor. A time point is a number of hours. */
export function listFactorColumns({
  factors,
  conditions,
}: ResultContent): Column<{ conditionIndex: number | null }>[] {
  return factors.map(({ kind, name, levelNames }, factorIndex) => [
    kind === 'time' ? `${name} (h)` : name,
    ({ conditionIndex }) => {
      if (conditionIndex === null) return null;
      const { timeHours, levelIndexes } = getElement(conditions, conditionIndex);
      return kind === 'time' ? timeHours : levelNames[getElement(levelIndexes, factorIndex)];
    },
  ]);
}
