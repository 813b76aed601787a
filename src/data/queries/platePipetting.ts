import type { MarkState } from '../../domain/markState';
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
import type { Layout } from '../../domain/plates/well';
import type { PlateSamplesById } from '../../domain/plates/wellText';
import type { Plate } from '../records/plateRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem } from './catalog';
import { getPlateLayout } from './plateLayout';
import { getPlateRecipe, hasChangedSincePlating } from './plateMixes';
import { getPlateSamples } from './plateSamples';

export type PlatePipetting = {
  plate: Plate;
  layout: Layout;
  recipe: QpcrRecipe;
  samplesById: PlateSamplesById;
  mixes: QpcrMix[];
  steps: GuideStep[];
  hasChangedSincePlating: boolean;
};

/** Reads no marks, so marking a task does not run this query again. */
export function getPlatePipetting(reader: RecordReader, plateId: string): PlatePipetting | null {
  const plate = getVisibleItem(reader, 'plate', plateId);
  if (!plate) return null;
  reader.requireScopes([plate.experimentId, plateId]);
  const layout = getPlateLayout(reader, plateId);
  const recipe = getPlateRecipe(reader, plateId);
  const samplesById = getPlateSamples(reader, plate.experimentId);
  const mixes = calculateQpcrMixes(recipe, layout.wells);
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
    hasChangedSincePlating: hasChangedSincePlating(reader, plate),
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
