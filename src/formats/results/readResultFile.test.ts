import { readField, readLines } from '../../../test/support/resultLines';
import { writeSectionedText, writeWorkbook } from '../../../test/support/simulatedExports';
import { readResultFile } from './readResultFile';
import { readSheetPreview } from './readSheetPreview';

describe('table extent', () => {
  test('skips an empty first column, empty rows and a footer', async () => {
    const lines = [';Well;Cq', ';A1;20', ';;', ';A2;21', '', 'Threshold;Automatic'];

    expect(await readField(lines, 'cq')).toEqual([20, 21]);
  });

  test('lists a row whose Cq has no valid well', async () => {
    const { rejectedRows } = await readLines(['Well,Cq', 'A1,20', 'Z99,21']);

    expect(rejectedRows).toEqual([{ rowNumber: 3, positionText: 'Z99' }]);
  });

  test.each([
    ['xlsx sheet', writeWorkbook],
    ['xls sheet', (sheets) => writeWorkbook(sheets, 'biff8')],
    ['section', writeSectionedText],
  ])('reads only the Results %s', async (_, writeFile) => {
    const createTable = (cq) => [
      ['Well', 'Ct'],
      ['A1', cq],
    ];
    const bytes = writeFile({
      'Standard Curve Result': createTable(11),
      Results: createTable(22),
      Notes: createTable(33),
    });

    expect((await readResultFile(bytes)).value).toMatchObject({
      sheetName: 'Results',
      rows: [{ cq: 22 }],
    });
  });

  test('finds a header below a melt table on row 52', async () => {
    const meltRows = Array.from({ length: 50 }, (_, index) => [index + 1, 'S', 81.5]);
    const bytes = writeWorkbook({
      Run: [['No.', 'Name', 'Peak 1'], ...meltRows, ['No.', 'Name', 'Ct'], [1, 12, 20]],
    });

    expect((await readResultFile(bytes)).value).toMatchObject({
      headerRowNumber: 52,
      rows: [{ sampleName: '12', cq: 20 }],
    });
  });

  test('finds a header after 20,000 lines of curve data', async () => {
    const file = await readLines([...Array(20_000).fill('1\t0.5'), 'Well\tCt', 'A1\t20']);

    expect(file).toMatchObject({ headerRowNumber: 20_001, rows: [{ cq: 20 }] });
  });

  test('ends at a following table with wells', async () => {
    expect(await readField(['Well,Ct', 'A1,20', '', 'Well,Tm', 'A1,81.5'], 'cq')).toEqual([20]);
  });

  test('does not take the cycles of a following table for tube numbers', async () => {
    expect(
      await readField(['No.,Ct', '1,20', '', 'Cycle,Tube 1', '1,0.01', '2,0.02'], 'cq'),
    ).toEqual([20]);
  });

  test('continues where the header repeats for another detector', async () => {
    const lines = [
      'Well\tDetector\tCt',
      '1\tIL6\t28',
      'Slope\t-3.3\tcycles',
      'Well\tDetector\tCt',
      '2\tACTB\t17',
    ];

    expect(await readField(lines, 'geneName')).toEqual(['IL6', 'ACTB']);
  });

  test('keeps the rows after an unbalanced quote', async () => {
    const lines = ['Well\tSample\tCq', 'A1\t"5 um\t20', 'A2\tS2\t21'];

    expect(await readField(lines, 'cq')).toEqual([20, 21]);
  });

  test('marks a value as odd if its row has more cells than the header', async () => {
    expect(await readField(['Well,Cq', 'A1,23,45', 'A2,24,'], 'oddValueText')).toEqual([
      expect.stringContaining('More cells'),
      null,
    ]);
  });

  test('distinguishes the plates of a study', async () => {
    expect(await readField(['Plate,Pos,Ct', 'P1,A1,20', 'P2,A1,21'], 'plateName')).toEqual([
      'P1',
      'P2',
    ]);
  });
});

describe('channels', () => {
  test('reads qTOWER rows from the target columns or the reference columns', async () => {
    const { rows } = await readLines([
      'Well,Sample name,GOI,Reference gene,Ct GOI,Ct Ref. gene,Mean Ct GOI',
      'A1,S1,IL6,,No Ct,,',
      'A2,S1,,ACTB,,17.5,',
    ]);

    expect(rows).toMatchObject([
      { position: 'A01', geneName: 'IL6', cq: null },
      { position: 'A02', geneName: 'ACTB', cq: 17.5, role: 'reference' },
    ]);
  });

  test('returns one row per dye column', async () => {
    const { rows } = await readLines([
      'Pos;Ct FAM;Target FAM;Ct VIC;Target VIC',
      'A1;28,5;IL6;;ACTB',
    ]);

    expect(rows).toMatchObject([
      { geneName: 'IL6', dyeName: 'FAM', cq: 28.5 },
      { geneName: 'ACTB', dyeName: 'VIC', cq: null },
    ]);
  });

  test.each([
    ['Rotor-Gene', (name) => `"Quantitative analysis of Cycling A.${name} (Page 1)"`],
    ['Mic', (name) => `Start Worksheet - Analysis - Cycling ${name} Result`],
  ])('takes the channel from a %s block title', async (_, createTitle) => {
    const lines = ['Green', 'Yellow'].flatMap((name) => [createTitle(name), '', 'No.,Ct', '1,20']);

    expect(await readField(lines, 'dyeName')).toEqual(['Green', 'Yellow']);
  });
});

describe('manual choice', () => {
  const bytes = writeWorkbook({
    Info: [['Lauf 7']],
    Daten: [['Lauf 7'], ['Messwert', 'Kavität', 'Gen'], [24.5, 'C3', 'IL6']],
  });

  test('suggests the first row with the most filled cells as the header', async () => {
    const preview = await readSheetPreview(bytes, { sheetIndex: 1 });

    expect(preview.value).toMatchObject({
      sheetNames: ['Info', 'Daten'],
      suggestedHeaderRowIndex: 1,
    });
  });

  test('reads the chosen sheet, header row and columns', async () => {
    const location = { sheetIndex: 1, headerRowIndex: 1, columns: { cq: 0, position: 1, gene: 2 } };

    const result = await readResultFile(bytes, { location });

    expect(result.value.rows).toMatchObject([{ position: 'C03', geneName: 'IL6', cq: 24.5 }]);
  });

  test('reads pasted text without a header', async () => {
    const location = { sheetIndex: 0, headerRowIndex: -1, columns: { position: 0, cq: 1 } };

    const result = await readResultFile('A1\t20,5\nA2\t21,5', { location });

    expect(result.value.rows.map((row) => row.cq)).toEqual([20.5, 21.5]);
  });
});
