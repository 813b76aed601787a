import { createChartInput, createDeltaCqRows } from '../../../test/support/chartInput';
import { describePanel } from './describePanel';
import { listPanels } from './listPanels';

/** Treated has a mean log2 fold change of −2.5 with an SD of 0.5. */
const ROWS = createDeltaCqRows({ Control: [4, 5, 6], Treated: [7, 7.5, 8] });
/** qt(0.975, 2) in R. */
const T_CRITICAL_VALUE = 4.302653;

function listComparedColumns({ comparisons }) {
  return comparisons.map(({ baselineColumnIndex, columnIndex }) => [
    baselineColumnIndex,
    columnIndex,
  ]);
}

test.each([
  ['SD', 0.5],
  ['SEM', 0.5 / Math.sqrt(3)],
  ['CI', (T_CRITICAL_VALUE * 0.5) / Math.sqrt(3)],
])('back-transforms the %s error bar from log2 values', (errorBarType, halfWidth) => {
  const [{ columns }] = listPanels(createChartInput({ rows: ROWS }, { errorBarType }));

  expect(columns[1].errorBar.lower).toBeCloseTo(2 ** (-2.5 - halfWidth), 6);
  expect(columns[1].errorBar.upper).toBeCloseTo(2 ** (-2.5 + halfWidth), 6);
});

test('plots the control at exactly 1 and keeps the scatter of its replicates', () => {
  const [{ columns }] = listPanels(createChartInput({ rows: ROWS }));

  expect(columns[0].mean).toBe(1);
  expect(columns[0].replicates.map(({ value }) => value)).toEqual([2, 1, 0.5]);
});

test('isLog2 changes the plotted values and not the p-value', () => {
  const [panel] = listPanels(createChartInput({ rows: ROWS }, { isLog2: true }));

  expect(panel.columns[1]).toMatchObject({ mean: -2.5, errorBar: { lower: -3, upper: -2 } });
  expect(panel.comparisons[0].pValue).toBeCloseTo(0.03156, 5);
});

test('draws neither error bars nor a bracket for n = 2', () => {
  const rows = createDeltaCqRows({ Control: [4, 5], Treated: [7, 8] });

  const [panel] = listPanels(createChartInput({ rows }));

  expect(panel.columns.map(({ errorBar }) => errorBar)).toEqual([null, null]);
  expect(panel.comparisons).toEqual([]);
});

test.each(['gene', 'group'])(
  'plots ΔCq if the control is not detected, faceted by %s',
  (facetBy) => {
    const rows = createDeltaCqRows({ Control: [null, null, null], Treated: [7, 7.5, 8] });

    const panels = listPanels(createChartInput({ rows }, { facetBy }));

    expect(panels).toMatchObject([
      {
        plotType: 'scatter',
        valueKind: 'deltaCq',
        columns: [{ mean: null }, { mean: 7.5, errorBar: { lower: 7, upper: 8 } }],
      },
    ]);
  },
);

test('brackets carry the adjusted p-value', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], A: [6, 6.5, 7], B: [7, 7.5, 8] });
  const input = createChartInput({ rows });
  const [{ pValue, unadjustedPValue }] = input.result.genes[0].test.comparisons;

  const [{ comparisons }] = listPanels(input);

  expect(comparisons[0].pValue).toBe(pValue);
  expect(comparisons[0].pValue).toBeGreaterThan(unadjustedPValue);
});

test('a two-factor panel compares within each level of the first factor', () => {
  const [panel] = listPanels(createChartInput({ question: 'interaction' }));

  expect(panel.columns.map(({ cluster }) => cluster.label.text)).toEqual([
    'WT',
    'WT',
    'Knockout',
    'Knockout',
  ]);
  expect(listComparedColumns(panel)).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('labels only the comparisons with the control when Tukey would need ten brackets', () => {
  const groupNames = ['Control', 'A', 'B', 'C', 'D'];

  const [panel] = listPanels(createChartInput({ groupNames, settings: { postHocTest: 'tukey' } }));

  expect(panel.significance.hasBrackets).toBe(false);
  expect(panel.comparisons.map(({ baselineColumnIndex }) => baselineColumnIndex)).toEqual([
    0, 0, 0, 0,
  ]);
});

test('faceting by group pairs each gene with its own control', () => {
  const input = createChartInput({ targetGeneNames: ['Il6', 'Tnf'] }, { facetBy: 'group' });

  const [panel] = listPanels(input);

  expect(panel.title.text).toBe('LPS');
  expect(listComparedColumns(panel)).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('a time × group result faceted by group has a line per gene in each panel', () => {
  const simulation = {
    question: 'time',
    groupNames: ['Control', 'LPS'],
    targetGeneNames: ['Il6', 'Tnf'],
  };

  const panels = listPanels(createChartInput(simulation, { facetBy: 'group' }));

  expect(panels.map(({ title }) => title.text)).toEqual(['Control', 'LPS']);
  expect(panels[1].keySeries.map(({ name }) => name.text)).toEqual(['Il6', 'Tnf']);
});

test('hasSharedScale gives every panel the widest range', () => {
  const [widestPanel] = listPanels(createChartInput());

  const panels = listPanels(createChartInput({}, { hasSharedScale: true }));

  expect(panels.map(({ valueRange }) => valueRange)).toEqual(Array(4).fill(widestPanel.valueRange));
});

test('a chosen color replaces the default, and the control stays grey', () => {
  const seriesColors = [{ seriesName: 'lps', colorName: 'purple' }];

  const [{ columns }] = listPanels(createChartInput({}, { seriesColors }));

  expect(columns.map(({ series }) => series.colorName)).toEqual(['grey', 'purple']);
});

test('describePanel states every value that the chart shows', () => {
  const [panel] = listPanels(createChartInput({ rows: ROWS }));

  expect(describePanel(panel)).toBe(
    'Bar chart of Il6, fold change. Control: 1.00, n = 3. Treated: 0.18, n = 3, p = 0.032 against Control.',
  );
});
