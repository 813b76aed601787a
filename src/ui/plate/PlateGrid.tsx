import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { GeneRowSpan } from '../../domain/plates/geneRowSpans';
import { formatPosition, getWellCoordinates } from '../../domain/plates/positions';
import {
  findWellRange,
  type FramePoint,
  isWellVisible,
  listRangePositions,
  projectWell,
  type WellRange,
  zoomViewport,
} from '../../domain/plates/viewport';
import { SPACING } from '../theme/tokens';
import { AxisLabels } from './AxisLabels';
import { GeneLabels } from './GeneLabels';
import { PlateCanvas } from './PlateCanvas';
import { fitPlateFrame } from './plateFrame';
import { PlateToolbar } from './PlateToolbar';
import { type DragAction, usePlateGestures } from './usePlateGestures';
import { usePlateViewport } from './usePlateViewport';
import type { WellLayersProps } from './WellLayers';
import type { WellListProps } from './WellListSheet';

type PlateGridProps = WellLayersProps &
  WellListProps & {
    /** Summarizes the plate for screen readers. */
    accessibilityLabel: string;
    /** The available width. The grid brings its own side margins. */
    width: number;
    /** Limits the wells and column labels, without `legend` and the toolbar. */
    maxHeight?: number;
    geneRowSpans?: readonly GeneRowSpan[];
    /** Shown between the wells and the toolbar. */
    legend?: ReactNode;
    /** Shown at the left of the well list and zoom buttons. */
    toolbarContent?: ReactNode;
    hasToolbar?: boolean;
    /** Makes one finger pan a zoomed plate although `onSelectWells` is set. */
    isPanMode?: boolean;
  };

const SIDE_MARGIN = SPACING.xs;
const FRAME_ORIGIN = { x: 0, y: 0 };

function getDragAction({ onSelectWells, isPanMode }: PlateGridProps, zoom: number): DragAction {
  if (onSelectWells && !isPanMode) return 'select';
  return zoom > 1 ? 'pan' : 'scroll';
}

function ZoomablePlate(props: PlateGridProps) {
  const { format, appearances, selectedPositions, onPressWell, onSelectWells } = props;
  const { width, maxHeight = Infinity, geneRowSpans = [], hasToolbar = true } = props;
  const frame = fitPlateFrame(format, width - 2 * SIDE_MARGIN, maxHeight);
  const plateViewport = usePlateViewport();
  const { viewport, liveViewport, setViewport } = plateViewport;
  const dragAction = getDragAction(props, viewport.zoom);

  function selectRange(range: WellRange) {
    onSelectWells?.(listRangePositions(range));
  }

  function handleTap(point: FramePoint) {
    if (point.x > frame.columnCount * frame.pitchPt) return;
    const range = findWellRange(viewport, frame, point, point);
    if (onSelectWells) selectRange(range);
    else if (point.x >= 0 && point.y >= 0) onPressWell?.(formatPosition(range.start));
  }

  /** Keeps the first visible selected well stationary, or else the top left corner. */
  function changeZoom(factor: number) {
    const focalWell = [...(selectedPositions ?? [])]
      .map(getWellCoordinates)
      .find((well) => isWellVisible(viewport, frame, well));
    const focalPoint = focalWell ? projectWell(viewport, frame, focalWell) : FRAME_ORIGIN;
    setViewport(zoomViewport(viewport, frame, factor, focalPoint));
  }

  const { gesture, dragRange } = usePlateGestures(plateViewport, {
    frame,
    dragAction,
    onTap: handleTap,
    onSelectRange: selectRange,
  });
  const viewportProps = { frame, viewport, liveViewport };
  const axisProps = { frame, liveViewport, boldPositions: selectedPositions };
  return (
    <View style={[styles.grid, { width }]}>
      <GestureDetector gesture={gesture} touchAction={dragAction === 'scroll' ? 'pan-y' : 'none'}>
        <View
          accessible
          role="img"
          aria-label={props.accessibilityLabel}
          collapsable={false}
          style={styles.plate}
        >
          <AxisLabels axis="column" {...axisProps} />
          <View style={styles.rows}>
            <AxisLabels axis="row" {...axisProps} />
            <PlateCanvas
              {...viewportProps}
              format={format}
              appearances={appearances}
              selectedPositions={selectedPositions}
              dragRange={dragRange}
            />
            <GeneLabels {...viewportProps} spans={geneRowSpans} />
          </View>
        </View>
      </GestureDetector>
      {Boolean(props.legend) && <View style={styles.legend}>{props.legend}</View>}
      {hasToolbar && (
        <PlateToolbar zoom={viewport.zoom} onZoom={changeZoom} wellList={props}>
          {props.toolbarContent}
        </PlateToolbar>
      )}
    </View>
  );
}

/** A zoomable plate with row and column labels. Changing `format` resets the viewport. */
export function PlateGrid(props: PlateGridProps) {
  return <ZoomablePlate key={props.format} {...props} />;
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', gap: SPACING.md, paddingHorizontal: SIDE_MARGIN },
  plate: { alignSelf: 'center', pointerEvents: 'box-only' },
  rows: { flexDirection: 'row' },
  legend: { paddingHorizontal: SPACING.md },
});
