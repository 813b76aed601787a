import { createGroupRows } from '../../../test/support/analysisRows';
import { insertSimulatedAnalysis } from '../../../test/support/simulatedAnalysis';
import { openTestRepository, readQuery, seedRecords } from '../../../test/support/testRepository';
import { formatInputChange } from '../../domain/analysis/inputChangeText';
import { getResultStaleness } from './resultStaleness';

// The plan has Il6 as its only target. Rows 0–23 of the plate are Il6 and rows 24–47 are Tnf.
async function openStudy(simulation) {
  const { repository } = await openTestRepository();
  const study = await seedRecords(repository, (transaction) =>
    insertSimulatedAnalysis(transaction, { ...simulation, settings: { targetGeneNames: ['Il6'] } }),
  );
  return {
    editStudy: (edit) => seedRecords(repository, (transaction) => edit(transaction, study)),
    listChanges: async () =>
      (await readQuery(repository, getResultStaleness, study.result.id)).map(formatInputChange),
  };
}

function createExclusion({ imports: [{ id }] }, rowIndex) {
  return { id: `${id}:${rowIndex}`, importId: id, rowIndex, reason: 'Bubble', excludedAt: 1 };
}

const excludeRow = (rowIndex) => (transaction, study) =>
  transaction.putRecord('wellExclusion', createExclusion(study, rowIndex));

const updateSample =
  (fields) =>
  (transaction, { samples }) =>
    transaction.putRecord('rnaSample', { ...samples[0], ...fields });

const updateSettings =
  (fields) =>
  (transaction, { result }) => {
    const plan = transaction.getRecord('analysisPlan', result.planId);
    transaction.putRecord('analysisPlan', { ...plan, settings: { ...plan.settings, ...fields } });
  };

const updateWell =
  (wellIndex, fields) =>
  (transaction, { imports }) => {
    const layout = transaction.getScopedRecord('plateLayout', imports[0].plateId);
    transaction.putRecord('plateLayout', {
      ...layout,
      wells: layout.wells.with(wellIndex, { ...layout.wells[wellIndex], ...fields }),
    });
  };

function replaceImport(transaction, { imports: [resultImport] }) {
  const id = transaction.createId();
  transaction.putRecord('cqTable', {
    ...transaction.getScopedRecord('cqTable', resultImport.id),
    id,
  });
  transaction.putRecord('resultImport', {
    ...resultImport,
    id,
    createdAt: resultImport.createdAt + 1,
  });
}

function trashPlate(transaction, { imports: [{ plateId, experimentId }] }) {
  transaction.putRecord('trashEntry', {
    id: plateId,
    itemType: 'plate',
    experimentId,
    deletedAt: 1,
  });
}

test.each([
  ['A well was excluded on Plate 1.', excludeRow(0)],
  ['The results of Plate 1 were replaced.', replaceImport],
  ['Results from Plate 1 were removed.', trashPlate],
  ['The layout of Plate 1 changed.', updateWell(0, { skipNote: 'Empty' })],
  [
    'The samples in the plan, or their groups or sources, changed.',
    updateSample({ biologicalSourceId: 'D1' }),
  ],
  ['The plan was changed.', updateSettings({ referenceGeneNames: ['Gapdh'] })],
])('reports: %s', async (expectedSentence, edit) => {
  const { editStudy, listChanges } = await openStudy();

  await editStudy(edit);

  expect(await listChanges()).toEqual([expectedSentence]);
});

test.each([
  ['renaming a sample', updateSample({ name: 'Renamed', concentrationNgPerUl: 250 })],
  ['respelling a group', updateSample({ groupName: 'control ' })],
  ['excluding a well of another gene', excludeRow(24)],
  ['editing a well of another gene', updateWell(24, { skipNote: 'Empty' })],
  [
    'entering an unused efficiency',
    updateSettings({ efficiencies: [{ geneName: 'Il6', efficiencyPercent: 90 }] }),
  ],
])('a result stays current after %s', async (_, edit) => {
  const { editStudy, listChanges } = await openStudy();

  await editStudy(edit);

  expect(await listChanges()).toEqual([]);
});

test('undoing a change makes the result current again', async () => {
  const { editStudy, listChanges } = await openStudy();
  await editStudy(excludeRow(0));

  await editStudy((transaction, study) =>
    transaction.removeRecord('wellExclusion', createExclusion(study, 0)),
  );

  expect(await listChanges()).toEqual([]);
});

const TWO_GROUP_ROWS = [...createGroupRows('Control', [5]), ...createGroupRows('LPS', [7])];

test('a result stays current after trashing a plate that holds only other groups', async () => {
  const rows = [...TWO_GROUP_ROWS, ...createGroupRows('Dex', [6], { plate: 'Plate 2' })];
  const { editStudy, listChanges } = await openStudy({ rows, question: 'twoGroups' });

  await editStudy((transaction, { imports }) => trashPlate(transaction, { imports: [imports[1]] }));

  expect(await listChanges()).toEqual([]);
});

test.each([
  ['Il6', 0, ['A well was excluded on Plate 1.']],
  ['Tnf', 1, []],
])('excluding %s in a multiplex well concerns that gene only', async (_, rowIndex, expected) => {
  const multiplexRows = ['Il6', 'Tnf'].map((gene) => ({
    ...TWO_GROUP_ROWS[0],
    gene,
    position: 'P24',
  }));
  const { editStudy, listChanges } = await openStudy({
    rows: [...multiplexRows, ...TWO_GROUP_ROWS],
  });

  await editStudy(excludeRow(rowIndex));

  expect(await listChanges()).toEqual(expected);
});
