import { analyseRows, createGroupRows } from '../../../test/support/analysisRows';

const CONTROL_ROWS = createGroupRows('Control', [4, 5, 6]);
const TREATED_ROWS = createGroupRows('LPS', [7, 7.5, 8]);

const analyseTarget = (rows, settings) => analyseRows(rows, settings).genes[0];
const listStatuses = (gene) => gene.conditions.map(({ status }) => status);

describe('one factor', () => {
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
