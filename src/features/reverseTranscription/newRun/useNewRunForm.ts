import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createRtRun } from '../../../data/commands/rtRuns';
import { useCatalogQuery, useLocalValue, useQuery, useRepository } from '../../../data/hooks';
import {
  getNewRunDefaults,
  listRunCandidates,
  type RunCandidate,
} from '../../../data/queries/runCandidates';
import type { RtRun } from '../../../data/records/rtRecords';
import type { RtProtocol } from '../../../domain/reverseTranscription/rtProtocol';
import { formatError } from '../../common/formatError';
import { type StackParams, useStackNavigation } from '../../common/routes';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';
import { formatRnaInputText, readRnaInputNg } from '../fields/fieldRules';

/**
 * Until the user chooses `sampleIds`, selects the batch `batchId`, or else the samples without
 * cDNA, or else the last measured batch.
 */
function selectSamples(
  candidates: readonly RunCandidate[],
  sampleIds: readonly string[] | null,
  batchId: string | undefined,
): RunCandidate[] {
  const samples = candidates.filter((candidate) => candidate.canEnterRun);
  const selectedIds = new Set(sampleIds);
  if (sampleIds) return samples.filter((sample) => selectedIds.has(sample.id));
  const pendingSamples = samples.filter((sample) => !sample.isTranscribed);
  if (!batchId && pendingSamples.length > 0) return pendingSamples;
  const defaultBatchId = batchId ?? samples.at(-1)?.batchId;
  return samples.filter((sample) => sample.batchId === defaultBatchId);
}

export function useNewRunForm(params: StackParams['NewRtRun']) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  // The typed target keeps its unit if the setting changes in another tab.
  const [massUnit] = useState(useLocalValue('units').massUnit);
  const [origin, setOrigin] = useState(params);
  const [sampleIds, setSampleIds] = useState<readonly string[] | null>(null);
  const [chosenProtocol, setProtocol] = useState<RtProtocol | null>(null);

  const defaults = useCatalogQuery(getNewRunDefaults, origin);
  const { experimentId } = defaults;
  const protocol = chosenProtocol ?? defaults.protocol;
  const candidates = useQuery(listRunCandidates, experimentId);
  const samples =
    candidates.status === 'ready' ? selectSamples(candidates.value, sampleIds, origin.batchId) : [];
  const form = useForm({
    defaultValues: { name: '', rnaInputText: formatRnaInputText(defaults.rnaInputNg, massUnit) },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(
    form.formState.isDirty || sampleIds !== null,
  );

  function changeExperiment(newExperimentId: string): void {
    if (newExperimentId === experimentId) return;
    setOrigin({ experimentId: newExperimentId });
    setSampleIds(null);
  }

  const { saveError, closeAfterSave } = useCloseAfterSave((run: RtRun) => {
    allowLeaving();
    navigation.replace('RtRun', { runId: run.id });
  });
  const submitForm = form.handleSubmit(async ({ name, rnaInputText }) => {
    if (experimentId === null) return;
    const creation = createRtRun(repository, {
      experimentId,
      name: name.trim() || defaults.name,
      sampleIds: samples.map((sample) => sample.id),
      rnaInputNg: readRnaInputNg(rnaInputText, massUnit),
      protocol,
    });
    await closeAfterSave(creation, (error) =>
      form.setError('name', { message: formatError(error) }),
    );
  });

  return {
    form,
    massUnit,
    defaultName: defaults.name,
    experimentId,
    protocol,
    candidates,
    samples,
    saveError,
    discardSheet,
    changeExperiment,
    setProtocol,
    setSampleIds,
    submitForm,
  };
}
