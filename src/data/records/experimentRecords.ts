import { z } from 'zod';

/** Fields of every item that a managed list shows. Times are in ms since the Unix epoch. */
export const listItemFields = {
  id: z.string(),
  name: z.string(),
  createdAt: z.int(),
  isArchived: z.boolean(),
};

export const experimentSchema = z.object({
  ...listItemFields,
  notes: z.string(),
  /** True for the example experiment. */
  isSimulated: z.boolean(),
});

/** `id` is the experiment's id. */
export const experimentDesignSchema = z.object({
  id: z.string(),
  /** Groups that are not listed follow in sample order. */
  groupOrder: z.array(z.string()),
  factorNames: z.array(z.string()),
});

export type Experiment = z.infer<typeof experimentSchema>;
export type ExperimentDesign = z.infer<typeof experimentDesignSchema>;
