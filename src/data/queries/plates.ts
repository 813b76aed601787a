import { createNumberedName, sortByName } from '../../domain/names';
import { collectGenes, type LayoutGene } from '../../domain/plates/layoutGenes';
import type { PlateSamplesById } from '../../domain/plates/wellText';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem, listPlates, listVisibleItems } from './catalog';
import { getExperiment } from './experiments';
import { getActiveImport, listCqRows } from './importMeasurements';
import { getPlateLayout } from './plateLayout';
import { getPlateRecipe, getPlating } from './plateMixes';
import { getPlateSamples } from './plateSamples';

export type PlateStatus = 'notPlated' | 'plated' | 'imported';
export type LayoutChoices = ReturnType<typeof getLayoutChoices>;
export type PlateDetail = NonNullable<ReturnType<typeof getPlateDetail>>;
export type LayoutDestination = NonNullable<ReturnType<typeof getLayoutDestination>>;

export function getNextPlateName(reader: RecordReader, experimentId: string): string {
  return createNumberedName(
    'Plate',
    listPlates(reader, experimentId).map((plate) => plate.name),
  );
}

function getPlateStatus(reader: RecordReader, id: string, experimentId: string): PlateStatus {
  if (getActiveImport(reader, id)) return 'imported';
  return getPlating(reader, { id, experimentId }) ? 'plated' : 'notPlated';
}

export function getPlateSummary(reader: RecordReader, plateId: string, experimentId: string) {
  return {
    layout: getPlateLayout(reader, plateId),
    status: getPlateStatus(reader, plateId, experimentId),
  };
}

function listKnownGenes(reader: RecordReader, experimentId: string | null): LayoutGene[] {
  const plateIds = listPlates(reader, experimentId ?? '').map((plate) => plate.id);
  reader.requireScopes(plateIds);
  const templates = sortByName(listVisibleItems(reader, 'primerTemplate'), ({ name }) => name);
  const wellsByPlate = plateIds.map((plateId) => getPlateLayout(reader, plateId).wells);
  return collectGenes(wellsByPlate, templates);
}

/** Returns the samples and genes that a layout can use. `samples` omits trashed samples. */
function getLayoutChoices(reader: RecordReader, experimentId: string | null) {
  const samplesById: PlateSamplesById =
    experimentId === null ? new Map() : getPlateSamples(reader, experimentId);
  return {
    samplesById,
    samples: [...samplesById.values()].filter((sample) => !sample.isTrashed),
    knownGenes: listKnownGenes(reader, experimentId),
  };
}

export function getPlateDetail(reader: RecordReader, plateId: string) {
  const plate = getVisibleItem(reader, 'plate', plateId);
  const experiment = plate && getExperiment(reader, plate.experimentId);
  if (!plate || !experiment) return null;
  const activeImport = getActiveImport(reader, plateId);
  return {
    plate,
    experiment,
    choices: getLayoutChoices(reader, experiment.id),
    layout: getPlateLayout(reader, plateId),
    recipe: getPlateRecipe(reader, plateId),
    status: getPlateStatus(reader, plateId, experiment.id),
    activeImport,
    cqRows: activeImport ? listCqRows(reader, activeImport.id) : [],
  };
}

/** Describes where a new layout goes: onto the plate `plateId`, or else onto new plates. */
export function getLayoutDestination(
  reader: RecordReader,
  experimentId: string | null,
  plateId: string | null,
) {
  const plateDetail = plateId === null ? null : getPlateDetail(reader, plateId);
  if (plateId !== null && !plateDetail) return null;
  const experiment = plateDetail?.experiment ?? getExperiment(reader, experimentId ?? '');
  const otherPlates = listPlates(reader, experiment?.id ?? '').filter(({ id }) => id !== plateId);
  reader.requireScopes(otherPlates.map(({ id }) => id));
  const otherLayouts = otherPlates.map(({ id }) => getPlateLayout(reader, id));
  return {
    experiment,
    plateDetail,
    choices: plateDetail?.choices ?? getLayoutChoices(reader, experiment?.id ?? null),
    wellsByOtherPlate: otherLayouts.map((layout) => layout.wells),
    previousLayout: otherLayouts.at(-1),
  };
}
