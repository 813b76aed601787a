import { createGroupRows } from '../../../test/support/analysisRows';
import { createChartInput, createDeltaCqRows } from '../../../test/support/chartInput';
import { listSubpaths } from '../../../test/support/drawingGeometry';
import { createSimulatedRows } from '../../../test/support/simulatedAnalysis';
import { calculateSwarmOffsets } from './beeswarm';
import { FIGURE_STYLE } from './chartStyle';
import { layoutPanel } from './layoutPanel';
import { listPanels } from './listPanels';
import { getPlainText } from './richText';
import { countStars } from './significance';
import { wrapText } from './wrapText';

const FRAME = { width: 300, plotHeight: 120, hasValueTitle: true };

function layoutFirstPanel(simulation, options) {
  const [panel] = listPanels(createChartInput(simulation, options));
  return layoutPanel(panel, FRAME, FIGURE_STYLE).shapes;
}

function findSubpaths(shapes, role) {
  return shapes.filter((shape) => shape.role === role).flatMap(listSubpaths);
}

function findLabel(shapes, text, anchor = 'middle') {
  return shapes.find((shape) => shape.anchor === anchor && getPlainText(shape.text) === text);
}

test('bars start at zero, so their heights have the ratio of the fold changes', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [2.5, 3, 3.5] });

  const bars = findSubpaths(layoutFirstPanel({ rows }), 'bar');

  const [controlHeight, treatedHeight] = bars.map(([base, top]) => base.y - top.y);
  expect(treatedHeight / controlHeight).toBeCloseTo(4, 2);
});

test('a bar ends at the tick of its value', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [2.5, 3, 3.5] });

  const shapes = layoutFirstPanel({ rows });

  const [, [, treatedTop]] = findSubpaths(shapes, 'bar');
  const label = findLabel(shapes, '4', 'end');
  expect(label.y - 0.35 * label.fontSize).toBeCloseTo(treatedTop.y, 1);
});

test('draws a marker for every biological replicate in one path per group', () => {
  const shapes = layoutFirstPanel({ replicateCount: 12 });

  expect(findSubpaths(shapes, 'marker')).toHaveLength(24);
  expect(shapes.filter(({ role }) => role === 'marker')).toHaveLength(2);
});

test('pair lines join samples by source and not by their order', () => {
  const sources = {
    'Control 1': 'A',
    'Control 2': 'B',
    'Control 3': 'C',
    'Treated 1': 'C',
    'Treated 2': 'B',
    'Treated 3': 'A',
  };
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [5, 4, 3] }).map((row) => ({
    ...row,
    source: sources[row.sample],
  }));

  const lines = findSubpaths(
    layoutFirstPanel({ rows, question: 'paired' }, { isLog2: true }),
    'line',
  );

  // Every source rises by one cycle.
  const [firstRise, ...otherRises] = lines.map(([start, end]) => start.y - end.y);
  expect(otherRises).toEqual([expect.closeTo(firstRise, 1), expect.closeTo(firstRise, 1)]);
});

test('the time axis is proportional', () => {
  const shapes = layoutFirstPanel({ question: 'time', timesHours: [0, 6, 24] });

  const [start, middle, end] = ['0', '6', '24'].map((text) => findLabel(shapes, text).x);
  expect((middle - start) / (end - start)).toBeCloseTo(0.25, 9);
});

test('a paired before-and-after design joins its pairs', () => {
  const rows = createSimulatedRows({ question: 'time', timesHours: [0, 24], isMatched: true });

  expect(findSubpaths(layoutFirstPanel({ rows, question: 'paired' }), 'line')).toHaveLength(4);
});

test('each line of a time course is named at its end, in the order of the lines', () => {
  const shapes = layoutFirstPanel({ question: 'time', groupNames: ['Control', 'LPS'] });

  const [control, treated] = ['Control', 'LPS'].map((name) => findLabel(shapes, name, 'start'));
  expect(treated.x).toBeGreaterThan(findLabel(shapes, '24').x);
  expect(treated.y).toBeLessThan(control.y);
});

test('equal replicates of a time point are drawn beside their mean and each other', () => {
  const rows = [0, 24].flatMap((timeHours) => createGroupRows('LPS', [5, 5, 5], { timeHours }));

  const markers = findSubpaths(layoutFirstPanel({ rows, question: 'time' }), 'marker');

  const xPositions = markers.map(([vertex]) => vertex.x).sort((first, second) => first - second);
  const gaps = xPositions.slice(1).map((x, index) => x - xPositions[index]);
  expect(Math.min(...gaps)).toBeGreaterThan(FIGURE_STYLE.markerRadius);
});

test('a label that is wider than its bar stays horizontal beside short labels', () => {
  const shapes = layoutFirstPanel({ groupNames: ['Untreated', ...'ABCDEFGHIJK'] });

  expect(findLabel(shapes, 'Untreated').rotationDegrees).toBe(0);
});

test('an undetected time point interrupts the line', () => {
  const getLog2FoldChange = (_, conditionIndex) => (conditionIndex === 2 ? null : 1);

  const shapes = layoutFirstPanel({
    question: 'time',
    timesHours: [0, 1, 2, 3],
    getLog2FoldChange,
  });

  expect(findSubpaths(shapes, 'line')).toHaveLength(1);
  expect(findLabel(shapes, 'ND')).toBeDefined();
});

test('an undetected group has a label and no bar', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [null, null, null] });

  const shapes = layoutFirstPanel({ rows });

  expect(findSubpaths(shapes, 'bar')).toHaveLength(1);
  expect(findLabel(shapes, 'Not detected')).toBeDefined();
});

test('countStars excludes each threshold', () => {
  const pValues = [0.05, 0.049, 0.01, 0.009, 0.001, 0.0001, 0.00009];

  expect(pValues.map(countStars)).toEqual([0, 1, 1, 2, 2, 3, 4]);
});

test('calculateSwarmOffsets separates equal values by minDistance', () => {
  const offsets = calculateSwarmOffsets([5, 5, 5, 5], {
    maxOffset: 20,
    minDistance: 7,
    alignment: 'sides',
  });

  offsets.sort((first, second) => first - second);
  const gaps = offsets.slice(1).map((offset, index) => offset - offsets[index]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(7);
});

test('wrapText keeps both ends of a name that it truncates', () => {
  const name = [{ text: 'Lipopolysaccharide with dexamethasone, dose 12' }];

  const lines = wrapText(name, { maxWidth: 70, maxLineCount: 1 }, FIGURE_STYLE);

  expect(lines.map(getPlainText)).toEqual([expect.stringMatching(/^Lipopoly.*….*dose 12$/)]);
});
