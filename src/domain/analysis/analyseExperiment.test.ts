import { analyseRows, createGroupRows } from '../../../test/support/analysisRows';
import { geneResultSchema } from './geneResult';

const CONTROL_ROWS = createGroupRows('Control', [4, 5, 6]);
const TREATED_ROWS = createGroupRows('LPS', [7, 7.5, 8]);

const analyseTarget = (rows, settings) => analyseRows(rows, settings).genes[0];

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
