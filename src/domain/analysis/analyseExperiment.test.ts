import { analyseRows, createGroupRows } from '../../../test/support/analysisRows';
import { geneResultSchema } from './geneResult';

const CONTROL_ROWS = createGroupRows('Control', [4, 5, 6]);
const TREATED_ROWS = createGroupRows('LPS', [7, 7.5, 8]);

const analyseTarget = (rows, settings) => analyseRows(rows, settings).genes[0];
const listStatuses = (gene) => gene.conditions.map(({ status }) => status);

describe('fold change', () => {
  test('a target that moves from Cq 25 to 22 rises 8-fold', () => {
    const gene = analyseTarget([
      ...createGroupRows('Control', [5]),
      ...createGroupRows('LPS', [2]),
    ]);

    expect(gene.conditions.map(({ foldChange }) => foldChange)).toEqual([1, 8]);
  });

  test('efficiency correction weights the target and each reference', () => {
    const rows = [
      { sample: 'S1', group: 'Control', gene: 'Il6', cq: 25 },
      { sample: 'S1', gene: 'Gapdh', role: 'reference', cq: 20 },
      { sample: 'S1', gene: 'Hprt', role: 'reference', cq: 22 },
      { sample: 'S2', group: 'LPS', gene: 'Il6', cq: 22 },
      { sample: 'S2', gene: 'Gapdh', cq: 19 },
      { sample: 'S2', gene: 'Hprt', cq: 21.5 },
    ];
    const efficiencies = [
      { geneName: 'Il6', efficiencyPercent: 95 },
      { geneName: 'Gapdh', efficiencyPercent: 100 },
      { geneName: 'Hprt', efficiencyPercent: 90 },
    ];

    const gene = analyseTarget(rows, { isEfficiencyCorrected: true, efficiencies });

    expect(gene.conditions[1].foldChange).toBeCloseTo(4.46581, 5);
  });

  test('efficiencies have no effect while the correction is off', () => {
    const efficiencies = [{ geneName: 'Il6', efficiencyPercent: 80 }];

    const gene = analyseTarget([...CONTROL_ROWS, ...TREATED_ROWS], { efficiencies });

    expect(gene.conditions[1].log2FoldChange).toBe(-2.5);
  });

  test('the interval and p-value come from the log2 values', () => {
    const [comparison] = analyseTarget([...CONTROL_ROWS, ...TREATED_ROWS]).test.comparisons;

    expect(comparison).toMatchObject({
      foldChange: expect.closeTo(0.1768, 4),
      foldChangeInterval: { lower: expect.closeTo(0.0419, 4), upper: expect.closeTo(0.7462, 4) },
      pValue: expect.closeTo(0.03156, 5),
    });
  });

  test('the control is exactly 1 and its points keep their scatter', () => {
    const [control] = analyseTarget([...CONTROL_ROWS, ...TREATED_ROWS]).conditions;

    expect(control.foldChange).toBe(1);
    expect(control.replicates.map(({ foldChange }) => foldChange)).toEqual([2, 1, 0.5]);
  });

  test('an interval that overflows can still be saved', () => {
    const gene = analyseTarget([...CONTROL_ROWS, ...createGroupRows('LPS', [1, 900])]);

    expect(geneResultSchema.safeParse(gene).success).toBe(true);
  });
});

