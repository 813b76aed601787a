import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { GeneRowSpan } from '../../domain/plates/geneRowSpans';
import { formatPosition, getWellCoordinates } from '../../domain/plates/positions';
import {
  findFilledRange,
  findWellRange,
  type FramePoint,
  isWellVisible,
  listRangePositions,
  projectWell,
  type WellRange,
  zoomViewport,
} from '../../domain/plates/viewport';
import { SIZE, SPACING } from '../theme/tokens';
import { AxisLabels } from './AxisLabels';
import { GeneLabels } from './GeneLabels';
import { PlateCanvas } from './PlateCanvas';
import { fitPlateFrame } from './plateFrame';
import { PlateToolbar } from './PlateToolbar';
import { SelectionHandles } from './SelectionHandles';
import { type DragAction, usePlateGestures } from './usePlateGestures';
import { type PlateViewport, usePlateViewport } from './usePlateViewport';
import type { WellLayersProps } from './WellLayers';
import type { WellListProps } from './WellListSheet';

type PlateGridProps = WellLayersProps &
  WellListProps & {
    /** Summarizes the plate for screen readers. */
    accessibilityLabel: string;
    /** The available width. The grid applies its own side margins. */
    width: number;
    /** Limits the wells and column labels, without `legend` and the toolbar. */
    maxHeight?: number;
    geneRowSpans?: readonly GeneRowSpan[];
    /** Shown directly below the wells. */
    legend?: ReactNode;
    /** Shown before the well list and zoom buttons. */
    toolbarContent?: ReactNode;
    hasToolbar?: boolean;
    /** Puts the toolbar at the right of the wells, for a plate that is limited by `maxHeight`. */
    isToolbarVertical?: boolean;
    /** Wells whose row and column labels are bold. Defaults to `selectedPositions`. */
    boldPositions?: ReadonlySet<string>;
    /** Keeps the zoom in a parent that remounts the grid, such as on rotation. */
    plateViewport?: PlateViewport;
    /** Gives a rectangular selection two corner handles, and receives its resized positions. */
    onResizeSelection?: (positions: string[]) => void;
    /** Makes one finger pan a zoomed plate although `onSelectWells` is set. */
    isPanMode?: boolean;
  };

const SIDE_MARGIN = SPACING.xs;
const VERTICAL_TOOLBAR_WIDTH = SIZE.minTouchTarget + 2 * SPACING.md;
const NO_SPANS: GeneRowSpan[] = [];
const FRAME_ORIGIN = { x: 0, y: 0 };

function getDragAction({ onSelectWells, isPanMode }: PlateGridProps, zoom: number): DragAction {
  if (onSelectWells && !isPanMode) return 'select';
  return zoom > 1 ? 'pan' : 'scroll';
}

function ZoomablePlate(props: PlateGridProps) {
  const { format, appearances, selectedPositions, onPressWell, onSelectWells } = props;
  const { width, maxHeight = Infinity, geneRowSpans = NO_SPANS, hasToolbar = true } = props;
  const { isToolbarVertical = false, boldPositions = selectedPositions, onResizeSelection } = props;
  const plateWidth = width - 2 * SIDE_MARGIN - (isToolbarVertical ? VERTICAL_TOOLBAR_WIDTH : 0);
  const { frame, geneColumn } = useMemo(
    () => fitPlateFrame(format, plateWidth, maxHeight, geneRowSpans),
    [format, plateWidth, maxHeight, geneRowSpans],
  );
  const ownViewport = usePlateViewport();
  const { plateViewport = ownViewport } = props;
  const { viewport, liveViewport, setViewport } = plateViewport;
  const dragAction = getDragAction(props, viewport.zoom);
  const resizableRange =
    dragAction === 'select' && onResizeSelection && selectedPositions
      ? findFilledRange(selectedPositions)
      : null;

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
    resizableRange,
    onTap: handleTap,
    onSelectRange: selectRange,
    onResizeRange: (range) => onResizeSelection?.(listRangePositions(range)),
  });
  const viewportProps = { frame, viewport, liveViewport };
  const axisProps = { frame, liveViewport, boldPositions };
  const toolbar = hasToolbar && (
    <PlateToolbar
      isVertical={isToolbarVertical}
      zoom={viewport.zoom}
      onZoom={changeZoom}
      wellList={props}
    >
      {props.toolbarContent}
    </PlateToolbar>
  );
  return (
    <View style={[styles.grid, { width }]}>
      <View style={styles.body}>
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
              <GeneLabels {...viewportProps} column={geneColumn} spans={geneRowSpans} />
              {resizableRange && (
                <SelectionHandles
                  frame={frame}
                  liveViewport={liveViewport}
                  range={resizableRange}
                />
              )}
            </View>
          </View>
        </GestureDetector>
        {isToolbarVertical && toolbar}
      </View>
      {Boolean(props.legend) && <View style={styles.legend}>{props.legend}</View>}
      {!isToolbarVertical && toolbar}
    </View>
  );
}

/** A zoomable plate with row and column labels. Changing `format` resets the viewport. */
export function PlateGrid(props: PlateGridProps) {
  return <ZoomablePlate key={props.format} {...props} />;
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', gap: SPACING.md, paddingHorizontal: SIDE_MARGIN },
  body: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  plate: { pointerEvents: 'box-only' },
  rows: { flexDirection: 'row' },
  legend: { paddingHorizontal: SPACING.md },
});
