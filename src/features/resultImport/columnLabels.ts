const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const CHOOSABLE_FIELDS = ['position', 'cq', 'sample', 'gene', 'dye'] as const;

/** Returns the spreadsheet label of a zero-based column index: `A`, `Z`, `AA`. */
export function getColumnLabel(columnIndex: number): string {
  const prefix = LETTERS.charAt(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}

/** Returns the indexes of the columns that have content in `rows`. */
export function listFilledColumns(rows: readonly (readonly string[])[]): number[] {
  const columnIndexes = rows.flatMap((cells) =>
    cells.flatMap((cell, columnIndex) => (cell === '' ? [] : columnIndex)),
  );
  return [...new Set(columnIndexes)].sort((first, second) => first - second);
}
