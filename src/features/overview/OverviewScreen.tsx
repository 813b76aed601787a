import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCatalogQuery } from '../../data/hooks';
import { listVisibleItems } from '../../data/queries/catalog';
import { Button } from '../../ui/controls/Button';
import { FloatingActionButton } from '../../ui/controls/FloatingActionButton';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ErrorBoundary } from '../../ui/feedback/ErrorBoundary';
import { LargeTitleHeader } from '../../ui/layout/LargeTitleHeader';
import { Screen } from '../../ui/layout/Screen';
import { useListNavigation } from '../common/listNavigation';
import { RecentExperiments } from './RecentExperiments';
import { useExperimentCreation } from './useExperimentCreation';

export function OverviewScreen() {
  const { openDetail, isListPane } = useListNavigation();
  const { openNewExperimentSheet, openExample, newExperimentSheet } = useExperimentCreation();
  const hasExperiments = useCatalogQuery(listVisibleItems, 'experiment').length > 0;
  const settingsButton = !isListPane && (
    <IconButton
      icon={Settings}
      accessibilityLabel="Settings"
      onPress={() => openDetail({ name: 'Settings', params: undefined })}
    />
  );
  const header = <LargeTitleHeader title="Overview" actions={settingsButton} />;
  // After a rendering error, the header keeps Settings, and thereby backup and the trash, reachable.
  return (
    <ErrorBoundary errorHeader={header}>
      <Screen
        header={header}
        floatingAction={
          hasExperiments && (
            <FloatingActionButton label="New experiment" onPress={openNewExperimentSheet} />
          )
        }
      >
        {hasExperiments ? (
          <RecentExperiments />
        ) : (
          <EmptyState
            title={isListPane ? 'No experiments yet' : 'From RNA to figure'}
            message={
              isListPane
                ? 'Start with your samples, or with a finished run.'
                : 'Plan the mix, lay out the plate and analyse the run. No account, no network needed.'
            }
          >
            <Button label="New experiment" icon={Plus} onPress={openNewExperimentSheet} />
            <Button
              variant="tonal"
              label="Start from a result file"
              icon={FileInput}
              onPress={() => openDetail({ name: 'ResultImport', params: {} })}
            />
            <Button variant="tonal" label="Open the example experiment" onPress={openExample} />
          </EmptyState>
        )}
        {newExperimentSheet}
      </Screen>
    </ErrorBoundary>
  );
}
