import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ListEntry } from '../../data/queries/listEntries';
import type { Experiment } from '../../data/records/experimentRecords';
import { MenuButton } from '../../ui/sheets/MenuSheet';
import { ManagedList } from '../common/managedList/ManagedList';
import { ExperimentRow } from './ExperimentRow';
import { useExperimentCreation } from './useExperimentCreation';

function ExperimentEntryRow({ entry }: { entry: ListEntry<Experiment> }) {
  return <ExperimentRow experiment={entry.item} timeMs={entry.createdAt} />;
}

export function ExperimentListScreen() {
  const { openNewExperimentSheet, openExample, newExperimentSheet } = useExperimentCreation();
  const exampleAction = {
    label: 'Open the example experiment',
    description: 'Adds an experiment with simulated data',
    icon: FlaskConical,
    onPress: openExample,
  };
  return (
    <>
      <ManagedList
        itemType="experiment"
        title="Experiments"
        RowContent={ExperimentEntryRow}
        getDestination={({ id }) => ({ name: 'ExperimentHome', params: { experimentId: id } })}
        createAction={{ label: 'New experiment', onPress: openNewExperimentSheet }}
        headerAction={<MenuButton title="Experiments" actions={[exampleAction]} />}
        emptyState={{
          title: 'No experiments yet',
          message: 'An experiment holds your samples, plates and results.',
        }}
      />
      {newExperimentSheet}
    </>
  );
}
