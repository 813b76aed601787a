import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { LayoutDestination } from '../../../data/queries/plates';
import type { AutoLayoutOptions } from '../../../domain/plates/autoLayout';
import { inferLayoutSettings } from '../../../domain/plates/inferLayoutSettings';
import { parseNameList, resolveGene } from '../../../domain/plates/layoutGenes';
import {
  createDraftSamples,
  getBiologicalReplicates,
  type LayoutSample,
  limitSamplesPerGroup,
} from '../../../domain/plates/layoutSamples';
import { NAME_LIST_RULES } from '../nameListRules';

type Settings = Omit<AutoLayoutOptions, 'samples' | 'wellsByOtherPlate'> & {
  excludedSampleIds: readonly string[];
  noRtSampleIds: readonly string[];
  /** `null` until the user sets it: every sample, or `DEFAULT_NEW_REPLICATE_COUNT` for new groups. */
  biologicalReplicateCount: number | null;
};

export type AutoLayoutForm = ReturnType<typeof useAutoLayoutForm>;
export type AutoLayoutPlan = ReturnType<typeof createAutoLayoutPlan>;
export type AutoLayoutSheetName = 'experiment' | 'samples' | 'genes' | 'noRt' | 'emptyPlate';

const DEFAULT_NEW_REPLICATE_COUNT = 3;
const MAX_NEW_REPLICATE_COUNT = 384;
const DEFAULT_SETTINGS: Settings = {
  format: 96,
  genes: [],
  excludedSampleIds: [],
  noRtSampleIds: [],
  biologicalReplicateCount: null,
  technicalReplicateCount: 3,
  ntcCountPerGene: 1,
  canSplit: false,
};

/** An existing plate keeps its settings. A new one takes the format and counts of the previous. */
function getInitialSettings({ plateDetail, previousLayout }: LayoutDestination): Partial<Settings> {
  if (plateDetail) return inferLayoutSettings(plateDetail.layout);
  return previousLayout
    ? { ...inferLayoutSettings(previousLayout), genes: [], noRtSampleIds: [] }
    : {};
}

export function useAutoLayoutForm(destination: LayoutDestination | null) {
  const { control, setFocus } = useForm({ defaultValues: { groupText: '' }, mode: 'onChange' });
  const groupText = useWatch({ control, name: 'groupText' });
  const [edits, setEdits] = useState<Partial<Settings>>({});
  const layoutSettings = useMemo(
    () => destination && getInitialSettings(destination),
    [destination],
  );
  const settings: Settings = { ...DEFAULT_SETTINGS, ...layoutSettings, ...edits };
  return {
    control,
    settings,
    groupNames: NAME_LIST_RULES.validate(groupText) === true ? parseNameList(groupText) : [],
    isDirty: groupText !== '' || edits.genes !== undefined,
    focusGroupField: () => setFocus('groupText'),
    updateSettings: (changes: Partial<Settings>) =>
      setEdits((previous) => ({ ...previous, ...changes })),
  };
}

function selectSamples({ settings, groupNames }: AutoLayoutForm, samples: readonly LayoutSample[]) {
  if (samples.length === 0) {
    const replicateCount = settings.biologicalReplicateCount ?? DEFAULT_NEW_REPLICATE_COUNT;
    const draftSamples = createDraftSamples(groupNames, replicateCount);
    return {
      samples: draftSamples,
      draftSamples,
      replicateCount,
      maxReplicateCount: MAX_NEW_REPLICATE_COUNT,
    };
  }
  const excludedIds = new Set(settings.excludedSampleIds);
  const includedSamples = samples.filter((sample) => !excludedIds.has(sample.id));
  const maxReplicateCount = Math.max(1, ...getBiologicalReplicates(includedSamples).values());
  const replicateCount = Math.min(settings.biologicalReplicateCount ?? Infinity, maxReplicateCount);
  return {
    samples: limitSamplesPerGroup(includedSamples, replicateCount),
    draftSamples: [],
    replicateCount,
    maxReplicateCount,
  };
}

/** Combines the form with the experiment's samples, gene spellings and other plates. */
export function createAutoLayoutPlan(
  form: AutoLayoutForm,
  { choices, wellsByOtherPlate }: LayoutDestination,
) {
  const { settings } = form;
  const selection = selectSamples(form, choices.samples);
  const replicates = getBiologicalReplicates([...choices.samples, ...selection.draftSamples]);
  const options: AutoLayoutOptions = {
    ...settings,
    wellsByOtherPlate,
    genes: settings.genes.map((gene) => ({
      ...gene,
      name: resolveGene(gene.name, choices.knownGenes).name,
    })),
    samples: selection.samples.map(({ id }) => ({
      id,
      biologicalReplicate: replicates.get(id) ?? 1,
      hasNoRtControl: settings.noRtSampleIds.includes(id),
    })),
  };
  return { ...selection, options };
}
