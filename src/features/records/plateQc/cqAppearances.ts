import { formatFixed } from '../../../domain/formatNumber';
import type { WellAppearance } from '../../../domain/plates/wellPaths';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { getCqColors } from '../../../ui/heatmap/cqColors';
import type { Colors } from '../../../ui/theme/tokens';

/** Returns the appearance of each state that has no color on the Cq scale. */
export function getStatusAppearances(colors: Colors) {
  return {
    notDetected: { shape: 'cell', fill: colors.controlFill, labelColor: colors.textSecondary },
    absent: { shape: 'slashedCircle', fill: colors.surface, stroke: colors.controlBorder },
    excluded: {
      shape: 'cell',
      fill: colors.surface,
      stroke: colors.controlBorder,
      isDashed: true,
      labelColor: colors.textSecondary,
    },
  } satisfies Record<string, WellAppearance>;
}

export function createCqAppearance(
  { rowIndex, cq, exclusionReason }: WellMeasurement,
  colors: Colors,
): WellAppearance {
  if (rowIndex === null) return getStatusAppearances(colors).absent;
  const label = formatFixed(cq, 1);
  if (exclusionReason !== null) {
    return { ...getStatusAppearances(colors).excluded, label, isStruckThrough: cq !== null };
  }
  if (cq === null) return { ...getStatusAppearances(colors).notDetected, label };
  return { shape: 'cell', ...getCqColors(cq), label };
}
