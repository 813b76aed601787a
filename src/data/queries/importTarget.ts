import { getNameKey } from '../../domain/names';
import { isMeasurementRole } from '../../domain/plates/wellRoles';
import type { ImportDestination, ImportTarget } from '../../domain/resultImport/importTarget';
import type { Plate } from '../records/plateRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem, listPlates, listVisibleItems } from './catalog';
import { getExperiment } from './experiments';
import { getActiveImport, listWellMeasurements } from './importMeasurements';
import { getPlateLayout } from './plateLayout';
import { getPlateSamples } from './plateSamples';

/** Bounds the number of layouts that a suggestion loads. */
export const MAX_SEARCHED_PLATE_COUNT = 10;

/** The newest plate that has a gene decides its role; a primer template decides for other genes. */
function collectGeneRoles(reader: RecordReader, experimentId: string | null): Map<string, boolean> {
  const plates = listPlates(reader, experimentId ?? '').slice(-MAX_SEARCHED_PLATE_COUNT);
  reader.requireScopes(plates.map((plate) => plate.id));
  const plateGenes = plates
    .flatMap((plate) => getPlateLayout(reader, plate.id).wells)
    .filter((well) => isMeasurementRole(well.role))
    .map((well) => ({ name: well.geneName, isReference: well.role === 'reference' }));
  const genes = [...listVisibleItems(reader, 'primerTemplate'), ...plateGenes];
  return new Map(genes.map(({ name, isReference }) => [getNameKey(name), isReference]));
}

/** Returns `null` if the destination's experiment or plate has been deleted. */
export function getImportTarget(
  reader: RecordReader,
  destination: ImportDestination,
): ImportTarget | null {
  const plate = getVisibleItem(reader, 'plate', destination.plateId ?? '');
  const experimentId = plate?.experimentId ?? destination.experimentId;
  const experiment = getExperiment(reader, experimentId ?? '');
  if ((destination.plateId && !plate) || (experimentId && !experiment)) return null;

  const layout = plate && reader.getScopedRecord('plateLayout', plate.id);
  const wells = layout?.wells ?? [];
  const activeImport = plate && getActiveImport(reader, plate.id);
  return {
    experiment,
    plate: plate && { id: plate.id, name: plate.name, format: layout?.format ?? 96 },
    wells,
    samplesById: experiment ? getPlateSamples(reader, experiment.id) : new Map(),
    isReferenceByGeneKey: wells.length === 0 ? collectGeneRoles(reader, experimentId) : new Map(),
    activeImport: activeImport && {
      runDate: activeImport.runDate,
      measurements: listWellMeasurements(reader, activeImport),
    },
  };
}

/** Returns the plates that are not archived and have no import. A null `experimentId` lists all. */
export function listPlatesWithoutResults(
  reader: RecordReader,
  experimentId: string | null,
): Plate[] {
  const importedPlateIds = new Set(
    listVisibleItems(reader, 'resultImport').map(({ plateId }) => plateId),
  );
  return listVisibleItems(reader, 'plate')
    .filter((plate) => !plate.isArchived && !importedPlateIds.has(plate.id))
    .filter((plate) => experimentId === null || plate.experimentId === experimentId);
}
