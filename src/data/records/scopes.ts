import type { RecordOf, RecordType } from './recordSchemas';

/** A scope is a set of records that load together. The catalog loads at start-up. */
export const CATALOG_SCOPE_ID = 'catalog';

/** For each type outside the catalog, the field that holds the id of the item that owns it. */
const SCOPE_ID_FIELDS = {
  // Experiment
  checkSettings: 'id',
  experimentDesign: 'id',
  plating: 'experimentId',
  rnaSample: 'experimentId',
  rtConfirmation: 'experimentId',
  // RT run
  mixCellMark: 'runId',
  rtRow: 'runId',
  // Plate
  pipettingMark: 'plateId',
  plateLayout: 'id',
  plateRecipe: 'id',
  // Result import
  cqTable: 'id',
  flagReview: 'importId',
  wellExclusion: 'importId',
  // Analysis plan
  chartSettings: 'id',
  // Analysis result
  analysisResultContent: 'id',
} as const satisfies { [Type in RecordType]?: keyof RecordOf<Type> };

export type ScopedRecordType = keyof typeof SCOPE_ID_FIELDS;
export type CatalogRecordType = Exclude<RecordType, ScopedRecordType>;

export const SCOPED_RECORD_TYPES = Object.keys(SCOPE_ID_FIELDS) as ScopedRecordType[];

function isScopedRecordType(type: RecordType): type is ScopedRecordType {
  return type in SCOPE_ID_FIELDS;
}

/** `record` must be valid for `type`. */
export function getScopeId(type: RecordType, record: Record<string, unknown>): string {
  return isScopedRecordType(type) ? String(record[SCOPE_ID_FIELDS[type]]) : CATALOG_SCOPE_ID;
}
