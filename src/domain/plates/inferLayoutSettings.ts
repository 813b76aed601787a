import { groupBy } from '../collections';
import { isWellIncomplete } from './layoutChanges';
import { collectGenes } from './layoutGenes';
import { getReplicateSetKey } from './technicalReplicates';
import type { Layout, Well } from './well';
import { isMeasurementRole } from './wellRoles';

function getMaxReplicateCount(wells: readonly Well[]): number {
  const replicateSets = [...groupBy(wells, getReplicateSetKey).values()];
  return Math.max(0, ...replicateSets.map((replicates) => replicates.length));
}

/**
 * Returns the auto layout settings that `layout` shows. Replicates and controls are omitted if no
 * well has both a sample and a gene.
 */
export function inferLayoutSettings({ format, wells }: Layout) {
  const sampleWells = wells.filter(
    (well) => isMeasurementRole(well.role) && !isWellIncomplete(well),
  );
  const noRtWells = wells.filter((well) => well.role === 'noRt');
  const replicateSettings = sampleWells.length > 0 && {
    technicalReplicateCount: getMaxReplicateCount(sampleWells),
    ntcCountPerGene: getMaxReplicateCount(wells.filter((well) => well.role === 'ntc')),
    noRtSampleIds: [...new Set(noRtWells.flatMap((well) => well.sampleId ?? []))],
  };
  return { format, genes: collectGenes([wells], []), ...replicateSettings };
}
