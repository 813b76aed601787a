import { groupBy, indexById } from '../collections';
import { collectNameKeys, createUniqueName, getNameKey, validateName } from '../names';
import type { RnaMeasurements } from './measurements';
import {
  getReadingName,
  hasConcentration,
  type Reading,
  READING_FIELDS,
  type ReadingSkipReason,
  type RepeatRule,
  type ResolvedReading,
  resolveReadings,
} from './readings';

type ExistingSample = RnaMeasurements & { id: string; batchId: string; name: string };
type SharedVolumes = Pick<RnaMeasurements, 'elutionVolumeUl' | 'usableVolumeUl'>;

export type ImportRules = {
  repeatRule: RepeatRule;
  /** Treats `A` and `a` in the table as repeats of one name. */
  isCaseIgnored: boolean;
  /** For a name that belongs to a sample in another batch of the experiment. */
  otherBatchRule: 'skip' | 'update' | 'create';
  canReplaceValues: boolean;
};

/** The user's decision for one row, which overrides `ImportRules`. */
export type RowChoice = { kind: 'skip' | 'create' } | { kind: 'update'; sampleId: string };

export type RowSkipReason = ReadingSkipReason | 'otherBatch' | 'otherRowChosen' | 'chosen';

export type RowAction =
  | { kind: 'skip'; reason: RowSkipReason }
  | { kind: 'create'; name: string }
  /** `replace` overwrites a measured value of `sample`; `keep` declines to. */
  | { kind: 'update' | 'replace' | 'keep'; sample: ExistingSample };

export type PlannedRow = ResolvedReading & { action: RowAction; isInOtherBatch: boolean };

type ImportInput = {
  readings: readonly Reading[];
  batchId: string;
  experimentSamples: readonly ExistingSample[];
  rules: ImportRules;
  choicesByRowNumber: ReadonlyMap<number, RowChoice>;
};

function isReplacingValue(reading: Reading, sample: ExistingSample): boolean {
  return READING_FIELDS.some(
    (field) =>
      reading[field] !== null && sample[field] !== null && reading[field] !== sample[field],
  );
}

/** Matches each sample to at most one row by name. An exact spelling has priority. */
function matchSamples(rows: readonly ResolvedReading[], samples: readonly ExistingSample[]) {
  const samplesByKey = groupBy(samples, (sample) => getNameKey(sample.name));
  const samplesByRow = new Map<ResolvedReading, ExistingSample>();
  const matchedSamples = new Set<ExistingSample>();
  for (const isExact of [true, false]) {
    for (const row of rows.filter((candidate) => !samplesByRow.has(candidate))) {
      const name = row.reading.sampleName ?? '';
      const sample = samplesByKey
        .get(getNameKey(name))
        ?.find((other) => !matchedSamples.has(other) && (!isExact || other.name === name));
      if (!sample) continue;
      samplesByRow.set(row, sample);
      matchedSamples.add(sample);
    }
  }
  return samplesByRow;
}

/**
 * Returns a function that gives a new sample an unused name. Names that differ only by case within
 * the table keep their spelling, by which a result file later tells them apart.
 */
function createNameRegistry({ readings, experimentSamples, rules }: ImportInput) {
  const usedNames = new Set(experimentSamples.map((sample) => sample.name));
  const usedKeys = collectNameKeys(experimentSamples);
  const spellingsByKey = groupBy(new Set(readings.map(getReadingName)), getNameKey);

  return function reserveName(readingName: string): string {
    const hasCaseVariant =
      !rules.isCaseIgnored && spellingsByKey.get(getNameKey(readingName))?.length !== 1;
    const canKeepSpelling =
      hasCaseVariant && !usedNames.has(readingName) && validateName(readingName).ok;
    const name = canKeepSpelling ? readingName : createUniqueName(readingName, usedKeys);
    usedNames.add(name);
    usedKeys.add(getNameKey(name));
    return name;
  };
}

/** Decides what each row does. No two rows write to one sample or create the same name. */
export function planConcentrationImport(input: ImportInput): PlannedRow[] {
  const { batchId, experimentSamples, rules, choicesByRowNumber } = input;
  const rows = resolveReadings(input.readings, rules);
  const usableRows = rows.filter((row) => row.skipReason === null);
  const samplesByRow = matchSamples(usableRows, experimentSamples);
  const samplesById = indexById(experimentSamples);
  const reserveName = createNameRegistry(input);
  const chosenSampleIds = rows
    .map((row) => choicesByRowNumber.get(row.reading.rowNumber))
    .flatMap((choice) => (choice?.kind === 'update' ? choice.sampleId : []));

  function planCreation(reading: Reading): RowAction {
    return { kind: 'create', name: reserveName(getReadingName(reading)) };
  }

  function planChosenAction(reading: Reading, choice: RowChoice): RowAction {
    if (choice.kind === 'create') return planCreation(reading);
    const sample = choice.kind === 'update' && samplesById.get(choice.sampleId);
    if (!sample) return { kind: 'skip', reason: 'chosen' };
    return { kind: isReplacingValue(reading, sample) ? 'replace' : 'update', sample };
  }

  function planDefaultAction(row: ResolvedReading, sample: ExistingSample | undefined): RowAction {
    if (row.skipReason) return { kind: 'skip', reason: row.skipReason };
    if (!sample) return planCreation(row.reading);
    const rule = sample.batchId === batchId ? 'update' : rules.otherBatchRule;
    if (rule === 'create') return planCreation(row.reading);
    if (rule === 'skip') return { kind: 'skip', reason: 'otherBatch' };
    if (chosenSampleIds.includes(sample.id)) return { kind: 'skip', reason: 'otherRowChosen' };
    if (!isReplacingValue(row.reading, sample)) return { kind: 'update', sample };
    return { kind: rules.canReplaceValues ? 'replace' : 'keep', sample };
  }

  return rows.map((row) => {
    const sample = samplesByRow.get(row);
    const choice = choicesByRowNumber.get(row.reading.rowNumber);
    return {
      ...row,
      action: choice ? planChosenAction(row.reading, choice) : planDefaultAction(row, sample),
      isInOtherBatch: sample !== undefined && sample.batchId !== batchId,
    };
  });
}

export function isImported({ action }: PlannedRow): boolean {
  return action.kind !== 'skip' && action.kind !== 'keep';
}

/** True if the row's sample will take the import's shared volumes. */
export function isMissingVolumes({ action }: PlannedRow): boolean {
  if (action.kind === 'create') return true;
  if (action.kind === 'skip' || action.kind === 'keep') return false;
  return action.sample.elutionVolumeUl === null && action.sample.usableVolumeUl === null;
}

/** Returns the values that `row` writes. A column that the table lacks erases nothing. */
export function getImportedValues(
  row: PlannedRow,
  sharedVolumes: SharedVolumes,
): Partial<RnaMeasurements> {
  const values: Partial<RnaMeasurements> = isMissingVolumes(row) ? { ...sharedVolumes } : {};
  if (!hasConcentration(row.reading)) return values;
  for (const field of READING_FIELDS) {
    if (row.reading[field] !== null) values[field] = row.reading[field];
  }
  return values;
}
