import { z } from 'zod';
import { listItemFields } from './experimentRecords';

export const rnaBatchSchema = z.object({
  ...listItemFields,
  experimentId: z.string(),
  extractionDate: z.iso.date(),
  /** False or absent means whole portions. */
  allowsFractionalPortions: z.boolean().optional(),
});

/** Blank text and `null` numbers mean not set or not measured. */
export const rnaSampleSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  batchId: z.string(),
  /** Entry order within the experiment. */
  sortIndex: z.int(),
  name: z.string(),
  /** Tissue or cell type. */
  tissueSource: z.string(),
  elutionVolumeUl: z.number().positive().nullable(),
  usableVolumeUl: z.number().nonnegative().nullable(),
  concentrationNgPerUl: z.number().positive().nullable(),
  a260A280Ratio: z.number().nullable(),
  a260A230Ratio: z.number().nullable(),
  rin: z.number().nullable(),
  groupName: z.string(),
  timeHours: z.number().nullable(),
  factors: z.array(z.object({ factorName: z.string(), levelName: z.string() })),
  /** Donor, animal or culture. A blank value matches nothing. */
  biologicalSourceId: z.string(),
});

export type RnaBatch = z.infer<typeof rnaBatchSchema>;
export type RnaSample = z.infer<typeof rnaSampleSchema>;
