import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { describePanel } from '../../domain/charts/describePanel';
import { createAlignedDrawings, layoutPanel } from '../../domain/charts/layoutPanel';
import type { Panel } from '../../domain/charts/panel';
import type { Drawing } from '../../domain/charts/shapes';
import type { PanelFrame } from '../../domain/charts/valueAxis';
import { getElement } from '../../domain/collections';
import { DrawingView } from './DrawingView';
import { useChartStyle } from './useChartStyle';

type PanelDrawingProps = { panel: Panel; drawing: Drawing; width: number };

/** A laid-out chart with its text alternative. It scrolls if it is wider than `width`. */
export function PanelDrawing({ panel, drawing, width }: PanelDrawingProps) {
  const image = (
    <View
      accessible
      role="img"
      aria-label={describePanel(panel)}
      style={{ pointerEvents: 'box-only' }}
    >
      <DrawingView drawing={drawing} />
    </View>
  );
  if (drawing.width <= width) return image;
  return (
    <ScrollView horizontal style={{ width, flexGrow: 0 }}>
      {image}
    </ScrollView>
  );
}

export const PanelChart = memo(function PanelChart({
  panel,
  ...frame
}: PanelFrame & { panel: Panel }) {
  const style = useChartStyle();
  const drawing = getElement(createAlignedDrawings([layoutPanel(panel, frame, style)], style), 0);
  return <PanelDrawing panel={panel} drawing={drawing} width={frame.width} />;
});
