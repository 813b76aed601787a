import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { getPlateDetail, type PlateDetail } from '../../../data/queries/plates';
import { Button } from '../../../ui/controls/Button';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { DeferredContent } from '../../../ui/layout/DeferredContent';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import type { AssignProps } from './AssignFields';
import { AssignPanel, BottomAssignPanel, WideAssignPanel } from './AssignPanel';
import { AssignSheet } from './AssignSheet';
import { EditorHeader } from './EditorHeader';
import { EditorPlate } from './EditorPlate';
import { PlateDetails } from './PlateDetails';
import { useLayoutHistory } from './useLayoutHistory';
import { useNextStepLinks } from './usePlateLinks';
import { type ColorMode, useWellColoring } from './useWellColoring';
import { useWellSelection } from './useWellSelection';

/** `side` is for a phone in landscape, and `wideBottom` for a tablet in landscape. */
type PanelPlacement = 'bottom' | 'wideBottom' | 'side';

const SIDE_PANEL_WIDTH = 350;
const MIN_PLATE_HEIGHT = 206;
/** The height of the header, the legend, the toolbar and the panel, which is unavailable to the plate. */
const RESERVED_HEIGHTS: Record<PanelPlacement, number> = {
  bottom: 480,
  wideBottom: 300,
  side: 100,
};

function usePanelPlacement(): PanelPlacement {
  const { isWide, isTablet } = usePane();
  if (!isWide) return 'bottom';
  return isTablet ? 'wideBottom' : 'side';
}

function NextStepButtons({ detail }: { detail: PlateDetail }) {
  const { primaryLink, secondaryLink } = useNextStepLinks(detail);
  return (
    <Row align="stretch">
      <Button flex={2} variant="secondary" {...secondaryLink} icon={undefined} />
      <Button flex={3} {...primaryLink} />
    </Row>
  );
}

/** A tablet in landscape has the next steps in its header, and a phone in its side column. */
function renderFooter(placement: PanelPlacement, detail: PlateDetail, assignProps: AssignProps) {
  const hasSelection = assignProps.selection.positions.size > 0;
  switch (placement) {
    case 'side':
      return null;
    case 'wideBottom':
      return hasSelection && <WideAssignPanel {...assignProps} />;
    case 'bottom':
      return hasSelection ? (
        <BottomAssignPanel {...assignProps} />
      ) : (
        <BottomActionBar>
          <NextStepButtons detail={detail} />
        </BottomActionBar>
      );
  }
}

function PlateEditor({ detail }: { detail: PlateDetail }) {
  const { layout, choices } = detail;
  const styles = useStyles();
  const { width, insets, isTablet } = usePane();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const placement = usePanelPlacement();
  const history = useLayoutHistory(detail);
  const selection = useWellSelection(layout, history);
  const [colorMode, setColorMode] = useState<ColorMode>('role');
  const coloring = useWellColoring(layout.wells, choices.samplesById, colorMode);

  const hasSidePanel = placement === 'side';
  const hasSelection = selection.positions.size > 0;
  // Only a tablet in portrait can fit both the details and the assign panel.
  const hasDetails = !hasSelection || (isTablet && placement === 'bottom');
  const assignProps = { selection, choices };
  const details = hasDetails && (
    <DeferredContent>
      <PlateDetails
        detail={detail}
        coloring={coloring}
        width={hasSidePanel ? SIDE_PANEL_WIDTH : width}
        hasDemandRow={placement !== 'wideBottom'}
        onChangeColorMode={setColorMode}
      />
    </DeferredContent>
  );
  return (
    <Screen
      surface="surface"
      header={<EditorHeader detail={detail} history={history} />}
      footer={renderFooter(placement, detail, assignProps)}
    >
      <View style={styles.body}>
        <View style={styles.fill}>
          <ScrollContent isFullWidth>
            <EditorPlate
              detail={detail}
              positions={selection.positions}
              coloring={coloring}
              width={hasSidePanel ? width - SIDE_PANEL_WIDTH : width}
              maxHeight={Math.max(safeHeight - RESERVED_HEIGHTS[placement], MIN_PLATE_HEIGHT)}
              onSelectWells={selection.toggleWells}
              onResizeSelection={selection.replaceSelection}
            />
            {!hasSidePanel && details}
          </ScrollContent>
        </View>
        {hasSidePanel && (
          <View style={styles.sideColumn}>
            {hasDetails && <ScrollContent isFullWidth>{details}</ScrollContent>}
            <View style={styles.sidePanel}>
              {hasSelection ? (
                <AssignPanel {...assignProps} />
              ) : (
                <NextStepButtons detail={detail} />
              )}
            </View>
          </View>
        )}
      </View>
      <AssignSheet {...assignProps} />
      {history.confirmationSheet}
    </Screen>
  );
}

export function PlateEditorScreen({ route }: ScreenProps<'PlateEditor'>) {
  return (
    <QueryScreen
      query={useQuery(getPlateDetail, route.params.plateId)}
      title="Plate"
      surface="surface"
    >
      {(detail) => <PlateEditor key={detail.plate.id} detail={detail} />}
    </QueryScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.separator },
  sidePanel: {
    flexShrink: 0,
    maxHeight: '100%',
    paddingHorizontal: SIZE.screenMargin,
    paddingVertical: SPACING.sm,
  },
}));
