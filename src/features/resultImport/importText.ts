import { formatCq } from '../../domain/formatNumber';
import { formatNameList } from '../../domain/names';
import { isMeasurementRole, ROLE_NAMES } from '../../domain/plates/wellRoles';
import type { NamedWell } from '../../domain/resultImport/matchRows';
import type { ImportPlan } from '../../domain/resultImport/planImport';
import { getChannelName } from '../../domain/resultImport/prepareRows';
import type { ResultRow } from '../../domain/resultImport/resultRow';

/** A multiplex plate has more values than wells, so its counts are of values. */
export function getCountNoun(wells: readonly { position: string }[]): 'well' | 'value' {
  return new Set(wells.map((well) => well.position)).size < wells.length ? 'value' : 'well';
}

export function listPlannedWells({ assignments, missingWells }: ImportPlan): NamedWell[] {
  return [...assignments.map(({ well }) => well), ...missingWells];
}

/** Formats as `G10, G11 and G12`, or as `G10, G11 and 7 more` beyond `maxCount` names. */
export function formatTruncatedList(names: readonly string[], maxCount = 4): string {
  if (names.length <= maxCount) return formatNameList(names);
  return formatNameList([...names.slice(0, maxCount - 1), `${names.length - maxCount + 1} more`]);
}

export function formatWellNames({ sampleName, geneName, role }: NamedWell): string {
  const names = [sampleName, !isMeasurementRole(role) && ROLE_NAMES[role], geneName];
  return names.filter(Boolean).join(' · ') || 'No names';
}

export function formatRowNames(row: ResultRow): string {
  return [row.sampleName, getChannelName(row)].filter(Boolean).join(' · ') || 'No names';
}

export function formatRowCq({ cq }: ResultRow): string {
  return cq === null ? 'Not detected' : formatCq(cq);
}
