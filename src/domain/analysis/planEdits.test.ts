import { createExperimentData, createPlanSettings } from '../../../test/support/analysisRows';
import { createSimulatedRows } from '../../../test/support/simulatedAnalysis';
import { GROUP_VARIABLE } from './designVariables';
import { fillEmptyFactors, setFactorLevels, setFactorVariable } from './planEdits';

function createEdit(studyQuestion, question = studyQuestion) {
  const design = createExperimentData(createSimulatedRows({ question: studyQuestion }));
  return { design, settings: createPlanSettings(design, { question }), factorIndex: 0 };
}

test('a third group of a t-test replaces the treated group', () => {
  const { factors } = setFactorLevels(createEdit('severalGroups', 'twoGroups'), [
    'Control',
    'LPS',
    'IL-4',
  ]);

  expect(factors).toMatchObject([{ levelNames: ['Control', 'IL-4'], controlLevelName: 'Control' }]);
});

test('deselecting the control group clears the control', () => {
  const { factors } = setFactorLevels(createEdit('severalGroups'), ['LPS', 'IL-4']);

  expect(factors[0].controlLevelName).toBeNull();
});

test('choosing the variable of the other factor swaps the factors', () => {
  const { factors } = setFactorVariable(createEdit('interaction'), GROUP_VARIABLE);

  expect(factors.map(({ variable }) => variable.name)).toEqual(['Group', 'Genotype']);
});

test('an empty factor is filled once the samples have groups', () => {
  const { design, settings } = createEdit('twoGroups');
  const factors = [{ variable: GROUP_VARIABLE, levelNames: [], controlLevelName: null }];

  expect(fillEmptyFactors({ ...settings, factors }, design).factors).toMatchObject([
    { levelNames: ['Control', 'LPS'], controlLevelName: 'Control' },
  ]);
});
