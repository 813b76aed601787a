import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLocalValue } from '../../../data/hooks';
import type { SampleEntry } from '../../../data/queries/batches';
import type { MeasurementField } from '../../../domain/rna/measurements';
import type { ConcentrationUnit } from '../../../domain/units';
import { useSaveSamples } from '../useSaveSamples';
import {
  createNextSampleTexts,
  formatSampleTexts,
  getInheritedGroupName,
  parseSampleTexts,
  pickChangedFields,
  type SampleTexts,
} from './sampleForm';

type LoadedSample = { texts: SampleTexts; focusedField: MeasurementField | null };

function createInitialTexts(entry: SampleEntry, unit: ConcentrationUnit): SampleTexts {
  if (entry.sample) return formatSampleTexts(entry.sample, unit);
  const lastSample = entry.samples.at(-1);
  const lastTexts = lastSample ? formatSampleTexts(lastSample, unit) : {};
  return createNextSampleTexts(lastTexts, entry.experimentSamples);
}

/** One form serves every sample of a batch. Its inputs stay mounted, so the keyboard stays open. */
export function useSampleForm(entry: SampleEntry) {
  // Read once: typed text must keep its meaning if the setting changes in another tab.
  const [concentrationUnit] = useState(useLocalValue('units').concentrationUnit);
  const { saveEdits, saveError } = useSaveSamples(entry.batch);
  const [loaded, setLoaded] = useState<LoadedSample>(() => ({
    texts: createInitialTexts(entry, concentrationUnit),
    focusedField: null,
  }));
  const form = useForm({ defaultValues: loaded.texts, mode: 'onTouched' });
  const { setFocus } = form;

  // Focusing after the render selects the new sample's text instead of the previous one's.
  useEffect(() => {
    if (loaded.focusedField) setFocus(loaded.focusedField);
  }, [loaded, setFocus]);

  function loadTexts(texts: SampleTexts, focusedField: MeasurementField): void {
    form.reset(texts, { keepFieldsRef: true });
    setLoaded({ texts, focusedField });
  }

  function updateInheritedGroup(): void {
    if (entry.sample || form.getFieldState('groupName').isTouched) return;
    form.setValue('groupName', getInheritedGroupName(loaded.texts, form.getValues('name')));
  }

  /** Resolves to false if a field is invalid or the save fails. */
  async function saveForm(): Promise<boolean> {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return false;
    const values = parseSampleTexts(form.getValues(), concentrationUnit);
    if (!entry.sample) return saveEdits({ newSamples: [values] });
    const changes = pickChangedFields(values, parseSampleTexts(loaded.texts, concentrationUnit));
    return saveEdits({ updates: [{ sampleId: entry.sample.id, changes }] });
  }

  const isInitialSample = loaded.focusedField === null;
  return {
    form,
    concentrationUnit,
    isInitialSample,
    loadTexts,
    updateInheritedGroup,
    saveForm,
    saveError,
  };
}
