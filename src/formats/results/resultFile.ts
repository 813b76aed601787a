import type { CalendarDate } from '../../domain/dates';
import type { PlateFormat } from '../../domain/plates/positions';
import type { ResultRow } from '../../domain/resultImport/resultRow';
import { COLUMN_ALIASES } from '../tables/columnAliases';
import type { TableLocation, TableSchema } from '../tables/readTable';

const { position, cq, sample, gene, dye, role, geneType } = COLUMN_ALIASES;
const { omit, include, status, plate, quantity, group } = COLUMN_ALIASES;
const aliasesByField = {
  position,
  cq,
  sample,
  gene,
  dye,
  role,
  geneType,
  omit,
  include,
  status,
  plate,
  quantity,
  group,
};

export type ResultField = keyof typeof aliasesByField;

export const RESULT_TABLE_SCHEMA: TableSchema<ResultField> = {
  kind: 'results',
  aliasesByField,
  requiredFields: [['position'], ['cq']],
};

/** A row that has a Cq but no valid well. `rowNumber` is `null` in RDML. */
export type RejectedResultRow = { rowNumber: number | null; positionText: string };

export type ResultFile = {
  rows: ResultRow[];
  rejectedRows: RejectedResultRow[];
  sheetName: string | null;
  /** `null` for RDML. */
  location: TableLocation<ResultField> | null;
  /** 1-based. `null` for RDML and for a table without a header. */
  headerRowNumber: number | null;
  /** `null` if the file has none, or if its day and month cannot be told apart. */
  runDate: CalendarDate | null;
  /** The format in which well numbers were converted to positions. `null` if the file defines them. */
  numericPositionFormat: PlateFormat | null;
};
