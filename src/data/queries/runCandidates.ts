import { createNumberedName } from '../../domain/names';
import type { RtProtocol } from '../../domain/reverseTranscription/rtProtocol';
import type { RnaSample } from '../records/rnaRecords';
import { DEFAULT_RT_TEMPLATE } from '../records/shippedTemplates';
import type { RecordReader } from '../storage/recordReader';
import { listRtRuns, listVisibleItems } from './catalog';
import { findDefaultExperimentId } from './experiments';
import { getConsumedRnaVolumesUl, getRemainingRnaVolumeUl } from './rnaStock';
import { listSamples } from './samples';

const DEFAULT_RNA_INPUT_NG = 1000;

export type RunCandidate = RnaSample & {
  batchName: string;
  remainingVolumeUl: number | null;
  canEnterRun: boolean;
  /** True once a confirmed run has consumed some of its RNA. */
  isTranscribed: boolean;
};

type NewRunDefaults = {
  experimentId: string | null;
  name: string;
  rnaInputNg: number;
  protocol: RtProtocol;
};

export function canEnterRun(sample: RnaSample): boolean {
  return sample.concentrationNgPerUl !== null && sample.usableVolumeUl !== null;
}

export function listRunCandidates(
  reader: RecordReader,
  experimentId: string | null,
): RunCandidate[] {
  if (experimentId === null) return [];
  const consumedVolumesUl = getConsumedRnaVolumesUl(reader, experimentId);
  return listSamples(reader, experimentId).map((sample) => ({
    ...sample,
    batchName: reader.getRecord('rnaBatch', sample.batchId)?.name ?? '',
    remainingVolumeUl: getRemainingRnaVolumeUl(reader, sample),
    canEnterRun: canEnterRun(sample),
    isTranscribed: consumedVolumesUl.has(sample.id),
  }));
}

/** Prefills a run from the experiment's previous run. */
export function getNewRunDefaults(
  reader: RecordReader,
  origin: { experimentId?: string; batchId?: string },
): NewRunDefaults {
  const experimentId =
    origin.experimentId ??
    reader.getRecord('rnaBatch', origin.batchId ?? '')?.experimentId ??
    findDefaultExperimentId(reader);
  const runs = listRtRuns(reader, experimentId ?? '');
  const previousRun = runs.at(-1);
  const templateName = (previousRun?.protocol ?? DEFAULT_RT_TEMPLATE).name;
  const templates = listVisibleItems(reader, 'rtTemplate');
  return {
    experimentId,
    name: createNumberedName(
      'RT run',
      runs.map((run) => run.name),
    ),
    rnaInputNg: previousRun?.rnaInputNg ?? DEFAULT_RNA_INPUT_NG,
    protocol:
      templates.find(({ name }) => name === templateName) ??
      previousRun?.protocol ??
      templates[0] ??
      DEFAULT_RT_TEMPLATE,
  };
}
