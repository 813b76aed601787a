import { createExampleExperiment } from '../../src/data/example/createExampleExperiment';
import {
  listBatches,
  listImports,
  listPlates,
  listResults,
  listRtRuns,
} from '../../src/data/queries/catalog';
import { listSamples } from '../../src/data/queries/samples';
import { openTestRepository, readQuery, unwrapResult } from './testRepository';

/** Adds the example experiment and returns its items. */
export async function addExample(repository) {
  const experiment = unwrapResult(await createExampleExperiment(repository));
  return readQuery(repository, (reader) => ({
    experiment,
    batch: listBatches(reader, experiment.id)[0],
    samples: listSamples(reader, experiment.id),
    run: listRtRuns(reader, experiment.id)[0],
    plates: listPlates(reader, experiment.id),
    imports: listImports(reader, experiment.id),
    result: listResults(reader, experiment.id)[0],
  }));
}

/** Opens a repository that holds the example experiment. */
export async function openExampleStorage(options) {
  const storage = await openTestRepository(options);
  return { ...storage, ...(await addExample(storage.repository)) };
}
