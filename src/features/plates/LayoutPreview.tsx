import { listGeneRowSpans } from '../../domain/plates/geneRowSpans';
import { createLayoutAppearances } from '../../domain/plates/layoutAppearances';
import type { Layout } from '../../domain/plates/well';
import { formatWellContent, formatWellUsage } from '../../domain/plates/wellText';
import { groupBy, indexById } from '../../domain/collections';
import type { LayoutSample } from '../../domain/plates/layoutSamples';
import { PlateGrid } from '../../ui/plate/PlateGrid';
import { RoleLegend } from '../../ui/plate/RoleLegend';
import { useTheme } from '../../ui/theme/theme';

type LayoutPreviewProps = {
  layout: Layout;
  samples: readonly LayoutSample[];
  width: number;
  maxHeight: number;
  hasToolbar: boolean;
};

/** A read-only view of a layout that has not been saved. */
export function LayoutPreview({ layout, samples, ...gridProps }: LayoutPreviewProps) {
  const { scheme } = useTheme();
  const { format, wells } = layout;
  const samplesById = indexById(samples);
  const wellsByPosition = groupBy(wells, (well) => well.position);
  return (
    <PlateGrid
      {...gridProps}
      format={format}
      appearances={createLayoutAppearances(wells, { scheme })}
      geneRowSpans={listGeneRowSpans(wells, format)}
      accessibilityLabel={`Preview, ${formatWellUsage(layout)}`}
      describeWell={(position) =>
        formatWellContent(wellsByPosition.get(position) ?? [], samplesById)
      }
      toolbarContent={<RoleLegend wells={wells} />}
    />
  );
}
