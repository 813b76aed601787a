import Grip from 'lucide-react-native/icons/grip';
import Pipette from 'lucide-react-native/icons/pipette';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { listPlates } from '../../../data/queries/catalog';
import { getCdnaDemand } from '../../../data/queries/cdnaDemand';
import { getPlating } from '../../../data/queries/plateMixes';
import { listSamples } from '../../../data/queries/samples';
import type { Plate } from '../../../data/records/plateRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import { countWells } from '../../../domain/plates/wellText';
import type { Destination } from '../routes';
import type { NextStep, Stage } from './stage';

function countPlateWells(reader: RecordReader, plate: Plate): number {
  return countWells(reader.getScopedRecord('plateLayout', plate.id)?.wells ?? []);
}

function listPlateSteps(reader: RecordReader, plate: Plate): NextStep[] {
  const params = { plateId: plate.id };
  if (plate.isArchived) return [];
  if (countPlateWells(reader, plate) === 0)
    return [
      { title: `Lay out ${plate.name}`, icon: Grip, destination: { name: 'PlateEditor', params } },
    ];
  if (getPlating(reader, plate)) return [];
  return [
    {
      title: `Pipette ${plate.name}`,
      icon: Pipette,
      destination: { name: 'PipettingGuide', params },
    },
  ];
}

function listShortageSteps(reader: RecordReader, experimentId: string): NextStep[] {
  const shortCount = getCdnaDemand(reader, experimentId).balances.filter(
    ({ status }) => status === 'short',
  ).length;
  if (shortCount === 0) return [];
  return [
    {
      title: 'Check the cDNA stock',
      detail: `${formatCount(shortCount, 'sample')} short of cDNA`,
      icon: TriangleAlert,
      isWarning: true,
      destination: { name: 'CdnaDemand', params: { experimentId } },
    },
  ];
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
    const destination: Destination = { name: 'NewPlate', params: { experimentId } };
    const hasSamples = listSamples(reader, experimentId).length > 0;
    return {
      label: 'Plates',
      state: 'notStarted',
      headline: 'No plates yet',
      detail: 'Layout, mixes and pipetting',
      destination,
      nextSteps: hasSamples ? [{ title: 'Lay out a plate', icon: Grip, destination }] : [],
    };
  }

  const platedCount = plates.filter((plate) => getPlating(reader, plate)).length;
  const wellCount = plates.reduce((count, plate) => count + countPlateWells(reader, plate), 0);
  const shortageSteps = platedCount < plates.length ? listShortageSteps(reader, experimentId) : [];
  const nextSteps = [...shortageSteps, ...plates.flatMap((plate) => listPlateSteps(reader, plate))];
  const layout = reader.getScopedRecord('plateLayout', firstPlate.id);
  return {
    label: 'Plates',
    state: nextSteps.length > 0 ? 'inProgress' : 'done',
    headline: formatCount(plates.length, 'plate'),
    detail: `${formatCount(wellCount, 'well')}, ${formatPlatedCount(platedCount, plates.length)}`,
    warning: shortageSteps[0]?.detail,
    picture: layout && { kind: 'layout', layout },
    destination:
      plates.length > 1
        ? { name: 'ExperimentPlates', params: { experimentId } }
        : { name: 'PlateEditor', params: { plateId: firstPlate.id } },
    nextSteps,
  };
}
