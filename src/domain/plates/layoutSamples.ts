import { groupBy } from '../collections';
import { getNameKey, reserveUniqueName } from '../names';

export type LayoutSample = { id: string; name: string; groupName: string };

/** Returns the id by which wells refer to a sample until the layout is saved together with it. */
export function createDraftSampleId(name: string): string {
  return `draft:${name}`;
}

/** Creates `Control 1`, `Control 2`, … for each group. */
export function createDraftSamples(
  groupNames: readonly string[],
  replicateCount: number,
): LayoutSample[] {
  const usedKeys = new Set<string>();
  return groupNames.flatMap((groupName) =>
    Array.from({ length: replicateCount }, (_, index) => {
      const name = reserveUniqueName(`${groupName} ${index + 1}`, usedKeys);
      return { id: createDraftSampleId(name), name, groupName };
    }),
  );
}

/** Maps each sample id to its 1-based index in its group. Samples without a group form one group. */
export function getBiologicalReplicates(samples: readonly LayoutSample[]): Map<string, number> {
  const groups = [...groupBy(samples, (sample) => getNameKey(sample.groupName)).values()];
  return new Map(groups.flatMap((members) => members.map(({ id }, index) => [id, index + 1])));
}

/** Returns the first `replicateCount` samples of each group, in their original order. */
export function limitSamplesPerGroup(
  samples: readonly LayoutSample[],
  replicateCount: number,
): LayoutSample[] {
  const replicates = getBiologicalReplicates(samples);
  return samples.filter(({ id }) => (replicates.get(id) ?? 1) <= replicateCount);
}
