import { z } from 'zod';
import { checkThresholdsSchema } from '../../domain/dataChecks/checkThresholds';
import { cqRowSchema } from '../../domain/resultImport/cqRow';
import { listItemFields } from './experimentRecords';

/** `name` starts as `fileName` and can be changed. A plate's newest import is the active one. */
export const resultImportSchema = z.object({
  ...listItemFields,
  experimentId: z.string(),
  plateId: z.string(),
  fileName: z.string(),
  sheetName: z.string().nullable(),
  runDate: z.iso.date(),
});

/** Immutable. `id` is the import's id. Holds every row of the file. */
export const cqTableSchema = z.object({ id: z.string(), rows: z.array(cqRowSchema) });

/** `id` is `importId:rowIndex`. */
export const wellExclusionSchema = z.object({
  id: z.string(),
  importId: z.string(),
  rowIndex: z.int().nonnegative(),
  reason: z.string().min(1),
  excludedAt: z.int(),
});

/** The user's decision to keep a flagged value. `id` is `importId:rowIndex`. */
export const flagReviewSchema = z.object({
  id: z.string(),
  importId: z.string(),
  rowIndex: z.int().nonnegative(),
  /** The findings that the user saw when keeping the value. */
  findingCodes: z.array(z.string()),
});

/** `id` is the experiment's id. */
export const checkSettingsSchema = z.object({ id: z.string(), thresholds: checkThresholdsSchema });

export type ResultImport = z.infer<typeof resultImportSchema>;
