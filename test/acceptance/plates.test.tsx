import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';
import { Path } from 'react-native-svg';
import { listVisibleItems } from '../../src/data/queries/catalog';
import { getPlateLayout } from '../../src/data/queries/plateLayout';
import { importRows } from '../support/importedPlate';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertFilledPlate, insertSampledExperiment } from '../support/simulatedPlates';
import {
  openTestRepository,
  readQuery,
  readQueryAfterRestart,
  seedRecords,
  unwrapResult,
} from '../support/testRepository';

const TARGET_FILL = '#BDECDF';
const REFERENCE_FILL = '#B9C2F7';

async function openNewPlate(routeName = 'NewPlate') {
  const storage = await openTestRepository();
  const { experimentId } = await seedRecords(storage.repository, (transaction) =>
    insertSampledExperiment(transaction, 2),
  );
  return renderApp({ storage, route: { name: routeName, params: { experimentId } } });
}

/** Seeds 4 samples × 3 genes × 3 with 9 NTCs: 45 wells. */
async function seedPlate() {
  const storage = await openTestRepository();
  const plate = await seedRecords(storage.repository, (transaction) =>
    insertFilledPlate(transaction, insertSampledExperiment(transaction, 2)),
  );
  return { storage, plate };
}

function openEditor({ storage, plate }) {
  return renderApp({ storage, route: { name: 'PlateEditor', params: { plateId: plate.id } } });
}

/** Reads the wells of every visible plate as they are after a restart. */
async function readStoredWells({ database }) {
  return readQueryAfterRestart(database, (reader) =>
    listVisibleItems(reader, 'plate').flatMap(({ id }) => getPlateLayout(reader, id).wells),
  );
}

async function selectWell(position) {
  await pressButton('List wells');
  await pressControl('checkbox', new RegExp(`^${position}`));
  await pressButton('Done');
}

async function enterGenes(text) {
  await fillField('Genes, separated by commas', text);
  await pressButton('Done');
}

function countDrawnWells(fill) {
  const path = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill === fill);
  return path.props.d.match(/M/g).length;
}

