import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { getPlateDetail, type PlateDetail } from '../../../data/queries/plates';
import { isWellIncomplete } from '../../../domain/plates/layoutChanges';
import { Button } from '../../../ui/controls/Button';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import type { AssignProps } from './AssignFields';
import { AssignPanel, WideAssignPanel } from './AssignPanel';
import { AssignSheet } from './AssignSheet';
import { EditorHeader } from './EditorHeader';
import { EditorPlate } from './EditorPlate';
import { PlateDetails } from './PlateDetails';
import { useLayoutHistory } from './useLayoutHistory';
import { usePlateLinks } from './usePlateLinks';
import { type ColorMode, useWellColoring } from './useWellColoring';
import { useWellSelection } from './useWellSelection';

/** `side` is for a phone in landscape, and `wideBottom` for a tablet in landscape. */
type PanelPlacement = 'bottom' | 'wideBottom' | 'side';

const SIDE_PANEL_WIDTH = 350;
const MIN_PLATE_HEIGHT = 206;
const MAX_FIELDS_HEIGHT_FRACTION = 0.24;
/** The height of the header, the toolbar and the panel, which the plate leaves free. */
const RESERVED_HEIGHTS: Record<PanelPlacement, number> = {
  bottom: 480,
  wideBottom: 300,
  side: 154,
};

function usePanelPlacement(): PanelPlacement {
  const { isWide, isTablet } = usePane();
  if (!isWide) return 'bottom';
  return isTablet ? 'wideBottom' : 'side';
}

function NextStepButtons({ detail }: { detail: PlateDetail }) {
  const links = usePlateLinks(detail);
  const benchStep = detail.status === 'notPlated' ? links.pipette : links.results;
  const hasLayout = !detail.layout.wells.every(isWellIncomplete);
  return (
    <Row align="stretch">
      <Button
        flex={2}
        variant="secondary"
        {...(hasLayout ? links.mixes : links.importLayout)}
        icon={undefined}
      />
      <Button flex={3} {...(hasLayout ? benchStep : links.autoLayout)} />
    </Row>
  );
}

function EditorPanel({
  detail,
  placement,
  ...props
}: AssignProps & { detail: PlateDetail; placement: PanelPlacement }) {
  const { height } = useWindowDimensions();
  if (props.selection.positions.size === 0) return <NextStepButtons detail={detail} />;
  if (placement === 'wideBottom') return <WideAssignPanel {...props} />;
  const maxFieldsHeight = placement === 'bottom' ? height * MAX_FIELDS_HEIGHT_FRACTION : undefined;
  return <AssignPanel {...props} maxFieldsHeight={maxFieldsHeight} />;
}

function PlateEditor({ detail }: { detail: PlateDetail }) {
  const { layout, choices } = detail;
  const styles = useStyles();
  const { width, insets } = usePane();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const placement = usePanelPlacement();
  const history = useLayoutHistory(detail);
  const selection = useWellSelection(layout, history);
  const [colorMode, setColorMode] = useState<ColorMode>('role');
  const coloring = useWellColoring(layout.wells, choices.samplesById, colorMode);

  const hasSidePanel = placement === 'side';
  const panel = (
    <EditorPanel detail={detail} placement={placement} selection={selection} choices={choices} />
  );
  const details = (
    <PlateDetails
      detail={detail}
      coloring={coloring}
      width={hasSidePanel ? SIDE_PANEL_WIDTH : width}
      onChangeColorMode={setColorMode}
    />
  );
  return (
    <Screen
      surface="surface"
      header={<EditorHeader detail={detail} history={history} />}
      footer={!hasSidePanel && <BottomActionBar>{panel}</BottomActionBar>}
    >
      <View style={styles.body}>
        <View style={styles.fill}>
          <ScrollContent isFullWidth>
            <EditorPlate
              detail={detail}
              selection={selection}
              coloring={coloring}
              width={hasSidePanel ? width - SIDE_PANEL_WIDTH : width}
              maxHeight={Math.max(safeHeight - RESERVED_HEIGHTS[placement], MIN_PLATE_HEIGHT)}
            />
            {!hasSidePanel && details}
          </ScrollContent>
        </View>
        {hasSidePanel && (
          <View style={styles.sideColumn}>
            {selection.positions.size === 0 && <ScrollContent isFullWidth>{details}</ScrollContent>}
            <View style={styles.sidePanel}>{panel}</View>
          </View>
        )}
      </View>
      <AssignSheet selection={selection} choices={choices} />
      {history.impactSheet}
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
