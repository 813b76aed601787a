import { createExperimentData, createGroupRows } from '../../../test/support/analysisRows';
import { createSimulatedRows } from '../../../test/support/simulatedAnalysis';
import { TIME_VARIABLE } from './designVariables';
import { inferControlLevel } from './inferControlLevel';
import { createDefaultPlanSettings } from './planDefaults';
import { setSampleFilter } from './planEdits';
import { listPlanProblems } from './planProblems';
import { getTestMethod } from './testMethod';
import { createWellIndex } from './wellIndex';

const ROWS = [...createGroupRows('LPS', [1, 2, 3]), ...createGroupRows('Vehicle', [4, 5, 6])];
const prefillPlan = (rows, primers = []) =>
  createDefaultPlanSettings(createExperimentData(rows), primers);

describe('prefill', () => {
  test.each([
    [{ question: 'twoGroups' }, 'welch'],
    [{ question: 'paired' }, 'paired'],
    [{ question: 'severalGroups' }, 'oneWayAnova'],
    [{ question: 'time', isMatched: true }, 'blockedOneWayAnova'],
    [{ question: 'time', groupNames: ['Control', 'LPS'] }, 'twoWayAnova'],
    [{ question: 'interaction', isMatched: true }, 'blockedTwoWayAnova'],
  ])('recognises the design %j', (study, expectedMethod) => {
    const settings = prefillPlan(createSimulatedRows(study));

    expect([settings.question, getTestMethod(settings)]).toEqual([study.question, expectedMethod]);
  });

  test('takes the genes from the plates and the control from its name', () => {
    expect(prefillPlan(ROWS)).toMatchObject({
      factors: [{ controlLevelName: 'Vehicle' }],
      targetGeneNames: ['Il6'],
      referenceGeneNames: ['Gapdh'],
    });
  });

  test('corrects for efficiency only if every gene has a primer with one', () => {
    const primers = [
      { name: 'IL6', isReference: false, efficiencyPercent: 95 },
      { name: 'Gapdh', isReference: true, efficiencyPercent: 99 },
    ];

    expect(prefillPlan(ROWS, primers).isEfficiencyCorrected).toBe(true);
    expect(prefillPlan(ROWS, primers.slice(0, 1))).toMatchObject({
      isEfficiencyCorrected: false,
      efficiencies: [{ geneName: 'Il6', efficiencyPercent: 95 }],
    });
  });

  test('marks a sample named IRC that is in several runs as a calibrator', () => {
    const calibratorRows = ['Plate 1', 'Plate 2'].flatMap((plate) =>
      createGroupRows('IRC', [5], { plate }),
    );

    expect(prefillPlan([...ROWS, ...calibratorRows])).toMatchObject({
      question: 'twoGroups',
      calibratorSampleIds: ['IRC 1'],
    });
  });

  test.each([
    [['KO', 'Wild type'], 'Wild type'],
    [['siTP53', 'siCtrl'], 'siCtrl'],
    [['0.5 µM', '10 µM', '0 µM'], '0 µM'],
    [['WT drug', 'KO DMSO', 'WT DMSO'], 'WT DMSO'],
    [['Untreated', 'Vehicle', 'Drug'], null],
    [['Liver', 'Growth factor'], null],
  ])('infers the control of %j as %s', (levelNames, expectedName) => {
    expect(inferControlLevel(levelNames)).toBe(expectedName);
  });
});

describe('listPlanProblems', () => {
  const data = createExperimentData(ROWS);
  const defaults = prefillPlan(ROWS);
  const updateFactor = (fields) => ({ factors: [{ ...defaults.factors[0], ...fields }] });

  test('samples from different times are pooled only on request', () => {
    const mixedData = createExperimentData([
      ...createGroupRows('Control', [4, 5, 6], { timeHours: 2 }),
      ...[2, 6].flatMap((timeHours) => createGroupRows('LPS', [1, 2, 3], { timeHours })),
    ]);
    const settings = createDefaultPlanSettings(mixedData, []);
    const wellIndex = createWellIndex(mixedData.runs, []);
    const pooledSettings = setSampleFilter(settings, TIME_VARIABLE, null);

    expect(listPlanProblems(mixedData, wellIndex, settings)).toEqual([
      { code: 'mixedLevels', variable: TIME_VARIABLE },
    ]);
    expect(listPlanProblems(mixedData, wellIndex, pooledSettings)).toEqual([]);
  });

  test.each([
    [[], {}],
    [['noPlates'], { leftOutPlateIds: ['Plate 1'] }],
    [['missingControl'], updateFactor({ controlLevelName: null })],
    [['invalidLevels'], updateFactor({ levelNames: ['Vehicle'] })],
    [
      ['invalidLevels'],
      { question: 'severalGroups', ...updateFactor({ levelNames: ['Vehicle', 'LPS', 'Renamed'] }) },
    ],
    [['noMatchedSources'], { question: 'paired', isMatchedBySource: true }],
    [['noTargets'], { targetGeneNames: [] }],
    [['unmeasuredGene'], { referenceGeneNames: ['Actb'] }],
    [['missingEfficiency', 'missingEfficiency'], { isEfficiencyCorrected: true }],
  ])('returns %j for %j', (expectedCodes, overrides) => {
    const settings = { ...defaults, ...overrides };

    const problems = listPlanProblems(
      data,
      createWellIndex(data.runs, settings.leftOutPlateIds),
      settings,
    );

    expect(problems.map(({ code }) => code)).toEqual(expectedCodes);
  });
});
