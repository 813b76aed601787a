import { screen } from '@testing-library/react-native';
import { listVisibleItems } from '../../src/data/queries/catalog';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readQueryAfterRestart } from '../support/testRepository';

let database;

beforeEach(async () => {
  ({ database } = await renderApp({ route: { name: 'Templates' } }));
});

async function findTemplate(type, name) {
  const templates = await readQueryAfterRestart(database, listVisibleItems, type);
  return templates.find((template) => template.name === name);
}

async function savePrimer(geneName, efficiencyText) {
  await pressButton('New primer');
  await fillField('Gene', geneName);
  await fillField('Efficiency', efficiencyText);
  await pressButton('Save primer');
}

async function openProtocol(name) {
  await pressControl('radio', 'Protocols');
  await pressButton(name);
}

test('lists a new primer with its efficiency', async () => {
  await savePrimer('Il6', '98,4');

  expect(screen.getByRole('button', { name: 'Il6' })).toHaveTextContent(/98\.4 %/);
});

test('rejects an efficiency that is not a percentage', async () => {
  await savePrimer('Il6', '1.95');

  expect(screen.getByText(/95, not 0.95 or 1.95/)).toBeOnTheScreen();
  expect(await findTemplate('primerTemplate', 'Il6')).toBeUndefined();
});

test('rejects a second primer for one gene', async () => {
  await savePrimer('Il6', '');

  await savePrimer('IL6', '');

  expect(screen.getByText('“IL6” already exists. Choose another name.')).toBeOnTheScreen();
});

test('saves an added reagent and a changed incubation', async () => {
  await openProtocol('RT only');

  await pressButton('Add reagent to step 1');
  await fillField('Name of reagent 4 in step 1', 'RNase inhibitor');
  await fillField('Volume per reaction of reagent 4 in step 1', '0.5');
  await fillField('Seconds of incubation 1', '30');
  await pressButton('Save protocol');

  const { components, program } = await findTemplate('rtTemplate', 'RT only');
  expect(components[3]).toMatchObject({ name: 'RNase inhibitor', volumePerReactionUl: 0.5 });
  expect(program.map((step) => step.durationSeconds)).toEqual([930, 180, null]);
});

test('rejects a protocol that leaves no volume for RNA', async () => {
  await openProtocol('RT only');

  await fillField('Reaction volume', '6');
  await pressButton('Save protocol');

  expect(
    screen.getByText('The reagents add up to 6 µL and leave no room for RNA.'),
  ).toBeOnTheScreen();
  expect((await findTemplate('rtTemplate', 'RT only')).reactionVolumeUl).toBe(20);
});

test('editing a duplicate leaves the original unchanged', async () => {
  await openProtocol('SYBR, 10 µL');

  await pressButton('More');
  await pressButton('Duplicate');
  await fillField('cDNA per well', '1');
  await pressButton('Save recipe');

  expect((await findTemplate('qpcrTemplate', 'SYBR, 10 µL')).cdnaVolumeUl).toBe(2);
  expect((await findTemplate('qpcrTemplate', 'SYBR, 10 µL copy')).cdnaVolumeUl).toBe(1);
});

test('Undo restores a deleted template', async () => {
  await openProtocol('RT only');
  await pressButton('More');
  await pressButton('Delete');
  expect(await findTemplate('rtTemplate', 'RT only')).toBeUndefined();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'RT only' })).toBeOnTheScreen();
});

test('search hides the templates that do not match', async () => {
  await pressControl('radio', 'Protocols');
  await pressButton('Search');

  await fillField('Search protocols', 'sybr');

  expect(screen.getByText('qPCR recipes')).toBeOnTheScreen();
  expect(screen.queryByText('RT protocols')).toBeNull();
});
