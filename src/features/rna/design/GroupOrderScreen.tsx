import { saveGroupOrder } from '../../../data/commands/design';
import { useQuery, useRepository } from '../../../data/hooks';
import { listGroupNames } from '../../../data/queries/samples';
import { ReorderList } from '../../../ui/content/ReorderList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';

const TITLE = 'Group order';

export function GroupOrderScreen({ route }: ScreenProps<'GroupOrder'>) {
  const { experimentId } = route.params;
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const query = useQuery(listGroupNames, experimentId);

  async function saveOrder(groupNames: string[]): Promise<void> {
    const result = await saveGroupOrder(repository, experimentId, groupNames);
    if (!result.ok) showSaveFailure(result.error);
  }

  return (
    <QueryScreen query={query} title={TITLE}>
      {(groupNames) => (
        <Screen header={<ScreenHeader title={TITLE} subtitle="Drag by the handle" />}>
          <ReorderList
            items={groupNames.map((name) => ({ id: name, title: name }))}
            onReorder={saveOrder}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
