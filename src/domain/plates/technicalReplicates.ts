import { getOrCreate } from '../memoize';
import type { Well } from './well';
import { isMeasurementRole } from './wellRoles';

/** Wells with equal keys are technical replicates. */
export function getReplicateSetKey({ role, sampleId, quantity, geneName }: Well): string {
  return JSON.stringify([isMeasurementRole(role) ? 'sample' : role, sampleId, quantity, geneName]);
}

/**
 * Returns a function that gives a well the lowest technical replicate number that is used neither
 * by `numberedWells` nor by an earlier call.
 */
export function createReplicateNumberer(numberedWells: readonly Well[]): (well: Well) => Well {
  const usedNumbersByKey = new Map<string, Set<number>>();
  const getUsedNumbers = (well: Well) =>
    getOrCreate(usedNumbersByKey, getReplicateSetKey(well), () => new Set());
  for (const well of numberedWells) getUsedNumbers(well).add(well.technicalReplicate);

  return (well) => {
    const usedNumbers = getUsedNumbers(well);
    let technicalReplicate = 1;
    while (usedNumbers.has(technicalReplicate)) technicalReplicate += 1;
    usedNumbers.add(technicalReplicate);
    return { ...well, technicalReplicate };
  };
}
