import CheckCheck from 'lucide-react-native/icons/check-check';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Grip from 'lucide-react-native/icons/grip';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { formatDate } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { type MenuAction, MenuButton } from '../../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../../common/routes';
import { useWorkflowNavigation } from '../../common/useWorkflowNavigation';
import { useReviewActions } from './useReviewActions';

export function PlateQcHeader({ details }: { details: ImportDetails }) {
  const navigation = useStackNavigation();
  const { openScreen } = useWorkflowNavigation();
  const { clock } = useServices();
  const { keepFlaggedWells } = useReviewActions(details);
  const { id: importId, plateId, experimentId, runDate } = details.resultImport;
  const actions: MenuAction[] = [
    {
      label: 'Check reference genes',
      icon: Scale,
      onPress: () => navigation.navigate('ReferenceChecks', { experimentId }),
    },
    {
      label: 'Edit thresholds',
      icon: SlidersHorizontal,
      onPress: () => navigation.navigate('CheckThresholds', { experimentId }),
    },
    {
      label: 'Show all values',
      icon: FileChartColumn,
      onPress: () => openScreen({ name: 'RecordDetail', params: { importId } }),
    },
    {
      label: 'Open plate layout',
      icon: Grip,
      onPress: () => openScreen({ name: 'PlateEditor', params: { plateId } }),
    },
  ];
  if (!details.replacement && details.checks.openFlags.length > 0) {
    actions.unshift({
      label: 'Keep all flagged wells',
      description: 'Closes the flags. No value changes.',
      icon: CheckCheck,
      onPress: keepFlaggedWells,
    });
  }
  return (
    <ScreenHeader
      title="Plate QC"
      subtitle={`${details.plateName} · run ${formatDate(runDate, clock.getTimeMs())}`}
      actions={
        <MenuButton
          title={details.plateName}
          subtitle={details.resultImport.name}
          actions={actions}
        />
      }
    />
  );
}