describe('replicates', () => {
  test('only detected, included wells are averaged', () => {
    const extraWells = [
      { cq: 25 },
      { cq: null },
      { cq: 30, exclusionReason: 'Bubble' },
      { cq: null, isAbsent: true },
    ].map((well) => ({ sample: 'Control 1', gene: ' IL6', ...well }));

    const [measurement] = analyseRows([
      ...CONTROL_ROWS,
      ...TREATED_ROWS,
      ...extraWells,
    ]).measurements;

    expect(measurement.meanCq).toBe(24.5);
    expect(measurement.wells.map(({ status }) => status)).toEqual([
      'detected',
      'detected',
      'notDetected',
      'excluded',
      'absent',
    ]);
  });

  test('a no-RT well of a sample is not one of its technical replicates', () => {
    const noRtRow = { sample: 'Control 1', gene: 'Il6', role: 'noRt', cq: 36 };

    expect(analyseRows([...CONTROL_ROWS, ...TREATED_ROWS, noRtRow]).measurements[0].meanCq).toBe(
      24,
    );
  });

  test('samples that share a source and a condition count as one', () => {
    const controlRows = createGroupRows('Control', [4, 5, 6], { sources: ['D1', 'd1 ', 'D2'] });

    const [control] = analyseTarget([...controlRows, ...TREATED_ROWS]).conditions;

    expect(control.replicates).toMatchObject([
      { label: 'D1', deltaCq: 4.5 },
      { label: 'Control 3', deltaCq: 6 },
    ]);
  });

  test('a sample that is left out of the plan is named and enters no number', () => {
    const rows = [...createGroupRows('Control', [4, 5, 6, 15]), ...TREATED_ROWS];

    const analysis = analyseRows(rows, { leftOutSampleIds: ['Control 4'] });

    expect(analysis.samples[3]).toMatchObject({ name: 'Control 4', role: 'leftOut' });
    expect(analysis.genes[0].conditions[0].meanDeltaCq).toBe(5);
  });

  test('a filter restricts the plan to one time point', () => {
    const rows = [
      ...createGroupRows('Control', [5], { timeHours: 2 }),
      ...createGroupRows('LPS', [4], { timeHours: 2 }),
      ...createGroupRows('LPS', [1], { timeHours: 6 }),
    ];
    const sampleFilters = [{ variable: { kind: 'time', name: 'Time' }, levelName: '2 h' }];

    expect(analyseTarget(rows, { sampleFilters }).conditions[1].foldChange).toBe(2);
  });
});

describe('non-detects', () => {
  test('an undetected reference is named as the reason, also if the target is undetected', () => {
    const failedRows = createGroupRows('Failed', [1]).map((row) => ({ ...row, cq: null }));

    const gene = analyseTarget([...CONTROL_ROWS, ...failedRows]);

    expect(gene.leftOutSamples).toEqual([
      { sampleIndex: 3, reason: 'notDetected', geneName: 'Gapdh', isReferenceGene: true },
    ]);
    expect(gene.conditions[1].status).toBe('noData');
  });

  test('a wholly undetected group gets no substitute value', () => {
    const gene = analyseTarget([...CONTROL_ROWS, ...createGroupRows('LPS', [null, null, null])]);

    expect(gene.conditions[1]).toMatchObject({
      status: 'notDetected',
      foldChange: null,
      replicates: [],
    });
  });

  test('a gene with an undetected control has ΔCq only', () => {
    const gene = analyseTarget([
      ...createGroupRows('Control', [null, null, null]),
      ...TREATED_ROWS,
    ]);

    expect(gene).toMatchObject({
      hasFoldChanges: false,
      test: { reason: { code: 'controlNotDetected' } },
    });
    expect(gene.conditions[1]).toMatchObject({ meanDeltaCq: 7.5, foldChange: null });
  });
});

