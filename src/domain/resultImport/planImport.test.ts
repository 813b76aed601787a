import { WELL, ROW, createPlan, listGeneCqs } from '../../../test/support/importPlan';
import { countConflicts } from './planImport';

describe('a plate with a layout', () => {
  test.each([
    ['names in another case', WELL, { sampleName: 'CTRL 1', geneName: 'Il6' }],
    ['a sample name only', WELL, { sampleName: 'Ctrl 1' }],
    ['the dye in the gene column', WELL, { ...ROW, geneName: 'SYBR', dyeName: 'SYBR' }],
    ['a dye as the gene, without a dye column', WELL, { ...ROW, geneName: 'SYBR' }],
    ['any name in an NTC well', { role: 'ntc' }, { ...ROW, sampleName: 'H2O' }],
    ['a suffix in a no-RT well', { ...WELL, role: 'noRt' }, { ...ROW, sampleName: 'Ctrl 1 -RT' }],
  ])('matches %s without a confirmation', (_, well, row) => {
    const plan = createPlan({ wells: [well], rows: [row] });

    expect(plan).toMatchObject({ assignments: [{ hasNameConflict: false }], openDecisions: [] });
  });

  test.each([
    ['another sample', [WELL], [{ ...ROW, sampleName: 'LPS 1' }]],
    ['another gene', [WELL], [{ ...ROW, geneName: 'TNF' }]],
    ['a Cq in an empty well', [WELL], [ROW, { position: 'H12' }, { position: 'H11', cq: null }]],
    [
      'one of its samples in an NTC well',
      [WELL, { position: 'A02', role: 'ntc' }],
      [ROW, { ...ROW, position: 'A02' }],
    ],
  ])('conflicts with %s', (_, wells, rows) => {
    const plan = createPlan({ wells, rows });

    expect(countConflicts(plan)).toBe(1);
    expect(plan.openDecisions).toEqual(['wellOnly']);
  });

  test('needs separate confirmations for a nameless, partial replacement', () => {
    const input = {
      wells: [WELL, { position: 'A02' }],
      rows: [{}],
      activeImport: { measurements: [] },
    };

    const plan = createPlan({ ...input, choices: { confirmations: ['partialImport'] } });

    expect(plan.requiredConfirmations).toEqual(['wellOnly', 'partialImport', 'replacement']);
    expect(plan.openDecisions).toEqual(['wellOnly', 'replacement']);
  });

  test('does not count an undetected well as missing', () => {
    expect(createPlan({ wells: [WELL], rows: [{ ...ROW, cq: null }] }).missingWells).toEqual([]);
  });

  test('counts a well that is listed without a gene, a dye or a Cq as missing', () => {
    const plan = createPlan({
      wells: [WELL, { ...WELL, position: 'A02' }],
      rows: [ROW, { position: 'A02', sampleName: 'Ctrl 1', cq: null }],
    });

    expect(plan.missingWells).toMatchObject([{ position: 'A02' }]);
  });

  test('does not count a default sample name as a conflict', () => {
    const plan = createPlan({ wells: [WELL], rows: [{ sampleName: 'Sample 1' }] });

    expect(countConflicts(plan)).toBe(0);
    expect(plan.openDecisions).toEqual(['wellOnly']);
  });

  test('ignores wells with a skip note, whatever the file has for them', () => {
    const wells = [
      WELL,
      { position: 'A02', skipNote: 'Dry' },
      { position: 'A03', skipNote: 'Dry' },
    ];

    const plan = createPlan({ wells, rows: [ROW, { position: 'A02' }, { position: 'A02' }] });

    expect(plan).toMatchObject({ assignments: [{ well: { position: 'A01' } }], openDecisions: [] });
  });

  describe('duplicates', () => {
    const input = {
      wells: [WELL],
      rows: [
        { ...ROW, cq: 24 },
        { ...ROW, geneName: 'il6', cq: 25 },
      ],
    };

    test('block the import', () => {
      expect(createPlan(input).openDecisions).toEqual(['duplicates']);
    });

    test('give the chosen row', () => {
      const plan = createPlan({
        ...input,
        choices: { rowIndexesByDuplicateKey: new Map([['A01:il6', 1]]) },
      });

      expect(plan.openDecisions).toEqual([]);
      expect(listGeneCqs(plan)).toEqual([['IL6', 25]]);
    });
  });

  describe('multiplex wells', () => {
    const wells = [WELL, { ...WELL, geneName: 'ACTB' }];
    const dyeRows = [
      { sampleName: 'Ctrl 1', dyeName: 'HEX', cq: 17 },
      { sampleName: 'Ctrl 1', dyeName: 'FAM', cq: 28 },
    ];

    test('match by gene name', () => {
      const plan = createPlan({
        wells,
        rows: [
          { geneName: 'ACTB', cq: 17 },
          { geneName: 'IL6', cq: 28 },
        ],
      });

      expect(listGeneCqs(plan)).toEqual([
        ['IL6', 28],
        ['ACTB', 17],
      ]);
    });

    test('get no value while the file names only dyes', () => {
      const plan = createPlan({ wells, rows: dyeRows });

      expect(plan.assignments).toEqual([]);
      expect(plan.openDecisions).toContain('channels');
    });

    test('match by the chosen dyes', () => {
      const channelNamesByGeneKey = new Map([
        ['il6', 'FAM'],
        ['actb', 'HEX'],
      ]);

      const plan = createPlan({ wells, rows: dyeRows, choices: { channelNamesByGeneKey } });

      expect(listGeneCqs(plan)).toEqual([
        ['IL6', 28],
        ['ACTB', 17],
      ]);
    });

    test('never share one row', () => {
      const channelNamesByGeneKey = new Map([
        ['il6', 'FAM'],
        ['actb', 'FAM'],
      ]);

      const plan = createPlan({ wells, rows: dyeRows, choices: { channelNamesByGeneKey } });

      expect(listGeneCqs(plan)).toEqual([['IL6', 28]]);
    });
  });
});
