import { View } from 'react-native';
import { createAlignedDrawings, layoutPanel } from '../../domain/charts/layoutPanel';
import type { Panel } from '../../domain/charts/panel';
import { VALUE_TITLE_WIDTH_EM } from '../../domain/charts/valueAxis';
import { getElement } from '../../domain/collections';
import { findLargestChange } from '../../domain/results/resultDesign';
import { formatPrimaryPValue } from '../../domain/results/resultText';
import { PanelDrawing } from '../../ui/charts/PanelChart';
import { RichSpans } from '../../ui/charts/RichSpans';
import { useChartStyle } from '../../ui/charts/useChartStyle';
import { CardListItem } from '../../ui/content/CardListItem';
import { Text } from '../../ui/content/Text';
import { Touchable } from '../../ui/controls/Touchable';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { FoldChangeValue } from './cards/FoldChangeValue';
import { useContentWidth } from './ElementList';
import { useGeneNavigation, useOpenResult } from './resultContext';

type FacetRowProps = {
  panels: Panel[];
  panelsPerRow: number;
  isFirst: boolean;
  isLast: boolean;
  /** Taller charts without a card, in which adjacent charts of one quantity share an axis title. */
  isWideLayout: boolean;
};

type FacetHeadingProps = { panel: Panel; indent: number; hasFoldChange: boolean };

export const FACET_PADDING = { card: 14, wide: SPACING.xs };
const PLOT_HEIGHTS = { phone: { card: 144, wide: 176 }, tablet: { card: 176, wide: 230 } };

function FacetHeading({ panel, indent, hasFoldChange }: FacetHeadingProps) {
  const { result } = useOpenResult();
  const { gene } = panel;
  return (
    <View style={{ paddingLeft: indent }}>
      <Row justify="space-between">
        <Text variant="sectionTitle" numberOfLines={1} style={{ flex: 1 }}>
          <RichSpans text={panel.title} />
        </Text>
        {hasFoldChange && gene?.conditions.length === 2 && (
          <FoldChangeValue summary={findLargestChange(result, gene)} />
        )}
      </Row>
      {gene && (
        <Text variant="footnote" color="textSecondary">
          <RichSpans text={formatPrimaryPValue(gene)} />
        </Text>
      )}
    </View>
  );
}

/** Charts side by side, with their plot areas aligned. Consecutive rows form one grid. */
export function FacetRow({ panels, panelsPerRow, isFirst, isLast, isWideLayout }: FacetRowProps) {
  const styles = useStyles();
  const chartStyle = useChartStyle();
  const openGene = useGeneNavigation();
  const plotHeights = usePane().isTablet ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  const variant = isWideLayout ? 'wide' : 'card';
  const titleWidth = isWideLayout ? VALUE_TITLE_WIDTH_EM * chartStyle.fontSize : 0;
  const chartWidth = (useContentWidth() - titleWidth) / panelsPerRow - 2 * FACET_PADDING[variant];
  const frames = panels.map(({ valueKind }, index) => ({
    width: index === 0 ? chartWidth + titleWidth : chartWidth,
    plotHeight: plotHeights[variant],
    hasValueTitle: isWideLayout && valueKind !== panels[index - 1]?.valueKind,
  }));
  const layouts = panels.map((panel, index) =>
    layoutPanel(panel, getElement(frames, index), chartStyle),
  );
  const drawings = createAlignedDrawings(layouts, chartStyle);

  function renderFacet(panel: Panel, index: number) {
    const { gene } = panel;
    const { width } = getElement(frames, index);
    const content = (
      <View style={[styles.facet, { width, marginHorizontal: FACET_PADDING[variant] }]}>
        <FacetHeading
          panel={panel}
          hasFoldChange={!isWideLayout}
          indent={isWideLayout ? getElement(layouts, index).plotLeft : 0}
        />
        <PanelDrawing panel={panel} drawing={getElement(drawings, index)} width={width} />
      </View>
    );
    return (
      <View key={index}>
        {gene ? <Touchable onPress={() => openGene(gene)}>{content}</Touchable> : content}
        {!isWideLayout && index < panelsPerRow - 1 && <View style={styles.divider} />}
      </View>
    );
  }

  const row = (
    <Row gap={0} align="stretch">
      {panels.map(renderFacet)}
    </Row>
  );
  if (isWideLayout) return <View style={isLast && styles.lastRow}>{row}</View>;
  return (
    <View style={isLast && styles.lastRow}>
      <CardListItem isFirst={isFirst} isLast={isLast} separatorInset={0}>
        {row}
      </CardListItem>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  facet: { gap: SPACING.sm, paddingVertical: SPACING.md },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 1,
    backgroundColor: colors.separator,
  },
  lastRow: { paddingBottom: SPACING.md },
}));
