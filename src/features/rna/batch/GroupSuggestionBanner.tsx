import { setDesignValues } from '../../../data/commands/design';
import { useRepository } from '../../../data/hooks';
import type { BatchDetail } from '../../../data/queries/batches';
import { GROUP_VARIABLE } from '../../../domain/analysis/designVariables';
import { listDistinctNames } from '../../../domain/names';
import { suggestGroupNames } from '../../../domain/resultImport/suggestGroupNames';
import { Banner } from '../../../ui/feedback/Banner';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';
import { formatAbridgedList } from '../designText';

/** Offers the groups that the sample names imply, while no sample of the batch has a condition. */
export function GroupSuggestionBanner({ detail: { batch, samples } }: { detail: BatchDetail }) {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const hasConditions = samples.some(
    ({ groupName, timeHours, factors }) =>
      groupName !== '' || timeHours !== null || factors.length > 0,
  );
  if (hasConditions) return null;
  const groupNamesBySampleName = suggestGroupNames(samples.map((sample) => sample.name));
  const groupNames = listDistinctNames(groupNamesBySampleName.values());
  if (groupNames.length < 2) return null;

  async function assignGroups(): Promise<void> {
    const valuesBySampleId = new Map(
      samples.map(({ id, name }) => [id, groupNamesBySampleName.get(name) ?? null]),
    );
    const result = await setDesignValues(
      repository,
      batch.experimentId,
      GROUP_VARIABLE,
      valuesBySampleId,
    );
    if (!result.ok) showSaveFailure(result.error);
  }

  return (
    <Banner
      tone="neutral"
      title="No groups yet"
      message={`The names suggest ${formatAbridgedList(groupNames)}.`}
      action={{ label: 'Use these', onPress: assignGroups }}
    />
  );
}
