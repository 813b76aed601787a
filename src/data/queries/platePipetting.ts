import { areProductVolumesEqual } from '../../domain/pipetting/cdnaBalance';
import {
  getTaskState,
  type GuideMark,
  type GuideStep,
  type GuideTask,
  listCdnaSteps,
  listMixSteps,
} from '../../domain/pipetting/guideSteps';
import { calculateQpcrMixes, type QpcrMix } from '../../domain/pipetting/qpcrMixes';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import type { PlateSamplesById } from '../../domain/plates/wellText';
import type { MarkState } from '../../domain/volumes';
import type { Plate, PlateLayout } from '../records/plateRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem } from './catalog';
import { getPlateDemand, getPlateRecipe, getPlating } from './plateMixes';
import { getPlateSamples } from './plateSamples';

export type PlatePipetting = {
  plate: Plate;
  layout: PlateLayout;
  recipe: QpcrRecipe;
  samplesById: PlateSamplesById;
  mixes: QpcrMix[];
  steps: GuideStep[];
  /** True if the cDNA recorded at plating differs from what the layout and recipe now need. */
  hasChangedSincePlating: boolean;
};

/** Reads no marks, so marking a task does not run this query again. */
export function getPlatePipetting(reader: RecordReader, plateId: string): PlatePipetting | null {
  const plate = getVisibleItem(reader, 'plate', plateId);
  if (!plate) return null;
  reader.requireScopes([plate.experimentId, plateId]);
  const layout = reader.getScopedRecord('plateLayout', plateId) ?? {
    id: plateId,
    format: 96,
    wells: [],
  };
  const recipe = getPlateRecipe(reader, plateId);
  const samplesById = getPlateSamples(reader, plate.experimentId);
  const mixes = calculateQpcrMixes(recipe, layout.wells);
  const plating = getPlating(reader, plate);
  return {
    plate,
    layout,
    recipe,
    samplesById,
    mixes,
    steps: [
      ...listMixSteps(mixes),
      ...listCdnaSteps(recipe.cdnaVolumeUl, layout.wells, samplesById),
    ],
    hasChangedSincePlating:
      plating !== null &&
      !areProductVolumesEqual(plating.usedVolumes, getPlateDemand(reader, plateId)),
  };
}

export function getGuideMarkId(plateId: string, taskKey: string): string {
  return `${plateId}:${taskKey}`;
}

export function getGuideMark(
  reader: RecordReader,
  plateId: string,
  taskKey: string,
): GuideMark | null {
  return reader.getScopedRecord('pipettingMark', plateId, getGuideMarkId(plateId, taskKey));
}

export function listTaskStates(
  reader: RecordReader,
  plateId: string,
  tasks: readonly GuideTask[],
): MarkState[] {
  return tasks.map((task) => getTaskState(task, getGuideMark(reader, plateId, task.key)));
}
