import { listPlates } from '../../../data/queries/catalog';
import { getCdnaDemand } from '../../../data/queries/cdnaDemand';
import { getPlateLayout } from '../../../data/queries/plateLayout';
import { getPlating } from '../../../data/queries/plateMixes';
import type { Plate } from '../../../data/records/plateRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import { countWells } from '../../../domain/plates/wellText';
import { listOpenBatches } from './listOpenBatches';
import { getStageState, type NextStep, type Stage } from './stage';

function countPlateWells(reader: RecordReader, plate: Plate): number {
  return countWells(getPlateLayout(reader, plate.id).wells);
}

function listPlateSteps(reader: RecordReader, plate: Plate): NextStep[] {
  const params = { plateId: plate.id };
  if (plate.isArchived) return [];
  if (countPlateWells(reader, plate) === 0)
    return [
      {
        title: `Lay out ${plate.name}`,
        kind: 'layout',
        destination: { name: 'PlateEditor', params },
      },
    ];
  if (getPlating(reader, plate)) return [];
  return [
    {
      title: `Pipette ${plate.name}`,
      kind: 'pipetting',
      destination: { name: 'PipettingGuide', params },
    },
  ];
}

function listShortageSteps(reader: RecordReader, experimentId: string): NextStep[] {
  const shortageCount = getCdnaDemand(reader, experimentId).balances.filter(
    ({ status }) => status === 'short',
  ).length;
  if (shortageCount === 0) return [];
  return [
    {
      title: 'Check the cDNA stock',
      detail: `${formatCount(shortageCount, 'sample')} short of cDNA`,
      kind: 'shortage',
      isWarning: true,
      destination: { name: 'CdnaDemand', params: { experimentId } },
    },
  ];
}

function createLayoutStep(experimentId: string): NextStep {
  return {
    title: 'Lay out a plate',
    kind: 'layout',
    destination: { name: 'NewPlate', params: { experimentId } },
  };
}

function listNextSteps(
  reader: RecordReader,
  experimentId: string,
  plates: readonly Plate[],
): NextStep[] {
  const plateSteps = plates.flatMap((plate) => listPlateSteps(reader, plate));
  if (plateSteps.length > 0) return [...listShortageSteps(reader, experimentId), ...plateSteps];
  const hasUnusedCdna = listOpenBatches(reader, experimentId).some((batch) => batch.isTranscribed);
  return hasUnusedCdna ? [createLayoutStep(experimentId)] : [];
}

function formatPlatedCount(platedCount: number, plateCount: number): string {
  if (platedCount === 0) return 'not plated';
  if (platedCount < plateCount) return `${platedCount} plated`;
  return plateCount === 1 ? 'plated' : 'all plated';
}

export function getPlatesStage(reader: RecordReader, experimentId: string): Stage {
  const plates = listPlates(reader, experimentId);
  const [firstPlate] = plates;
  if (!firstPlate) {
    const step = createLayoutStep(experimentId);
    const hasSamples = listOpenBatches(reader, experimentId).some(
      ({ samples }) => samples.length > 0,
    );
    return {
      label: 'Plates',
      state: 'notStarted',
      headline: 'No plates yet',
      detail: 'Layout, mixes and pipetting',
      destination: step.destination,
      nextSteps: hasSamples ? [step] : [],
    };
  }

  const platedCount = plates.filter((plate) => getPlating(reader, plate)).length;
  const wellCount = plates.reduce((count, plate) => count + countPlateWells(reader, plate), 0);
  const nextSteps = listNextSteps(reader, experimentId, plates);
  const layout = reader.getScopedRecord('plateLayout', firstPlate.id);
  return {
    label: 'Plates',
    state: getStageState(nextSteps, platedCount > 0),
    headline: formatCount(plates.length, 'plate'),
    detail: `${formatCount(wellCount, 'well')}, ${formatPlatedCount(platedCount, plates.length)}`,
    warning: nextSteps.find((step) => step.isWarning)?.detail,
    thumbnail: layout && { kind: 'layout', layout },
    destination:
      plates.length > 1
        ? { name: 'ExperimentPlates', params: { experimentId } }
        : { name: 'PlateEditor', params: { plateId: firstPlate.id } },
    nextSteps,
  };
}
