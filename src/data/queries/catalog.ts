import { groupBy } from '../../domain/collections';
import { getOrCreate } from '../../domain/memoize';
import type { AnalysisPlan, AnalysisResult } from '../records/analysisRecords';
import type { ResultImport } from '../records/importRecords';
import type { ItemType } from '../records/listRecords';
import type { Plate } from '../records/plateRecords';
import type { RecordOf } from '../records/recordSchemas';
import type { RnaBatch } from '../records/rnaRecords';
import type { RtRun } from '../records/rtRecords';
import type { RecordReader } from '../storage/recordReader';

type CatalogItemType = Exclude<ItemType, 'rnaSample'>;
type ExperimentItemType =
  'rnaBatch' | 'rtRun' | 'plate' | 'resultImport' | 'analysisPlan' | 'analysisResult';
type Item = {
  id: string;
  experimentId?: string;
  batchId?: string;
  plateId?: string;
  planId?: string;
};

const ANCESTOR_FIELDS = [
  { field: 'experimentId', type: 'experiment' },
  { field: 'batchId', type: 'rnaBatch' },
  { field: 'plateId', type: 'plate' },
  { field: 'planId', type: 'analysisPlan' },
] as const;

const experimentIndexesByTable = new WeakMap<readonly Item[], Map<string, Item[]>>();

function isTrashed(reader: RecordReader, itemId: string): boolean {
  return reader.getRecord('trashEntry', itemId) !== null;
}

export function listAncestorIds(item: Item): string[] {
  return ANCESTOR_FIELDS.flatMap(({ field }) => item[field] ?? []);
}

/** An item is hidden while it or an ancestor is trashed, or an ancestor has not synced yet. */
export function isItemVisible(reader: RecordReader, item: Item): boolean {
  if (isTrashed(reader, item.id)) return false;
  return ANCESTOR_FIELDS.every(({ field, type }) => {
    const ancestorId = item[field];
    if (ancestorId === undefined) return true;
    return reader.getRecord(type, ancestorId) !== null && !isTrashed(reader, ancestorId);
  });
}

export function getVisibleItem<Type extends CatalogItemType>(
  reader: RecordReader,
  type: Type,
  id: string,
): RecordOf<Type> | null {
  const item = reader.getRecord(type, id);
  return item && isItemVisible(reader, item) ? item : null;
}

/** Includes archived items. */
export function listVisibleItems<Type extends CatalogItemType>(
  reader: RecordReader,
  type: Type,
): RecordOf<Type>[] {
  return reader.listRecords(type).filter((item) => isItemVisible(reader, item));
}

/** Returns the visible items of one experiment, oldest first. Includes archived items. */
function listExperimentItems<Type extends ExperimentItemType>(
  reader: RecordReader,
  type: Type,
  experimentId: string,
): RecordOf<Type>[] {
  const records = reader.listRecords(type);
  const itemsByExperimentId = getOrCreate(experimentIndexesByTable, records, () =>
    groupBy(records, (item) => item.experimentId),
  ) as Map<string, RecordOf<Type>[]>;
  return (itemsByExperimentId.get(experimentId) ?? [])
    .filter((item) => isItemVisible(reader, item))
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function listBatches(reader: RecordReader, experimentId: string): RnaBatch[] {
  return listExperimentItems(reader, 'rnaBatch', experimentId);
}

export function listRtRuns(reader: RecordReader, experimentId: string): RtRun[] {
  return listExperimentItems(reader, 'rtRun', experimentId);
}

export function listPlates(reader: RecordReader, experimentId: string): Plate[] {
  return listExperimentItems(reader, 'plate', experimentId);
}

export function listImports(reader: RecordReader, experimentId: string): ResultImport[] {
  return listExperimentItems(reader, 'resultImport', experimentId);
}

export function listPlans(reader: RecordReader, experimentId: string): AnalysisPlan[] {
  return listExperimentItems(reader, 'analysisPlan', experimentId);
}

export function listResults(reader: RecordReader, experimentId: string): AnalysisResult[] {
  return listExperimentItems(reader, 'analysisResult', experimentId);
}

/** Returns a blank name if the plate has not synced yet. */
export function getPlateName(reader: RecordReader, plateId: string): string {
  return reader.getRecord('plate', plateId)?.name ?? '';
}
