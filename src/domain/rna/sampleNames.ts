import { formatFieldText } from '../formatNumber';
import { createNumberedName, getNameKey } from '../names';

type ReplicateDesign = {
  groupNames: readonly string[];
  timesHours: readonly number[];
  replicateCount: number;
};

export type ReplicateSample = { name: string; groupName: string; timeHours: number | null };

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

function listNumberedNames(prefix: string, count: number, usedKeys: ReadonlySet<string>): string[] {
  const names: string[] = [];
  for (let number = 1; names.length < count; number += 1) {
    const name = `${prefix} ${number}`;
    if (!usedKeys.has(getNameKey(name))) names.push(name);
  }
  return names;
}

/**
 * Returns `replicateCount` samples per group and time point, named like `LPS 4h 1`. An empty
 * `groupNames` or `timesHours` leaves that field unset.
 */
export function createReplicateSamples(
  { groupNames, timesHours, replicateCount }: ReplicateDesign,
  usedKeys: ReadonlySet<string>,
): ReplicateSample[] {
  const groups = groupNames.length > 0 ? groupNames : [''];
  const times = timesHours.length > 0 ? timesHours : [null];
  return groups.flatMap((groupName) =>
    times.flatMap((timeHours) => {
      const timeText = timeHours === null ? '' : `${formatFieldText(timeHours)}h`;
      const prefix = `${groupName} ${timeText}`.trim() || DEFAULT_NAME_PREFIX;
      const names = listNumberedNames(prefix, replicateCount, usedKeys);
      return names.map((name) => ({ name, groupName, timeHours }));
    }),
  );
}
