import type { Well, WellRole } from './well';
import type { WellShape } from './wellPaths';

export const ASSIGNABLE_ROLES = ['target', 'reference', 'ntc', 'noRt', 'standard'] as const;

export const ROLE_NAMES: Record<WellRole, string> = {
  target: 'Target',
  reference: 'Reference',
  ntc: 'NTC',
  noRt: 'No-RT',
  standard: 'Standard',
  empty: 'Empty',
};

export const ROLE_SHAPES: Record<WellRole, WellShape> = {
  target: 'circle',
  reference: 'roundedSquare',
  ntc: 'diamond',
  noRt: 'slashedCircle',
  standard: 'hexagon',
  empty: 'smallCircle',
};

/** True for the roles of wells that measure a sample's cDNA, as opposed to controls and standards. */
export function isMeasurementRole(role: WellRole): role is 'target' | 'reference' {
  return role === 'target' || role === 'reference';
}

export function canHoldSample(role: WellRole): boolean {
  return isMeasurementRole(role) || role === 'noRt';
}

export function listUsedRoles(wells: readonly Well[]): WellRole[] {
  const usedRoles = new Set(wells.map((well) => well.role));
  return ASSIGNABLE_ROLES.filter((role) => usedRoles.has(role));
}

export function isNegativeControl(role: WellRole): role is 'ntc' | 'noRt' {
  return role === 'ntc' || role === 'noRt';
}
