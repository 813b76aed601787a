import {
  areProductVolumesEqual,
  calculatePlateDemand,
  type ProductVolume,
} from '../../domain/pipetting/cdnaBalance';
import { areRecipesEqual, type QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import type { Plate, Plating } from '../records/plateRecords';
import { DEFAULT_QPCR_TEMPLATE } from '../records/shippedTemplates';
import type { RecordReader } from '../storage/recordReader';
import { listPlates } from './catalog';
import { getPlateLayout } from './plateLayout';

/** A plate without a stored recipe uses the shipped 10 µL recipe. */
export function getPlateRecipe(reader: RecordReader, plateId: string): QpcrRecipe {
  return reader.getScopedRecord('plateRecipe', plateId)?.recipe ?? DEFAULT_QPCR_TEMPLATE;
}

export function getPlating(
  reader: RecordReader,
  plate: Pick<Plate, 'id' | 'experimentId'>,
): Plating | null {
  return reader.getScopedRecord('plating', plate.experimentId, plate.id);
}

export function listUnplatedPlates(reader: RecordReader, experimentId: string): Plate[] {
  return listPlates(reader, experimentId).filter((plate) => !getPlating(reader, plate));
}

/** Returns the experiment's unplated plates whose recipe differs from `recipe`. */
export function listPlatesWithOtherRecipe(
  reader: RecordReader,
  experimentId: string,
  recipe: QpcrRecipe,
): Plate[] {
  const plates = listUnplatedPlates(reader, experimentId);
  reader.requireScopes(plates.map((plate) => plate.id));
  return plates.filter((plate) => !areRecipesEqual(getPlateRecipe(reader, plate.id), recipe));
}

/** Returns the cDNA that the plate's current layout and recipe need. */
export function getPlateDemand(reader: RecordReader, plateId: string): ProductVolume[] {
  return calculatePlateDemand(
    getPlateLayout(reader, plateId).wells,
    getPlateRecipe(reader, plateId).cdnaVolumeUl,
  );
}

/** True if the cDNA recorded at plating differs from what the layout and recipe now need. */
export function hasChangedSincePlating(reader: RecordReader, plate: Plate): boolean {
  const plating = getPlating(reader, plate);
  return (
    plating !== null &&
    !areProductVolumesEqual(plating.usedVolumes, getPlateDemand(reader, plate.id))
  );
}
