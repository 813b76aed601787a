import { createResultRow } from '../../../test/support/importedPlate';
import { createWell } from '../plates/well';
import { INITIAL_IMPORT_CHOICES } from './importChoices';
import { countConflicts, planImport } from './planImport';
import { selectSource } from './selectSource';

const SAMPLE = { id: 's1', name: 'Ctrl 1', groupName: 'Control', isTrashed: false };
const WELL = { sampleId: 's1', geneName: 'IL6' };
const ROW = { sampleName: 'Ctrl 1', geneName: 'IL6' };

function createPlan({ rows, wells = [], choices = {}, ...targetFields }) {
  const target = {
    experiment: null,
    plate: null,
    wells: wells.map((fields) => createWell('A01', { geneName: 'IL6', ...fields })),
    samplesById: new Map(wells.length > 0 ? [[SAMPLE.id, SAMPLE]] : []),
    isReferenceByGeneKey: new Map(),
    activeImport: null,
    ...targetFields,
  };
  const source = { rows: rows.map(createResultRow), numericPositionFormat: null };
  return planImport(source, target, { ...INITIAL_IMPORT_CHOICES, ...choices });
}

function listGeneCqs(plan) {
  return plan.assignments.map(({ well, row }) => [well.geneName, row.cq]);
}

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

describe('a plate built from the file', () => {
  function createLayout(rows, input = {}) {
    const positionedRows = rows.map((row, index) => ({
      position: `A0${index + 1}`,
      geneName: 'IL6',
      ...row,
    }));
    return createPlan({ rows: positionedRows, ...input }).newLayout;
  }
  const listWells = (layout) => layout.assignments.map(({ well }) => well);
  const listReferenceNames = (layout) =>
    layout.genes.filter((gene) => gene.isReference).map((gene) => gene.name);

  test('numbers biological and technical replicates', () => {
    const layout = createLayout(
      ['Ctrl 1', 'Ctrl 2', 'Ctrl 2', 'LPS 1', 'LPS 2'].map((sampleName) => ({ sampleName })),
    );

    expect(
      listWells(layout).map((well) => `${well.biologicalReplicate}.${well.technicalReplicate}`),
    ).toEqual(['1.1', '2.1', '2.2', '1.1', '2.1']);
  });

  test('creates no samples for controls and standards', () => {
    const layout = createLayout([
      { sampleName: 'Ctrl 1' },
      { sampleName: 'Ctrl 1 noRT' },
      { sampleName: 'H2O', role: 'target' },
      { sampleName: 'Std 1', role: 'standard', quantity: 1000 },
    ]);

    expect(layout.samples).toMatchObject([{ name: 'Ctrl 1' }]);
    expect(listWells(layout).slice(1)).toMatchObject([
      { role: 'noRt', sampleName: 'Ctrl 1' },
      { role: 'ntc', sampleName: null },
      { role: 'standard', sampleName: null, quantity: 1000 },
    ]);
  });

  test('prefers the group that the file gives', () => {
    const layout = createLayout([
      { sampleName: 'M1', groupName: 'Fed' },
      { sampleName: 'M2', groupName: 'Fasted' },
    ]);

    expect(layout.samples.map((sample) => sample.groupName)).toEqual(['Fed', 'Fasted']);
  });

  test('reuses an existing sample with its group', () => {
    const layout = createLayout([{ sampleName: 'ctrl 1' }, { sampleName: 'ctrl 2' }], {
      samplesById: new Map([['s1', SAMPLE]]),
    });

    expect(layout.samples[0]).toMatchObject({ existingSampleId: 's1', groupName: 'Control' });
  });

  test('suggests common reference symbols', () => {
    const layout = createLayout(['mGapdh', 'β-actin', 'IL6'].map((geneName) => ({ geneName })));

    expect(listReferenceNames(layout)).toEqual(['mGapdh', 'β-actin']);
  });

  test('prefers the reference genes that the file marks', () => {
    const layout = createLayout([{ geneName: 'GAPDH' }, { geneName: 'PSMB2', role: 'reference' }]);

    expect(listReferenceNames(layout)).toEqual(['PSMB2']);
  });

  test('prefers known gene roles', () => {
    const isReferenceByGeneKey = new Map([
      ['gapdh', false],
      ['psmb2', true],
    ]);

    const layout = createLayout([{ geneName: 'GAPDH' }, { geneName: 'PSMB2' }], {
      isReferenceByGeneKey,
    });

    expect(listReferenceNames(layout)).toEqual(['PSMB2']);
  });

  test.each([
    [false, ['A', 'a']],
    [true, ['A']],
  ])('with isMergingCaseVariants %s has samples %j', (isMergingCaseVariants, expectedNames) => {
    const layout = createLayout([{ sampleName: 'A' }, { sampleName: 'a' }], {
      choices: { isMergingCaseVariants },
    });

    expect(layout.samples.map((sample) => sample.name)).toEqual(expectedNames);
  });

  test('applies name corrections', () => {
    const nameCorrections = [{ field: 'sampleName', oldName: '5 \uFFFDM', newName: '5 µM' }];

    const layout = createLayout([{ sampleName: '5 \uFFFDM' }], { choices: { nameCorrections } });

    expect(layout.samples).toMatchObject([{ name: '5 µM' }]);
  });

  test('ignores default sample names and unused wells', () => {
    const layout = createLayout([
      { sampleName: 'Sample 1', geneName: null },
      { sampleName: 'Sample 2', geneName: null, cq: null },
    ]);

    expect(listWells(layout)).toMatchObject([{ position: 'A01', sampleName: null, geneName: '' }]);
    expect(layout.unnamedWellCount).toBe(1);
  });

  test('ignores an undetected control without a gene', () => {
    const layout = createLayout([ROW, { role: 'ntc', geneName: null, dyeName: 'SYBR', cq: null }]);

    expect(listWells(layout)).toMatchObject([{ position: 'A01' }]);
  });

  test.each([
    [
      ['Green (ACTB)', 'Green (18S)'],
      ['ACTB', '18S'],
    ],
    [
      ['Green (Set A)', 'Red (Set A)'],
      ['Green (Set A)', 'Red (Set A)'],
    ],
    [['FAM (465-510)'], []],
  ])('names the genes of channels %j as %j', (dyeNames, expectedNames) => {
    const layout = createLayout(dyeNames.map((dyeName) => ({ dyeName, geneName: null })));

    expect(layout.genes.map((gene) => gene.name)).toEqual(expectedNames);
  });

  test('gives a typed gene name to every row that has none', () => {
    const nameCorrections = [{ field: 'geneName', oldName: '', newName: 'TNF' }];

    const layout = createLayout([{ geneName: null, dyeName: 'SYBR' }, ROW], {
      choices: { nameCorrections },
    });

    expect(listWells(layout).map((well) => well.geneName)).toEqual(['TNF', 'IL6']);
  });

  test('has 384 wells if a position needs them', () => {
    expect(createPlan({ rows: [{ position: 'I01' }] }).format).toBe(384);
  });
});

test('selectSource converts well number 25 again for a 384-well plate', () => {
  const file = { rows: [createResultRow({ position: 'C01' })], numericPositionFormat: 96 };

  expect(selectSource(file, null, 384).rows).toMatchObject([{ position: 'B01' }]);
});

test('selectSource reads well number 25 as B01 if its sample is named B1', () => {
  const rows = [createResultRow({ position: 'C01', sampleName: 'B1' })];

  const source = selectSource({ rows, numericPositionFormat: 96 }, null, null);

  expect(source).toMatchObject({ rows: [{ position: 'B01' }], numericPositionFormat: 384 });
});
