import Droplets from 'lucide-react-native/icons/droplets';
import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { type CdnaDemand, getCdnaDemand } from '../../data/queries/cdnaDemand';
import { getExperiment } from '../../data/queries/experiments';
import type { Experiment } from '../../data/records/experimentRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { subtractDecimals } from '../../domain/decimalArithmetic';
import { formatCount, formatTrimmed } from '../../domain/formatNumber';
import type { CdnaBalance } from '../../domain/pipetting/cdnaBalance';
import { formatProductName, getProductKey } from '../../domain/reverseTranscription/runRow';
import { CardListItem } from '../../ui/content/CardListItem';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { Span } from '../../ui/content/Text';
import { VirtualList } from '../../ui/content/VirtualList';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { DemandMeter } from '../common/CdnaDemandRow';
import { QueryScreen } from '../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../common/routes';
import { listStockProblems } from '../common/stockProblems';

type ExperimentDemand = { experiment: Experiment; demand: CdnaDemand };

const ESTIMATED_ROW_HEIGHT = 60;

function getExperimentDemand(reader: RecordReader, experimentId: string): ExperimentDemand | null {
  const experiment = getExperiment(reader, experimentId);
  return experiment && { experiment, demand: getCdnaDemand(reader, experimentId) };
}

function BalanceStatus({ balance }: { balance: CdnaBalance }) {
  switch (balance.status) {
    case 'sufficient':
      return `${formatTrimmed(subtractDecimals(balance.stockUl, balance.demandUl))} µL to spare`;
    case 'short':
      return (
        <Span color="error" weight="600">{`${formatTrimmed(balance.shortageUl)} µL short`}</Span>
      );
    case 'unconfirmed':
      return (
        <Span color="warning">{`${formatTrimmed(balance.unconfirmedStockUl)} µL unconfirmed`}</Span>
      );
    case 'noStock':
      return <Span color="warning">No stock recorded</Span>;
  }
}

function BalanceRow({ balance }: { balance: CdnaBalance }) {
  const hasUnconfirmedSurplus = balance.status !== 'unconfirmed' && balance.unconfirmedStockUl > 0;
  const subtitle = (
    <>
      <BalanceStatus balance={balance} />
      {hasUnconfirmedSurplus && ` · ${formatTrimmed(balance.unconfirmedStockUl)} µL unconfirmed`}
    </>
  );
  return (
    <ListRow
      title={formatProductName(balance)}
      subtitle={subtitle}
      trailing={<DemandMeter balance={balance} />}
    />
  );
}

function DemandHeader({ demand: { balances, unplatedPlates, staleRuns } }: { demand: CdnaDemand }) {
  const navigation = useStackNavigation();
  const problems = listStockProblems(balances);
  const isStockSufficient =
    problems.length === 0 && balances.some((balance) => balance.demandUl > 0);
  return (
    <View style={styles.header}>
      {problems.map(({ status, tone, title, namesText }) => (
        <Banner key={status} tone={tone} title={title} message={namesText} />
      ))}
      {isStockSufficient && (
        <Banner
          tone="accent"
          title="The cDNA will last"
          message="Confirmed stock covers every unplated plate."
        />
      )}
      {staleRuns.length > 0 && (
        <ListSection leadingWidth={SIZE.icon}>
          {staleRuns.map((run) => (
            <ListRow
              key={run.id}
              icon={History}
              title={`Reconfirm ${run.name}`}
              onPress={() => navigation.push('RtRun', { runId: run.id })}
            />
          ))}
        </ListSection>
      )}
      <SectionHeader
        title="Per sample"
        detail={formatCount(unplatedPlates.length, 'unplated plate')}
      />
    </View>
  );
}

function DemandContent({ experiment, demand }: ExperimentDemand) {
  const navigation = useStackNavigation();
  const { balances } = demand;
  const isCdnaMissing = balances.some(({ status }) => status === 'short' || status === 'noStock');
  const newRunButton = (
    <Button
      label="New RT run"
      onPress={() => navigation.push('NewRtRun', { experimentId: experiment.id })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="cDNA demand" subtitle={experiment.name} />}
      footer={isCdnaMissing && <BottomActionBar>{newRunButton}</BottomActionBar>}
    >
      {balances.length === 0 ? (
        <EmptyState
          icon={Droplets}
          title="No cDNA yet"
          message="Confirm an RT run and lay out a plate to see whether the cDNA will last."
        >
          {newRunButton}
        </EmptyState>
      ) : (
        <VirtualList
          data={balances}
          extraData={balances}
          keyExtractor={getProductKey}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<DemandHeader demand={demand} />}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === balances.length - 1}>
              <BalanceRow balance={item} />
            </CardListItem>
          )}
        />
      )}
    </Screen>
  );
}

export function CdnaDemandScreen({ route }: ScreenProps<'CdnaDemand'>) {
  return (
    <QueryScreen
      query={useQuery(getExperimentDemand, route.params.experimentId)}
      title="cDNA demand"
    >
      {(value) => <DemandContent {...value} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingLeft: SIZE.screenMargin,
    paddingRight: SIZE.screenMargin,
    paddingBottom: SPACING.xxl,
  },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
