import { MAX_TABLE_ROW_COUNT } from '../fileLimits';

/** Reserves space for metadata above a table of the maximum length. */
export const MAX_SHEET_ROW_COUNT = MAX_TABLE_ROW_COUNT + 1000;
export const MAX_SHEET_COLUMN_COUNT = 256;

/** Trimmed cell texts. Trailing empty cells may be absent. */
export type Cells = readonly string[];

/** A worksheet, or a `[Section]` of a text file. */
export type Sheet = {
  rows: Cells[];
  /** The 1-based row or line number of `rows[0]` in the file. */
  firstRowNumber: number;
  /** The first lines of the worksheet or text file, where instruments write run metadata. */
  leadingLines: string[];
  /** In text, unlike in a workbook, a stray delimiter shifts the cells after it. */
  isDelimitedText: boolean;
  /** The last row is the end of a text file that has no final line break. */
  isLastRowUnterminated: boolean;
};

export const LEADING_LINE_COUNT = 80;

export type Workbook = {
  /** `null` stands for text outside any section. */
  sheetNames: (string | null)[];
  /** In text, the delimiter is the one that produces a row for which `isHeader` is true. */
  readSheet(sheetIndex: number, isHeader: (cells: Cells) => boolean): Promise<Sheet>;
};
