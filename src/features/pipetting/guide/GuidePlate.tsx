import { useMemo } from 'react';
import { groupBy } from '../../../domain/collections';
import { listGeneRowSpans } from '../../../domain/plates/geneRowSpans';
import { createLayoutAppearances } from '../../../domain/plates/layoutAppearances';
import { formatPositionRanges, formatWellContent } from '../../../domain/plates/wellText';
import { usePane } from '../../../ui/layout/pane';
import { PlateGrid } from '../../../ui/plate/PlateGrid';
import { useTheme } from '../../../ui/theme/theme';
import type { Guide } from './useGuide';

type GuidePlateProps = { guide: Guide; width: number; maxHeight: number };

/** Highlights the wells of the current step and dims the others. At the end it shows the whole layout. */
export function GuidePlate({
  guide: { layout, samplesById, step },
  width,
  maxHeight,
}: GuidePlateProps) {
  const { scheme, colors } = useTheme();
  const { wells, format } = layout;
  const { isWide } = usePane();
  const hasToolbar = format === 384;
  const positions = step?.positions;
  const geneRowSpans = useMemo(() => listGeneRowSpans(wells, format), [wells, format]);
  const wellsByPosition = useMemo(() => groupBy(wells, (well) => well.position), [wells]);
  const appearances = useMemo(() => {
    const activePositions = new Set(positions);
    const wellAppearances = createLayoutAppearances(wells, {
      scheme,
      samplesById,
      activePositions,
    });
    for (const [position, { shape }] of wellAppearances) {
      if (positions && !activePositions.has(position))
        wellAppearances.set(position, { shape, fill: colors.separator });
    }
    return wellAppearances;
  }, [wells, samplesById, positions, scheme, colors]);
  return (
    <PlateGrid
      format={format}
      width={width}
      maxHeight={maxHeight}
      appearances={appearances}
      geneRowSpans={geneRowSpans}
      boldPositions={new Set(positions)}
      accessibilityLabel={
        positions ? `Wells to fill: ${formatPositionRanges(positions)}` : 'The whole plate'
      }
      describeWell={(position) =>
        formatWellContent(wellsByPosition.get(position) ?? [], samplesById)
      }
      hasToolbar={hasToolbar}
      isToolbarVertical={hasToolbar && isWide}
    />
  );
}
