import { SAMPLE, ROW, createPlan } from '../../../test/support/importPlan';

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
