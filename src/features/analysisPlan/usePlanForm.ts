import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  createDefaultPlanSettings,
  listPrimerEfficiencies,
} from '../../domain/analysis/planDefaults';
import { fillEmptyFactors } from '../../domain/analysis/planEdits';
import { listPlanGeneNames } from '../../domain/analysis/planGenes';
import { getPlanDesign, listPlanProblems } from '../../domain/analysis/planProblems';
import type { PlanSettings } from '../../domain/analysis/planSettings';
import { createPlanName } from '../../domain/analysis/planText';
import { createWellIndex } from '../../domain/analysis/wellIndex';
import type { PlanEditorData } from '../../data/queries/analysisPlans';
import { formatFieldText } from '../../domain/formatNumber';
import { type EfficiencyText, listEfficiencyFields } from './efficiencyFields';

export type PlanForm = ReturnType<typeof usePlanForm>;

export const PlanFormContext = createContext<PlanForm | null>(null);

export function usePlanFormContext(): PlanForm {
  const planForm = useContext(PlanFormContext);
  if (!planForm) throw new Error('usePlanFormContext requires a PlanFormContext provider');
  return planForm;
}

function createDefaultValues({
  plan,
  otherPlanNames,
  errorBarType,
  experimentData,
  primers,
}: PlanEditorData) {
  const hasOwnName = plan && plan.name !== createPlanName(plan.settings, otherPlanNames);
  return {
    /** Blank while the name follows the comparison. */
    name: hasOwnName ? plan.name : '',
    errorBarType,
    settings: plan?.settings ?? createDefaultPlanSettings(experimentData, primers),
    efficiencyTexts: (plan?.settings.efficiencies ?? []).map(({ geneName, efficiencyPercent }) => ({
      geneName,
      text: formatFieldText(efficiencyPercent),
    })),
  };
}

/** Holds the editor's values and derives what its sections show. */
export function usePlanForm(data: PlanEditorData) {
  const { experimentData, primers } = data;
  const [defaultValues] = useState(() => createDefaultValues(data));
  const form = useForm({ defaultValues });
  const { field: settingsField } = useController({ control: form.control, name: 'settings' });
  const { field: textsField } = useController({ control: form.control, name: 'efficiencyTexts' });
  /** The picker whose sheet is open, or the input that has the focus. */
  const [activeFieldKey, setActiveFieldKey] = useState<string | null>(null);

  const settings = settingsField.value;
  // The form clones its values on every change, so the plates are compared by content.
  const leftOutPlateKey = settings.leftOutPlateIds.join();
  const wellIndex = useMemo(
    () => createWellIndex(experimentData.runs, leftOutPlateKey.split(',')),
    [experimentData, leftOutPlateKey],
  );
  const efficiencyFields = listEfficiencyFields(
    listPlanGeneNames(settings),
    textsField.value,
    listPrimerEfficiencies([...wellIndex.values()], primers),
  );
  const efficiencies = efficiencyFields.flatMap(({ geneName, efficiencyPercent }) =>
    efficiencyPercent === null ? [] : [{ geneName, efficiencyPercent }],
  );
  const design = getPlanDesign(experimentData, wellIndex, settings);

  // A jump link leads to the sample design, so levels can appear while the form is open.
  const handleSamplesChange = useEffectEvent(() => {
    const filledSettings = fillEmptyFactors(settings, design);
    if (filledSettings !== settings) settingsField.onChange(filledSettings);
  });
  useEffect(() => handleSamplesChange(), [experimentData]);

  return {
    data,
    form,
    settings,
    updateSettings: (fields: Partial<PlanSettings>) =>
      settingsField.onChange({ ...settings, ...fields }),
    efficiencies,
    efficiencyFields,
    efficiencyTexts: textsField.value,
    setEfficiencyTexts: (texts: EfficiencyText[]) => textsField.onChange(texts),
    wellIndex,
    design,
    problems: listPlanProblems(experimentData, wellIndex, { ...settings, efficiencies }),
    automaticName: createPlanName(settings, data.otherPlanNames),
    activeFieldKey,
    setActiveFieldKey,
  };
}
