import { View } from 'react-native';
import { COLUMN_WIDTHS_MM, type FigurePage } from '../../../domain/charts/layoutFigure';
import { formatCount } from '../../../domain/formatNumber';
import { DrawingView } from '../../../ui/charts/DrawingView';
import { ListSection } from '../../../ui/content/ListSection';
import { StepperRow } from '../../../ui/controls/StepperRow';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { DeferredContent } from '../../../ui/layout/DeferredContent';
import { useSheetContentWidth } from '../../../ui/sheets/Sheet';
import { createStylesHook } from '../../../ui/theme/theme';
import { COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { SegmentedRow } from '../SegmentedRow';
import type { Figure } from './useFigure';

const MAX_PREVIEW_ASPECT_RATIO = 0.5;

export function FigurePreview({ page }: { page: FigurePage }) {
  const styles = useStyles();
  const maxWidth = useSheetContentWidth() - 2 * SPACING.sm;
  const scale = Math.min(
    maxWidth / page.width,
    (MAX_PREVIEW_ASPECT_RATIO * maxWidth) / page.height,
  );
  const size = { width: page.width * scale, height: page.height * scale };
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the figure with ${formatCount(page.panelCount, 'facet')}`}
      style={styles.preview}
    >
      <View style={size}>
        <DeferredContent>
          <DrawingView drawing={page} {...size} />
        </DeferredContent>
      </View>
    </View>
  );
}

export function FigureSettings({ figure }: { figure: Figure }) {
  const { options, changeOptions, pageCount } = figure;
  return (
    <ListSection>
      {pageCount > 1 && (
        <StepperRow
          title="Page"
          subtitle={`${pageCount} pages, one file each`}
          value={figure.pageNumber}
          min={1}
          max={pageCount}
          onChange={figure.setPageNumber}
        />
      )}
      <SegmentedRow
        title="Width"
        options={(['single', 'double'] as const).map((value) => ({
          value,
          label: `${COLUMN_WIDTHS_MM[value]} mm`,
        }))}
        value={options.columnWidth}
        onChange={(columnWidth) => changeOptions({ columnWidth })}
      />
      <SwitchRow
        title="Include figure legend"
        value={options.hasLegend}
        onChange={(hasLegend) => changeOptions({ hasLegend })}
      />
    </ListSection>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.light.surface,
  },
}));
