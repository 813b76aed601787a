import { includesName } from '../../domain/analysis/designVariables';
import type { PlanProblem } from '../../domain/analysis/planProblems';
import type { DesignVariable, PlanSettings } from '../../domain/analysis/planSettings';
import { getVariableLabels } from '../../domain/analysis/planText';
import { getElement } from '../../domain/collections';

/** The keys of the fields that a jump link can open. */
export const FIELD_KEYS = {
  plates: 'plates',
  targets: 'targets',
  references: 'references',
  sources: 'sources',
  getLevelsKey: (factorIndex: number) => `levels:${factorIndex}`,
  getControlKey: (factorIndex: number) => `control:${factorIndex}`,
  getFilterKey: ({ kind, name }: DesignVariable) => `filter:${kind}:${name}`,
  getEfficiencyKey: (geneName: string) => `efficiency:${geneName}`,
};

/** Returns the field in which `problem` is resolved. */
export function getProblemField(
  problem: PlanProblem,
  settings: PlanSettings,
): { key: string; label: string } {
  const getLabels = (factorIndex: number) =>
    getVariableLabels(getElement(settings.factors, factorIndex).variable);
  switch (problem.code) {
    case 'noPlates':
      return { key: FIELD_KEYS.plates, label: 'Plates with samples' };
    case 'noTargets':
      return { key: FIELD_KEYS.targets, label: 'Target genes' };
    case 'noReferences':
      return { key: FIELD_KEYS.references, label: 'Reference genes' };
    case 'unmeasuredGene': {
      const isTarget = includesName(settings.targetGeneNames, problem.geneName);
      return { key: isTarget ? FIELD_KEYS.targets : FIELD_KEYS.references, label: 'wells' };
    }
    case 'missingEfficiency':
      return { key: FIELD_KEYS.getEfficiencyKey(problem.geneName), label: 'efficiency' };
    case 'invalidLevels':
      return {
        key: FIELD_KEYS.getLevelsKey(problem.factorIndex),
        label: getLabels(problem.factorIndex).levels,
      };
    case 'missingControl':
      return {
        key: FIELD_KEYS.getControlKey(problem.factorIndex),
        label: getLabels(problem.factorIndex).control,
      };
    case 'mixedLevels':
      return {
        key: FIELD_KEYS.getFilterKey(problem.variable),
        label: getVariableLabels(problem.variable).levels,
      };
    case 'emptyControl':
      return { key: FIELD_KEYS.getControlKey(0), label: 'A control with samples' };
    case 'noMatchedSources':
      return { key: FIELD_KEYS.sources, label: 'Donors or animals' };
  }
}
