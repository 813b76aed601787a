import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { SampleEntry } from '../../../data/queries/batches';
import { MEASUREMENT_FIELDS, type MeasurementField } from '../../../domain/rna/measurements';
import { useServices } from '../../../services/Services';
import { useStackNavigation } from '../../common/routes';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';
import { createNextSampleTexts, formatSampleTexts, type SampleTexts } from './sampleForm';
import { useSampleForm } from './useSampleForm';

export type SampleEntryController = ReturnType<typeof useSampleEntry>;

/** Previous and Next step through the number fields, and save the sample when they leave it. */
export function useSampleEntry(entry: SampleEntry, setSampleId: (sampleId: string | null) => void) {
  const navigation = useStackNavigation();
  const { device } = useServices();
  const sampleForm = useSampleForm(entry);
  const { form, concentrationUnit, saveForm } = sampleForm;
  const { isDirty } = form.formState;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);
  const [activeField, setActiveField] = useState<MeasurementField | 'name' | null>(null);

  const fieldIndex = MEASUREMENT_FIELDS.findIndex((field) => field === activeField);
  const sampleIndex = entry.sample ? entry.samples.indexOf(entry.sample) : entry.samples.length;
  const previousField = MEASUREMENT_FIELDS[fieldIndex - 1];
  const previousSample = entry.samples[sampleIndex - 1];
  /** Next opened a new sample after the last one, and nothing has been entered for it. */
  const isUnusedDraft = !entry.sample && !isDirty && !sampleForm.isInitialSample;

  function focusField(field: MeasurementField | 'name'): void {
    setActiveField(field);
    form.setFocus(field);
  }

  function openSample(sampleId: string | null, texts: SampleTexts, field: MeasurementField): void {
    setSampleId(sampleId);
    setActiveField(field);
    sampleForm.loadTexts(texts, field);
    device.playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(texts.name);
  }

  async function focusNextField(): Promise<void> {
    const nextField = MEASUREMENT_FIELDS[fieldIndex + 1];
    if (nextField) return focusField(nextField);
    if (!(await saveForm())) return;
    const nextSample = entry.samples[sampleIndex + 1];
    const texts = nextSample
      ? formatSampleTexts(nextSample, concentrationUnit)
      : createNextSampleTexts(form.getValues(), entry.experimentSamples);
    const firstField = texts.usableVolumeUl === '' ? 'elutionVolumeUl' : 'concentrationNgPerUl';
    openSample(nextSample?.id ?? null, texts, firstField);
  }

  async function focusPreviousField(): Promise<void> {
    if (previousField) return focusField(previousField);
    if (previousSample && (isUnusedDraft || (await saveForm()))) {
      openSample(previousSample.id, formatSampleTexts(previousSample, concentrationUnit), 'rin');
    }
  }

  function clearField(field: MeasurementField | 'name'): void {
    form.setValue(field, '', { shouldDirty: true });
    form.clearErrors(field);
    focusField(field);
  }

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function finishEntry(): Promise<void> {
    if (isUnusedDraft || (await saveForm())) closeScreen();
  }

  const toolbarActions = {
    onPrevious: previousField || previousSample ? focusPreviousField : null,
    onNext: focusNextField,
    onClear: activeField && (() => clearField(activeField)),
    onDone: finishEntry,
  };
  return { ...sampleForm, sampleIndex, toolbarActions, setActiveField, closeScreen, discardSheet };
}
