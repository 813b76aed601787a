import { FormProvider, useForm } from 'react-hook-form';
import type { RnaBatch, RnaSample } from '../../../data/records/rnaRecords';
import { formatCount } from '../../../domain/formatNumber';
import { FormSheet } from '../../common/FormSheet';
import { MeasurementFields, VOLUME_FIELDS } from '../MeasurementFields';
import { formatSampleError, formatVolumeTexts, parseVolumeTexts } from '../measurementTexts';
import { listMeasurementErrors } from '../../../domain/rna/measurements';
import { useSaveSamples } from '../useSaveSamples';

type SharedVolumesSheetProps = {
  batch: RnaBatch;
  /** Samples without a usable volume. One that has an elution volume keeps it. */
  samples: readonly RnaSample[];
  onClose: () => void;
};

export function SharedVolumesSheet({ batch, samples, onClose }: SharedVolumesSheetProps) {
  const form = useForm({ defaultValues: formatVolumeTexts(), mode: 'onTouched' });
  const { saveEdits, saveError } = useSaveSamples(batch);
  const submitForm = form.handleSubmit(async (texts) => {
    const { elutionVolumeUl, usableVolumeUl } = parseVolumeTexts(texts);
    const updates = samples.map((sample) => ({
      sampleId: sample.id,
      changes: { elutionVolumeUl: sample.elutionVolumeUl ?? elutionVolumeUl, usableVolumeUl },
    }));
    const [error] = updates.flatMap(({ changes }) => listMeasurementErrors(changes));
    if (error) form.setError('usableVolumeUl', { message: formatSampleError(error) });
    else if (await saveEdits({ updates })) onClose();
  });
  return (
    <FormSheet
      title="Set volumes"
      subtitle={`For the ${formatCount(samples.length, 'sample')} without one`}
      submitLabel="Save volumes"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <MeasurementFields fields={VOLUME_FIELDS} />
      </FormProvider>
    </FormSheet>
  );
}
