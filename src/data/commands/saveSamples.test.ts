import { MEASURED_VALUES, openBatchRepository } from '../../../test/support/rnaBatches';
import { seedRecords } from '../../../test/support/testRepository';
import { insertBatch } from './insertSamples';
import { insertRtConfirmation } from './rtConfirmations';
import { insertRtRun } from './rtRuns';
import { saveSamples } from './saveSamples';

const SAMPLE = { ...MEASURED_VALUES, name: 'Fed 1' };

function updateFirstSample({ repository, batch, samples }, changes) {
  return saveSamples(repository, batch, { updates: [{ sampleId: samples[0].id, changes }] });
}

/** 1,000 ng at 250 ng/µL consumes 4 µL. */
async function openConsumedBatch() {
  const storage = await openBatchRepository([SAMPLE]);
  const { repository, experimentId, samples } = storage;
  await seedRecords(repository, (transaction) => {
    const input = { experimentId, name: 'RT 1', sampleIds: [samples[0].id], rnaInputNg: 1000 };
    insertRtConfirmation(transaction, insertRtRun(transaction, input).id);
  });
  return storage;
}

test('rejects a name that another batch of the experiment uses', async () => {
  const { repository, experimentId } = await openBatchRepository([SAMPLE]);
  const otherBatch = await seedRecords(repository, (transaction) =>
    insertBatch(transaction, { experimentId, name: 'Cohort 2' }),
  );

  const result = await saveSamples(repository, otherBatch, { newSamples: [{ name: 'FED 1' }] });

  expect(result).toEqual({ ok: false, error: { code: 'duplicateName', name: 'FED 1' } });
});

test('changes the case of a sample’s own name', async () => {
  const storage = await openBatchRepository([SAMPLE]);

  await updateFirstSample(storage, { name: 'FED 1' });

  expect(await storage.readSamples()).toMatchObject([{ ...SAMPLE, name: 'FED 1' }]);
});

test('saves nothing if one sample is invalid', async () => {
  const { repository, batch, readSamples } = await openBatchRepository();
  const newSamples = [SAMPLE, { name: 'Fed 2', concentrationNgPerUl: 0 }];

  const result = await saveSamples(repository, batch, { newSamples });

  expect(result.error.code).toBe('measurementNotPositive');
  expect(await readSamples()).toEqual([]);
});

test('rejects an elution volume below the stored usable volume', async () => {
  const storage = await openBatchRepository([SAMPLE]);

  const result = await updateFirstSample(storage, { elutionVolumeUl: 30 });

  expect(result.error.code).toBe('usableVolumeExceedsElution');
});

test.each([3.99, null])(
  'rejects a usable volume of %s after 4 µL were consumed',
  async (usableVolumeUl) => {
    const result = await updateFirstSample(await openConsumedBatch(), { usableVolumeUl });

    expect(result.error).toMatchObject({ code: 'usableVolumeBelowConsumed', consumedVolumeUl: 4 });
  },
);

test('accepts a usable volume equal to the consumed volume', async () => {
  const result = await updateFirstSample(await openConsumedBatch(), { usableVolumeUl: 4 });

  expect(result.ok).toBe(true);
});

test('isCaseSensitive accepts a name that differs only by case', async () => {
  const { repository, batch, readSamples } = await openBatchRepository([{ name: 'A' }]);

  await saveSamples(repository, batch, { newSamples: [{ name: 'a' }], isCaseSensitive: true });

  expect((await readSamples()).map((sample) => sample.name)).toEqual(['A', 'a']);
});
