import { openBatchRepository } from '../../../test/support/rnaBatches';
import { readQuery, seedRecords } from '../../../test/support/testRepository';
import { TIME_VARIABLE } from '../../domain/analysis/designVariables';
import { getDefaultPlanSettings } from '../queries/analysisInput';
import { listPlans } from '../queries/catalog';
import { getDesignTable } from '../queries/designTable';
import { addFactor, removeFactor, renameFactor, saveGroupOrder, setDesignValues } from './design';

const SAMPLES = [
  { name: 'M1', groupName: 'Dex', factors: [{ factorName: 'Strain', levelName: 'WT' }] },
  { name: 'M2', groupName: 'Vehicle', timeHours: 4 },
];

let repository, experimentId, samples;

beforeEach(async () => {
  ({ repository, experimentId, samples } = await openBatchRepository(SAMPLES));
});

const readTable = () => readQuery(repository, getDesignTable, experimentId);

test('sets a value for the given samples only', async () => {
  await setDesignValues(repository, experimentId, TIME_VARIABLE, new Map([[samples[0].id, 0]]));

  expect((await readTable()).samples).toMatchObject([{ timeHours: 0 }, { timeHours: 4 }]);
});

test('orders the groups', async () => {
  await saveGroupOrder(repository, experimentId, ['Vehicle', 'Dex']);

  expect((await readTable()).groupNames).toEqual(['Vehicle', 'Dex']);
});

test('lists a new factor before any sample has a level', async () => {
  await addFactor(repository, experimentId, ' Diet ');

  expect((await readTable()).factorNames).toEqual(['Strain', 'Diet']);
});

test.each(['strain', 'Time', 'group'])('rejects the factor name %s', async (name) => {
  const result = await addFactor(repository, experimentId, name);

  expect(result.error).toEqual({ code: 'duplicateName', name });
});

test('a renamed factor keeps its levels', async () => {
  await renameFactor(repository, experimentId, 'Strain', 'Genotype');

  expect(await readTable()).toMatchObject({
    factorNames: ['Genotype'],
    samples: [{ factors: [{ factorName: 'Genotype', levelName: 'WT' }] }, { factors: [] }],
  });
});

test('a plan follows a renamed factor', async () => {
  await seedRecords(repository, (transaction) => {
    const sampleFilters = [{ variable: { kind: 'custom', name: 'Strain' }, levelName: 'WT' }];
    const settings = { ...getDefaultPlanSettings(transaction, experimentId), sampleFilters };
    transaction.putRecord('analysisPlan', {
      id: 'plan',
      experimentId,
      name: 'Plan',
      createdAt: 1,
      settings,
    });
  });

  await renameFactor(repository, experimentId, 'Strain', 'Genotype');

  const [plan] = await readQuery(repository, listPlans, experimentId);
  expect(plan.settings.sampleFilters[0].variable.name).toBe('Genotype');
});

test('removes a factor from the design and the samples', async () => {
  await removeFactor(repository, experimentId, 'Strain');

  expect(await readTable()).toMatchObject({
    factorNames: [],
    samples: [{ factors: [] }, { factors: [] }],
  });
});
