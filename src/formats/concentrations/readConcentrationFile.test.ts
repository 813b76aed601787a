import { readConcentrationFile } from './readConcentrationFile';

async function readField(lines, field = 'concentrationNgPerUl') {
  return (await readConcentrationFile(lines.join('\n'))).value.rows.map((row) => row[field]);
}

test('reads a NanoDrop table and ignores the corrected concentration', async () => {
  const result = await readConcentrationFile(
    'Module:\tNucleic Acid\n Corrected (ng/uL)\tSample Name\tNucleic Acid(ng/uL)\tA260/A280\tA260/A230\n99\tS1\t250.5\t2.05\t2.1',
  );

  expect(result.value.rows).toEqual([
    {
      rowNumber: 3,
      sampleName: 'S1',
      concentrationNgPerUl: 250.5,
      a260A280Ratio: 2.05,
      a260A230Ratio: 2.1,
    },
  ]);
});

test.each([
  'Concentration',
  'Conc.',
  'Nucleic Acid',
  'Nucleic Acid Conc.',
  'ng/ul',
  'ng/µL',
  'ng/\uFFFDl',
  'Conc. (ng/?L)',
])('reads the concentration from %s', async (header) => {
  expect(await readField([`Sample ID\t${header}`, 'S1\t250'])).toEqual([250]);
});

test('ignores the alert and spectrum columns of a DeNovix export', async () => {
  const lines = [
    'Sample Name,Concentration,260/280 Alert,260/280,260,280',
    'S1,250,Met criteria,2.05,6.2,3',
  ];

  expect(await readField(lines, 'a260A280Ratio')).toEqual([2.05]);
});

test('uses the original sample concentration of a Qubit export', async () => {
  const lines = [
    'sep=,',
    'Test Name,Qubit tube conc.,Units,Original sample conc.,Units',
    'S1,960,ng/mL,192,ng/?L',
    'S2,Out of range,,Out of range,',
  ];

  expect(await readField(lines)).toEqual([192, null]);
});

test.each([
  ['µg/µL', 1100],
  ['ug/mL', 1.1],
  ['ng/mL', 0.0011],
  ['mg/ml', 1100],
  ['\uFFFDg/\uFFFDl', 1100],
])('converts 1.1 %s to %s ng/µL', async (unit, expectedConcentration) => {
  expect(await readField(['Sample Name,Conc.,Unit', `S1,1.1,${unit}`])).toEqual([
    expectedConcentration,
  ]);
  expect(await readField([`Sample Name,Conc. (${unit})`, 'S1,1.1'])).toEqual([
    expectedConcentration,
  ]);
});

test('rejects a unit that is no mass concentration', async () => {
  const result = await readConcentrationFile('Sample Name,Conc.,Units\nS1,12,nM');

  expect(result.error).toEqual({ code: 'unknownConcentrationUnit', rowNumber: 2, text: 'nM' });
});

test.each([
  ['1,234', '2.05', 1234],
  ['1,234', '2,051', 1.234],
  ['1.234', '2,05', 1234],
  ['1.234,5', '', 1234.5],
  ['1,234.5', '', 1234.5],
])('reads %s beside ratio "%s" as %s', async (text, ratioText, expectedConcentration) => {
  expect(await readField(['Sample\tConc.\t260/280', `S1\t${text}\t${ratioText}`])).toEqual([
    expectedConcentration,
  ]);
});

test('rejects 1,234 if no other number shows the decimal separator', async () => {
  const result = await readConcentrationFile('Sample\tConc.\nS1\t980\nS2\t1,234');

  expect(result.error).toEqual({ code: 'ambiguousFileNumber', rowNumber: 3, text: '1,234' });
});

test('returns blanks, negative values and repeated names', async () => {
  expect(await readField(['Sample Name,Conc.', 'Blank,-0.4', 'S1,250', 'S1,251', ',12'])).toEqual([
    -0.4, 250, 251, 12,
  ]);
});

test.each([
  ['Liver,7,Test 1', 'Liver'],
  [',7,Test 1', '7'],
  [',,Test 1', 'Test 1'],
])('takes the name of "%s" from the first filled name column', async (nameCells, expectedName) => {
  const lines = ['Sample Name,Sample ID,Test Name,Conc.', `${nameCells},250`];

  expect(await readField(lines, 'sampleName')).toEqual([expectedName]);
});

test('reads the unit from a later column', async () => {
  expect(await readField(['Sample Name,Conc.,Factor,Units', 'S1,1.1,40,mg/mL'])).toEqual([1100]);
});

test.each(['Total,300', 'Mean,150'])('leaves out the summary row "%s"', async (line) => {
  expect(await readField(['Sample,Conc.', 'S1,100', 'S2,200', line])).toEqual([100, 200]);
});

test('keeps a sample named Total', async () => {
  expect(await readField(['Sample,Conc.', 'Nuclear,100', 'Cytosolic,200', 'Total,410'])).toEqual([
    100, 200, 410,
  ]);
});
