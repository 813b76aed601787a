import {
  createResultRow,
  importRows,
  insertPlannedPlate,
} from '../../../test/support/importedPlate';
import {
  openTestRepository,
  readQuery,
  seedRecords,
  unwrapResult,
} from '../../../test/support/testRepository';
import { listBatches, listImports, listVisibleItems } from '../queries/catalog';
import { getActiveImport, listWellMeasurements } from '../queries/importMeasurements';
import { listSamples } from '../queries/samples';
import { suggestDestination } from '../queries/suggestDestination';
import { excludeWell } from './dataChecks';
import { savePrimerEfficiency } from './savePrimerEfficiency';
import { trashItems } from './trash';

const ROWS = [
  { position: 'A01', sampleName: 'Ctrl 1', geneName: 'GAPDH', cq: 18 },
  { position: 'A02', sampleName: 'Ctrl 2', geneName: 'IL6', cq: 28 },
];

let repository;
beforeEach(async () => {
  ({ repository } = await openTestRepository());
});

function seedPlate(fileWells = ROWS) {
  return seedRecords(repository, (transaction) => insertPlannedPlate(transaction, fileWells));
}

function readScopedRecord(...recordKey) {
  return readQuery(repository, (reader) => reader.getScopedRecord(...recordKey));
}

async function readExclusionReasons(resultImport) {
  const measurements = await readQuery(repository, listWellMeasurements, resultImport);
  return measurements.map(({ exclusionReason }) => exclusionReason);
}

test('creates an experiment, a batch, samples and a layout from a file', async () => {
  const resultImport = unwrapResult(await importRows(repository, ROWS));

  const samples = await readQuery(repository, listSamples, resultImport.experimentId);
  expect(samples).toMatchObject([
    { name: 'Ctrl 1', groupName: 'Ctrl', concentrationNgPerUl: null },
    { name: 'Ctrl 2', groupName: 'Ctrl' },
  ]);
  expect(await readQuery(repository, listBatches, resultImport.experimentId)).toMatchObject([
    { name: 'Plate 1' },
  ]);
  expect(await readQuery(repository, listWellMeasurements, resultImport)).toMatchObject([
    { cq: 18, well: { role: 'reference', sampleId: samples[0].id } },
    { cq: 28, well: { role: 'target', sampleId: samples[1].id } },
  ]);
});

test('reuses the samples of the experiment for a second plate', async () => {
  const { experimentId } = unwrapResult(await importRows(repository, ROWS));

  unwrapResult(await importRows(repository, ROWS, { experimentId }));

  expect(await readQuery(repository, listSamples, experimentId)).toHaveLength(2);
  expect(await readQuery(repository, listBatches, experimentId)).toHaveLength(1);
});

test('a trashed primer template does not make its gene a reference', async () => {
  await savePrimerEfficiency(repository, {
    geneName: 'IL6',
    efficiencyPercent: 95,
    isReference: true,
  });
  const primers = await readQuery(repository, listVisibleItems, 'primerTemplate');
  await trashItems(repository, 'primerTemplate', primers);

  const { plateId } = unwrapResult(await importRows(repository, ROWS));

  const { wells } = await readScopedRecord('plateLayout', plateId);
  expect(wells[1]).toMatchObject({ geneName: 'IL6', role: 'target' });
});

test('fills the layout of an empty plate', async () => {
  const plate = await seedPlate([]);

  unwrapResult(await importRows(repository, ROWS, { plateId: plate.id }));

  expect((await readScopedRecord('plateLayout', plate.id)).wells).toHaveLength(2);
});

test('marks the plate as plated', async () => {
  const plate = await seedPlate();

  unwrapResult(await importRows(repository, ROWS, { plateId: plate.id }));

  expect(await readScopedRecord('plating', plate.experimentId, plate.id)).not.toBeNull();
});

test('stores nothing while a confirmation is open', async () => {
  const plate = await seedPlate();

  const result = await importRows(repository, ROWS.slice(1), { plateId: plate.id });

  expect(result.error).toEqual({ code: 'importBlocked' });
  expect(await readQuery(repository, listImports, plate.experimentId)).toEqual([]);
});

