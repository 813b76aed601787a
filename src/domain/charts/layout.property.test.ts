import fc from 'fast-check';
import { createChartInput } from '../../../test/support/chartInput';
import { listLayoutDefects } from '../../../test/support/drawingGeometry';
import { FIGURE_STYLE } from './chartStyle';
import { layoutFigure } from './layoutFigure';
import { createAlignedDrawings, layoutPanel } from './layoutPanel';
import { listPanels } from './listPanels';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 120, endOnFailure: true };
const SCREEN_STYLE = {
  ...FIGURE_STYLE,
  typeface: 'inter',
  fontSize: 11,
  strokeWidth: 1.25,
  markerRadius: 3.2,
};
const LONG_NAME = 'Lipopolysaccharide 100 ng/mL after dexamethasone pretreatment for 2 h, batch ';
const NAME_PREFIXES = [
  'G',
  'Dose ',
  'LPS + IL-',
  LONG_NAME,
  'W'.repeat(78),
  'リポ多糖刺激後二十四時間の骨髄由来細胞',
];
/** `null` is not detected. */
const FOLD_CHANGES = [1, 0.001, 0.3, 1.2, 8, 10_000, null];

function createNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);
}

function createNamesArbitrary(...counts) {
  return fc
    .tuple(fc.constantFrom(...NAME_PREFIXES), fc.constantFrom(...counts))
    .map(([prefix, count]) => createNames(prefix, count));
}

const designArbitrary = fc.oneof(
  fc.record({
    question: fc.constantFrom('twoGroups', 'paired'),
    groupNames: createNamesArbitrary(2),
  }),
  fc.record({
    question: fc.constant('severalGroups'),
    groupNames: createNamesArbitrary(3, 4, 7, 12),
    settings: fc.record({ postHocTest: fc.constantFrom('dunnett', 'tukey') }),
  }),
  fc.record({ question: fc.constant('interaction'), groupNames: createNamesArbitrary(2, 3, 12) }),
  fc.record({
    question: fc.constant('time'),
    groupNames: createNamesArbitrary(1, 2, 4),
    timesHours: fc.constantFrom([0, 24], [0, 1, 2, 4, 8, 24], [0, 0.125, 0.25, 1344]),
  }),
);

const studyArbitrary = fc.record({
  design: designArbitrary,
  targetGeneNames: createNamesArbitrary(1, 2, 5),
  replicateCount: fc.constantFrom(1, 2, 3, 6),
  foldChanges: fc.array(fc.constantFrom(...FOLD_CHANGES), { minLength: 3, maxLength: 7 }),
  options: fc.record({
    chartType: fc.constantFrom('bar', 'scatter'),
    errorBarType: fc.constantFrom('SD', 'SEM', 'CI'),
    isLog2: fc.boolean(),
    facetBy: fc.constantFrom('gene', 'group'),
    hasSharedScale: fc.boolean(),
    significanceLabel: fc.constantFrom('stars', 'pValue'),
  }),
});

function createStudyInput({ design, foldChanges, options, ...simulation }) {
  function getLog2FoldChange(geneIndex, conditionIndex) {
    const foldChange = foldChanges[(geneIndex + conditionIndex) % foldChanges.length];
    return foldChange === null ? null : Math.log2(foldChange);
  }
  const groupNames = ['Control', ...design.groupNames.slice(1)];
  return createChartInput(
    { ...design, ...simulation, groupNames, technicalReplicateCount: 1, getLog2FoldChange },
    options,
  );
}

test('no label or bracket of a screen chart collides or is clipped', () => {
  fc.assert(
    fc.property(studyArbitrary, fc.integer({ min: 120, max: 760 }), (study, width) => {
      const frame = { width, plotHeight: width < 250 ? 132 : 190, hasValueTitle: width >= 250 };
      const layouts = listPanels(createStudyInput(study)).map((panel) =>
        layoutPanel(panel, frame, SCREEN_STYLE),
      );

      expect(createAlignedDrawings(layouts, SCREEN_STYLE).flatMap(listLayoutDefects)).toEqual([]);
    }),
    RUN_PARAMETERS,
  );
});

test('no label or bracket of an exported figure collides or is clipped', () => {
  fc.assert(
    fc.property(studyArbitrary, fc.constantFrom('single', 'double'), (study, columnWidth) => {
      const pages = layoutFigure(createStudyInput(study), { columnWidth, hasLegend: true });

      expect(pages.flatMap(listLayoutDefects)).toEqual([]);
    }),
    RUN_PARAMETERS,
  );
});

describe('a figure of 24 genes and 12 groups with long names', () => {
  const input = createStudyInput({
    design: { question: 'severalGroups', groupNames: createNames(LONG_NAME, 12) },
    targetGeneNames: createNames('Gene ', 24),
    replicateCount: 3,
    foldChanges: FOLD_CHANGES,
  });
  const pages = layoutFigure(input, { columnWidth: 'double', hasLegend: false });

  test('has no collision and no clipping', () => {
    expect(pages.flatMap(listLayoutDefects)).toEqual([]);
  });

  test('draws every gene on pages of at most 247 mm', () => {
    expect(pages.reduce((count, page) => count + page.panelCount, 0)).toBe(24);
    expect(Math.max(...pages.map((page) => page.heightMm))).toBeLessThanOrEqual(247);
  });
});

test('listLayoutDefects reports a drawing that is overprinted or too small', () => {
  const [page] = layoutFigure(createChartInput(), { columnWidth: 'double', hasLegend: false });

  const defects = listLayoutDefects({
    ...page,
    height: 100,
    groups: [...page.groups, ...page.groups],
  });

  expect(defects).toEqual(expect.arrayContaining(['“LPS” is clipped', 'bracket overlaps bracket']));
});
