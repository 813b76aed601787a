import { createChartInput, createDeltaCqRows } from '../../../test/support/chartInput';
import { createSimulatedRows } from '../../../test/support/simulatedAnalysis';
import { createFigureLegend } from './figureLegend';
import { getPlainText } from './richText';

function createLegendText(simulation, options) {
  return getPlainText(createFigureLegend(createChartInput(simulation, options)));
}

test('describes a two-group figure', () => {
  expect(createLegendText()).toBe(
    'LPS response in BMDM (simulated data). Expression relative to Control, normalised to Gapdh and Hprt, assuming 100% efficiency. ' +
      'Bars show the geometric mean, error bars the geometric SD and points the biological replicates (n = 4 per group). ' +
      'Two-sided Welch’s t-test on ΔCt. The p-values shown are not adjusted across genes.',
  );
});

test.each([
  [
    {},
    { chartType: 'scatter', isLog2: true, errorBarType: 'SEM' },
    'Horizontal lines show the mean, error bars the SEM',
  ],
  [{}, { significanceLabel: 'stars' }, '* p < 0.05, ** p < 0.01'],
  [
    { question: 'paired' },
    {},
    'Grey lines join samples from the same source. Two-sided paired t-test',
  ],
  [{ question: 'severalGroups' }, {}, 'Brackets show comparisons with Control, Dunnett-adjusted.'],
  [{ question: 'interaction' }, {}, 'with Control within each level of Genotype, Holm-adjusted.'],
  [
    { question: 'time' },
    { facetBy: 'group' },
    'geometric mean and error bars the geometric SD, over',
  ],
  [
    { question: 'time', isMatched: true },
    {},
    'One-way ANOVA on ΔCt, blocked by biological source,',
  ],
  [{ question: 'time' }, {}, 'Labels above the data show comparisons with 0 h'],
])('follows the design %j and the options %j', (simulation, options, expectedText) => {
  expect(createLegendText(simulation, options)).toContain(expectedText);
});

test('lists the efficiencies of a corrected result', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [7, 7.5, 8] });
  const efficiencies = [
    { geneName: 'Il6', efficiencyPercent: 98.4 },
    { geneName: 'Gapdh', efficiencyPercent: 101 },
  ];

  const legend = createLegendText({
    rows,
    settings: { isEfficiencyCorrected: true, efficiencies },
  });

  expect(legend).toContain('corrected for efficiency (Il6 98.4%, Gapdh 101%).');
});

test('counts excluded wells and samples without a value', () => {
  const rows = createSimulatedRows().map((row) =>
    row.sample === 'S2' && row.gene === 'Tnf' ? { ...row, cq: null } : row,
  );
  rows[0].exclusionReason = 'Bubble';

  const legend = createLegendText({ rows });

  expect(legend).toContain('(n = 3–4 per group)');
  expect(legend).toContain('1 technical replicate was excluded. 1 sample was left out');
});

test('names no test if none ran', () => {
  const legend = createLegendText({ targetGeneNames: ['Il6'], replicateCount: 2 });

  expect(legend).toContain('No test was run for Il6.');
  expect(legend).not.toContain('t-test');
});
