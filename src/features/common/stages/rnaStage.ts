import TestTube from 'lucide-react-native/icons/test-tube';
import { listBatches, listImports } from '../../../data/queries/catalog';
import { listSamples } from '../../../data/queries/samples';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import { calculateYieldNg } from '../../../domain/rna/measurements';
import { summariseSamples } from '../../../domain/rna/quality';
import type { Destination } from '../routes';
import type { Stage } from './stage';

function getDestination(reader: RecordReader, experimentId: string): Destination {
  const [batch, ...otherBatches] = listBatches(reader, experimentId);
  if (!batch) return { name: 'NewBatch', params: { experimentId } };
  if (otherBatches.length > 0) return { name: 'ExperimentBatches', params: { experimentId } };
  return { name: 'BatchDetail', params: { batchId: batch.id } };
}

export function getRnaStage(reader: RecordReader, experimentId: string): Stage {
  const samples = listSamples(reader, experimentId);
  const destination = getDestination(reader, experimentId);
  const hasResults = listImports(reader, experimentId).length > 0;
  if (samples.length === 0) {
    return {
      label: 'RNA',
      state: hasResults ? 'skipped' : 'inProgress',
      headline: 'No samples yet',
      detail: 'Concentration, yield and quality',
      destination,
      nextSteps: hasResults ? [] : [{ title: 'Add RNA samples', icon: TestTube, destination }],
    };
  }

  const { checkCount } = summariseSamples(samples);
  const yieldsNg = samples.flatMap((sample) => calculateYieldNg(sample) ?? []);
  const stage: Stage = {
    label: 'RNA',
    state: yieldsNg.length > 0 ? 'done' : 'skipped',
    headline: formatCount(samples.length, 'sample'),
    detail:
      yieldsNg.length < samples.length
        ? `${samples.length - yieldsNg.length} not measured`
        : 'All good quality',
    warning: checkCount > 0 ? `${checkCount} to check` : null,
    picture: yieldsNg.length > 0 ? { kind: 'yields', yieldsNg } : null,
    destination,
    nextSteps: [],
  };
  const unmeasuredSample = samples.find((sample) => calculateYieldNg(sample) === null);
  if (!unmeasuredSample || hasResults) return stage;
  return {
    ...stage,
    state: 'inProgress',
    nextSteps: [
      {
        title: 'Enter RNA measurements',
        icon: TestTube,
        destination: { name: 'BatchDetail', params: { batchId: unmeasuredSample.batchId } },
      },
    ],
  };
}
