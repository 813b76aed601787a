import { screen } from '@testing-library/react-native';
import { excludeWell } from '../../src/data/commands/dataChecks';
import { duplicateItems } from '../../src/data/commands/duplicateItems';
import { openExampleStorage } from '../support/exampleStorage';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';

async function openExampleHome() {
  const storage = await openExampleStorage();
  await renderApp({
    storage,
    route: { name: 'ExperimentHome', params: { experimentId: storage.experiment.id } },
  });
}

describe('next steps', () => {
  test('a flag step opens the data checks', async () => {
    await renderApp({ storage: await openExampleStorage() });

    await pressButton(/^Review 2 flagged wells/);

    expect(await screen.findByRole('heading', { name: 'Plate QC' })).toBeVisible();
  });

  test('an unconfirmed run is listed with its progress', async () => {
    const storage = await openExampleStorage();
    await duplicateItems(storage.repository, 'rtRun', [storage.run.id]);

    await renderApp({ storage });

    // 8 samples × (RNA, water and 4 reagents).
    expect(await screen.findByText(/0 of 48 added$/)).toBeVisible();
  });

  test('an exclusion after the analysis asks for a rerun', async () => {
    const storage = await openExampleStorage();
    await excludeWell(storage.repository, {
      importId: storage.imports[0].id,
      rowIndex: 0,
      reason: 'Bubble',
    });

    await renderApp({ storage });

    expect(await screen.findByText('Rerun the analysis')).toBeVisible();
  });
});

describe('an experiment', () => {
  test('shows saved notes', async () => {
    await openExampleHome();
    await pressButton(/^Notes/);

    await fillField('Aim, treatment, observations', '100 ng/mL LPS');
    await pressButton('Save');

    expect(screen.getByText('100 ng/mL LPS')).toBeVisible();
  });

  test('leaves the overview when it is deleted', async () => {
    await openExampleHome();

    await pressButton('More');
    await pressButton('Delete');

    expect(await screen.findByText('From RNA to figure')).toBeVisible();
  });
});

describe('a managed list', () => {
  async function openPlateList() {
    await renderApp({ storage: await openExampleStorage() });
    await pressControl('tab', 'Plates');
  }

  async function runBulkAction(label) {
    await pressButton('Select');
    await pressButton('All');
    await pressButton(label);
  }

  test('counts the matches of a search', async () => {
    await openPlateList();

    await fillField('Search plates', 'bmdm 2');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
  });

  test('archives a selection', async () => {
    await openPlateList();

    await runBulkAction('Archive');

    expect(screen.getByText('Everything is archived')).toBeOnTheScreen();
  });

  test('undoes a deletion', async () => {
    await openPlateList();
    await runBulkAction('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByText('Plate 2')).toBeOnTheScreen();
  });
});
