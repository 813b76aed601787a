import { openExampleStorage } from '../../../../test/support/exampleStorage';
import { importRows } from '../../../../test/support/importedPlate';
import { MEASURED_VALUES } from '../../../../test/support/rnaBatches';
import { addRun, seedBatch, seedRun } from '../../../../test/support/rtRecords';
import { createSimulatedWells } from '../../../../test/support/simulatedExports';
import {
  openTestRepository,
  readQuery,
  seedRecords,
  unwrapResult,
} from '../../../../test/support/testRepository';
import { insertBatch, insertSamples } from '../../../data/commands/insertSamples';
import { archiveItems } from '../../../data/commands/listItems';
import { trashItems } from '../../../data/commands/trash';
import { listStages } from './listStages';

const UNMEASURED_SAMPLE = { concentrationNgPerUl: null };

async function listStepTitles(repository, experimentId) {
  const stages = await readQuery(repository, listStages, experimentId);
  return stages.flatMap((stage) => stage.nextSteps.map((step) => step.title));
}

function addMeasuredBatch({ repository, experiment }) {
  return seedRecords(repository, (transaction) => {
    const batch = insertBatch(transaction, { experimentId: experiment.id, name: 'Repeat' });
    return insertSamples(transaction, batch, [{ ...MEASURED_VALUES, name: 'Repeat 1' }]);
  });
}

describe('an unmeasured sample', () => {
  test('asks for measurements before its batch is in a run', async () => {
    const { repository, experiment } = await seedBatch([{}, UNMEASURED_SAMPLE]);

    expect(await listStepTitles(repository, experiment.id)).toContain('Enter RNA measurements');
  });

  test('keeps no step open after the rest of its batch is transcribed', async () => {
    const { repository, experiment } = await seedRun({
      samples: [{}, UNMEASURED_SAMPLE],
      isConfirmed: true,
    });

    expect(await listStepTitles(repository, experiment.id)).toEqual(['Lay out a plate']);
  });
});

describe('a batch that is added after the first results', () => {
  test('asks for an RT run', async () => {
    const storage = await openExampleStorage();

    await addMeasuredBatch(storage);

    expect(await listStepTitles(storage.repository, storage.experiment.id)).toContain(
      'Start an RT run for Repeat',
    );
  });

  test('asks for a plate once it is transcribed', async () => {
    const storage = await openExampleStorage();

    await addRun({ ...storage, samples: await addMeasuredBatch(storage) }, { isConfirmed: true });

    expect(await listStepTitles(storage.repository, storage.experiment.id)).toContain(
      'Lay out a plate',
    );
  });
});

describe('archiving', () => {
  test('a batch removes its steps', async () => {
    const { repository, experiment, batch } = await seedBatch([{}, UNMEASURED_SAMPLE]);

    await archiveItems(repository, 'rnaBatch', [batch.id]);

    expect(await listStepTitles(repository, experiment.id)).toEqual([]);
  });

  test('a plate removes the step for its flagged wells', async () => {
    const { repository, experiment, plates } = await openExampleStorage();

    await archiveItems(repository, 'plate', [plates[0].id]);

    expect(await listStepTitles(repository, experiment.id)).toEqual([]);
  });
});

test('a run in which every sample is too dilute asks for a fix', async () => {
  const { repository, experiment } = await seedRun({ samples: [{ concentrationNgPerUl: 10 }] });

  expect(await listStepTitles(repository, experiment.id)).toContain('Fix the RT mix');
});

test('a result whose plates are trashed asks for no rerun', async () => {
  const { repository, experiment, plates } = await openExampleStorage();

  await trashItems(repository, 'plate', plates);

  expect(await listStepTitles(repository, experiment.id)).toEqual([]);
});

describe('an experiment that starts from a result file', () => {
  test('asks only for the analysis', async () => {
    const { repository } = await openTestRepository();

    const { experimentId } = unwrapResult(await importRows(repository, createSimulatedWells()));

    expect(await listStepTitles(repository, experimentId)).toEqual(['Run the analysis']);
  });

  test('ends at the standard curves if it has only standards', async () => {
    const { repository } = await openTestRepository();
    const rows = [{ position: 'A01', geneName: 'IL6', role: 'standard', quantity: 100 }];

    const { experimentId } = unwrapResult(await importRows(repository, rows));

    const stages = await readQuery(repository, listStages, experimentId);
    expect(stages.at(-1)).toMatchObject({ destination: { name: 'StandardCurves' }, nextSteps: [] });
  });
});
