import { listRtRuns } from '../../../data/queries/catalog';
import { canEnterRun } from '../../../data/queries/runCandidates';
import { getRunSummary, type RunSummary } from '../../../data/queries/runSummary';
import type { RecordReader } from '../../../data/storage/recordReader';
import { sumDecimals } from '../../../domain/decimalArithmetic';
import { formatCount, formatTrimmed } from '../../../domain/formatNumber';
import type { Destination } from '../routes';
import { listOpenBatches } from './listOpenBatches';
import { getStageState, type NextStep, type Stage } from './stage';

type StepContent = Omit<NextStep, 'destination'>;

function getPipettingStep({ run, addedCellCount, cellCount }: RunSummary): StepContent {
  if (cellCount === 0) {
    return { title: 'Fix the RT mix', detail: run.name, kind: 'pipetting' };
  }
  const title = addedCellCount < cellCount ? 'Finish the RT mix' : 'Confirm the cDNA product';
  return { title, detail: `${addedCellCount} of ${cellCount} added`, kind: 'pipetting' };
}

function findRunStep(summary: RunSummary): StepContent | null {
  const detail = summary.run.name;
  if (summary.isOverdrawn) {
    return { title: 'Check the overdrawn RNA', detail, kind: 'shortage', isWarning: true };
  }
  switch (summary.status) {
    case 'draft':
      return { title: 'Set up the RT run', detail, kind: 'pipetting' };
    case 'calculated':
      return getPipettingStep(summary);
    case 'stale':
      return { title: 'Reconfirm the cDNA stock', detail, kind: 'reconfirmation', isWarning: true };
    case 'confirmed':
      return null;
  }
}

function listRunSteps(summary: RunSummary): NextStep[] {
  const step = summary.run.isArchived ? null : findRunStep(summary);
  return step
    ? [{ ...step, destination: { name: 'RtRun', params: { runId: summary.run.id } } }]
    : [];
}

/** One step per measured batch of which no sample is in a run. */
function listBatchSteps(reader: RecordReader, experimentId: string): NextStep[] {
  return listOpenBatches(reader, experimentId)
    .filter(({ samples, isInRun }) => !isInRun && samples.some(canEnterRun))
    .map(({ batch }) => ({
      title: `Start an RT run for ${batch.name}`,
      kind: 'pipetting',
      destination: { name: 'NewRtRun', params: { experimentId, batchId: batch.id } },
    }));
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
  if (listBatchSteps(reader, experimentId).length > 0) {
    return { ...stage, nextSteps: [{ title: 'Start an RT run', kind: 'pipetting', destination }] };
  }
  const hasPlatedPlate = reader.listScopedRecords('plating', experimentId).length > 0;
  return hasPlatedPlate ? { ...stage, state: 'skipped', headline: 'Not recorded' } : stage;
}

export function getRtStage(reader: RecordReader, experimentId: string): Stage {
  const summaries = listRtRuns(reader, experimentId).flatMap(
    (run) => getRunSummary(reader, run.id) ?? [],
  );
  const newestRun = summaries.at(-1)?.run;
  if (!newestRun) return getStageWithoutRuns(reader, experimentId);

  const destination: Destination =
    summaries.length > 1
      ? { name: 'ExperimentRuns', params: { experimentId } }
      : { name: 'RtRun', params: { runId: newestRun.id } };
  const nextSteps = [...summaries.flatMap(listRunSteps), ...listBatchSteps(reader, experimentId)];
  const warning = nextSteps.find((step) => step.isWarning)?.title;
  const confirmedRuns = summaries.filter(({ status }) => status === 'confirmed');
  const cdnaVolumeUl = sumDecimals(confirmedRuns.map((summary) => summary.cdnaVolumeUl ?? 0));
  return {
    label: 'RT',
    state: warning ? 'stale' : getStageState(nextSteps, confirmedRuns.length > 0),
    headline:
      confirmedRuns.length > 0
        ? `${formatTrimmed(cdnaVolumeUl)} µL cDNA`
        : formatCount(summaries.length, 'run'),
    detail:
      confirmedRuns.length > 0
        ? `${formatCount(confirmedRuns.length, 'run')} confirmed`
        : 'Not confirmed yet',
    warning,
    thumbnail: { kind: 'program', program: newestRun.protocol.program },
    destination,
    nextSteps,
  };
}
