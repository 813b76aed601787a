import History from 'lucide-react-native/icons/history';
import Pipette from 'lucide-react-native/icons/pipette';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { listBatches, listImports, listRuns } from '../../../data/queries/catalog';
import { listOverdrawnSamples } from '../../../data/queries/rnaStock';
import { listRunCandidates } from '../../../data/queries/runCandidates';
import { getRunSummary, type RunSummary } from '../../../data/queries/runSummary';
import { listSamples } from '../../../data/queries/samples';
import type { RecordReader } from '../../../data/storage/recordReader';
import { groupBy } from '../../../domain/collections';
import { formatCount, formatTrimmed } from '../../../domain/formatNumber';
import { calculateYieldNg } from '../../../domain/rna/measurements';
import { sumDecimals } from '../../../domain/volumes';
import type { Destination } from '../routes';
import type { NextStep, Stage, StageState } from './stage';

function listRunSteps({ run, status, addedCellCount, cellCount }: RunSummary): NextStep[] {
  const destination: Destination = { name: 'RtRun', params: { runId: run.id } };
  if (run.isArchived || status === 'confirmed') return [];
  if (status === 'stale')
    return [
      {
        title: 'Reconfirm the cDNA stock',
        detail: run.name,
        icon: History,
        isWarning: true,
        destination,
      },
    ];
  if (status === 'draft')
    return [{ title: 'Set up the RT run', detail: run.name, icon: Pipette, destination }];
  return [
    {
      title: 'Finish the RT mix',
      detail: `${addedCellCount} of ${cellCount} added`,
      icon: Pipette,
      destination,
    },
  ];
}

function getStageWithoutRuns(reader: RecordReader, experimentId: string): Stage {
  const destination: Destination = { name: 'NewRtRun', params: { experimentId } };
  const stage: Stage = {
    label: 'RT',
    state: 'notStarted',
    headline: 'No run yet',
    detail: 'Mix table and cDNA stock',
    destination,
    nextSteps: [],
  };
  if (listImports(reader, experimentId).length > 0)
    return { ...stage, state: 'skipped', headline: 'Not recorded' };
  if (listSamples(reader, experimentId).every((sample) => calculateYieldNg(sample) === null))
    return stage;
  return { ...stage, nextSteps: [{ title: 'Start an RT run', icon: Pipette, destination }] };
}

/** One step per measured batch of which no sample has cDNA. */
function listBatchSteps(reader: RecordReader, experimentId: string): NextStep[] {
  if (listImports(reader, experimentId).length > 0) return [];
  const candidates = listRunCandidates(reader, experimentId).filter((sample) => sample.canEnterRun);
  const samplesByBatchId = groupBy(candidates, (sample) => sample.batchId);
  return listBatches(reader, experimentId)
    .filter((batch) => !batch.isArchived)
    .filter((batch) => samplesByBatchId.get(batch.id)?.every((sample) => !sample.isTranscribed))
    .map((batch) => ({
      title: `Start an RT run for ${batch.name}`,
      icon: Pipette,
      destination: { name: 'NewRtRun', params: { experimentId, batchId: batch.id } },
    }));
}

function getState(nextSteps: readonly NextStep[]): StageState {
  if (nextSteps.some((step) => step.isWarning)) return 'stale';
  return nextSteps.length > 0 ? 'inProgress' : 'done';
}

export function getRtStage(reader: RecordReader, experimentId: string): Stage {
  const summaries = listRuns(reader, experimentId).flatMap(
    (run) => getRunSummary(reader, run.id) ?? [],
  );
  const newestRun = summaries.at(-1)?.run;
  if (!newestRun) return getStageWithoutRuns(reader, experimentId);

  const destination: Destination =
    summaries.length > 1
      ? { name: 'ExperimentRuns', params: { experimentId } }
      : { name: 'RtRun', params: { runId: newestRun.id } };
  const runSteps = summaries.flatMap(listRunSteps);
  const nextSteps = runSteps.length > 0 ? runSteps : listBatchSteps(reader, experimentId);
  const overdrawnCount = listOverdrawnSamples(reader, experimentId).length;
  if (overdrawnCount > 0) {
    nextSteps.unshift({
      title: `Check ${formatCount(overdrawnCount, 'overdrawn sample')}`,
      icon: TriangleAlert,
      isWarning: true,
      destination,
    });
  }
  const confirmedRuns = summaries.filter(({ status }) => status === 'confirmed');
  const cdnaVolumeUl = sumDecimals(confirmedRuns.map((summary) => summary.cdnaVolumeUl ?? 0));
  return {
    label: 'RT',
    state: getState(nextSteps),
    headline:
      confirmedRuns.length > 0
        ? `${formatTrimmed(cdnaVolumeUl)} µL cDNA`
        : formatCount(summaries.length, 'run'),
    detail:
      confirmedRuns.length > 0
        ? `${formatCount(confirmedRuns.length, 'run')} confirmed`
        : 'Not confirmed yet',
    warning: nextSteps.find((step) => step.isWarning)?.title,
    picture: { kind: 'program', program: newestRun.protocol.program },
    destination,
    nextSteps,
  };
}
