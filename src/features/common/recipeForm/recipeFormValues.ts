import { formatFieldText, formatTrimmed } from '../../../domain/formatNumber';
import type { QpcrRecipeError } from '../../../domain/pipetting/validateQpcrRecipe';
import type { QpcrRecipe } from '../../../domain/plates/qpcrRecipe';
import { formatLossPercent, readFieldNumber, readLossFactor } from '../numberRules';

export type RecipeFormValues = Record<
  Exclude<keyof QpcrRecipe, 'lossFactor'> | 'lossPercent',
  string
>;

export function getRecipeFormValues(recipe: QpcrRecipe): RecipeFormValues {
  return {
    name: recipe.name,
    masterMixName: recipe.masterMixName,
    reactionVolumeUl: formatFieldText(recipe.reactionVolumeUl),
    masterMixVolumeUl: formatFieldText(recipe.masterMixVolumeUl),
    forwardPrimerVolumeUl: formatFieldText(recipe.forwardPrimerVolumeUl),
    reversePrimerVolumeUl: formatFieldText(recipe.reversePrimerVolumeUl),
    probeVolumeUl: recipe.probeVolumeUl === 0 ? '' : formatFieldText(recipe.probeVolumeUl),
    cdnaVolumeUl: formatFieldText(recipe.cdnaVolumeUl),
    lossPercent: formatLossPercent(recipe.lossFactor),
  };
}

/** The result is a valid recipe once the form has passed validation. Blank volumes are 0. */
export function readRecipeFormValues(values: RecipeFormValues): QpcrRecipe {
  const readVolumeUl = (text: string) => readFieldNumber(text) ?? 0;
  return {
    name: values.name.trim(),
    masterMixName: values.masterMixName.trim(),
    reactionVolumeUl: readVolumeUl(values.reactionVolumeUl),
    masterMixVolumeUl: readVolumeUl(values.masterMixVolumeUl),
    forwardPrimerVolumeUl: readVolumeUl(values.forwardPrimerVolumeUl),
    reversePrimerVolumeUl: readVolumeUl(values.reversePrimerVolumeUl),
    probeVolumeUl: readVolumeUl(values.probeVolumeUl),
    cdnaVolumeUl: readVolumeUl(values.cdnaVolumeUl),
    lossFactor: readLossFactor(values.lossPercent),
  };
}

export function formatRecipeError({
  componentVolumeUl,
  reactionVolumeUl,
}: QpcrRecipeError): string {
  return `The components add up to ${formatTrimmed(componentVolumeUl, 3)} µL, more than the ${formatTrimmed(reactionVolumeUl, 3)} µL reaction.`;
}
