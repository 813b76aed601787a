import type { Well, WellRole } from './well';
import type { WellShape } from './wellPaths';

export type PlateColorScheme = 'light' | 'dark';

/** `activeFill` and `activeLabel` replace `fill` and `label` in a selected or lit well. */
export type WellColors = {
  fill: string;
  stroke: string;
  label: string;
  activeFill: string;
  activeLabel: string;
};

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

export function createWellColors(
  fill: string,
  stroke: string,
  label: string,
  activeLabel: string,
  activeFill = stroke,
): WellColors {
  return { fill, stroke, label, activeFill, activeLabel };
}

export const ROLE_COLORS: Record<PlateColorScheme, Record<WellRole, WellColors>> = {
  light: {
    target: createWellColors('#BDECDF', '#0B7D6C', '#06463C', '#FFFFFF'),
    reference: createWellColors('#B9C2F7', '#5265C9', '#17225E', '#FFFFFF'),
    ntc: createWellColors('#FBD070', '#A96A00', '#3D2500', '#2E1C00', '#F5A800'),
    noRt: createWellColors('#E8917E', '#9E3520', '#3F0F05', '#FFFFFF', '#C2452C'),
    standard: createWellColors('#6A5C94', '#463873', '#FFFFFF', '#FFFFFF'),
    empty: createWellColors('#FFFFFF', '#8A9696', '#586565', '#101A1A'),
  },
  dark: {
    target: createWellColors('#154B41', '#55D2B7', '#C9F5EA', '#04211B'),
    reference: createWellColors('#4858B5', '#9AA8F5', '#FFFFFF', '#101A4A'),
    ntc: createWellColors('#E0A62F', '#F7CB6E', '#2E1C00', '#2E1C00'),
    noRt: createWellColors('#9A4530', '#FFA893', '#FFFFFF', '#3F0F05'),
    standard: createWellColors('#CFC6E8', '#F1ECFF', '#2A1C60', '#2A1C60'),
    empty: createWellColors('#171E1E', '#667474', '#9FADAC', '#FFFFFF'),
  },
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
