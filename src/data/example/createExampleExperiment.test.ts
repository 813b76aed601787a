import { openExampleStorage } from '../../../test/support/exampleStorage';
import { openTestRepository, readQuery, unwrapResult } from '../../../test/support/testRepository';
import { listResults } from '../queries/catalog';
import { listOpenFlags } from '../queries/dataChecks';
import { findDefaultExperimentId } from '../queries/experiments';
import { getResultStaleness } from '../queries/resultStaleness';
import { createExampleExperiment } from './createExampleExperiment';

async function openExample() {
  const { repository } = await openTestRepository();
  const experiment = unwrapResult(await createExampleExperiment(repository));
  const [result] = await readQuery(repository, listResults, experiment.id);
  return { repository, experiment, result };
}

test('has an outlier and an amplified NTC left to review', async () => {
  const { repository, experiment } = await openExample();

  const flags = await readQuery(repository, listOpenFlags, experiment.id);

  expect(flags.map((flag) => flag.position)).toEqual(['B05', 'G05']);
});

test('has a current result', async () => {
  const { repository, result } = await openExample();

  expect(await readQuery(repository, getResultStaleness, result.id)).toEqual([]);
});

test('labels its result as simulated', async () => {
  const { repository, result } = await openExample();

  const content = await readQuery(repository, (reader) =>
    reader.getScopedRecord('analysisResultContent', result.id),
  );

  expect(content.isSimulated).toBe(true);
});

test('the example is not preselected for new items', async () => {
  const { repository } = await openExampleStorage();

  expect(await readQuery(repository, findDefaultExperimentId)).toBeNull();
});
