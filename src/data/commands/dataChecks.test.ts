import { insertFlaggedPlate, insertReplacement } from '../../../test/support/simulatedRecords';
import { openTestRepository, readQuery, seedRecords } from '../../../test/support/testRepository';
import { DEFAULT_CHECK_THRESHOLDS } from '../../domain/dataChecks/checkThresholds';
import { getImportChecks, listOpenFlags } from '../queries/dataChecks';
import {
  excludeWell,
  keepWells,
  reopenFlags,
  restoreWell,
  saveCheckThresholds,
} from './dataChecks';
import { createExperiment } from './experiments';

const B05_ROW_INDEX = 16;

async function openFlaggedPlate() {
  const { repository } = await openTestRepository();
  const resultImport = await seedRecords(repository, insertFlaggedPlate);
  const listOpenFlagNames = async () => {
    const flags = await readQuery(repository, listOpenFlags, resultImport.experimentId);
    return flags.map(({ position, finding }) => `${position} ${finding.code}`);
  };
  const row = { importId: resultImport.id, rowIndex: B05_ROW_INDEX };
  return { repository, resultImport, row, listOpenFlagNames };
}

test('a blank reason is rejected', async () => {
  const { repository, row } = await openFlaggedPlate();

  const result = await excludeWell(repository, { ...row, reason: '  ' });

  expect(result).toEqual({ ok: false, error: { code: 'missingReason' } });
});

test('an exclusion closes the flag and keeps the raw Cq', async () => {
  const { repository, resultImport, row, listOpenFlagNames } = await openFlaggedPlate();

  await excludeWell(repository, { ...row, reason: ' Bubble ' });

  const { measurements } = await readQuery(repository, getImportChecks, resultImport);
  expect(measurements[B05_ROW_INDEX]).toMatchObject({ cq: 25.9, exclusionReason: 'Bubble' });
  expect(await listOpenFlagNames()).toEqual(['G05 amplifiedControl']);
});

test('restoring a well reopens its flag', async () => {
  const { repository, row, listOpenFlagNames } = await openFlaggedPlate();
  await excludeWell(repository, { ...row, reason: 'Bubble' });
  expect(await listOpenFlagNames()).toHaveLength(1);

  await restoreWell(repository, row);

  expect(await listOpenFlagNames()).toEqual(['B05 replicateOutlier', 'G05 amplifiedControl']);
});

test('keeping a well closes its flag', async () => {
  const { repository, resultImport, listOpenFlagNames } = await openFlaggedPlate();

  await keepWells(repository, resultImport.id, [B05_ROW_INDEX]);

  expect(await listOpenFlagNames()).toEqual(['G05 amplifiedControl']);
});

test('a kept flag can be reopened', async () => {
  const { repository, resultImport, listOpenFlagNames } = await openFlaggedPlate();
  await keepWells(repository, resultImport.id, [B05_ROW_INDEX]);

  await reopenFlags(repository, resultImport.id, [B05_ROW_INDEX]);

  expect(await listOpenFlagNames()).toEqual(['B05 replicateOutlier', 'G05 amplifiedControl']);
});

test('a new finding in a kept well is open', async () => {
  const { repository, resultImport, listOpenFlagNames } = await openFlaggedPlate();
  await keepWells(repository, resultImport.id, [B05_ROW_INDEX]);

  await saveCheckThresholds(repository, resultImport.experimentId, {
    ...DEFAULT_CHECK_THRESHOLDS,
    highCq: 25,
  });

  expect((await listOpenFlagNames()).filter((name) => name.startsWith('B05'))).toEqual([
    'B05 highCq',
  ]);
});

test('a replaced import cannot be changed', async () => {
  const { repository, resultImport, row } = await openFlaggedPlate();
  await seedRecords(repository, (transaction) => insertReplacement(transaction, resultImport));

  const result = await excludeWell(repository, { ...row, reason: 'Bubble' });

  expect(result).toEqual({ ok: false, error: { code: 'importNotActive' } });
});

test('the open flags of an experiment come from active imports only', async () => {
  const { repository, resultImport } = await openFlaggedPlate();
  const replacement = await seedRecords(repository, (transaction) =>
    insertReplacement(transaction, resultImport),
  );

  const flags = await readQuery(repository, listOpenFlags, resultImport.experimentId);

  expect(new Set(flags.map(({ importId }) => importId))).toEqual(new Set([replacement.id]));
});

test('an unrelated change does not recalculate the checks', async () => {
  const { repository, resultImport } = await openFlaggedPlate();
  const checks = await readQuery(repository, getImportChecks, resultImport);

  await createExperiment(repository, { name: 'Other' });

  expect(await readQuery(repository, getImportChecks, resultImport)).toBe(checks);
});
