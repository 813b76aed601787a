import { z } from 'zod';
import { qpcrRecipeSchema } from '../../domain/plates/qpcrRecipe';
import { plateFormatSchema, wellSchema } from '../../domain/plates/well';
import { rowTypeSchema } from '../../domain/reverseTranscription/runRow';
import { listItemFields } from './experimentRecords';

export const plateSchema = z.object({ ...listItemFields, experimentId: z.string() });

/** `id` is the plate's id. `format` is stored with `wells`, so that a merge cannot separate them. */
export const plateLayoutSchema = z.object({
  id: z.string(),
  format: plateFormatSchema,
  wells: z.array(wellSchema),
});

/** `id` is the plate's id. */
export const plateRecipeSchema = z.object({ id: z.string(), recipe: qpcrRecipeSchema });

/**
 * Exists while a plate is plated; `id` is the plate's id. It is in the experiment's scope, so cDNA
 * stays consumed after a purge.
 */
export const platingSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  platedAt: z.int(),
  usedVolumes: z.array(
    z.object({
      sampleId: z.string(),
      rowType: rowTypeSchema,
      volumeUl: z.number().nonnegative(),
    }),
  ),
});

/** One completed step of the pipetting guide. `id` is `plateId:stepKey`. */
export const pipettingMarkSchema = z.object({
  id: z.string(),
  plateId: z.string(),
  /** The volume that was added. `null` after unmarking. */
  addedVolumeUl: z.number().nonnegative().nullable(),
  /** The wells that received it. Empty for a component of a master mix. */
  positions: z.array(z.string()),
});

export type Plate = z.infer<typeof plateSchema>;
export type PlateLayout = z.infer<typeof plateLayoutSchema>;
export type Plating = z.infer<typeof platingSchema>;
