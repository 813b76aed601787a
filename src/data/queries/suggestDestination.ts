import { getNameKey } from '../../domain/names';
import { INITIAL_IMPORT_CHOICES } from '../../domain/resultImport/importChoices';
import type { ImportDestination } from '../../domain/resultImport/importTarget';
import { getGivenGeneName } from '../../domain/resultImport/matchRows';
import {
  countConflicts,
  planImport,
  type ImportSource,
} from '../../domain/resultImport/planImport';
import type { Plate } from '../records/plateRecords';
import type { RecordReader } from '../storage/recordReader';
import {
  getImportTarget,
  listPlatesWithoutResults,
  MAX_SEARCHED_PLATE_COUNT,
} from './importTarget';

/** Returns `null` for a plate without a layout, or with none of the genes that `source` names. */
function matchPlate(reader: RecordReader, plate: Plate, source: ImportSource) {
  const destination = { experimentId: plate.experimentId, plateId: plate.id };
  const target = getImportTarget(reader, destination);
  if (!target || target.wells.length === 0) return null;
  const geneKeys = new Set(
    source.rows.flatMap((row) => getGivenGeneName(row) ?? []).map(getNameKey),
  );
  const hasSharedGene = target.wells.some((well) => geneKeys.has(getNameKey(well.geneName)));
  if (geneKeys.size > 0 && !hasSharedGene) return null;
  const plan = planImport(source, target, INITIAL_IMPORT_CHOICES);
  return {
    destination,
    isExact: plan.requiredConfirmations.length === 0,
    mismatchCount: countConflicts(plan) + plan.missingWells.length,
  };
}

/**
 * Suggests a plate without results, and otherwise a new plate. Within `experimentId`, that is the
 * plate with the fewest mismatches, because a new plate would duplicate a planned one and its
 * samples. Without `experimentId`, it is the only plate whose wells and names all agree.
 */
export function suggestDestination(
  reader: RecordReader,
  source: ImportSource,
  experimentId: string | null,
): ImportDestination {
  const plates = listPlatesWithoutResults(reader, experimentId)
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(-MAX_SEARCHED_PLATE_COUNT);
  reader.requireScopes(plates.flatMap((plate) => [plate.id, plate.experimentId]));
  const matches = plates
    .flatMap((plate) => matchPlate(reader, plate, source) ?? [])
    .filter((match) => match.isExact || experimentId !== null)
    .sort((first, second) => first.mismatchCount - second.mismatchCount);
  const [bestMatch] = matches;
  const isAmbiguous = experimentId === null && matches.length > 1;
  return bestMatch && !isAmbiguous ? bestMatch.destination : { experimentId, plateId: null };
}
