import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash from 'lucide-react-native/icons/trash';
import { formatDateTime } from '../../domain/dates';
import { useServices } from '../../services/Services';
import { RichSpans } from '../../ui/charts/RichSpans';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { MenuButton } from '../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../common/routes';
import { useDeleteItems } from '../common/useDeleteItems';
import { listChartSummaryParts } from './ChartCaption';
import { Log2Toggle } from './Log2Toggle';
import { useOpenResult } from './resultContext';

export type ResultSheetName = 'chart' | 'export' | 'methods';

export type ResultActionsProps = {
  isWideLayout: boolean;
  isStale: boolean;
  onOpenSheet: (sheetName: ResultSheetName) => void;
};

function useHistoryNavigation(): () => void {
  const navigation = useStackNavigation();
  const { experimentId } = useOpenResult().item;
  return () => navigation.navigate('ResultHistory', { experimentId }, { pop: true });
}

function ResultMenu({ onOpenSheet }: ResultActionsProps) {
  const navigation = useStackNavigation();
  const openHistory = useHistoryNavigation();
  const { item } = useOpenResult();
  const { experimentId, planId } = item;
  const { deleteItems } = useDeleteItems('analysisResult', () => navigation.goBack());
  return (
    <MenuButton
      title={item.name}
      actions={[
        {
          label: 'Edit plan',
          icon: Pencil,
          onPress: () => navigation.navigate('PlanEditor', { experimentId, planId }),
        },
        { label: 'Methods and legend', icon: TextQuote, onPress: () => onOpenSheet('methods') },
        { label: 'All plans and results', icon: History, onPress: openHistory },
        {
          label: 'Delete result',
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteItems([item]),
        },
      ]}
    />
  );
}

function WideActions({ isStale, onOpenSheet }: ResultActionsProps) {
  return (
    <>
      <Log2Toggle />
      <Button
        isCompact
        variant="secondary"
        icon={SlidersHorizontal}
        label="Chart"
        onPress={() => onOpenSheet('chart')}
      />
      <Button
        isCompact
        variant={isStale ? 'secondary' : 'primary'}
        icon={Share}
        label="Export"
        onPress={() => onOpenSheet('export')}
      />
    </>
  );
}

export function ResultHeader(props: ResultActionsProps) {
  const { clock } = useServices();
  const openResult = useOpenResult();
  const openHistory = useHistoryNavigation();
  const { item, result } = openResult;
  const details = [
    result.isSimulated && 'Simulated',
    formatDateTime(item.createdAt, clock.getTimeMs()),
    ...(props.isWideLayout ? listChartSummaryParts(openResult) : []),
  ];
  return (
    <ScreenHeader
      hasWideActions={props.isWideLayout}
      title={item.name}
      subtitle={<RichSpans text={details.filter(Boolean).join(' · ')} />}
      actions={
        <>
          {props.isWideLayout ? (
            <WideActions {...props} />
          ) : (
            <IconButton icon={History} accessibilityLabel="History" onPress={openHistory} />
          )}
          <ResultMenu {...props} />
        </>
      }
    />
  );
}
