import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pipette from 'lucide-react-native/icons/pipette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PlateDetail } from '../../../data/queries/plates';
import { isWellIncomplete } from '../../../domain/plates/layoutChanges';
import { useStackNavigation } from '../../common/routes';
import { useWorkflowNavigation } from '../../common/useWorkflowNavigation';

/** The screens that a plate leads to, as props for a `Button` or a menu. */
export function usePlateLinks({ plate, activeImport }: PlateDetail) {
  const navigation = useStackNavigation();
  const { openScreen } = useWorkflowNavigation();
  const params = { plateId: plate.id };
  const importResults = {
    label: 'Import results',
    icon: FileChartColumn,
    onPress: () =>
      navigation.navigate('ResultImport', { ...params, experimentId: plate.experimentId }),
  };
  const dataChecks = activeImport && {
    label: 'Plate QC',
    icon: ShieldCheck,
    onPress: () => openScreen({ name: 'PlateQc', params: { importId: activeImport.id } }),
  };
  return {
    autoLayout: {
      label: 'Auto layout',
      icon: LayoutGrid,
      onPress: () => navigation.navigate('AutoLayout', params),
    },
    importLayout: {
      label: 'Import layout',
      icon: FileInput,
      onPress: () => navigation.navigate('LayoutImport', params),
    },
    mixes: {
      label: 'Mixes',
      icon: FlaskConical,
      onPress: () => navigation.navigate('PlateMixes', params),
    },
    pipette: {
      label: 'Pipette',
      icon: Pipette,
      onPress: () => navigation.navigate('PipettingGuide', params),
    },
    importResults,
    results: dataChecks ?? importResults,
  };
}

/** The two links that follow from the plate's state. */
export function useNextStepLinks(detail: PlateDetail) {
  const links = usePlateLinks(detail);
  if (detail.layout.wells.every(isWellIncomplete)) {
    return { primaryLink: links.autoLayout, secondaryLink: links.importLayout };
  }
  const primaryLink = detail.status === 'notPlated' ? links.pipette : links.results;
  return { primaryLink, secondaryLink: links.mixes };
}
