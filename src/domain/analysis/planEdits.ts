import { getElement } from '../collections';
import { areNamesEqual } from '../names';
import { areVariablesEqual, getLevelName, includesName } from './designVariables';
import type { SampleDesign } from './experimentData';
import { applyFactors, createFactor } from './planFactors';
import type { DesignVariable, PlanFactor, PlanSettings } from './planSettings';
import type { RepeatedMeasurement } from './planReview';
import { isTwoLevelQuestion } from './testMethod';

type FactorEdit = { settings: PlanSettings; design: SampleDesign; factorIndex: number };

function updateFactor(
  { settings, factorIndex }: FactorEdit,
  fields: Partial<PlanFactor>,
): PlanFactor[] {
  return settings.factors.map((factor, index) =>
    index === factorIndex ? { ...factor, ...fields } : factor,
  );
}

/** `null` removes the factor. Choosing the other factor's variable swaps the two factors. */
export function setFactorVariable(
  { settings, design, factorIndex }: FactorEdit,
  variable: DesignVariable | null,
): PlanSettings {
  if (!variable) return applyFactors(settings, design, settings.factors.slice(0, factorIndex));
  const currentIndex = settings.factors.findIndex((factor) =>
    areVariablesEqual(factor.variable, variable),
  );
  if (currentIndex === factorIndex) return settings;
  const factors = [...settings.factors];
  if (currentIndex >= 0) factors.reverse();
  else factors[factorIndex] = createFactor(design, variable, settings.question);
  return applyFactors(settings, design, factors);
}

/** A third level of a t-test replaces the level that is not the control. */
function limitToTwoLevels(levelNames: string[], controlLevelName: string | null): string[] {
  if (levelNames.length <= 2) return levelNames;
  const controlNames = levelNames.filter((name) => name === controlLevelName);
  const otherNames = levelNames.filter((name) => name !== controlLevelName);
  return [...controlNames, ...otherNames.slice(controlNames.length - 2)];
}

/** `selectedNames` is in the order of selection. */
export function setFactorLevels(edit: FactorEdit, selectedNames: string[]): PlanSettings {
  const { settings, design } = edit;
  const factor = getElement(settings.factors, edit.factorIndex);
  const levelNames = isTwoLevelQuestion(settings.question)
    ? limitToTwoLevels(selectedNames, factor.controlLevelName)
    : selectedNames;
  const samples = design.samples.filter((sample) =>
    includesName(levelNames, getLevelName(sample, factor.variable)),
  );
  const { controlLevelName } = createFactor(
    { ...design, samples },
    factor.variable,
    settings.question,
    factor,
  );
  return applyFactors(settings, design, updateFactor(edit, { levelNames, controlLevelName }));
}

export function setFactorControl(edit: FactorEdit, controlLevelName: string): PlanSettings {
  return { ...edit.settings, factors: updateFactor(edit, { controlLevelName }) };
}

/** A `levelName` of `null` pools all levels of `variable`. */
export function setSampleFilter(
  settings: PlanSettings,
  variable: DesignVariable,
  levelName: string | null,
): PlanSettings {
  const sampleFilters = settings.sampleFilters.filter(
    (filter) => !areVariablesEqual(filter.variable, variable),
  );
  const pooledVariables = settings.pooledVariables.filter(
    (pooled) => !areVariablesEqual(pooled, variable),
  );
  if (levelName === null) pooledVariables.push(variable);
  else sampleFilters.push({ variable, levelName });
  return { ...settings, sampleFilters, pooledVariables };
}

/** Choosing the default run removes the override. */
export function setRunChoice(
  settings: PlanSettings,
  { sample, geneName, defaultRun }: RepeatedMeasurement,
  plateId: string,
): PlanSettings {
  const runChoices = settings.runChoices.filter(
    (choice) => choice.sampleId !== sample.id || !areNamesEqual(choice.geneName, geneName),
  );
  if (plateId !== defaultRun.plateId) runChoices.push({ sampleId: sample.id, geneName, plateId });
  return { ...settings, runChoices };
}

/** Prefills each factor with under two levels if `design` offers more, or returns `settings`. */
export function fillEmptyFactors(settings: PlanSettings, design: SampleDesign): PlanSettings {
  const factors = settings.factors.map((factor) => {
    if (factor.levelNames.length >= 2) return factor;
    const filledFactor = createFactor(design, factor.variable, settings.question);
    return filledFactor.levelNames.length >= 2 ? filledFactor : factor;
  });
  const isUnchanged = factors.every((factor) => settings.factors.includes(factor));
  return isUnchanged ? settings : applyFactors(settings, design, factors);
}
