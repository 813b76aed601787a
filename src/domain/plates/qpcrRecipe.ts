import { z } from 'zod';

/** Volumes per well. Primer and probe volumes are per gene; water fills the reaction volume. */
export const qpcrRecipeSchema = z.object({
  name: z.string(),
  reactionVolumeUl: z.number().positive(),
  masterMixName: z.string(),
  masterMixVolumeUl: z.number().positive(),
  forwardPrimerVolumeUl: z.number().nonnegative(),
  reversePrimerVolumeUl: z.number().nonnegative(),
  probeVolumeUl: z.number().nonnegative(),
  cdnaVolumeUl: z.number().positive(),
  lossFactor: z.number().min(0).max(0.5),
});

export type QpcrRecipe = z.infer<typeof qpcrRecipeSchema>;

export function areRecipesEqual(first: QpcrRecipe, second: QpcrRecipe): boolean {
  return qpcrRecipeSchema.keyof().options.every((key) => first[key] === second[key]);
}
