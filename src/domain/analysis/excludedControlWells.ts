import { isNegativeControl } from '../plates/wellRoles';
import { includesName } from './designVariables';
import type { RunData } from './experimentData';
import type { ExcludedControlWell } from './resultContent';

/** Returns the excluded NTC and no-RT wells of `geneNames`. `runIndex` points into `runs`. */
export function listExcludedControlWells(
  runs: readonly RunData[],
  geneNames: readonly string[],
): ExcludedControlWell[] {
  return runs.flatMap(({ wellMeasurements }, runIndex) =>
    wellMeasurements.flatMap(({ well, cq, exclusionReason }) => {
      if (exclusionReason === null) return [];
      const { position, role, geneName } = well;
      if (!isNegativeControl(role) || !includesName(geneNames, geneName)) return [];
      return { runIndex, position, role, geneName, cq, exclusionReason };
    }),
  );
}
