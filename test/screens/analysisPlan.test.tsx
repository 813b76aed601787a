import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getChartOptions } from '../../src/data/queries/chartOptions';
import { createGroupRows, createStandardRows } from '../support/analysisRows';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertSimulatedExperiment } from '../support/simulatedAnalysis';
import { openTestRepository, readQueryAfterRestart, seedRecords } from '../support/testRepository';

const CONTROL_ROWS = createGroupRows('Control', [4, 5, 6]);
const ROWS = [...CONTROL_ROWS, ...createGroupRows('LPS', [7, 7.5, 8])];

async function openEditor(rows = ROWS) {
  const storage = await openTestRepository();
  const { experiment } = await seedRecords(storage.repository, (transaction) =>
    insertSimulatedExperiment(transaction, { rows }),
  );
  return renderApp({
    storage,
    route: { name: 'PlanEditor', params: { experimentId: experiment.id } },
  });
}

const getRunButton = () => screen.getByRole('button', { name: 'Run analysis' });
const getPlan = (reader) => reader.listRecords('analysisPlan')[0];

test('says which test will run', async () => {
  await openEditor();

  expect(screen.getByText('Welch’s t-test will compare LPS with Control.')).toBeOnTheScreen();
});

test('a jump link opens the missing input', async () => {
  await openEditor([...createGroupRows('Fed', [4, 5, 6]), ...createGroupRows('Fasted', [7, 8, 9])]);
  expect(getRunButton()).toBeDisabled();

  const jumpLink = screen.getAllByRole('button', { name: 'Control group' }).at(-1);
  await fireEventAsync.press(jumpLink);
  await pressControl('radio', 'Fed');

  expect(getRunButton()).toBeEnabled();
});

describe('efficiency correction', () => {
  test('needs an efficiency for every gene', async () => {
    await openEditor();
    await pressControl('switch', 'Correct for efficiency');
    await fillField('Il6 efficiency', '95');

    expect(getRunButton()).toBeDisabled();
  });

  test('fills only the blank efficiencies with 100%', async () => {
    await openEditor();
    await pressControl('switch', 'Correct for efficiency');
    await fillField('Il6 efficiency', '95');

    await pressButton('Fill blanks with 100 %');

    expect(screen.getByLabelText('Il6 efficiency')).toHaveDisplayValue('95');
    expect(screen.getByLabelText('Gapdh efficiency')).toHaveDisplayValue('100');
  });

  test('rejects 1.95 with a hint', async () => {
    await openEditor();
    await pressControl('switch', 'Correct for efficiency');
    await pressButton('Fill blanks with 100 %');

    await fillField('Il6 efficiency', '1.95');

    expect(screen.getByText(/95, not 0.95 or 1.95/)).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();
  });

  test('uses an efficiency that was saved from a standard curve', async () => {
    await openEditor([...ROWS, ...createStandardRows('Il6', 96.4)]);
    await pressControl('switch', 'Correct for efficiency');
    await pressButton('Standard curves');

    await pressButton('Il6: Save to primer');
    await pressButton('Back');

    expect(screen.getByLabelText('Il6 efficiency')).toHaveDisplayValue('96.4');
  });
});

test('warns of confounded runs until they are stated to be comparable', async () => {
  await openEditor([...CONTROL_ROWS, ...createGroupRows('LPS', [7, 7.5, 8], { plate: 'Plate 2' })]);
  expect(await screen.findByText('No test will run for Il6')).toBeOnTheScreen();

  await pressControl('switch', /The runs are comparable/);

  await waitFor(() => expect(screen.queryByText('No test will run for Il6')).toBeNull());
});

test('saves the choice of an earlier run', async () => {
  const { database } = await openEditor([
    ...ROWS,
    { sample: 'LPS 1', gene: 'Il6', plate: 'Plate 2', cq: 29 },
  ]);
  await pressButton(/Measured again/);
  await pressControl('radio', 'LPS 1, Il6: Plate 1');
  await pressButton('Done');

  await pressButton('Save plan');

  const getChosenPlate = (reader) =>
    reader.getRecord('plate', getPlan(reader).settings.runChoices[0].plateId);
  expect(await readQueryAfterRestart(database, getChosenPlate)).toMatchObject({ name: 'Plate 1' });
});

test('a failed run keeps the values for another save', async () => {
  const { database } = await openEditor();
  await fillField('Plan name', 'Figure 2');
  await pressControl('radio', 'SEM');
  database.failWrites();
  await pressButton('Run analysis');
  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();

  database.allowWrites();
  await pressButton('Save plan');

  const plan = await readQueryAfterRestart(database, getPlan);
  expect(plan.name).toBe('Figure 2');
  expect(
    await readQueryAfterRestart(database, (reader) => getChartOptions(reader, plan.id)),
  ).toMatchObject({
    errorBarType: 'SEM',
  });
});

test('asks before edits are discarded', async () => {
  await openEditor();
  await pressControl('radio', 'Several groups');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an experiment without results offers the import instead of a plan', async () => {
  await openEditor([]);

  expect(screen.getByText('Nothing to analyse yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import results' })).toBeEnabled();
});

test('standard curves open while the efficiency correction is off', async () => {
  await openEditor([...ROWS, ...createStandardRows('Il6', 98.4)]);

  await pressButton('Standard curves');

  expect(await screen.findByRole('button', { name: 'Il6: Save to primer' })).toBeEnabled();
});