describe('auto layout', () => {
  test('fills 24 wells, colored by role, for 4 samples × 2 genes in triplicate', async () => {
    const app = await openNewPlate();
    await pressButton('Add genes');
    await enterGenes('Il6, Gapdh');
    await pressButton('Decrease NTC wells per gene');

    await pressButton('Fill 24 wells');

    expect(await screen.findByRole('img', { name: 'Plate layout, 24 of 96 wells' })).toBeVisible();
    expect([TARGET_FILL, REFERENCE_FILL].map(countDrawnWells)).toEqual([12, 12]);
    expect(await readStoredWells(app)).toHaveLength(24);
  });

  test('is blocked without a reference gene', async () => {
    await openNewPlate();

    await pressButton('Add genes');
    await enterGenes('Il6, Tnf');

    expect(screen.getByRole('button', { name: 'Fill 26 wells' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add a reference gene' })).toBeVisible();
  });

  test('repeats one gene whose reference is on another plate', async () => {
    const { storage, plate } = await seedPlate();
    await renderApp({
      storage,
      route: { name: 'NewPlate', params: { experimentId: plate.experimentId } },
    });
    await pressButton('Add genes');
    await enterGenes('Il6');

    await pressButton('Fill 15 wells');

    expect(await screen.findByRole('img', { name: 'Plate layout, 15 of 96 wells' })).toBeVisible();
  });

  test('does not count the reference of the layout that it replaces', async () => {
    const { storage, plate } = await seedPlate();
    await renderApp({ storage, route: { name: 'AutoLayout', params: { plateId: plate.id } } });

    await pressButton(/^Genes/);
    await pressControl('checkbox', 'Use Gapdh');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Fill 30 wells' })).toBeDisabled();
  });

  test('asks before it replaces a layout', async () => {
    const app = await openEditor(await seedPlate());
    await pressButton('More');
    await pressButton('Auto layout');
    await pressButton('Decrease NTC wells per gene');

    await pressButton('Fill 42 wells');
    expect(await readStoredWells(app)).toHaveLength(45);
    await pressButton('Replace');

    expect(await screen.findByText('42 of 96 wells')).toBeVisible();
  });
});

describe('editor', () => {
  test('saves an assignment, its undo and its redo', async () => {
    const app = await openEditor(await seedPlate());
    const readFirstGeneName = async () => (await readStoredWells(app))[0].geneName;
    await selectWell('A01');
    await pressButton(/^Gene/);
    await pressControl('radio', /^Tnf/);

    await pressButton('Assign 1 well');
    expect(await readFirstGeneName()).toBe('Tnf');
    await pressButton('Undo change');
    expect(await readFirstGeneName()).toBe('Il6');
    await pressButton('Redo change');
    expect(await readFirstGeneName()).toBe('Tnf');
  });

  test('names the wells that it cleared', async () => {
    await openEditor(await seedPlate());
    await selectWell('A01');

    await pressButton('Clear');

    expect(screen.getByText('Cleared A01')).toBeVisible();
  });

  test('asks before an undo overwrites a well that has since been plated', async () => {
    const app = await openEditor(await seedPlate());
    await selectWell('A01');
    await pressControl('radio', 'NTC');
    await pressButton('Assign 1 well');
    await pressControl('switch', /^Plated/);

    await pressButton('Undo change');
    expect((await readStoredWells(app))[0].role).toBe('ntc');
    await pressButton('Change wells');

    expect((await readStoredWells(app))[0].role).toBe('target');
  });

  test('adds a second gene to a well in its first spelling', async () => {
    const app = await openEditor(await seedPlate());
    await selectWell('A01');

    await pressButton('Multiplex');
    await enterGenes('GAPDH');
    await pressButton('Assign 1 well');

    const entries = (await readStoredWells(app)).filter((well) => well.position === 'A01');
    expect(entries.map((entry) => entry.geneName)).toEqual(['Il6', 'Gapdh']);
  });

  test('says what skipping a well with a result affects before it saves', async () => {
    const { storage, plate } = await seedPlate();
    const rows = [{ position: 'A01', sampleName: 'Control 1', geneName: 'Il6' }];
    unwrapResult(
      await importRows(storage.repository, rows, {
        plateId: plate.id,
        experimentId: plate.experimentId,
        confirmations: ['partialImport'],
      }),
    );
    const app = await openEditor({ storage, plate });
    await selectWell('A01');
    await pressButton('Skip');
    await fillField('Note', 'Bubble');

    await pressButton('Skip 1 well');
    expect(screen.getByText(/^A01 will be left out of checks and analyses/)).toBeOnTheScreen();
    expect((await readStoredWells(app))[0].skipNote).toBeNull();
    await pressButton('Change wells');

    expect((await readStoredWells(app))[0].skipNote).toBe('Bubble');
  });

  test('says that the values of a nameless file wait for names', async () => {
    const storage = await openTestRepository();
    unwrapResult(
      await importRows(storage.repository, [{ position: 'A01' }], { confirmations: ['wellOnly'] }),
    );
    const [plate] = await readQuery(storage.repository, listVisibleItems, 'plate');

    await openEditor({ storage, plate });

    expect(await screen.findByText('Cq values are kept and wait for names')).toBeVisible();
  });
});

describe('files', () => {
  test('imports a layout, skipping a bad row and creating an unknown sample', async () => {
    const app = await openNewPlate('LayoutImport');
    app.files.setPickedFile(
      'layout.csv',
      strToU8('Well,Sample,Gene\nA1,LPS 1,Il6\nA2,Dex 1,Il6\nZ9,LPS 1,Il6'),
    );
    await pressButton('Choose a file');

    await pressButton('Create');
    expect(screen.getByText('“Z9” is not a well')).toBeVisible();
    await pressButton('Import 2 wells');

    expect(await screen.findByText('Dex 1')).toBeVisible();
    expect(await readStoredWells(app)).toHaveLength(2);
  });

  test('offers a retry when file access is denied', async () => {
    const app = await openNewPlate('LayoutImport');
    app.files.setPickedFile('layout.csv', null);

    await pressButton('Choose a file');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  async function exportPlate(actionLabel) {
    const { files } = await openEditor(await seedPlate());
    await pressButton('More');
    await pressButton('Export');
    await pressButton(actionLabel);
    return files.exportedFiles[0];
  }

  test('exports the plate list', async () => {
    const csvFile = await exportPlate('Share plate list as CSV');

    expect(strFromU8(csvFile.bytes)).toContain('A02,Control 1,Il6,target,1,2,,');
  });

  test('exports the plate map', async () => {
    const pdfDocument = await exportPlate(/^Plate map as PDF/);

    expect(pdfDocument.name).toBe('Plate_1_LPS_response_in_BMDM.pdf');
  });
});

test('a deleted plate returns from the trash with its wells', async () => {
  const app = await openEditor(await seedPlate());
  const originalWells = await readStoredWells(app);
  await pressButton('More');
  await pressButton('Delete');
  expect(await readStoredWells(app)).toEqual([]);

  await pressButton('Settings');
  await pressButton(/^Trash/);
  await pressButton('Restore Plate 1');

  expect(originalWells).toHaveLength(45);
  expect(await readStoredWells(app)).toEqual(originalWells);
});
