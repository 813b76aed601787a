import { openExampleStorage } from '../../../test/support/exampleStorage';
import { readQuery, unwrapResult } from '../../../test/support/testRepository';
import { getActiveImport } from '../queries/importMeasurements';
import { getRunSummary } from '../queries/runSummary';
import { listSamples } from '../queries/samples';
import { duplicateItems } from './duplicateItems';

describe('a duplicated plate', () => {
  async function duplicatePlate() {
    const { repository, experiment, plates } = await openExampleStorage();
    const [copyId] = unwrapResult(await duplicateItems(repository, 'plate', [plates[0].id]));
    const readRecord = (...key) =>
      readQuery(repository, (reader) => reader.getScopedRecord(...key));
    return { repository, experimentId: experiment.id, sourceId: plates[0].id, copyId, readRecord };
  }

  test.each(['plateLayout', 'plateRecipe'])('has the same %s', async (type) => {
    const { sourceId, copyId, readRecord } = await duplicatePlate();

    expect(await readRecord(type, copyId)).toEqual({
      ...(await readRecord(type, sourceId)),
      id: copyId,
    });
  });

  test('is not plated', async () => {
    const { experimentId, copyId, readRecord } = await duplicatePlate();

    expect(await readRecord('plating', experimentId, copyId)).toBeNull();
  });

  test('has no results', async () => {
    const { repository, copyId } = await duplicatePlate();

    expect(await readQuery(repository, getActiveImport, copyId)).toBeNull();
  });
});

test('a duplicated run has the same samples and is not confirmed', async () => {
  const { repository, run, samples } = await openExampleStorage();

  const [copyId] = unwrapResult(await duplicateItems(repository, 'rtRun', [run.id]));

  expect(await readQuery(repository, getRunSummary, copyId)).toMatchObject({
    status: 'calculated',
    sampleIds: samples.map((sample) => sample.id),
  });
});

test('a duplicated batch has the design of its samples without their measurements', async () => {
  const { repository, experiment, batch } = await openExampleStorage();

  const [copyId] = unwrapResult(await duplicateItems(repository, 'rnaBatch', [batch.id]));

  const samples = await readQuery(repository, listSamples, experiment.id);
  expect(samples.find((sample) => sample.batchId === copyId)).toMatchObject({
    name: 'Control 1 copy',
    groupName: 'Control',
    concentrationNgPerUl: null,
  });
});
