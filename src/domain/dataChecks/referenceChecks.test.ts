import { analyseRows, createExperimentData } from '../../../test/support/analysisRows';
import { checkExperimentReferences } from './checkExperimentReferences';
import { DEFAULT_CHECK_THRESHOLDS } from './checkThresholds';
import { listResultFlags } from './listResultFlags';

/** One well per sample. Sample `index` of group `Control` is named `Control index`. */
function createGeneRows(gene, cqValuesByGroup, fields = {}) {
  return Object.entries(cqValuesByGroup).flatMap(([group, cqValues]) =>
    cqValues.map((cq, index) => ({
      sample: `${group} ${index}`,
      group,
      gene,
      role: 'reference',
      cq,
      ...fields,
    })),
  );
}

function checkRows(rows) {
  return checkExperimentReferences(createExperimentData(rows), [], DEFAULT_CHECK_THRESHOLDS);
}

describe('drift', () => {
  test('is the largest minus the smallest group mean', () => {
    const rows = createGeneRows('Gapdh', {
      Control: [18, 18.2],
      LPS: [19.2, 19.4],
      Dex: [18.5, 18.5],
    });

    expect(checkRows(rows).drifts).toMatchObject([
      { geneName: 'Gapdh', driftCycles: expect.closeTo(1.2, 9), isFlagged: true },
    ]);
  });

  test('is not flagged at a decimal difference of exactly 1', () => {
    const rows = createGeneRows('Gapdh', { Control: [15.01], LPS: [16.01] });

    expect(checkRows(rows).drifts).toMatchObject([{ isFlagged: false }]);
  });

  test('weights samples equally, whatever their well count', () => {
    const rows = createGeneRows('Gapdh', { Control: [18, 20], LPS: [19] });

    expect(checkRows([...rows, rows[0], rows[0]]).drifts).toMatchObject([{ driftCycles: 0 }]);
  });

  test('ignores excluded and undetected wells', () => {
    const rows = createGeneRows('Gapdh', { Control: [18], LPS: [18, null] });

    expect(
      checkRows([...rows, { ...rows[0], cq: 30, exclusionReason: 'Bubble' }]).drifts,
    ).toMatchObject([{ driftCycles: 0 }]);
  });

  test('uses the later run of a repeated sample', () => {
    const rows = [
      ...createGeneRows('Gapdh', { Control: [18], LPS: [25] }),
      ...createGeneRows('Gapdh', { LPS: [18.5] }, { plate: 'Rerun' }),
    ];

    expect(checkRows(rows).drifts).toMatchObject([{ driftCycles: 0.5 }]);
  });

  test('compares the time points of a time course', () => {
    const rows = createGeneRows('Gapdh', { LPS: [18, 18.5, 20] }).map((row, index) => ({
      ...row,
      timeHours: 4 * index,
    }));

    expect(checkRows(rows).drifts).toMatchObject([
      { driftCycles: 2, groups: [{ label: '0 h' }, { label: '4 h' }, { label: '8 h' }] },
    ]);
  });

  test('is not calculated for a single group', () => {
    expect(checkRows(createGeneRows('Gapdh', { Control: [18, 22] })).drifts).toEqual([]);
  });
});

describe('agreement', () => {
  const gapdhRows = createGeneRows('Gapdh', { Control: [18, 19, 20] });

  // With two genes, M is the SD of their Cq differences.
  test.each([
    { hprtCqValues: [22, 24, 26], stabilityM: 1, isFlagged: true },
    { hprtCqValues: [22, 23.5, 25], stabilityM: 0.5, isFlagged: false },
  ])('M $stabilityM gives isFlagged $isFlagged', ({ hprtCqValues, ...expected }) => {
    const rows = [...gapdhRows, ...createGeneRows('Hprt', { Control: hprtCqValues })];

    expect(checkRows(rows).agreements).toMatchObject([expected, expected]);
  });

  test('uses only the samples in which every reference is detected', () => {
    const rows = [...gapdhRows, ...createGeneRows('Hprt', { Control: [null, 23, 24] })];

    expect(checkRows(rows)).toMatchObject({
      completeSampleCount: 2,
      agreements: [{ stabilityM: 0 }, { stabilityM: 0 }],
    });
  });

  test('is not calculated for a single reference', () => {
    expect(checkRows(gapdhRows).agreements).toEqual([]);
  });
});

test('an experiment without results has no reference checks', () => {
  expect(checkRows([])).toMatchObject({ geneNames: [], drifts: [], agreements: [] });
});

describe('flags of a result', () => {
  // Il6 fills A01–A04, Tnf A05–A08 and Gapdh A09–A12.
  const targetRows = ['Il6', 'Tnf'].flatMap((gene) =>
    createGeneRows(gene, { Control: [27, 28], LPS: [22, 23] }, { role: 'target' }),
  );
  const stableRows = createGeneRows('Gapdh', { Control: [18, 18], LPS: [18, 18] });
  const driftingRows = createGeneRows('Actb', { Control: [17, 17], LPS: [19, 19] });

  function createWellFlag(position, geneName, code = 'highCq') {
    return { kind: 'well', importId: 'Plate 1 import', position, geneName, finding: { code } };
  }

  test('keeps only the wells and controls of the planned genes and samples', () => {
    const analysis = analyseRows([...targetRows, ...stableRows], {
      targetGeneNames: ['Il6'],
      leftOutSampleIds: ['Control 1'],
    });
    const wellFlags = [
      createWellFlag('A01', 'Il6'),
      createWellFlag('A02', 'Il6'),
      createWellFlag('A05', 'Tnf'),
      createWellFlag('B01', 'IL6', 'amplifiedControl'),
      createWellFlag('B02', 'Tnf', 'amplifiedControl'),
    ];

    const flags = listResultFlags(analysis, wellFlags, DEFAULT_CHECK_THRESHOLDS);

    expect(flags.map(({ position }) => position)).toEqual(['A01', 'B01']);
  });

  test.each([
    ['Gapdh', []],
    ['Actb', [{ kind: 'referenceDrift', geneName: 'Actb', driftCycles: 2, thresholdCycles: 1 }]],
  ])('checks only the planned reference %s', (geneName, expectedFlags) => {
    const analysis = analyseRows([...targetRows, ...stableRows, ...driftingRows], {
      referenceGeneNames: [geneName],
    });

    expect(listResultFlags(analysis, [], DEFAULT_CHECK_THRESHOLDS)).toEqual(expectedFlags);
  });

  test('does not report a calibrated run offset as drift', () => {
    const calibratorRows = [
      { sample: 'IRC', gene: 'Actb', role: 'reference', cq: 20, plate: 'Control' },
      { sample: 'IRC', gene: 'Actb', role: 'reference', cq: 22, plate: 'LPS' },
    ];
    const rows = [
      ...targetRows,
      ...driftingRows.map((row) => ({ ...row, plate: row.group })),
      ...calibratorRows,
    ];

    expect(listResultFlags(analyseRows(rows), [], DEFAULT_CHECK_THRESHOLDS)).toEqual([]);
  });
});
