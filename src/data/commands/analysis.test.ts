import {
  createSimulatedRows,
  insertSimulatedAnalysis,
  insertSimulatedExperiment,
} from '../../../test/support/simulatedAnalysis';
import {
  openTestRepository,
  readQuery,
  seedRecords,
  unwrapResult,
} from '../../../test/support/testRepository';
import { getDefaultPlanSettings } from '../queries/analysisInput';
import { listPlans, listResults } from '../queries/catalog';
import { getResultStaleness } from '../queries/resultStaleness';
import { rerunAnalysis, runAnalysis, savePlan } from './analysis';

const getContent = (reader, resultId) => reader.getScopedRecord('analysisResultContent', resultId);

async function createDraft() {
  const { repository, database } = await openTestRepository();
  const { experiment, samples } = await seedRecords(repository, insertSimulatedExperiment);
  const settings = await readQuery(repository, getDefaultPlanSettings, experiment.id);
  return {
    repository,
    database,
    samples,
    draft: { experimentId: experiment.id, name: 'Plan', settings },
  };
}

test('a result is unchanged after a restart', async () => {
  const { repository, database, draft } = await createDraft();
  const result = unwrapResult(await runAnalysis(repository, draft));
  const content = await readQuery(repository, getContent, result.id);

  const restartedApp = await openTestRepository({ database });

  expect(content.genes).toHaveLength(4);
  expect(await readQuery(restartedApp.repository, getContent, result.id)).toEqual(content);
});

test('reports progress after each gene', async () => {
  const { repository, draft } = await createDraft();
  const completedCounts = [];

  await runAnalysis(repository, draft, (progress) =>
    completedCounts.push(progress.completedGeneCount),
  );

  expect(completedCounts).toEqual([1, 2, 3, 4]);
});

test('an incomplete plan saves nothing when it is run', async () => {
  const { repository, draft } = await createDraft();

  const result = await runAnalysis(repository, {
    ...draft,
    settings: { ...draft.settings, referenceGeneNames: [] },
  });

  expect(result.error).toEqual({ code: 'incompletePlan', problems: [{ code: 'noReferences' }] });
  expect(await readQuery(repository, listPlans, draft.experimentId)).toEqual([]);
});

test('saving with a planId updates that plan', async () => {
  const { repository, draft } = await createDraft();
  const plan = unwrapResult(await savePlan(repository, draft));

  await savePlan(repository, { ...draft, planId: plan.id, name: 'Renamed' });

  expect(await readQuery(repository, listPlans, draft.experimentId)).toEqual([
    { ...plan, name: 'Renamed' },
  ]);
});

test('an edit during the run makes the new result stale', async () => {
  const { repository, draft, samples } = await createDraft();
  const moveSample = () =>
    seedRecords(repository, (transaction) =>
      transaction.putRecord('rnaSample', { ...samples[0], groupName: 'LPS' }),
    );

  const result = unwrapResult(await runAnalysis(repository, draft, moveSample));

  expect(await readQuery(repository, getResultStaleness, result.id)).toEqual([
    { code: 'sampleDesignChanged' },
  ]);
});

test.each(['twoGroups', 'severalGroups', 'time', 'mainEffect', 'interaction', 'paired'])(
  'a rerun of a %s plan keeps the earlier result',
  async (question) => {
    const { repository } = await openTestRepository();
    const { result } = await seedRecords(repository, (transaction) =>
      insertSimulatedAnalysis(transaction, { question }),
    );

    const rerunResult = unwrapResult(await rerunAnalysis(repository, result.planId));

    expect(rerunResult.planId).toBe(result.planId);
    expect(await readQuery(repository, listResults, result.experimentId)).toEqual([
      result,
      rerunResult,
    ]);
  },
);

test('a result keeps the flags that are open on its wells', async () => {
  const { repository } = await openTestRepository();
  const [firstRow, ...otherRows] = createSimulatedRows();
  const rows = [{ ...firstRow, cq: firstRow.cq + 2 }, ...otherRows];

  const { result } = await seedRecords(repository, (transaction) =>
    insertSimulatedAnalysis(transaction, { rows }),
  );

  const { openFlags } = await readQuery(repository, getContent, result.id);
  expect(openFlags).toMatchObject([{ position: 'A01', geneName: 'Il6' }]);
});
