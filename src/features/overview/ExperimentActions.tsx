import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dna from 'lucide-react-native/icons/dna';
import FileInput from 'lucide-react-native/icons/file-input';
import Grip from 'lucide-react-native/icons/grip';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useState } from 'react';
import type { Experiment } from '../../data/records/experimentRecords';
import { IconButton } from '../../ui/controls/IconButton';
import { MenuButton, MenuSheet } from '../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../common/routes';
import { useItemActions } from '../common/useItemActions';

const ADD_ACTIONS = [
  { label: 'New batch', icon: TestTube, routeName: 'NewBatch' },
  { label: 'New RT run', icon: Dna, routeName: 'NewRtRun' },
  { label: 'New plate', icon: Grip, routeName: 'NewPlate' },
  { label: 'Import results', icon: FileInput, routeName: 'ResultImport' },
  { label: 'New analysis', icon: ChartColumn, routeName: 'PlanEditor' },
] as const;

/** The Add and More buttons of the experiment's header. */
export function ExperimentActions({ experiment }: { experiment: Experiment }) {
  const navigation = useStackNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const { itemActions, itemSheets } = useItemActions('experiment', [experiment], {
    onDeleted: () => navigation.goBack(),
  });
  const addActions = ADD_ACTIONS.map(({ label, icon, routeName }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { experimentId: experiment.id }),
  }));
  return (
    <>
      <IconButton
        icon={Plus}
        accessibilityLabel="Add to experiment"
        onPress={() => setIsAdding(true)}
      />
      <MenuButton title={experiment.name} actions={itemActions} />
      {isAdding && (
        <MenuSheet
          title="Add to experiment"
          actions={addActions}
          onClose={() => setIsAdding(false)}
        />
      )}
      {itemSheets}
    </>
  );
}
