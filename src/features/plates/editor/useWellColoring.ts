import { useMemo } from 'react';
import type { Well } from '../../../domain/plates/well';
import { getCategoryColors, ROLE_COLORS } from '../../../domain/plates/wellColors';
import { listUsedSamples, type PlateSamplesById } from '../../../domain/plates/wellText';
import { useTheme } from '../../../ui/theme/theme';

export type ColorMode = 'role' | 'gene' | 'sample';
export type WellColoring = ReturnType<typeof useWellColoring>;

/** Returns the colors that replace those of the roles, keyed by gene name or by sample id. */
export function useWellColoring(
  wells: readonly Well[],
  samplesById: PlateSamplesById,
  mode: ColorMode,
) {
  const { scheme } = useTheme();
  return useMemo(() => {
    if (mode === 'role') return null;
    const keys =
      mode === 'gene'
        ? [...new Set(wells.map((well) => well.geneName))].filter(Boolean)
        : listUsedSamples(wells, samplesById).map((sample) => sample.id);
    const colorsByKey = new Map(keys.map((key, index) => [key, getCategoryColors(index, scheme)]));
    const getColors = (well: Well) =>
      colorsByKey.get(mode === 'gene' ? well.geneName : (well.sampleId ?? '')) ??
      ROLE_COLORS[scheme].empty;
    return { mode, colorsByKey, getColors };
  }, [wells, samplesById, mode, scheme]);
}
