import { z } from 'zod';

const runDigestSchema = z.object({
  plateId: z.string(),
  /** Names the plate in a message after it is purged. It is not compared. */
  plateName: z.string(),
  /** Stands for the Cq values, which are immutable. */
  importId: z.string(),
  layoutHash: z.string(),
  /** `isInPlan` is false for a well that enters no number of the plan. */
  exclusions: z.array(z.object({ rowIndex: z.int(), isInPlan: z.boolean() })),
});

/** Covers everything that affects a number, in parts, so that a difference can be named. */
export const inputDigestSchema = z.object({
  settingsHash: z.string(),
  samplesHash: z.string(),
  /** Oldest first. */
  runs: z.array(runDigestSchema),
});

export type InputDigest = z.infer<typeof inputDigestSchema>;
export type RunDigest = z.infer<typeof runDigestSchema>;

export type InputChange =
  | { code: 'planChanged' | 'sampleDesignChanged' | 'runOrderChanged' }
  | { code: 'plateAdded' | 'plateRemoved' | 'importReplaced' | 'layoutChanged'; plateName: string }
  | { code: 'wellsExcluded' | 'wellsRestored'; plateName: string; wellCount: number };

function findRun(digest: InputDigest, plateId: string): RunDigest | undefined {
  return digest.runs.find((run) => run.plateId === plateId);
}

function countExtraExclusions(run: RunDigest, otherRun: RunDigest): number {
  const otherRowIndexes = new Set(otherRun.exclusions.map(({ rowIndex }) => rowIndex));
  return run.exclusions.filter(
    ({ rowIndex, isInPlan }) => isInPlan && !otherRowIndexes.has(rowIndex),
  ).length;
}

function listRunDigestChanges(saved: RunDigest | undefined, current: RunDigest): InputChange[] {
  const { plateName } = current;
  if (!saved) return [{ code: 'plateAdded', plateName }];
  if (saved.importId !== current.importId) return [{ code: 'importReplaced', plateName }];
  const excludedCount = countExtraExclusions(current, saved);
  const restoredCount = countExtraExclusions(saved, current);
  const changes: InputChange[] = [];
  if (saved.layoutHash !== current.layoutHash) changes.push({ code: 'layoutChanged', plateName });
  if (excludedCount > 0)
    changes.push({ code: 'wellsExcluded', plateName, wellCount: excludedCount });
  if (restoredCount > 0)
    changes.push({ code: 'wellsRestored', plateName, wellCount: restoredCount });
  return changes;
}

function getSharedPlateOrder(digest: InputDigest, otherDigest: InputDigest): string {
  const plateIds = digest.runs.map(({ plateId }) => plateId);
  return plateIds.filter((plateId) => findRun(otherDigest, plateId)).join();
}

/** Returns what differs between the input of a saved result and the current input. */
export function listInputChanges(saved: InputDigest, current: InputDigest): InputChange[] {
  const changes = current.runs.flatMap((run) =>
    listRunDigestChanges(findRun(saved, run.plateId), run),
  );
  if (saved.settingsHash !== current.settingsHash) {
    // Other settings select other plates, wells and samples without those having been edited.
    const dataChanges = changes.filter(
      (change) => 'wellCount' in change || change.code === 'importReplaced',
    );
    return [{ code: 'planChanged' }, ...dataChanges];
  }
  for (const { plateId, plateName } of saved.runs) {
    if (!findRun(current, plateId)) changes.push({ code: 'plateRemoved', plateName });
  }
  if (getSharedPlateOrder(saved, current) !== getSharedPlateOrder(current, saved)) {
    changes.push({ code: 'runOrderChanged' });
  }
  // Adding or removing a plate also changes `samplesHash`, which is not reported separately.
  const hasOtherPlates = changes.some(
    ({ code }) => code === 'plateAdded' || code === 'plateRemoved',
  );
  if (saved.samplesHash !== current.samplesHash && !hasOtherPlates) {
    changes.push({ code: 'sampleDesignChanged' });
  }
  return changes;
}
