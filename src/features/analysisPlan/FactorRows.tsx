import {
  areVariablesEqual,
  getLevelKey,
  includesName,
  listLevelNames,
} from '../../domain/analysis/designVariables';
import {
  setFactorControl,
  setFactorLevels,
  setFactorVariable,
} from '../../domain/analysis/planEdits';
import type { DesignVariable, PlanFactor } from '../../domain/analysis/planSettings';
import { getVariableLabels } from '../../domain/analysis/planText';
import { listAnalysedSamples } from '../../domain/analysis/resolveDesign';
import { isTwoLevelQuestion } from '../../domain/analysis/testMethod';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { areNamesEqual, getNameKey, listDistinctNames } from '../../domain/names';
import { FIELD_KEYS } from './fieldKeys';
import { MultiPickerRow, PickerRow } from './PickerRows';
import { usePlanFormContext } from './usePlanForm';

type FactorRowProps = { factor: PlanFactor; factorIndex: number };
type VariableRowProps = {
  title: string;
  hint?: string;
  factorIndex: number;
  variables: DesignVariable[];
  isOptional?: boolean;
};

const NO_VARIABLE_OPTION = { value: -1, label: 'None' };

export function VariableRow({
  factorIndex,
  variables,
  isOptional = false,
  ...texts
}: VariableRowProps) {
  const { settings, design, updateSettings } = usePlanFormContext();
  const factor = settings.factors[factorIndex];
  const options = variables.map(({ name }, index) => ({ value: index, label: name }));
  return (
    <PickerRow
      {...texts}
      fieldKey={`variable:${factorIndex}`}
      options={isOptional ? [NO_VARIABLE_OPTION, ...options] : options}
      value={variables.findIndex(
        (variable) => factor && areVariablesEqual(variable, factor.variable),
      )}
      onChange={(index) =>
        updateSettings(
          setFactorVariable({ settings, design, factorIndex }, variables[index] ?? null),
        )
      }
    />
  );
}

export function LevelsRow({ factor, factorIndex }: FactorRowProps) {
  const { settings, design, updateSettings } = usePlanFormContext();
  const { variable } = factor;
  // A saved level that no longer exists stays listed, so that it can be deselected.
  const levelNames = listDistinctNames([...listLevelNames(design, variable), ...factor.levelNames]);
  const selectedNames = levelNames.filter((name) => includesName(factor.levelNames, name));
  const samplesByLevel = groupBy(
    listAnalysedSamples(design.samples, { ...settings, factors: [{ ...factor, levelNames }] }),
    (sample) => getLevelKey(sample, variable),
  );
  const countSamples = (name: string) => samplesByLevel.get(getNameKey(name))?.length ?? 0;
  const formatLevel = (name: string) =>
    selectedNames.length > 2 ? name : `${name} (${countSamples(name)})`;
  return (
    <MultiPickerRow
      fieldKey={FIELD_KEYS.getLevelsKey(factorIndex)}
      title={getVariableLabels(variable).levels}
      hint={`Choose ${isTwoLevelQuestion(settings.question) ? 'two' : 'two or more'}, each with samples`}
      summary={selectedNames.map(formatLevel).join(', ')}
      options={levelNames.map((name) => ({
        value: name,
        label: name,
        description: formatCount(countSamples(name), 'sample'),
      }))}
      values={selectedNames}
      onChange={(names) =>
        updateSettings(setFactorLevels({ settings, design, factorIndex }, names))
      }
    />
  );
}

export function ControlRow({ factor, factorIndex }: FactorRowProps) {
  const { settings, design, updateSettings } = usePlanFormContext();
  const levelNames = listLevelNames(design, factor.variable).filter((name) =>
    includesName(factor.levelNames, name),
  );
  return (
    <PickerRow
      fieldKey={FIELD_KEYS.getControlKey(factorIndex)}
      title={getVariableLabels(factor.variable).control}
      hint="Fold changes are relative to it"
      options={levelNames.map((name) => ({ value: name, label: name }))}
      value={levelNames.find((name) => areNamesEqual(name, factor.controlLevelName ?? '')) ?? null}
      onChange={(name) => updateSettings(setFactorControl({ settings, design, factorIndex }, name))}
    />
  );
}
