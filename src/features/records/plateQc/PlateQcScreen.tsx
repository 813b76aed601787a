import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalogQuery, useQuery } from '../../../data/hooks';
import { getImportDetails, type ImportDetails } from '../../../data/queries/importDetails';
import type { ResultImport } from '../../../data/records/importRecords';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { DeferredContent } from '../../../ui/layout/DeferredContent';
import { usePane } from '../../../ui/layout/pane';
import { Screen } from '../../../ui/layout/Screen';
import { usePlateViewport } from '../../../ui/plate/usePlateViewport';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { findOtherFlaggedPlate } from '../../common/plateQcLinks';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps } from '../../common/routes';
import { getAnalysisDestination } from '../../common/stages/analysisStage';
import { useWorkflowNavigation } from '../../common/useWorkflowNavigation';
import { ReplacedBanner } from '../ReplacedBanner';
import { type WellKey, WellSheet } from '../well/WellSheet';
import { CheckSummary } from './CheckSummary';
import { CqHeatmap } from './CqHeatmap';
import { PlateQcHeader } from './PlateQcHeader';
import { ReviewList } from './ReviewList';

const SIDE_LIST_WIDTH = 340;
/** The heatmap's maximum height as a fraction of the window's. */
const MAX_HEATMAP_HEIGHT_FRACTION = 0.55;

function OtherPlateButton({ resultImport }: { resultImport: ResultImport }) {
  const { openNextStep } = useWorkflowNavigation();
  const query = useQuery(findOtherFlaggedPlate, resultImport);
  if (query.status !== 'ready' || !query.value) return null;
  const { label, destination } = query.value;
  return (
    <Button
      variant="warning"
      isCompact
      label={label}
      onPress={() => openNextStep(resultImport.experimentId, destination)}
    />
  );
}

function PlateQcFooter({ details: { resultImport, checks } }: { details: ImportDetails }) {
  const { openScreen } = useWorkflowNavigation();
  const destination = useCatalogQuery(getAnalysisDestination, resultImport.experimentId);
  return (
    <BottomActionBar>
      {checks.openFlags.length === 0 && <OtherPlateButton resultImport={resultImport} />}
      <Button label="Open analysis" onPress={() => openScreen(destination)} />
    </BottomActionBar>
  );
}

function PlateNotice({
  details: { resultImport, replacement, layout },
}: {
  details: ImportDetails;
}) {
  const { openScreen } = useWorkflowNavigation();
  const styles = useStyles();
  if (!replacement && layout.wells.length > 0) return null;
  return (
    <View style={styles.notice}>
      {replacement ? (
        <ReplacedBanner
          replacement={replacement}
          onOpen={() => openScreen({ name: 'PlateQc', params: { importId: replacement.id } })}
        />
      ) : (
        <Banner
          tone="warning"
          title="This plate has no layout yet"
          message="Its values are kept. Assign samples and genes to check them."
          action={{
            label: 'Assign',
            onPress: () =>
              openScreen({ name: 'PlateEditor', params: { plateId: resultImport.plateId } }),
          }}
        />
      )}
    </View>
  );
}

type PlateQcBodyProps = { details: ImportDetails; onOpenWell: (well: WellKey) => void };

const PlateQcBody = memo(function PlateQcBody({ details, onOpenWell }: PlateQcBodyProps) {
  const styles = useStyles();
  const { width, isWide } = usePane();
  const { height } = useWindowDimensions();
  const [geneName, setGeneName] = useState<string | null>(null);
  const plateViewport = usePlateViewport();
  const heatmap = (
    <>
      <PlateNotice details={details} />
      <CqHeatmap
        details={details}
        width={isWide ? width - SIDE_LIST_WIDTH : width}
        maxHeight={height * MAX_HEATMAP_HEIGHT_FRACTION}
        plateViewport={plateViewport}
        geneName={geneName}
        onChangeGene={setGeneName}
        onOpenWell={onOpenWell}
      />
    </>
  );
  const summary = (
    <DeferredContent>
      <CheckSummary details={details} />
    </DeferredContent>
  );
  if (!isWide) {
    return (
      <ReviewList details={details} onOpenWell={onOpenWell} header={heatmap} footer={summary} />
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.fill}>
        {heatmap}
        {summary}
      </ScrollView>
      <View style={styles.sideList}>
        <ReviewList details={details} onOpenWell={onOpenWell} />
      </View>
    </View>
  );
});

function PlateQc({ details }: { details: ImportDetails }) {
  const [openWell, setOpenWell] = useState<WellKey | null>(null);
  return (
    <Screen
      surface="surface"
      header={<PlateQcHeader details={details} />}
      footer={<PlateQcFooter details={details} />}
    >
      <PlateQcBody details={details} onOpenWell={setOpenWell} />
      {openWell && (
        <WellSheet details={details} well={openWell} onClose={() => setOpenWell(null)} />
      )}
    </Screen>
  );
}

export function PlateQcScreen({ route }: ScreenProps<'PlateQc'>) {
  return (
    <QueryScreen
      query={useQuery(getImportDetails, route.params.importId)}
      title="Plate QC"
      surface="surface"
    >
      {(details) => <PlateQc details={details} />}
    </QueryScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  sideList: {
    width: SIDE_LIST_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  notice: { paddingHorizontal: SIZE.screenMargin, paddingBottom: SPACING.sm },
}));
