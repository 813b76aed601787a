import {
  createSimulatedResult,
  createSimulatedRows,
} from '../../../test/support/simulatedAnalysis';
import { createMethodsText } from './methodsText';

/** S1–S4 are Control and S5–S8 are LPS, each in triplicate. */
const STUDY = { targetGeneNames: ['Il6'], referenceGeneNames: ['Gapdh'] };

function createText(options = {}) {
  return createMethodsText(createSimulatedResult({ ...STUDY, ...options }), 'Cq');
}

function editRows(isMatch, fields, options = {}) {
  return createSimulatedRows({ ...STUDY, ...options }).map((row, index) =>
    isMatch(row, index) ? { ...row, ...fields } : row,
  );
}

test('describes a plain two-group analysis with the chosen term', () => {
  const content = { ...createSimulatedResult(STUDY), isSimulated: false };

  expect(createMethodsText(content, 'Ct').split(/(?<=\.) /)).toEqual([
    'Expression of Il6 was measured by RT-qPCR in a single run.',
    'Ct values of technical replicates (3 per sample and gene) were averaged over the detected wells.',
    'No value was substituted for undetected or missing wells.',
    'No sample wells were excluded.',
    'Expression was normalised to the reference gene Gapdh.',
    'Fold changes relative to the control group (Control) were calculated with the 2^−ΔΔCt method, which assumes 100% amplification efficiency for every gene.',
    'The number of biological replicates was n = 4 in each group.',
    'Group fold changes are geometric means; SD, SEM and 95% confidence intervals were calculated on log₂ values and back-transformed.',
    'Log₂ fold changes were analysed by Welch’s two-sided t-test.',
  ]);
});

test('first states that data are simulated', () => {
  expect(createText()).toMatch(/^These data are simulated\./);
});

test('gives the efficiency of every gene', () => {
  const efficiencies = [
    { geneName: 'Il6', efficiencyPercent: 95.5 },
    { geneName: 'Gapdh', efficiencyPercent: 101 },
  ];

  expect(createText({ settings: { isEfficiencyCorrected: true, efficiencies } })).toMatch(
    /Pfaffl.*\(Il6 95\.5%, Gapdh 101%\)/,
  );
});

test('names a variable that the plan pools across', () => {
  const rows = createSimulatedRows({
    ...STUDY,
    question: 'time',
    groupNames: ['Control', 'LPS'],
    timesHours: [4, 8],
  });
  const settings = { pooledVariables: [{ kind: 'time', name: 'Time' }] };

  expect(createText({ rows, question: 'twoGroups', settings })).toContain(
    'pooled across the levels of Time',
  );
});

describe('omitted data', () => {
  test('counts excluded wells by reason', () => {
    const rows = editRows((_, index) => index === 0 || index === 3, { exclusionReason: 'Bubble' });

    expect(createText({ rows })).toContain('Of 48 sample wells, 2 were excluded (2 for “Bubble”).');
  });

  test('counts the excluded negative controls of the plan’s genes', () => {
    const controlRows = ['Il6', 'Tnf'].map((gene) => ({
      gene,
      role: 'ntc',
      cq: 31,
      exclusionReason: 'Primer dimer',
    }));

    expect(createText({ rows: [...createSimulatedRows(STUDY), ...controlRows] })).toContain(
      'excluded 1 negative-control well from the data checks (1 for “Primer dimer”).',
    );
  });

  test('names a sample that was left out of the plan and gives n per group', () => {
    expect(createText({ settings: { leftOutSampleIds: ['S8'] } })).toMatch(
      /left S8 out of the analysis.*n = 4 for Control and n = 3 for LPS\./,
    );
  });

  test('names a sample whose reference was not detected', () => {
    const rows = editRows(({ sample, gene }) => sample === 'S2' && gene === 'Gapdh', { cq: null });

    expect(createText({ rows })).toContain('S2 (Reference gene Gapdh not detected)');
  });

  test('names a group that was too small for the model', () => {
    expect(
      createText({ question: 'severalGroups', settings: { leftOutSampleIds: ['S5', 'S6'] } }),
    ).toContain('The model for Il6 omitted LPS,');
  });

  test('names no test when none ran', () => {
    const text = createText({ replicateCount: 2 });

    expect(text).toContain('No statistical test was run for Il6.');
    expect(text).not.toContain('t-test');
  });
});

describe('runs', () => {
  const confoundedRows = editRows(({ gene, group }) => gene === 'Il6' && group === 'LPS', {
    plate: 'Plate 2',
  });

  test('names the inter-run calibrator', () => {
    const calibratorRows = ['Plate 1', 'Plate 2'].map((plate) => ({
      plate,
      sample: 'IRC',
      gene: 'Il6',
      cq: 25,
    }));

    expect(createText({ rows: [...confoundedRows, ...calibratorRows] })).toContain(
      'Cq values of Il6 were corrected by inter-run calibration with IRC',
    );
  });

  test.each([
    [true, 'which the investigator stated to be comparable'],
    [false, 'run and group were confounded'],
  ])('records hasComparableRuns %s', (hasComparableRuns, expectedText) => {
    expect(createText({ rows: confoundedRows, settings: { hasComparableRuns } })).toContain(
      expectedText,
    );
  });

  test('omits a statement of comparability that the analysis did not rely on', () => {
    expect(createText({ settings: { hasComparableRuns: true } })).not.toContain('comparable');
  });

  test('does not describe a reference on each target’s plate as repeated', () => {
    const rows = createSimulatedRows(STUDY);
    const secondPlateRows = rows.map((row) => ({
      ...row,
      plate: 'Plate 2',
      gene: row.gene.replace('Il6', 'Tnf'),
    }));

    const text = createText({ rows: [...rows, ...secondPlateRows] });

    expect(text).toContain('The Cq of Gapdh was taken from each target’s own run');
    expect(text).not.toContain('more than one run');
  });

  test('states which of two repeated runs was used', () => {
    const rows = createSimulatedRows(STUDY);

    expect(createText({ rows: [...rows, { ...rows[0], plate: 'Rerun' }] })).toContain(
      'for Il6 in more than one run, the latest run',
    );
  });
});

describe('statistics', () => {
  test.each([
    [{ question: 'paired' }, /paired t-test/],
    [{ question: 'severalGroups' }, /one-way ANOVA \(factor: Group\)\. .*Dunnett/],
    [{ question: 'severalGroups', settings: { postHocTest: 'tukey' } }, /Tukey/],
    [{ question: 'severalGroups', settings: { postHocTest: 'none' } }, /No post-hoc comparisons/],
    [{ question: 'time', isMatched: true }, /sphericity was assumed.*Dunnett/],
    [{ question: 'interaction' }, /Type III.*Within each level of Genotype.*Holm/],
    [
      { question: 'mainEffect', targetGeneNames: ['Il6', 'Tnf'] },
      /p-values for Group were also adjusted across the 2 tested genes by the Benjamini–Hochberg/,
    ],
  ])('describes %j', (options, expectedPattern) => {
    expect(createText(options)).toMatch(expectedPattern);
  });

  test('discloses that matched samples were tested as independent', () => {
    expect(createText({ question: 'twoGroups', isMatched: true })).toContain(
      'treated as independent',
    );
  });

  test('states that samples of one source were averaged', () => {
    const rows = editRows(({ sample }) => sample === 'S1' || sample === 'S2', {
      source: 'Donor 1',
    });

    expect(createText({ rows })).toMatch(
      /averaged into one biological replicate.*n = 3 for Control/,
    );
  });
});
