import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { MenuAction } from '../../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../../common/routes';

/** The ways to add samples. `importAction` also fills in samples that exist. */
export function useAddActions(batchId: string) {
  const navigation = useStackNavigation();
  const importAction: MenuAction = {
    label: 'Import or paste a table',
    description: 'From a NanoDrop, DeNovix or Qubit',
    icon: ClipboardPaste,
    onPress: () => navigation.navigate('ConcentrationImport', { batchId }),
  };
  const addActions: MenuAction[] = [
    importAction,
    {
      label: 'Add many samples',
      description: 'Groups × replicates, with shared volumes',
      icon: ListPlus,
      onPress: () => navigation.navigate('AddSamples', { batchId }),
    },
    {
      label: 'Add one sample',
      description: 'Type its values, then go on to the next',
      icon: Plus,
      onPress: () => navigation.navigate('SampleEntry', { batchId }),
    },
  ];
  return { importAction, addActions };
}
