import {
  areVariablesEqual,
  listLevelNames,
  listVaryingVariables,
} from '../../domain/analysis/designVariables';
import { setSampleFilter } from '../../domain/analysis/planEdits';
import { hasRepeatedSources } from '../../domain/analysis/planProblems';
import { listFilterVariables } from '../../domain/analysis/planReview';
import type { DesignVariable, PlanSettings } from '../../domain/analysis/planSettings';
import { getVariableLabels } from '../../domain/analysis/planText';
import { getPostHocTest, isTwoLevelQuestion } from '../../domain/analysis/testMethod';
import { getElement } from '../../domain/collections';
import { ListSection } from '../../ui/content/ListSection';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { ControlRow, LevelsRow, VariableRow } from './FactorRows';
import { FIELD_KEYS } from './fieldKeys';
import { PickerRow } from './PickerRows';
import { usePlanFormContext } from './usePlanForm';

function FilterRow({ variable }: { variable: DesignVariable }) {
  const { settings, design, updateSettings } = usePlanFormContext();
  const filter = settings.sampleFilters.find((entry) =>
    areVariablesEqual(entry.variable, variable),
  );
  const options = listLevelNames(design, variable).map((name) => ({
    value: name,
    label: `Only ${name}`,
  }));
  return (
    <PickerRow<string | null>
      fieldKey={FIELD_KEYS.getFilterKey(variable)}
      hint="The compared samples also differ in this"
      title={getVariableLabels(variable).levels}
      options={[
        ...options,
        { value: null, label: 'All, pooled', description: 'Treats them as replicates' },
      ]}
      value={filter?.levelName ?? null}
      onChange={(levelName) => updateSettings(setSampleFilter(settings, variable, levelName))}
    />
  );
}

function PostHocRow() {
  const { settings, updateSettings } = usePlanFormContext();
  const { isMatchedBySource } = settings;
  return (
    <PickerRow<PlanSettings['postHocTest']>
      fieldKey="postHocTest"
      title="Post-hoc test"
      options={[
        { value: 'dunnett', label: 'Dunnett', description: 'Each against the control' },
        {
          value: 'tukey',
          label: 'Tukey',
          description: isMatchedBySource ? 'Not for matched samples' : 'Every pair',
          isDisabled: isMatchedBySource,
        },
        { value: 'none', label: 'None', description: 'The overall ANOVA only' },
      ]}
      value={getPostHocTest(settings)}
      onChange={(postHocTest) => updateSettings({ postHocTest })}
    />
  );
}

function FirstFactorSection({ variables }: { variables: DesignVariable[] }) {
  const { settings, design } = usePlanFormContext();
  const factor = getElement(settings.factors, 0);
  const canChooseVariable =
    settings.question !== 'time' &&
    variables.some((variable) => !areVariablesEqual(variable, factor.variable));
  return (
    <ListSection>
      {canChooseVariable && (
        <VariableRow
          title={settings.factors.length === 2 ? 'First factor' : 'Compare by'}
          factorIndex={0}
          variables={variables}
        />
      )}
      <LevelsRow factor={factor} factorIndex={0} />
      <ControlRow factor={factor} factorIndex={0} />
      {listFilterVariables(design, settings).map((variable) => (
        <FilterRow key={`${variable.kind}:${variable.name}`} variable={variable} />
      ))}
    </ListSection>
  );
}

function SecondFactorSection({ variables }: { variables: DesignVariable[] }) {
  const { settings } = usePlanFormContext();
  const factor = settings.factors[1];
  const isTimeQuestion = settings.question === 'time';
  const candidates = isTimeQuestion ? variables.filter(({ kind }) => kind !== 'time') : variables;
  if (!factor && (!isTimeQuestion || candidates.length === 0)) return null;
  return (
    <ListSection>
      <VariableRow
        title="Second factor"
        hint="Compared within each level of the first"
        factorIndex={1}
        variables={candidates}
        isOptional={isTimeQuestion}
      />
      {factor && <LevelsRow factor={factor} factorIndex={1} />}
      {factor && <ControlRow factor={factor} factorIndex={1} />}
    </ListSection>
  );
}

function ModelSection() {
  const { settings, design, updateSettings } = usePlanFormContext();
  const canMatch = settings.isMatchedBySource || hasRepeatedSources(design.samples, settings);
  const hasPostHocChoice = settings.factors.length === 1;
  if (isTwoLevelQuestion(settings.question) || (!canMatch && !hasPostHocChoice)) return null;
  return (
    <ListSection>
      {canMatch && (
        <SwitchRow
          title="Match by donor"
          subtitle="The same donors, animals or cultures in every condition"
          value={settings.isMatchedBySource}
          onChange={(isMatchedBySource) => updateSettings({ isMatchedBySource })}
        />
      )}
      {hasPostHocChoice && <PostHocRow />}
    </ListSection>
  );
}

export function DesignSections() {
  const variables = listVaryingVariables(usePlanFormContext().design);
  return (
    <>
      <FirstFactorSection variables={variables} />
      <SecondFactorSection variables={variables} />
      <ModelSection />
    </>
  );
}
