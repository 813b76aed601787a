import { listPositions } from '../../domain/plates/positions';
import { createWell } from '../../domain/plates/well';
import { writePlateMapHtml } from './writePlateMapHtml';

const RECIPE = {
  reactionVolumeUl: 10,
  masterMixName: 'SYBR',
  masterMixVolumeUl: 5,
  forwardPrimerVolumeUl: 0.4,
  reversePrimerVolumeUl: 0.4,
  probeVolumeUl: 0,
  cdnaVolumeUl: 2,
  lossFactor: 0.1,
};

function writeMap(wells, overrides = {}) {
  return writePlateMapHtml({
    title: '',
    subtitle: '',
    layout: { format: 96, wells },
    recipe: RECIPE,
    samplesById: new Map(),
    ...overrides,
  });
}

function listCells(html) {
  return [...html.matchAll(/<td>(.*?)<\/td>/g)].map(([, text]) => text);
}

test('lists the mix of 28 wells with 10% loss', () => {
  const wells = listPositions(96)
    .slice(0, 28)
    .map((position) => createWell(position, { geneName: 'Tnf' }));

  expect(listCells(writeMap(wells))).toEqual([
    'Tnf',
    '28',
    '154.00',
    '67.76',
    '12.32',
    '12.32',
    '246.40',
  ]);
});

test('lists the primer volume for each gene of a multiplex mix', () => {
  const wells = ['Il6', 'Actb'].map((geneName) => createWell('A01', { geneName }));

  expect(listCells(writeMap(wells))).toEqual([
    'Il6 + Actb',
    '1',
    '5.50',
    '1.54',
    '0.44 each',
    '0.44 each',
    '8.80',
  ]);
});

test('lists 96 equal mixes in one row with the volumes of one mix', () => {
  const wells = listPositions(96).map((position) => createWell(position, { geneName: position }));

  expect(listCells(writeMap(wells)).slice(1)).toEqual([
    '1',
    '5.50',
    '2.42',
    '0.44',
    '0.44',
    '8.80',
  ]);
});

test('escapes all text that the user typed', () => {
  const text = '<img src=x>';
  const wells = [
    createWell('A01', { geneName: text, sampleId: 's1' }),
    createWell('A02', { skipNote: text }),
  ];

  const html = writeMap(wells, {
    title: text,
    subtitle: text,
    recipe: { ...RECIPE, masterMixName: text },
    samplesById: new Map([['s1', { id: 's1', number: 1, name: text }]]),
  });

  expect(html).toContain('img src=x');
  expect(html).not.toContain('<img');
});
