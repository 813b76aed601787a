import { listDistinctNames, validateName } from '../../../domain/names';
import { parseDecimal } from '../../../domain/parseDecimal';
import { createReplicateSamples, type ReplicateSample } from '../../../domain/rna/sampleNames';
import type { Result } from '../../../domain/result';
import type { VolumeTexts } from '../measurementTexts';

export type AddSamplesValues = VolumeTexts & {
  groupsText: string;
  timesText: string;
  replicateCount: number;
  hasMatchedSources: boolean;
  tissueSource: string;
};

type DesignField = 'groupsText' | 'timesText';
type ReplicateSamplesResult = Result<ReplicateSample[], { field: DesignField; message: string }>;

const MAX_SAMPLE_COUNT = 500;
/** A comma directly before a digit is a decimal comma. */
const TIME_SEPARATOR_PATTERN = /[;\s]|,(?!\d)/;

function createFailure(field: DesignField, message: string): ReplicateSamplesResult {
  return { ok: false, error: { field, message } };
}

/** Returns `null` if an item of the list is not a number. */
function parseTimesHours(text: string): number[] | null {
  const timesHours = new Set<number>();
  for (const result of text.split(TIME_SEPARATOR_PATTERN).map(parseDecimal)) {
    if (!result.ok) return null;
    if (result.value !== null) timesHours.add(result.value);
  }
  return [...timesHours];
}

export function parseReplicateSamples(
  { groupsText, timesText, replicateCount, hasMatchedSources }: AddSamplesValues,
  usedKeys: ReadonlySet<string>,
): ReplicateSamplesResult {
  const groupNames = listDistinctNames(groupsText.split(/[,;\n]/));
  const timesHours = parseTimesHours(timesText);
  if (!timesHours) return createFailure('timesText', 'Enter hours with spaces, such as 0, 2, 24.');
  const conditionCount = Math.max(groupNames.length, 1) * Math.max(timesHours.length, 1);
  if (conditionCount * replicateCount > MAX_SAMPLE_COUNT) {
    return createFailure('groupsText', `Add at most ${MAX_SAMPLE_COUNT} samples at a time.`);
  }
  const samples = createReplicateSamples(
    { groupNames, timesHours, replicateCount, hasMatchedSources },
    usedKeys,
  );
  if (samples.some((sample) => !validateName(sample.name).ok)) {
    return createFailure('groupsText', 'A group’s name is too long to name its samples after it.');
  }
  return { ok: true, value: samples };
}
