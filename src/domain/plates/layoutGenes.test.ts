import { collectGenes, parseNameList, resolveGene } from './layoutGenes';
import { createWell } from './well';

test('splits a pasted list and removes repeated names', () => {
  expect(parseNameList('Il6, 18S rRNA;IL6\nTnf，Actb,')).toEqual([
    'Il6',
    '18S rRNA',
    'Tnf',
    'Actb',
  ]);
});

test('keeps the spelling and role that a gene first had in the experiment', () => {
  const plates = [
    [createWell('A01', { geneName: 'Gapdh' })],
    [createWell('A01', { geneName: 'GAPDH', role: 'reference' })],
  ];

  const knownGenes = collectGenes(plates, [{ name: 'gapdh', isReference: true }]);

  expect(resolveGene('GAPDH', knownGenes)).toEqual({ name: 'Gapdh', isReference: false });
});

test('takes the role from the template for a gene that has only standards', () => {
  const plates = [[createWell('A01', { geneName: 'Xyz1', role: 'standard' })]];

  expect(collectGenes(plates, [{ name: 'XYZ1', isReference: true }])).toEqual([
    { name: 'Xyz1', isReference: true },
  ]);
});

test('preselects a common reference symbol', () => {
  expect(['Hprt', 'Il6'].map((name) => resolveGene(name, []).isReference)).toEqual([true, false]);
});
