import type { CqRow } from '../../domain/resultImport/cqRow';
import {
  joinWellMeasurements,
  type WellMeasurement,
} from '../../domain/resultImport/joinWellMeasurements';
import type { ResultImport } from '../records/importRecords';
import type { RecordReader } from '../storage/recordReader';
import { listImports } from './catalog';
import { getPlateLayout } from './plateLayout';

/** Returns the newest visible import of each plate. The plate's other imports are replaced. */
export function listActiveImports(reader: RecordReader, experimentId: string): ResultImport[] {
  const importsByPlateId = new Map(
    listImports(reader, experimentId).map((resultImport) => [resultImport.plateId, resultImport]),
  );
  return [...importsByPlateId.values()];
}

export function getActiveImport(reader: RecordReader, plateId: string): ResultImport | null {
  const plate = reader.getRecord('plate', plateId);
  if (!plate) return null;
  const activeImports = listActiveImports(reader, plate.experimentId);
  return activeImports.find((resultImport) => resultImport.plateId === plateId) ?? null;
}

/** Returns no rows if the values of the import have not synced yet. */
export function listCqRows(reader: RecordReader, importId: string): CqRow[] {
  return reader.getScopedRecord('cqTable', importId)?.rows ?? [];
}

/** Returns the wells of the import's plate, each with its raw Cq and exclusion. */
export function listWellMeasurements(
  reader: RecordReader,
  resultImport: ResultImport,
): WellMeasurement[] {
  reader.requireScopes([resultImport.id, resultImport.plateId]);
  const exclusions = reader.listScopedRecords('wellExclusion', resultImport.id);
  return joinWellMeasurements(
    getPlateLayout(reader, resultImport.plateId).wells,
    listCqRows(reader, resultImport.id),
    new Map(exclusions.map(({ rowIndex, reason }) => [rowIndex, reason])),
  );
}
