import { listBatches, listPlates } from '../../../data/queries/catalog';
import { canEnterRun } from '../../../data/queries/runCandidates';
import { listSamples } from '../../../data/queries/samples';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import { calculateYieldNg } from '../../../domain/rna/measurements';
import { summariseSamples } from '../../../domain/rna/quality';
import type { Destination } from '../routes';
import { listOpenBatches } from './listOpenBatches';
import { getStageState, type NextStep, type Stage } from './stage';

function getDestination(reader: RecordReader, experimentId: string): Destination {
  const [batch, ...otherBatches] = listBatches(reader, experimentId);
  if (!batch) return { name: 'NewBatch', params: { experimentId } };
  if (otherBatches.length > 0) return { name: 'ExperimentBatches', params: { experimentId } };
  return { name: 'BatchDetail', params: { batchId: batch.id } };
}

function listRnaSteps(reader: RecordReader, experimentId: string): NextStep[] {
  const isNewExperiment =
    listBatches(reader, experimentId).length === 0 && listPlates(reader, experimentId).length === 0;
  if (isNewExperiment) {
    return [
      { title: 'Add RNA samples', kind: 'rna', destination: getDestination(reader, experimentId) },
    ];
  }
  return listOpenBatches(reader, experimentId)
    .filter(
      ({ samples, isInRun }) => !isInRun && (samples.length === 0 || !samples.every(canEnterRun)),
    )
    .map(({ batch, samples }) => ({
      title: samples.length === 0 ? 'Add RNA samples' : 'Enter RNA measurements',
      detail: batch.name,
      kind: 'rna',
      destination: { name: 'BatchDetail', params: { batchId: batch.id } },
    }));
}

export function getRnaStage(reader: RecordReader, experimentId: string): Stage {
  const samples = listSamples(reader, experimentId);
  const nextSteps = listRnaSteps(reader, experimentId);
  const { checkCount, quantifiedCount } = summariseSamples(samples);
  const stage = {
    label: 'RNA',
    state: getStageState(nextSteps, quantifiedCount > 0),
    destination: getDestination(reader, experimentId),
    nextSteps,
  } as const;
  if (samples.length === 0) {
    return { ...stage, headline: 'No samples yet', detail: 'Concentration, yield and quality' };
  }

  const unmeasuredCount = samples.length - quantifiedCount;
  const yieldsNg = samples.flatMap((sample) => calculateYieldNg(sample) ?? []);
  return {
    ...stage,
    headline: formatCount(samples.length, 'sample'),
    detail: unmeasuredCount > 0 ? `${unmeasuredCount} not measured` : 'All good quality',
    warning: checkCount > 0 ? `${checkCount} to check` : null,
    thumbnail: yieldsNg.length > 0 ? { kind: 'yields', yieldsNg } : null,
  };
}
