import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useCatalogQuery } from '../../data/hooks';
import { listActiveExperiments } from '../../data/queries/experiments';
import { ListRow } from '../../ui/content/ListRow';
import { VirtualList } from '../../ui/content/VirtualList';
import { Button } from '../../ui/controls/Button';
import { FloatingActionButton } from '../../ui/controls/FloatingActionButton';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { LargeTitleHeader } from '../../ui/layout/LargeTitleHeader';
import { Screen } from '../../ui/layout/Screen';
import { useListNavigation } from '../common/listNavigation';
import { NewExperimentSheet } from '../common/NewExperimentSheet';

export function OverviewScreen() {
  const { openDetail, isListPane } = useListNavigation();
  const experiments = useCatalogQuery(listActiveExperiments);
  const [isCreating, setIsCreating] = useState(false);
  const settingsButton = !isListPane && (
    <IconButton
      icon={Settings}
      accessibilityLabel="Settings"
      onPress={() => openDetail({ name: 'Settings', params: undefined })}
    />
  );
  return (
    <Screen
      header={<LargeTitleHeader title="Overview" actions={settingsButton} />}
      floatingAction={
        experiments.length > 0 && (
          <FloatingActionButton label="New experiment" onPress={() => setIsCreating(true)} />
        )
      }
    >
      {experiments.length > 0 ? (
        <VirtualList
          data={experiments}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ListRow title={item.name} />}
        />
      ) : (
        <EmptyState
          title="From RNA to figure"
          message="Plan the mix, lay out the plate and analyse the run. No account, no network needed."
        >
          <Button label="New experiment" icon={Plus} onPress={() => setIsCreating(true)} />
        </EmptyState>
      )}
      {isCreating && (
        <NewExperimentSheet
          onCreated={() => setIsCreating(false)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
