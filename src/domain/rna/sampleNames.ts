import { formatFieldText } from '../formatNumber';
import { createNumberedName, getNameKey } from '../names';
import { SOURCE_COLUMN } from './designColumns';

type ReplicateDesign = {
  groupNames: readonly string[];
  timesHours: readonly number[];
  replicateCount: number;
  /** Gives replicate n of every condition the biological source `Donor n`. */
  hasMatchedSources: boolean;
};

export type ReplicateSample = {
  name: string;
  groupName: string;
  timeHours: number | null;
  biologicalSourceId?: string;
};

const DEFAULT_NAME_PREFIX = 'Sample';

/** Continues the numbering of `previousName`: `S09` gives `S10`. Skips `existingNames`. */
export function createNextSampleName(
  previousName: string,
  existingNames: readonly string[],
): string {
  const [, prefix, digits] = /^(.*?)(\d{1,9})$/.exec(previousName) ?? [];
  if (digits === undefined) return createNumberedName(DEFAULT_NAME_PREFIX, existingNames);
  const existingKeys = new Set(existingNames.map(getNameKey));
  for (let number = Number(digits) + 1; ; number += 1) {
    const name = `${prefix}${String(number).padStart(digits.length, '0')}`;
    if (!existingKeys.has(getNameKey(name))) return name;
  }
}

function listUnusedNumbers(prefix: string, count: number, usedKeys: ReadonlySet<string>): number[] {
  const numbers: number[] = [];
  for (let number = 1; numbers.length < count; number += 1) {
    if (!usedKeys.has(getNameKey(`${prefix} ${number}`))) numbers.push(number);
  }
  return numbers;
}

/**
 * Returns `replicateCount` samples per group and time point, named like `LPS 4h 1`. An empty
 * `groupNames` or `timesHours` leaves that field unset.
 */
export function createReplicateSamples(
  { groupNames, timesHours, replicateCount, hasMatchedSources }: ReplicateDesign,
  usedKeys: ReadonlySet<string>,
): ReplicateSample[] {
  const groups = groupNames.length > 0 ? groupNames : [''];
  const times = timesHours.length > 0 ? timesHours : [null];
  return groups.flatMap((groupName) =>
    times.flatMap((timeHours) => {
      const timeText = timeHours === null ? '' : `${formatFieldText(timeHours)}h`;
      const prefix = `${groupName} ${timeText}`.trim() || DEFAULT_NAME_PREFIX;
      return listUnusedNumbers(prefix, replicateCount, usedKeys).map((number) => ({
        name: `${prefix} ${number}`,
        groupName,
        timeHours,
        ...(hasMatchedSources && { biologicalSourceId: `${SOURCE_COLUMN.name} ${number}` }),
      }));
    }),
  );
}
