import { useForm } from 'react-hook-form';
import type { SampleEdits } from '../../../data/commands/saveSamples';
import type { BatchDetail } from '../../../data/queries/batches';
import { getImportedValues } from '../../../domain/rna/planConcentrationImport';
import { getReadingName } from '../../../domain/rna/readings';
import { useStackNavigation } from '../../common/routes';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';
import { formatSharedTexts, parseVolumeTexts } from '../measurementTexts';
import { useSaveSamples } from '../useSaveSamples';
import type { ImportPlan } from './useImportPlan';

function createSampleEdits(
  plan: ImportPlan,
  texts: ReturnType<typeof formatSharedTexts>,
): SampleEdits {
  const volumes = parseVolumeTexts(texts);
  const newSamples = [];
  const updates = [];
  for (const row of plan.rows) {
    const { action, reading } = row;
    const values = getImportedValues(row, volumes);
    if (action.kind === 'create') {
      const suggestedName = plan.groupNamesBySampleName.get(getReadingName(reading)) ?? '';
      const groupName = plan.isGroupingByName ? suggestedName : '';
      newSamples.push({
        ...values,
        name: action.name,
        groupName,
        tissueSource: texts.tissueSource,
      });
    } else if (action.kind === 'update' || action.kind === 'replace') {
      updates.push({ sampleId: action.sample.id, changes: values });
    }
  }
  return { newSamples, updates, isCaseSensitive: true };
}

/** The volumes and the tissue that the imported samples share, and the action that saves them all. */
export function useImportForm({ batch, samples }: BatchDetail, plan: ImportPlan) {
  const navigation = useStackNavigation();
  const { saveEdits, saveError } = useSaveSamples(batch);
  const form = useForm({ defaultValues: formatSharedTexts(samples.at(-1)), mode: 'onTouched' });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(
    form.formState.isDirty || plan.hasRowChoices,
  );
  const submitForm = form.handleSubmit(async (texts) => {
    if (!(await saveEdits(createSampleEdits(plan, texts)))) return;
    allowLeaving();
    navigation.goBack();
  });
  return { form, submitForm, saveError, discardSheet };
}
