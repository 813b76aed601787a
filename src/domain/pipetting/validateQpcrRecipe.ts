import { multiplyDecimals, subtractDecimals, sumDecimals } from '../decimalArithmetic';
import type { QpcrRecipe } from '../plates/qpcrRecipe';
import type { Result } from '../result';

export type QpcrRecipeError = {
  code: 'componentsExceedReaction';
  componentVolumeUl: number;
  reactionVolumeUl: number;
};

type RecipeVolumes = Omit<QpcrRecipe, 'name' | 'masterMixName' | 'lossFactor'>;

/** Checks that the components of a well with `geneCount` genes fit, and returns its water. */
export function validateQpcrRecipe(
  recipe: RecipeVolumes,
  geneCount = 1,
): Result<{ waterVolumeUl: number }, QpcrRecipeError> {
  const { reactionVolumeUl } = recipe;
  const assayVolumeUl = sumDecimals([
    recipe.forwardPrimerVolumeUl,
    recipe.reversePrimerVolumeUl,
    recipe.probeVolumeUl,
  ]);
  const componentVolumeUl = sumDecimals([
    recipe.masterMixVolumeUl,
    recipe.cdnaVolumeUl,
    multiplyDecimals(assayVolumeUl, geneCount),
  ]);
  if (componentVolumeUl > reactionVolumeUl) {
    return {
      ok: false,
      error: { code: 'componentsExceedReaction', componentVolumeUl, reactionVolumeUl },
    };
  }
  return {
    ok: true,
    value: { waterVolumeUl: subtractDecimals(reactionVolumeUl, componentVolumeUl) },
  };
}
