import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { insertPlate } from '../../src/data/commands/plates';
import { insertRtConfirmation } from '../../src/data/commands/rtConfirmations';
import { insertRtRun } from '../../src/data/commands/rtRuns';
import { getRunConfirmation } from '../../src/data/queries/runCalculation';
import { getPositionAtIndex } from '../../src/domain/plates/positions';
import { createWell } from '../../src/domain/plates/well';
import { openTestRepository, seedRecords, unwrapResult } from './testRepository';

/** Returns `sampleCount` samples with the default fields of `seedRun`. */
export function createDefaultSamples(sampleCount) {
  return Array.from({ length: sampleCount }, () => ({}));
}

/** Adds a run of all samples at 1,000 ng with the shipped 20 µL protocol, whose slot is 12 µL. */
export function addRun(
  { repository, experiment, samples },
  { isConfirmed = false, ...runFields } = {},
) {
  return seedRecords(repository, (transaction) => {
    const run = insertRtRun(transaction, {
      experimentId: experiment.id,
      name: 'RT run 1',
      sampleIds: samples.map((sample) => sample.id),
      rnaInputNg: 1000,
      ...runFields,
    });
    if (isConfirmed) unwrapResult(insertRtConfirmation(transaction, run.id));
    return run;
  });
}

/** Opens a repository with one batch. Samples default to `S1`, `S2`, … with 40 µL at 250 ng/µL. */
export async function seedBatch(sampleFields = [{}]) {
  const storage = await openTestRepository();
  const records = await seedRecords(storage.repository, (transaction) => {
    const experiment = insertExperiment(transaction, { name: 'Fasted liver' });
    const batch = insertBatch(transaction, {
      experimentId: experiment.id,
      name: 'Liver, cohort 1',
    });
    const newSamples = sampleFields.map((fields, index) => ({
      name: `S${index + 1}`,
      concentrationNgPerUl: 250,
      usableVolumeUl: 40,
      ...fields,
    }));
    return { experiment, batch, samples: insertSamples(transaction, batch, newSamples) };
  });
  return { ...storage, ...records };
}

export async function seedRun({ samples = [{}], ...runOptions } = {}) {
  const fixture = await seedBatch(samples);
  return { ...fixture, run: await addRun(fixture, runOptions) };
}

/** Simulates a merge of two confirmations that each take 28 µL of one sample's 40 µL. */
export async function seedOverdrawnRun() {
  const fixture = await seedRun({ portions: 7, isConfirmed: true });
  await seedRecords(fixture.repository, (transaction) => {
    const confirmation = getRunConfirmation(transaction, fixture.run);
    transaction.putRecord('rtConfirmation', { ...confirmation, id: 'peer-run' });
  });
  return fixture;
}

/** Fills `wellFields` row-major. Wells default to a target well of Tnf without a sample. */
export function createWells(wellFields, format = 96) {
  return wellFields.map((fields, index) =>
    createWell(getPositionAtIndex(index, format), { geneName: 'Tnf', ...fields }),
  );
}

/** Returns triplicates of each sample and gene, then one NTC per gene. The last gene is the reference. */
export function listTriplicateWellFields(samples, geneNames = ['Tnf', 'Gapdh']) {
  const sampleWells = geneNames.flatMap((geneName) => {
    const role = geneName === geneNames.at(-1) ? 'reference' : 'target';
    return samples.flatMap(({ id }) =>
      [1, 2, 3].map((technicalReplicate) => ({ geneName, role, sampleId: id, technicalReplicate })),
    );
  });
  return [...sampleWells, ...geneNames.map((geneName) => ({ geneName, role: 'ntc' }))];
}

/** Adds a plate with the shipped 10 µL recipe. By default it takes 6 × 2 µL of each sample's cDNA. */
export function addPlate(
  { repository, experiment, samples },
  { name = 'Plate 1', format = 96, wellFields = listTriplicateWellFields(samples) } = {},
) {
  const wells = createWells(wellFields, format);
  return seedRecords(repository, (transaction) =>
    insertPlate(transaction, { experimentId: experiment.id, name, format, wells }),
  );
}
