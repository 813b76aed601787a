import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { type CdnaDemand, getCdnaDemand } from '../../data/queries/cdnaDemand';
import { formatCount, formatTrimmed } from '../../domain/formatNumber';
import {
  type CdnaBalance,
  findLimitingBalance,
  type StockStatus,
} from '../../domain/pipetting/cdnaBalance';
import { ListRow } from '../../ui/content/ListRow';
import { ProgressBar } from '../../ui/content/ProgressBar';
import { Span, Text } from '../../ui/content/Text';
import { Touchable } from '../../ui/controls/Touchable';
import { type ColorName, SIZE, SPACING } from '../../ui/theme/tokens';
import { useStackNavigation } from './routes';
import { listStockProblems } from './stockProblems';

const STATUS_COLORS: Record<StockStatus, ColorName> = {
  sufficient: 'accent',
  short: 'error',
  unconfirmed: 'warningIndicator',
  noStock: 'warningIndicator',
};

function formatStockSuffix({ status, stockUl }: CdnaBalance): string {
  return status === 'noStock' ? ' µL' : ` of ${formatTrimmed(stockUl)} µL`;
}

/** A product's demand against its stock. */
export function DemandMeter({ balance }: { balance: CdnaBalance }) {
  const { demandUl, stockUl, status } = balance;
  return (
    <View style={styles.meter}>
      <Text variant="unit" color="textSecondary" align="right" style={styles.volumes}>
        <Text variant="numberMedium" color={status === 'short' ? 'error' : 'textPrimary'}>
          {formatTrimmed(demandUl)}
        </Text>
        {formatStockSuffix(balance)}
      </Text>
      {status !== 'noStock' && (
        <ProgressBar
          accessibilityLabel="Share of the stock needed"
          fraction={demandUl === 0 ? 0 : demandUl / stockUl}
          color={STATUS_COLORS[status]}
        />
      )}
    </View>
  );
}

function DemandSubtitle({ demand }: { demand: CdnaDemand }) {
  const [problem] = listStockProblems(demand.balances);
  const plateCount = demand.unplatedPlates.length;
  if (problem)
    return <Span color={problem.tone}>{`${problem.title} for ${problem.namesText}`}</Span>;
  return plateCount === 0
    ? 'No unplated plates'
    : `Per sample, ${formatCount(plateCount, 'unplated plate')}`;
}

function useDemandSummary(experimentId: string) {
  const navigation = useStackNavigation();
  const query = useQuery(getCdnaDemand, experimentId);
  const demand = query.status === 'ready' ? query.value : null;
  const balances = demand?.balances ?? [];
  const [problem] = listStockProblems(balances);
  const status = problem?.status ?? 'sufficient';
  return {
    demand,
    problem,
    limitingBalance: findLimitingBalance(balances.filter((balance) => balance.status === status)),
    pendingText: query.status === 'error' ? 'Couldn’t load the stock' : 'Checking the stock…',
    openDemand: () => navigation.navigate('CdnaDemand', { experimentId }),
  };
}

/** Shows the limiting cDNA balance, and opens the experiment's cDNA demand. */
export function CdnaDemandRow({ experimentId }: { experimentId: string }) {
  const { demand, limitingBalance, pendingText, openDemand } = useDemandSummary(experimentId);
  return (
    <ListRow
      title="cDNA demand"
      subtitle={demand ? <DemandSubtitle demand={demand} /> : pendingText}
      trailing={limitingBalance && <DemandMeter balance={limitingBalance} />}
      onPress={openDemand}
    />
  );
}

/** The one-line form of `CdnaDemandRow`. It is hidden while there is no demand. */
export function CdnaDemandLink({ experimentId }: { experimentId: string }) {
  const { problem, limitingBalance, openDemand } = useDemandSummary(experimentId);
  if (!limitingBalance) return null;
  return (
    <Touchable onPress={openDemand} style={styles.link}>
      <Text variant="subheadline" color="textSecondary" align="right">
        {'cDNA demand '}
        <Span color="textPrimary" weight="600">
          {formatTrimmed(limitingBalance.demandUl) + formatStockSuffix(limitingBalance)}
        </Span>
        {' per sample'}
      </Text>
      {problem && (
        <Text variant="footnote" color={problem.tone} align="right">
          {problem.title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { minWidth: 84, gap: SPACING.xs },
  link: { minHeight: SIZE.minTouchTarget, justifyContent: 'center' },
  volumes: { lineHeight: 24 },
});