describe('tests', () => {
  test('a group with n < 3 is left out of the model while the others are tested', () => {
    const gene = analyseTarget([
      ...CONTROL_ROWS,
      ...createGroupRows('IL-4', [1, 2]),
      ...TREATED_ROWS,
    ]);

    expect(listStatuses(gene)).toEqual(['tested', 'descriptiveOnly', 'tested']);
    expect(gene.test.comparisons).toMatchObject([{ conditionIndex: 2, degreesOfFreedom: 4 }]);
  });

  test('nothing is tested if the control has n < 3', () => {
    const rows = [
      ...createGroupRows('Control', [4, 5]),
      ...createGroupRows('IL-4', [1, 2, 3]),
      ...TREATED_ROWS,
    ];

    expect(analyseTarget(rows).test.reason).toEqual({
      code: 'groupTooSmall',
      conditionLabels: ['Control'],
    });
  });

  test.each(['twoGroups', 'severalGroups'])(
    'constant values give no p-value for %s',
    (question) => {
      const rows = [
        ...createGroupRows('Control', [4.1, 4.1, 4.1]),
        ...createGroupRows('LPS', [2.3, 2.3, 2.3]),
      ];

      expect(analyseTarget(rows, { question }).test.reason).toEqual({ code: 'zeroVariance' });
    },
  );

  test('one constant group is still tested', () => {
    expect(
      analyseTarget([...createGroupRows('Control', [4, 4, 4]), ...TREATED_ROWS]).test.status,
    ).toBe('completed');
  });

  test('Tukey compares all pairs, with a control in the middle as the baseline', () => {
    const rows = [0, 2, 6].flatMap((timeHours) =>
      createGroupRows('LPS', [timeHours, timeHours + 1, timeHours + 2], { timeHours }),
    );
    const factors = [
      {
        variable: { kind: 'time', name: 'Time' },
        levelNames: ['0 h', '2 h', '6 h'],
        controlLevelName: '2 h',
      },
    ];

    expect(analyseTarget(rows, { factors, postHocTest: 'tukey' }).test.comparisons).toMatchObject([
      { baselineConditionIndex: 1, conditionIndex: 0, log2FoldChange: 2 },
      { baselineConditionIndex: 1, conditionIndex: 2, log2FoldChange: -4 },
      { baselineConditionIndex: 0, conditionIndex: 2, log2FoldChange: -6 },
    ]);
  });

  test.each(['dunnett', 'tukey'])(
    '%s gives p = 1 for no effect and p ≈ 0 for an extreme one',
    (postHocTest) => {
      const noise = Array.from({ length: 20 }, (_, index) => index * 1e-9);
      const rows = [
        ...createGroupRows('Control', noise),
        ...createGroupRows('Equal', noise),
        ...createGroupRows(
          'Extreme',
          noise.map((value) => value + 15),
        ),
      ];

      const [equal, extreme] = analyseTarget(rows, { postHocTest }).test.comparisons;

      expect(equal.pValue).toBe(1);
      expect(extreme.pValue).toBeLessThan(1e-300);
    },
  );

  test('p-values are adjusted across the tested genes', () => {
    const rows = [...CONTROL_ROWS, ...TREATED_ROWS];
    const unchangedRows = rows
      .filter(({ gene }) => gene === 'Il6')
      .map((row, index) => ({ ...row, gene: 'Tnf', cq: 25 + (index % 3) }));
    const undetectedRows = unchangedRows.map((row) => ({ ...row, gene: 'Mrc1', cq: null }));

    const gene = analyseTarget([...rows, ...unchangedRows, ...undetectedRows]);

    expect(gene.test.benjaminiHochbergPValue).toBeCloseTo(2 * 0.03156, 4);
  });
});

describe('two factors', () => {
  const sources = ['D1', 'D2', 'D3'];
  const createCellRows = (timeHours, groups, fields) =>
    groups.flatMap((group) =>
      createGroupRows(group, [4, 5, 6 + timeHours], { timeHours, ...fields }),
    );

  test('a shared 0 h baseline is the control and stays out of the model', () => {
    const rows = [
      ...createCellRows(0, ['Control']),
      ...createCellRows(2, ['Control', 'LPS']),
      ...createCellRows(6, ['Control', 'LPS']),
    ];

    const gene = analyseTarget(rows);

    expect(gene.conditions[0]).toMatchObject({ status: 'descriptiveOnly', foldChange: 1 });
    expect(gene.test.comparisons).toMatchObject([
      { baselineConditionIndex: 1, conditionIndex: 2 },
      { baselineConditionIndex: 3, conditionIndex: 4 },
    ]);
  });

  test('a 2 × 2 design with a small cell is not tested', () => {
    const rows = [
      ...createCellRows(2, ['Control', 'LPS']),
      ...createCellRows(6, ['Control']),
      ...createGroupRows('LPS', [1, 2], { timeHours: 6 }),
    ];

    expect(analyseTarget(rows).test.reason).toEqual({
      code: 'incompleteFactorial',
      conditionLabels: ['6 h · LPS'],
    });
  });

  test.each([
    ['mainEffect', 'Group'],
    ['interaction', 'Time × Group'],
  ])('a %s question is answered by the term %s', (question, expectedLabel) => {
    const rows = [2, 6].flatMap((timeHours) => createCellRows(timeHours, ['Control', 'LPS']));

    const { anova, pValue } = analyseTarget(rows, { question }).test;

    expect(anova.terms.filter((term) => term.isPrimary)).toMatchObject([
      { label: expectedLabel, pValue },
    ]);
  });

  test.each([
    [true, 'incompleteSources'],
    [false, 'repeatedSources'],
  ])(
    'sources nested in one factor are not tested when isMatchedBySource is %s',
    (isMatchedBySource, expectedCode) => {
      const rows = [
        ...createCellRows(2, ['Control', 'LPS'], { sources }),
        ...createCellRows(6, ['Control', 'LPS'], { sources: ['D4', 'D5', 'D6'] }),
      ];

      expect(analyseTarget(rows, { isMatchedBySource }).test.reason.code).toBe(expectedCode);
    },
  );
});
