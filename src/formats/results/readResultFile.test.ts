import {
  writeLines,
  writeSectionedText,
  writeWorkbook,
} from '../../../test/support/simulatedExports';
import { readResultFile } from './readResultFile';
import { readSheetPreview } from './readSheetPreview';

async function readLines(lines) {
  return (await readResultFile(writeLines(lines))).value;
}

async function readField(lines, field) {
  return (await readLines(lines)).rows.map((row) => row[field]);
}

describe('headers', () => {
  test.each(['Well', 'Well Position', 'Pos', 'POSITION', 'Well / Set', '反应孔'])(
    'reads the position from %s',
    async (header) => {
      expect(await readField([`${header}\tCq`, 'b7\t20'], 'position')).toEqual(['B07']);
    },
  );

  test.each([
    'Cq',
    'CT',
    'Cт',
    'CRT',
    'Cp',
    'C(t)',
    'CrossingPoint',
    'Threshold Cycle ( C(t) )',
    'Ct SYBR',
    'Ct (dR)',
    'Ct (dRn)',
    'Cq (∆R)',
  ])('reads the Cq from %s', async (header) => {
    expect(await readField([`Well\t${header}`, 'A1\t21.5'], 'cq')).toEqual([21.5]);
  });

  test.each([
    '∆Ct',
    'ΔCт',
    '?Ct',
    'Delta Ct',
    'dCt',
    'Ct Mean',
    'Ct Mean SYBR',
    'Cq SD',
    'Ct Threshold',
    'Cq Confidence',
    'Rep. Ct',
    '平均Ct',
  ])('does not take %s for the Cq', async (header) => {
    const result = await readResultFile(`Well\t${header}\nA1\t21.5`);

    expect(result.error).toEqual({ code: 'tableNotFound', tableKind: 'results' });
  });

  test.each(['Sample Name', 'Sample', 'Name', 'Well Name', 'Identifier', '样本名称'])(
    'reads the sample from %s',
    async (header) => {
      expect(await readField([`Well,${header},Cq`, 'A1, 007 ,20'], 'sampleName')).toEqual(['007']);
    },
  );

  test.each(['Target Name', 'Target SYBR', 'Gene', 'Gene Name', 'Detector', 'Assay', '目标'])(
    'reads the gene from %s',
    async (header) => {
      expect(await readField([`Well,${header},Cq`, 'A1,IL6,20'], 'geneName')).toEqual(['IL6']);
    },
  );

  test.each(['Reporter', 'Fluor', 'Dye', '染料'])('reads the dye from %s', async (header) => {
    expect(await readField([`Well,${header},Cq`, 'A1,FAM,20'], 'dyeName')).toEqual(['FAM']);
  });

  test('prefers Well Position to a numeric Well column', async () => {
    expect(await readField(['Well,Well Position,Cq', '25,B1,20'], 'position')).toEqual(['B01']);
  });
});

describe('values', () => {
  test.each([
    '',
    'Undetermined',
    'UNDETERMINED',
    'NaN',
    'N/A',
    'No Ct',
    'NoCt',
    'No Cq',
    'n. def.',
    '-',
    '-1.0',
  ])('reads "%s" as not detected', async (text) => {
    const { rows } = await readLines(['Well;Cq', `A1;${text}`]);

    expect(rows).toMatchObject([{ cq: null, oddValueText: null }]);
  });

  test.each([
    ['Failed', null, 'Failed'],
    ['0,00', null, '0,00'],
    ['4.9', 4.9, '4.9'],
    ['45.1', 45.1, '45.1'],
    ['40.07', 40.07, null],
    ['23,456', 23.456, null],
  ])('reads "%s" as Cq %s with odd value %s', async (text, cq, oddValueText) => {
    const { rows } = await readLines(['Well\tCq', `A1\t${text}`]);

    expect(rows).toMatchObject([{ cq, oddValueText }]);
  });

  test('marks late LightCycler calls as odd, but not extrapolated concentrations', async () => {
    const lines = [
      'Pos\tCp\tStatus',
      'A1\t35\t> - Late Cp call',
      'A2\t30\tE - Extrapolated concentration',
    ];

    expect(await readField(lines, 'oddValueText')).toEqual(['> - Late Cp call', null]);
  });

  test('reads placeholder names as absent', async () => {
    const { rows } = await readLines(['Well,Sample,Gene,Cq', 'A1,---,None,20']);

    expect(rows).toMatchObject([{ sampleName: null, geneName: null }]);
  });

  test.each([
    ['Omit', 'TRUE', 'false'],
    ['Include', 'FALSE', 'True'],
    ['Included', '0', '1'],
    ['Excluded', 'Checked', 'Unchecked'],
  ])('reads omitted wells from %s', async (header, omittedText, includedText) => {
    const lines = [`Well,Cq,${header}`, `A1,20,${omittedText}`, `A2,20,${includedText}`];

    expect(await readField(lines, 'isOmitted')).toEqual([true, false]);
  });

  test.each([
    ['UNKNOWN', 'target'],
    ['Unkn-03', 'target'],
    ['Endogenous Control', 'reference'],
    ['Neg Ctrl', 'ntc'],
    ['NRT', 'noRt'],
    ['Std-01', 'standard'],
    ['IPC', null],
  ])('reads task %s as role %s', async (task, expectedRole) => {
    expect(await readField(['Well,Cq,Task', `A1,20,${task}`], 'role')).toEqual([expectedRole]);
  });

  test('reads the reference role from the target type of an RDES table', async () => {
    const lines = ['Well\tSample Type\tTarget Type\tCq\t1\t2', 'A1\tunkn\tref\t20\t0.1\t0.2'];

    expect(await readField(lines, 'role')).toEqual(['reference']);
  });

  test('keeps the quantity of standards only', async () => {
    const lines = [
      'Well\tTask\tCT\tQuantity',
      'A1\tSTANDARD\t20.15\t1,250',
      'A2\tUNKNOWN\t21.1\t640',
    ];

    expect(await readField(lines, 'quantity')).toEqual([1250, null]);
  });

  test.each([
    ['* Experiment Run End Time = 2024-02-12 23:30:22 PM UTC', '2024-02-12'],
    ['Run DateTime\tFri May 15 17:10:28 BST 2009', '2009-05-15'],
    ['"Date";"22/09/2010"', '2010-09-22'],
    ['Run Started\t09/22/2010 10:00:00', '2010-09-22'],
    ['Run Started\t01/02/2024 10:00:00', null],
    ['# Exported On: 2024-02-13', null],
  ])('reads the run date of "%s" as %s', async (line, expectedDate) => {
    expect((await readLines([line, 'Well\tCq', 'A1\t20'])).runDate).toBe(expectedDate);
  });
});

test.each([
  [[25], ['C01'], 96],
  [[25, 97], ['B01', 'E01'], 384],
])(
  'converts well numbers %j in the smallest format',
  async (wellNumbers, expectedPositions, expectedFormat) => {
    const file = await readLines(['No.,Ct', ...wellNumbers.map((number) => `${number},20`)]);

    expect(file.rows.map((row) => row.position)).toEqual(expectedPositions);
    expect(file.numericPositionFormat).toBe(expectedFormat);
  },
);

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
    ['sheet', writeWorkbook],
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

  test('tells the plates of a study apart', async () => {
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

  test('suggests the first of the fullest rows as the header', async () => {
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
