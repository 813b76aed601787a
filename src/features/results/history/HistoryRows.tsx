import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { getResultStaleness } from '../../../data/queries/resultStaleness';
import type { AnalysisPlan, AnalysisResult } from '../../../data/records/analysisRecords';
import { formatQuestionName } from '../../../domain/analysis/analysisText';
import { formatDateTime } from '../../../domain/dates';
import { formatCount } from '../../../domain/formatNumber';
import { useServices } from '../../../services/Services';
import { IconButton } from '../../../ui/controls/IconButton';
import { type MenuAction, MenuSheet } from '../../../ui/sheets/MenuSheet';
import { SPACING } from '../../../ui/theme/tokens';
import { useListNavigation } from '../../common/listNavigation';
import { ManagedRow } from '../../common/managedList/ManagedRow';
import { SelectableRow } from '../../common/managedList/SelectableRow';
import type { Destination } from '../../common/routes';
import { useDeleteItems } from '../../common/useDeleteItems';
import { isResultStale, type Staleness } from '../StalenessBanner';

type RowPosition = { isFirst: boolean; isLast: boolean };
type HistoryRowProps = RowPosition & {
  item: { id: string; name: string };
  itemNoun: 'result' | 'plan';
  destination: Destination;
  actions: MenuAction[];
  children: ReactNode;
};

function HistoryRow({
  item,
  itemNoun,
  destination,
  actions,
  children,
  ...position
}: HistoryRowProps) {
  const { openDetail, openItemIds } = useListNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View>
      <SelectableRow
        {...position}
        isSelected={openItemIds.includes(item.id)}
        onPress={() => openDetail(destination)}
      >
        {children}
        <View style={styles.menuSpace} />
      </SelectableRow>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          accessibilityLabel={`More for ${itemNoun} ${item.name}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <MenuSheet title={item.name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

function listStalenessBadges(staleness: Staleness) {
  const badge = { tone: 'warning', icon: History } as const;
  if (staleness.status === 'error') return [{ ...badge, label: 'May be out of date' }];
  return isResultStale(staleness) ? [{ ...badge, label: 'Out of date' }] : undefined;
}

export function ResultRow({ result, ...position }: RowPosition & { result: AnalysisResult }) {
  const { clock } = useServices();
  const { openDetail } = useListNavigation();
  const { deleteItems } = useDeleteItems('analysisResult');
  const staleness = useQuery(getResultStaleness, result.id);
  const { experimentId, planId } = result;
  const actions = [
    {
      label: 'Edit plan',
      icon: Pencil,
      onPress: () => openDetail({ name: 'PlanEditor', params: { experimentId, planId } }),
    },
    {
      label: 'Delete result',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteItems([result]),
    },
  ];
  return (
    <HistoryRow
      {...position}
      item={result}
      itemNoun="result"
      destination={{ name: 'AnalysisResult', params: { resultId: result.id } }}
      actions={actions}
    >
      <ManagedRow
        title={result.name}
        subtitle={`${formatDateTime(result.createdAt, clock.getTimeMs())} · ${formatCount(result.geneCount, 'gene')}`}
        badges={listStalenessBadges(staleness)}
      />
    </HistoryRow>
  );
}

export function PlanRow({
  plan,
  resultCount,
  ...position
}: RowPosition & { plan: AnalysisPlan; resultCount: number }) {
  const { deleteItems } = useDeleteItems('analysisPlan');
  const results = formatCount(resultCount, 'result');
  const deleteAction = {
    label: 'Delete plan',
    description: resultCount > 0 ? `Moves its ${results} to the trash too` : undefined,
    icon: Trash,
    isDestructive: true,
    onPress: () => deleteItems([plan]),
  };
  const params = { experimentId: plan.experimentId, planId: plan.id };
  return (
    <HistoryRow
      {...position}
      item={plan}
      itemNoun="plan"
      destination={{ name: 'PlanEditor', params }}
      actions={[deleteAction]}
    >
      <ManagedRow
        title={plan.name}
        subtitle={`${formatQuestionName(plan.settings.question)} · ${resultCount > 0 ? results : 'no result'}`}
      />
    </HistoryRow>
  );
}

const styles = StyleSheet.create({
  menuSpace: { width: SPACING.lg },
  menuButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
