import { groupBy } from '../collections';
import { getMarkState, type MarkState } from '../markState';
import type { Well } from '../plates/well';
import { formatQuantity, type PlateSamplesById } from '../plates/wellText';
import { formatProductName, getProductKey } from '../reverseTranscription/runRow';
import {
  formatMixName,
  type QpcrMix,
  type QpcrMixComponent,
  type QpcrMixVolumes,
} from './qpcrMixes';
import {
  groupWellsByProduct,
  isSampleMissing,
  listReactionWells,
  type ReactionWell,
} from './reactionWells';

/** A volume that goes into each of `positions`, or into a mix tube if `positions` is empty. */
export type GuideTask = { key: string; volumeUl: number; positions: string[] };

export type GuideStep = GuideTask & { name: string } & (
    | { kind: 'mix'; mix: QpcrMixVolumes }
    | { kind: 'rt' | 'noRt' | 'unassigned' | 'standard' | 'ntc' }
  );

export type GuideMark = { addedVolumeUl: number | null; positions: string[] };

function listWellPositions(wells: readonly ReactionWell[]): string[] {
  return wells.map((well) => well.position);
}

/** Returns a step for each master mix that fits its wells. */
export function listMixSteps(mixes: readonly QpcrMix[]): GuideStep[] {
  return mixes.flatMap(({ key, geneNames, positions, result }) => {
    if (!result.ok) return [];
    const mix = result.value;
    return {
      kind: 'mix',
      key: `mix:${key}`,
      name: formatMixName(geneNames),
      positions,
      volumeUl: mix.volumePerWellUl,
      mix,
    };
  });
}

function listSampleSteps(wells: readonly ReactionWell[], samplesById: PlateSamplesById) {
  const getSampleNumber = (sampleId: string) =>
    samplesById.get(sampleId)?.number ?? samplesById.size + 1;
  return groupWellsByProduct(wells)
    .sort((first, second) => getSampleNumber(first.sampleId) - getSampleNumber(second.sampleId))
    .map(({ sampleId, rowType, positions }) => ({
      kind: rowType,
      key: getProductKey({ sampleId, rowType }),
      name: formatProductName({
        sampleName: samplesById.get(sampleId)?.name ?? 'Deleted sample',
        rowType,
      }),
      positions,
    }));
}

/** The most dilute standard comes first, which limits carry-over. */
function listStandardSteps(wells: readonly ReactionWell[]) {
  const standardWells = wells.filter((well) => well.role === 'standard');
  return [...groupBy(standardWells, (well) => well.quantity)]
    .sort(([first], [second]) => (first ?? 0) - (second ?? 0))
    .map(([quantity, group]) => ({
      kind: 'standard' as const,
      key: `standard:${quantity}`,
      name: quantity === null ? 'Standard' : `Standard ${formatQuantity(quantity)}`,
      positions: listWellPositions(group),
    }));
}

/** Returns a step for each sample, for each standard and for the water of the NTCs. */
export function listCdnaSteps(
  cdnaVolumeUl: number,
  wells: readonly Well[],
  samplesById: PlateSamplesById,
): GuideStep[] {
  const reactionWells = listReactionWells(wells);
  const unassignedWells = reactionWells.filter(isSampleMissing);
  const ntcWells = reactionWells.filter((well) => well.role === 'ntc');
  return [
    ...listSampleSteps(reactionWells, samplesById),
    {
      kind: 'unassigned' as const,
      key: 'unassigned',
      name: 'Unnamed samples',
      positions: listWellPositions(unassignedWells),
    },
    ...listStandardSteps(reactionWells),
    { kind: 'ntc' as const, key: 'ntc', name: 'NTC', positions: listWellPositions(ntcWells) },
  ]
    .filter((step) => step.positions.length > 0)
    .map((step) => ({ ...step, volumeUl: cdnaVolumeUl }));
}

export function getComponentTask(step: GuideStep, component: QpcrMixComponent): GuideTask {
  return { key: `${step.key}:${component.key}`, volumeUl: component.totalVolumeUl, positions: [] };
}

/** A task is `changed` if its volume or its wells differ from those that were marked. */
export function getTaskState(task: GuideTask, mark: GuideMark | null): MarkState {
  const state = getMarkState(mark?.addedVolumeUl ?? null, task.volumeUl);
  return state === 'added' && mark?.positions.join() !== task.positions.join() ? 'changed' : state;
}
