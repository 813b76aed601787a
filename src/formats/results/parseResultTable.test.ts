import { readField, readLines } from '../../../test/support/resultLines';
import { readResultFile } from './readResultFile';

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
    'C?',
    'CÑ‚',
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
    '?C?',
    'C? Mean',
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
    ['Blank', 'ntc'],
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

  test.each(['Endogenous Control = Psmb2', 'Endogenous Control\tPSMB2'])(
    'reads the reference gene from the footer "%s"',
    async (footer) => {
      const lines = [
        'Well\tTarget\tTask\tCt',
        'A1\tIL6\tUNKNOWN\t28',
        'A2\tPSMB2\tUNKNOWN\t20',
        footer,
      ];

      expect(await readField(lines, 'role')).toEqual(['target', 'reference']);
    },
  );

  test('reads a LightCycler 480 well with a given concentration as a standard', async () => {
    const { rows } = await readLines(['Pos\tCp\tStandard', 'A1\t20.1\t0.02', 'A2\t21\t0']);

    expect(rows).toMatchObject([{ role: 'standard', quantity: 0.02 }, { role: null }]);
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
