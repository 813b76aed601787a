import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { listSamples } from '../../src/data/queries/samples';
import { openTestRepository, readQueryAfterRestart, seedRecords } from './testRepository';

export const MEASURED_VALUES = {
  elutionVolumeUl: 50,
  usableVolumeUl: 40,
  concentrationNgPerUl: 250,
  a260A280Ratio: 2.05,
  a260A230Ratio: 2.1,
  rin: null,
};

/** Opens a repository that holds one experiment with one batch of `newSamples`. */
export async function openBatchRepository(newSamples = []) {
  const storage = await openTestRepository();
  const records = await seedRecords(storage.repository, (transaction) => {
    const experimentId = insertExperiment(transaction, { name: 'Fasted liver' }).id;
    const batch = insertBatch(transaction, { experimentId, name: 'Liver, cohort 1' });
    return { experimentId, batch, samples: insertSamples(transaction, batch, newSamples) };
  });

  const readSamples = () =>
    readQueryAfterRestart(storage.database, listSamples, records.experimentId);

  return { ...storage, ...records, readSamples };
}

/** Each of `rows` holds a name, a concentration in ng/µL and the two absorbance ratios. */
export function createConcentrationTable(rows) {
  const header = ['Sample Name', 'Nucleic Acid(ng/uL)', 'A260/A280', 'A260/A230'];
  return [header, ...rows].map((cells) => cells.join('\t')).join('\n');
}
