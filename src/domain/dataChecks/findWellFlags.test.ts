import { createExperimentData } from '../../../test/support/analysisRows';
import { summariseWellChecks } from './checkSummary';
import { DEFAULT_CHECK_THRESHOLDS } from './checkThresholds';
import { findWellFlags } from './findWellFlags';
import { formatFinding } from './flagText';

function createReplicates(cqValues, fields = {}) {
  return cqValues.map((cq) => ({ sample: 'S1', gene: 'Il6', cq, ...fields }));
}

function createControl(cq, fields = {}) {
  return { gene: 'Il6', role: 'ntc', cq, ...fields };
}

/** `rows` fill the plate from A01. */
function createMeasurements(rows) {
  return createExperimentData(rows).runs[0].wellMeasurements;
}

function listFlagTexts(rows, thresholds = {}) {
  const flags = findWellFlags(createMeasurements(rows), {
    ...DEFAULT_CHECK_THRESHOLDS,
    ...thresholds,
  });
  return flags.map(({ measurement, finding }) => {
    const { title, summary } = formatFinding(finding, 'Cq');
    return `${measurement.well.position} ${title}: ${summary}`;
  });
}

describe('replicates', () => {
  test('flags a well more than 0.5 cycles from the median', () => {
    expect(listFlagTexts(createReplicates([24.78, 25.9, 24.75]))).toEqual([
      'A02 Replicate outlier: 1.12 from the median',
    ]);
  });

  test('does not compare wells that have no gene yet', () => {
    expect(listFlagTexts(createReplicates([18, 24, 30], { gene: '' }))).toEqual([]);
  });

  test('flags wells on both sides of the median', () => {
    expect(listFlagTexts(createReplicates([24, 25, 25.6]))).toEqual([
      'A01 Replicate outlier: 1.00 from the median',
      'A03 Replicate outlier: 0.60 from the median',
    ]);
  });

  test.each([[[15.51, 15.51, 16.01]], [[15.51, 16.01]]])(
    'does not flag a decimal difference of exactly 0.5 in %j',
    (cqValues) => {
      expect(listFlagTexts(createReplicates(cqValues))).toEqual([]);
    },
  );

  test('flags both of two replicates that differ by more than 0.5', () => {
    expect(listFlagTexts(createReplicates([24.0, 24.9]))).toEqual([
      'A01 Replicates disagree: 0.90 cycles apart',
      'A02 Replicates disagree: 0.90 cycles apart',
    ]);
  });

  test('compares the remaining pair after an exclusion', () => {
    const rows = [
      ...createReplicates([24.0, 24.9]),
      ...createReplicates([24.45], { exclusionReason: 'Bubble' }),
    ];

    expect(listFlagTexts(rows)).toHaveLength(2);
  });

  test('matches gene names regardless of case and spaces', () => {
    const rows = [...createReplicates([24, 24]), ...createReplicates([26], { gene: 'IL6 ' })];

    expect(listFlagTexts(rows)).toEqual(['A03 Replicate outlier: 2.00 from the median']);
  });

  test.each([
    ['another sample', { sample: 'S2' }],
    ['another gene in the same well', { gene: 'Gapdh', position: 'A01' }],
  ])('does not compare a well with %s', (_, fields) => {
    expect(listFlagTexts([...createReplicates([24]), ...createReplicates([18], fields)])).toEqual(
      [],
    );
  });

  test('does not compare wells that have no sample', () => {
    expect(listFlagTexts(createReplicates([20, 30], { sample: null }))).toEqual([]);
  });

  test('compares standards of the same quantity only', () => {
    const standard = { sample: null, role: 'standard' };
    const rows = [
      ...createReplicates([20, 20.1, 21], { ...standard, quantity: 100 }),
      ...createReplicates([23.3, 23.4], { ...standard, quantity: 10 }),
    ];

    expect(listFlagTexts(rows)).toEqual(['A03 Replicate outlier: 0.90 from the median']);
  });

  test('uses an edited replicateDeviationCycles', () => {
    expect(listFlagTexts(createReplicates([24.0, 24.9]), { replicateDeviationCycles: 1 })).toEqual(
      [],
    );
  });
});

describe('partial detection', () => {
  test.each([
    [[30, null, 30.1], 'A02 2 of 3 detected'],
    [[null, null, 30.1], 'A03 1 of 3 detected'],
    [[null, 30.1], 'A01 1 of 2 detected'],
  ])('flags %j as "%s"', (cqValues, expectedTitle) => {
    expect(listFlagTexts(createReplicates(cqValues))).toEqual([
      `${expectedTitle}: Not every replicate amplified`,
    ]);
  });

  test('does not flag a wholly undetected set', () => {
    expect(listFlagTexts(createReplicates([null, null, null]))).toEqual([]);
  });

  test.each([[{ isAbsent: true }], [{ exclusionReason: 'Empty well' }]])(
    'does not count a well with %j as undetected',
    (fields) => {
      expect(
        listFlagTexts([...createReplicates([30, 30.1]), ...createReplicates([null], fields)]),
      ).toEqual([]);
    },
  );
});

describe('high Cq', () => {
  test('flags a sample above 35 and not at 35', () => {
    expect(listFlagTexts(createReplicates([35, 35.01]))).toEqual(['A02 High Cq: Cq above 35']);
  });

  test.each(['ntc', 'noRt'])('does not apply to role %s', (role) => {
    expect(listFlagTexts([createControl(39, { role })])).toEqual([]);
  });
});

describe('negative controls', () => {
  test('flags an NTC below 38 and not at 38', () => {
    expect(listFlagTexts([createControl(37.99), createControl(38), createControl(null)])).toEqual([
      'A01 NTC amplified: Cq below 38',
    ]);
  });

  test('flags a no-RT well without treating it as a replicate of its sample', () => {
    const rows = [
      ...createReplicates([24, 24.1]),
      createControl(33, { role: 'noRt', sample: 'S1' }),
    ];

    expect(listFlagTexts(rows)).toEqual(['A03 No-RT amplified: Cq below 38']);
  });

  test('flags a control at any Cq within 5 cycles of the highest sample Cq', () => {
    const rows = [...createReplicates([33.9, 34.1]), createControl(39.1), createControl(39.11)];

    expect(listFlagTexts(rows)).toEqual(['A03 NTC amplified: Within 5 cycles of a sample']);
  });

  test.each([
    ['another gene', { gene: 'Tnf' }],
    ['an excluded well', { exclusionReason: 'Bubble' }],
    ['a standard', { sample: null, role: 'standard', quantity: 1 }],
  ])('does not take the highest sample Cq from %s', (_, fields) => {
    const rows = [
      ...createReplicates([25]),
      ...createReplicates([34.5], fields),
      createControl(39),
    ];

    expect(listFlagTexts(rows)).toEqual([]);
  });
});

test('the summary does not pass a check that had no well to examine', () => {
  const checks = {
    measurements: createMeasurements(createReplicates([24])),
    openFlags: [],
    keptFlags: [],
  };

  expect(summariseWellChecks(checks, 'Ct').map(({ title, status }) => [title, status])).toEqual([
    ['Negative controls', 'notChecked'],
    ['Replicates', 'notChecked'],
    ['High Ct', 'passed'],
  ]);
});
