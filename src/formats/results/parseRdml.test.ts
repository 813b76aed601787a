import { writeRdml } from '../../../test/support/simulatedExports';
import { readResultFile } from './readResultFile';

const TARGETS_XML =
  '<target id="IL6"><type>toi</type><dyeId id="FAM"/></target>' +
  '<target id="VIC@ACTB"><type>ref</type><dyeId>VIC</dyeId></target>';
const GRID_XML = '<pcrFormat><rows>16</rows><columns>24</columns></pcrFormat>';

function createReaction({
  id = 'A1',
  sampleId = 'S1',
  targetId = 'IL6',
  dataXml = '<cq>25</cq>',
} = {}) {
  return `<react id="${id}"><sample id="${sampleId}"/><data><tar id="${targetId}"/>${dataXml}</data></react>`;
}

async function readRuns(runXmls, samplesXml = '') {
  const runsXml = runXmls.map((xml) => `<run id="Run">${xml}</run>`).join('');
  const bytes = writeRdml(
    `${samplesXml}${TARGETS_XML}<experiment id="E">${runsXml}</experiment>`,
    'run.xml',
  );
  return (await readResultFile(bytes)).value;
}

test('converts a reaction index with the column count of pcrFormat', async () => {
  const file = await readRuns([GRID_XML + createReaction({ id: '25' })]);

  expect(file.rows).toMatchObject([
    { position: 'B01', sampleName: 'S1', geneName: 'IL6', dyeName: 'FAM', cq: 25 },
  ]);
});

test('converts rotor tubes in the smallest format', async () => {
  const rotorXml = '<pcrFormat><rows>72</rows><columns>1</columns></pcrFormat>';

  const file = await readRuns([rotorXml + createReaction({ id: '25' })]);

  expect(file).toMatchObject({ numericPositionFormat: 96, rows: [{ position: 'C01' }] });
});

test('takes the name of a sample with a UUID from its description', async () => {
  const sampleId = '00000000-1111-2222-3333-444444444444';
  const samplesXml = `<sample id="${sampleId}"><description>5 &#181;M &amp; LPS</description></sample>`;

  const file = await readRuns([createReaction({ sampleId })], samplesXml);

  expect(file.rows[0].sampleName).toBe('5 µM & LPS');
});

test('removes the dye prefix of a target id', async () => {
  const file = await readRuns([createReaction({ targetId: 'VIC@ACTB' })]);

  expect(file.rows).toMatchObject([{ geneName: 'ACTB', dyeName: 'VIC', role: 'reference' }]);
});

test('reads the quantity of a standard', async () => {
  const samplesXml =
    '<sample id="S1"><type>std</type><quantity><value>1000.0</value></quantity></sample>';

  const file = await readRuns([createReaction()], samplesXml);

  expect(file.rows).toMatchObject([{ role: 'standard', quantity: 1000 }]);
});

test.each([
  ['<cq>40.0</cq>', null],
  ['<cq>39.99</cq>', 39.99],
  ['', null],
])('reads "%s" in a run of 40 cycles as %s', async (cqXml, expectedCq) => {
  const dataXml = cqXml + '<adp><cyc>1</cyc><fluor>0.1</fluor></adp>'.repeat(40);

  const file = await readRuns([createReaction({ dataXml })]);

  expect(file.rows[0].cq).toBe(expectedCq);
});

test('reads excl as an omitted well', async () => {
  const file = await readRuns([createReaction({ dataXml: '<cq>25</cq><excl/>' })]);

  expect(file.rows[0].isOmitted).toBe(true);
});

test('merges runs that hold different dyes of one plate', async () => {
  const file = await readRuns([createReaction(), createReaction({ targetId: 'VIC@ACTB' })]);

  expect(file.rows.map((row) => row.plateName)).toEqual([null, null]);
});

test('keeps runs that repeat a position and dye as separate plates', async () => {
  const file = await readRuns([createReaction(), createReaction()]);

  expect(file.rows.map((row) => row.plateName)).toEqual(['1: Run', '2: Run']);
});

test('reads the run date as written, whatever its offset', async () => {
  const file = await readRuns([`<runDate>2024-03-01T23:30:00-08:00</runDate>${createReaction()}`]);

  expect(file.runDate).toBe('2024-03-01');
});