test('stores discarded duplicates and the rows of empty wells', async () => {
  const plate = await seedPlate();
  const rows = [...ROWS, { ...ROWS[1], cq: 29 }, { position: 'H12', cq: 37 }];
  const choices = {
    confirmations: ['wellOnly'],
    rowIndexesByDuplicateKey: new Map([['A02:il6', 2]]),
  };

  const { id } = unwrapResult(
    await importRows(repository, rows, { plateId: plate.id, ...choices }),
  );

  expect((await readScopedRecord('cqTable', id)).rows).toMatchObject([
    { cq: 18, assignedGeneName: 'GAPDH' },
    { cq: 28, isDiscardedDuplicate: true },
    { cq: 29, assignedGeneName: 'IL6', isDiscardedDuplicate: false },
    { cq: 37, assignedGeneName: null },
  ]);
});

test('imports an omitted well as excluded', async () => {
  const resultImport = unwrapResult(
    await importRows(repository, [{ ...ROWS[0], isOmitted: true }, ROWS[1]]),
  );

  expect(await readExclusionReasons(resultImport)).toEqual([
    'Omitted in the instrument software',
    null,
  ]);
});

describe('a replacement', () => {
  async function replaceImport(choices = {}) {
    const { id: importId, plateId } = unwrapResult(await importRows(repository, ROWS));
    await excludeWell(repository, { importId, rowIndex: 0, reason: 'Bubble' });
    await excludeWell(repository, { importId, rowIndex: 1, reason: 'Evaporation' });
    const rows = [{ ...ROWS[1], cq: 28.4 }, ROWS[0]];
    return unwrapResult(
      await importRows(repository, rows, { plateId, confirmations: ['replacement'], ...choices }),
    );
  }

  test('becomes active and keeps the old import', async () => {
    const replacement = await replaceImport();

    expect(await readQuery(repository, getActiveImport, replacement.plateId)).toEqual(replacement);
    expect(await readQuery(repository, listImports, replacement.experimentId)).toHaveLength(2);
  });

  test('carries over the exclusions whose Cq is unchanged', async () => {
    expect(await readExclusionReasons(await replaceImport())).toEqual(['Bubble', null]);
  });

  test('drops the exclusions on request', async () => {
    expect(
      await readExclusionReasons(await replaceImport({ isCarryingOverExclusions: false })),
    ).toEqual([null, null]);
  });
});

describe('suggestDestination', () => {
  function suggestForRows(rows, experimentId = null) {
    return readQuery(
      repository,
      suggestDestination,
      { rows: rows.map(createResultRow), numericPositionFormat: null },
      experimentId,
    );
  }

  test('returns the only plate that agrees with the file', async () => {
    const plate = await seedPlate();

    expect(await suggestForRows(ROWS)).toEqual({
      experimentId: plate.experimentId,
      plateId: plate.id,
    });
  });

  test('returns no plate if two agree', async () => {
    await seedPlate();
    await seedPlate();

    expect((await suggestForRows(ROWS)).plateId).toBeNull();
  });

  test('returns no plate for a file without names', async () => {
    await seedPlate();

    expect((await suggestForRows([{ position: 'A01' }, { position: 'A02' }])).plateId).toBeNull();
  });

  test('within an experiment, returns a plate despite another sample name', async () => {
    const plate = await seedPlate();
    const rows = [{ ...ROWS[0], sampleName: 'Control one' }, ROWS[1]];

    expect((await suggestForRows(rows, plate.experimentId)).plateId).toBe(plate.id);
  });

  test('within an experiment, returns no plate that has none of the genes of the file', async () => {
    const plate = await seedPlate();
    const rows = ROWS.map((row) => ({ ...row, geneName: 'TNF' }));

    expect((await suggestForRows(rows, plate.experimentId)).plateId).toBeNull();
  });

  test('returns no plate that has results', async () => {
    await importRows(repository, ROWS);

    expect(await suggestForRows(ROWS)).toEqual({ experimentId: null, plateId: null });
  });
});
