import { joinWellMeasurements } from './joinWellMeasurements';

function createWell(geneName, fields = {}) {
  return { position: 'A01', geneName, skipNote: null, ...fields };
}

function createRow(assignedGeneName, cq, fields = {}) {
  return { position: 'A01', geneName: null, dyeName: null, assignedGeneName, cq, ...fields };
}

function joinCqs(geneNames, rows) {
  const wells = geneNames.map((geneName) => createWell(geneName));
  return joinWellMeasurements(wells, rows, new Map()).map(({ cq }) => cq);
}

const MULTIPLEX = { isMultiplex: true };
const DUPLEX_ROWS = [createRow('IL6', 28, MULTIPLEX), createRow('ACTB', 17, MULTIPLEX)];

test('distinguishes not detected, absent and excluded', () => {
  const wells = ['A01', 'A02', 'A03'].map((position) => createWell('IL6', { position }));
  const rows = [createRow('IL6', null), createRow('IL6', 25, { position: 'A03' })];

  expect(joinWellMeasurements(wells, rows, new Map([[1, 'Bubble']]))).toMatchObject([
    { rowIndex: 0, cq: null, exclusionReason: null },
    { rowIndex: null, cq: null, exclusionReason: null },
    { rowIndex: 1, cq: 25, exclusionReason: 'Bubble' },
  ]);
});

test('leaves out a well with a skip note', () => {
  const wells = [createWell('IL6', { skipNote: 'Cracked' })];

  expect(joinWellMeasurements(wells, [createRow('IL6', 25)], new Map())).toEqual([]);
});

test('ignores a discarded duplicate', () => {
  const rows = [
    createRow(null, 20, { geneName: 'IL6', isDiscardedDuplicate: true }),
    createRow('IL6', 25),
  ];

  expect(joinCqs(['IL6'], rows)).toEqual([25]);
});

test('keeps a singleplex value after its gene is renamed', () => {
  expect(
    joinCqs(['IL6'], [createRow('IL66', 25), createRow(null, null, { dyeName: 'HEX' })]),
  ).toEqual([25]);
});

test('gives a well that was empty at import its value', () => {
  expect(joinCqs(['IL6'], [createRow(null, 25)])).toEqual([25]);
});

test('matches multiplex values by gene, whatever the order and case', () => {
  expect(joinCqs(['actb', 'Il6'], DUPLEX_ROWS)).toEqual([17, 28]);
});

test('gives no value to a gene that replaces one of a multiplex well', () => {
  expect(joinCqs(['TNF', 'ACTB'], DUPLEX_ROWS)).toEqual([null, 17]);
});

test('gives no value to a gene that replaces a whole multiplex well', () => {
  expect(joinCqs(['TNF'], DUPLEX_ROWS)).toEqual([null]);
});

test('gives no value to a gene that is added to a singleplex well', () => {
  expect(joinCqs(['TNF', 'IL6'], [createRow('IL6', 28)])).toEqual([null, 28]);
});

test('does not reassign the only value of a multiplex well when its gene is removed', () => {
  expect(joinCqs(['IL6'], [createRow('ACTB', 17, MULTIPLEX)])).toEqual([null]);
});

test('assigns no value if a well has two unassigned dyes', () => {
  const rows = [createRow(null, 28, { dyeName: 'FAM' }), createRow(null, 17, { dyeName: 'HEX' })];

  expect(joinCqs(['IL6'], rows)).toEqual([null]);
});

test('treats a well that the instrument did not analyse as absent', () => {
  const rows = [
    createRow(null, null, { oddValueText: null }),
    createRow('IL6', 25, { position: 'A02', geneName: 'IL6' }),
  ];

  expect(joinWellMeasurements([createWell('TNF')], rows, new Map())).toMatchObject([
    { rowIndex: null },
  ]);
});
