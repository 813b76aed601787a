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
import { type ColorName, SPACING } from '../../ui/theme/tokens';
import { useStackNavigation } from './routes';
import { listStockProblems } from './stockProblems';

const STATUS_COLORS: Record<StockStatus, ColorName> = {
  sufficient: 'accent',
  short: 'error',
  unconfirmed: 'warningIndicator',
  noStock: 'warningIndicator',
};

/** A product's demand against its stock. */
export function DemandMeter({ balance }: { balance: CdnaBalance }) {
  const { demandUl, stockUl, status } = balance;
  const isRecorded = status !== 'noStock';
  return (
    <View style={styles.meter}>
      <Text variant="unit" color="textSecondary" align="right" style={styles.volumes}>
        <Text variant="numberMedium" color={status === 'short' ? 'error' : 'textPrimary'}>
          {formatTrimmed(demandUl)}
        </Text>
        {isRecorded ? ` of ${formatTrimmed(stockUl)} µL` : ' µL'}
      </Text>
      {isRecorded && (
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

/** Shows the sample closest to running out, and opens the experiment's cDNA demand. */
export function CdnaDemandRow({ experimentId }: { experimentId: string }) {
  const navigation = useStackNavigation();
  const query = useQuery(getCdnaDemand, experimentId);
  const demand = query.status === 'ready' ? query.value : null;
  const balances = demand?.balances ?? [];
  const status = listStockProblems(balances)[0]?.status ?? 'sufficient';
  const limitingBalance = findLimitingBalance(
    balances.filter((balance) => balance.status === status),
  );
  const pendingText = query.status === 'error' ? 'Couldn’t load the stock' : 'Checking the stock…';
  return (
    <ListRow
      title="cDNA demand"
      subtitle={demand ? <DemandSubtitle demand={demand} /> : pendingText}
      trailing={limitingBalance && <DemandMeter balance={limitingBalance} />}
      onPress={() => navigation.navigate('CdnaDemand', { experimentId })}
    />
  );
}

const styles = StyleSheet.create({
  meter: { minWidth: 84, gap: SPACING.xs },
  volumes: { lineHeight: 24 },
});
