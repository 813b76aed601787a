import { groupBy } from '../collections';
import type { Well, WellRole } from './well';
import { ROLE_COLORS, type PlateColorScheme, type WellColors } from './wellColors';
import type { WellAppearance } from './wellPaths';
import { isMeasurementRole, ROLE_SHAPES } from './wellRoles';

type AppearanceOptions = {
  scheme: PlateColorScheme;
  /** Keyed by sample id. Without it, wells have no labels. */
  samplesById?: ReadonlyMap<string, { number: number }>;
  /** Selected or highlighted wells, which get a saturated fill. */
  activePositions?: ReadonlySet<string>;
  /** Replaces the colors of the well's role. */
  getColors?: (well: Well) => WellColors;
};

export function getRoleAppearance(role: WellRole, scheme: PlateColorScheme): WellAppearance {
  const { fill, stroke } = ROLE_COLORS[scheme][role];
  return { shape: ROLE_SHAPES[role], fill, stroke };
}

/** Numbers each gene's standards by descending quantity: S1, S2, … */
function createStandardLabels(wells: readonly Well[]): Map<Well, string> {
  const standards = wells.filter((well) => well.role === 'standard' && well.quantity !== null);
  const labels = new Map<Well, string>();
  for (const geneWells of groupBy(standards, (well) => well.geneName).values()) {
    const quantities = [...new Set(geneWells.map((well) => well.quantity ?? 0))];
    quantities.sort((first, second) => second - first);
    for (const well of geneWells)
      labels.set(well, `S${quantities.indexOf(well.quantity ?? 0) + 1}`);
  }
  return labels;
}

/** Returns the appearance of each occupied position. A multiplex well shows its first gene. */
export function createLayoutAppearances(
  wells: readonly Well[],
  { scheme, samplesById, activePositions, getColors }: AppearanceOptions,
): Map<string, WellAppearance> {
  const roleColors = ROLE_COLORS[scheme];
  const standardLabels = createStandardLabels(wells);

  function getLabel(well: Well): string | undefined {
    if (!samplesById) return undefined;
    if (!isMeasurementRole(well.role)) return standardLabels.get(well);
    return String(samplesById.get(well.sampleId ?? '')?.number ?? '?');
  }

  function createAppearance(well: Well): WellAppearance {
    const isSkipped = well.skipNote !== null;
    const isActive = activePositions?.has(well.position);
    const colors = isSkipped ? roleColors.empty : (getColors?.(well) ?? roleColors[well.role]);
    return {
      shape: ROLE_SHAPES[well.role],
      fill: isActive ? colors.activeFill : colors.fill,
      // The slash of a no-RT well is part of its stroke and must contrast with the active fill.
      stroke: isActive && well.role === 'noRt' ? colors.activeLabel : colors.stroke,
      label: getLabel(well),
      labelColor: isActive ? colors.activeLabel : colors.label,
      isDashed: isSkipped,
      isStruckThrough: isSkipped,
    };
  }

  const appearances = new Map<string, WellAppearance>();
  for (const well of wells) {
    const firstAppearance = appearances.get(well.position);
    if (firstAppearance) firstAppearance.isMultiplex = true;
    else appearances.set(well.position, createAppearance(well));
  }
  return appearances;
}
