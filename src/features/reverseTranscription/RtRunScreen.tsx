import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { getRunCalculation, type RunCalculation } from '../../data/queries/runCalculation';
import { listBatchNames } from '../../domain/reverseTranscription/runRow';
import { Button } from '../../ui/controls/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { usePane } from '../../ui/layout/pane';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { QueryScreen } from '../common/QueryScreen';
import type { ScreenProps } from '../common/routes';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { MasterMixPanel } from './MasterMixPanel';
import { MixTable } from './mixTable/MixTable';
import { ParameterBar } from './ParameterBar';
import { RunBanners } from './RunBanners';
import { ConfirmedRunAction, RunFooter } from './RunFooter';
import { RunMenu } from './RunMenu';
import type { RunPartProps, RunSheet } from './runSheet';
import { RunSheets } from './sheets/RunSheets';

type RunView = 'table' | 'masterMix';

const VIEW_OPTIONS: { value: RunView; label: string }[] = [
  { value: 'table', label: 'Mix table' },
  { value: 'masterMix', label: 'Master mix & program' },
];

/** Below this window height, banners scroll with the rows and the footer moves into the header. */
const MIN_HEIGHT_FOR_FIXED_BANNERS = 700;
const MIN_HEIGHT_FOR_FOOTER = 500;

function RunBody(props: RunPartProps) {
  const [view, setView] = useState<RunView>('table');
  const { isWide } = usePane();
  const hasFixedBanners = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_BANNERS;
  return (
    <>
      <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
        <SegmentedControl
          accessibilityLabel="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          style={isWide && styles.fill}
        />
        {(view === 'table' || isWide) && (
          <View style={isWide && styles.fill}>
            <ParameterBar {...props} />
          </View>
        )}
      </View>
      {view === 'table' ? (
        <>
          {hasFixedBanners && <RunBanners {...props} style={styles.fixedBanners} />}
          <MixTable {...props}>
            {!hasFixedBanners && <RunBanners {...props} style={styles.scrollingBanners} />}
          </MixTable>
        </>
      ) : (
        <MasterMixPanel {...props} />
      )}
    </>
  );
}

function EmptyRun({ openSheet }: RunPartProps) {
  return (
    <EmptyState
      icon={TestTubes}
      title="No samples in this run"
      message="Add measured samples to get their volumes."
    >
      <Button
        label="Add samples"
        icon={Plus}
        onPress={() => openSheet({ name: 'samples', rowType: 'rt' })}
      />
    </EmptyState>
  );
}

function RunContent({ calculation }: { calculation: RunCalculation }) {
  const [sheet, openSheet] = useState<RunSheet | null>(null);
  const { isWide } = usePane();
  const isConfirmed = calculation.status === 'confirmed';
  // A confirmed run keeps its footer, because the header has no room for the next step.
  const isFooterInHeader =
    useWindowDimensions().height < MIN_HEIGHT_FOR_FOOTER && isWide && !isConfirmed;
  useKeepScreenAwake();
  const { run, rows } = calculation;
  const hasRows = rows.length > 0;
  const partProps = { calculation, openSheet };
  const actions = (
    <>
      {hasRows && isFooterInHeader && <RunFooter {...partProps} isCompact />}
      <RunMenu {...partProps} />
    </>
  );
  const nextStepButton = isConfirmed && (
    <ConfirmedRunAction run={run} flex={isWide ? 1 : undefined} />
  );
  const footer = (
    <BottomActionBar>
      <RunFooter {...partProps}>{isWide && nextStepButton}</RunFooter>
      {!isWide && nextStepButton}
    </BottomActionBar>
  );
  return (
    <Screen
      surface="surface"
      header={
        <ScreenHeader
          title={run.name}
          subtitle={listBatchNames(rows).join(' · ')}
          actions={actions}
          hasWideActions={isFooterInHeader}
        />
      }
      footer={hasRows && !isFooterInHeader && footer}
    >
      {hasRows ? <RunBody {...partProps} /> : <EmptyRun {...partProps} />}
      {sheet && <RunSheets {...partProps} sheet={sheet} onClose={() => openSheet(null)} />}
    </Screen>
  );
}

export function RtRunScreen({ route }: ScreenProps<'RtRun'>) {
  const { runId } = route.params;
  return (
    <QueryScreen query={useQuery(getRunCalculation, runId)} title="RT run" surface="surface">
      {(calculation) => <RunContent key={runId} calculation={calculation} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: SPACING.xs, paddingHorizontal: SIZE.screenMargin },
  wideToolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxl,
    paddingBottom: SPACING.xs,
  },
  fixedBanners: { paddingHorizontal: SIZE.screenMargin, paddingBottom: SPACING.sm },
  scrollingBanners: { padding: SPACING.sm },
});
