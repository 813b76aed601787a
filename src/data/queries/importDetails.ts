import type { CheckThresholds } from '../../domain/dataChecks/checkThresholds';
import type { ImportChecks } from '../../domain/dataChecks/findWellFlags';
import { sortByName } from '../../domain/names';
import type { Layout } from '../../domain/plates/well';
import type { PlateSamplesById } from '../../domain/plates/wellText';
import type { CqRow } from '../../domain/resultImport/cqRow';
import type { ResultImport } from '../records/importRecords';
import type { RecordReader } from '../storage/recordReader';
import { getPlateName, getVisibleItem, listVisibleItems } from './catalog';
import { getCheckThresholds, getImportChecks } from './dataChecks';
import { getActiveImport, listActiveImports, listCqRows } from './importMeasurements';
import { getPlateLayout } from './plateLayout';
import { getPlateSamples } from './plateSamples';

type ImportValues = {
  resultImport: ResultImport;
  layout: Layout;
  rows: readonly CqRow[];
  checks: ImportChecks;
};

export type ImportDetails = ImportValues & {
  plateName: string;
  experimentName: string;
  /** The plate's active import. `null` if `resultImport` is the active one. */
  replacement: ResultImport | null;
  samplesById: PlateSamplesById;
  thresholds: CheckThresholds;
};

export type ImportedPlate = {
  plateId: string;
  plateName: string;
  experimentName: string;
  activeImportId: string;
};

/** During a sync, an import can arrive before its values and layout. They are then empty. */
export function getImportValues(reader: RecordReader, importId: string): ImportValues | null {
  const resultImport = getVisibleItem(reader, 'resultImport', importId);
  if (!resultImport) return null;
  return {
    resultImport,
    checks: getImportChecks(reader, resultImport),
    layout: getPlateLayout(reader, resultImport.plateId),
    rows: listCqRows(reader, importId),
  };
}

/** Reads the catalog only. */
export function getImportedPlate(reader: RecordReader, plateId: string): ImportedPlate | null {
  const activeImport = getActiveImport(reader, plateId);
  return activeImport && createImportedPlate(reader, activeImport);
}

function createImportedPlate(
  reader: RecordReader,
  { id, plateId, experimentId }: ResultImport,
): ImportedPlate {
  return {
    plateId,
    plateName: getPlateName(reader, plateId),
    experimentName: reader.getRecord('experiment', experimentId)?.name ?? '',
    activeImportId: id,
  };
}

/** Returns the plates that have an import, of every experiment if `experimentId` is `null`. */
export function listImportedPlates(
  reader: RecordReader,
  experimentId: string | null,
): ImportedPlate[] {
  const experimentIds = new Set(
    listVisibleItems(reader, 'resultImport').map((resultImport) => resultImport.experimentId),
  );
  const plates = [...experimentIds]
    .filter((id) => experimentId === null || id === experimentId)
    .flatMap((id) => listActiveImports(reader, id))
    .map((activeImport) => createImportedPlate(reader, activeImport));
  return sortByName(plates, (plate) => `${plate.experimentName} ${plate.plateName}`);
}

export function getImportDetails(reader: RecordReader, importId: string): ImportDetails | null {
  const values = getImportValues(reader, importId);
  const activeImport = values && getActiveImport(reader, values.resultImport.plateId);
  if (!values || !activeImport) return null;
  const { plateName, experimentName } = createImportedPlate(reader, activeImport);
  return {
    ...values,
    plateName,
    experimentName,
    replacement: activeImport.id === importId ? null : activeImport,
    samplesById: getPlateSamples(reader, activeImport.experimentId),
    thresholds: getCheckThresholds(reader, activeImport.experimentId),
  };
}
