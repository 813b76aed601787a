import { z } from 'zod';
import { rtProtocolSchema } from '../../domain/reverseTranscription/rtProtocol';
import { confirmedRowSchema, rowTypeSchema } from '../../domain/reverseTranscription/runRow';
import { listItemFields } from './experimentRecords';

export const rtRunSchema = z.object({
  ...listItemFields,
  experimentId: z.string(),
  /** RNA per portion. `null` in a draft. */
  rnaInputNg: z.number().positive().nullable(),
  lossFactor: z.number().min(0).max(0.5),
  /** The run's own copy of a template. */
  protocol: rtProtocolSchema,
});

/** `id` is `runId:sampleId:rowType`. */
export const rtRowSchema = z.object({
  id: z.string(),
  runId: z.string(),
  sampleId: z.string(),
  rowType: rowTypeSchema,
  /** `null` means automatic. */
  portions: z.number().positive().nullable(),
  /** Absent means 1: the RNA is pipetted undiluted. */
  preDilutionFactor: z.number().min(1).optional(),
});

/** `id` is `rowId:columnId`. */
export const mixCellMarkSchema = z.object({
  id: z.string(),
  runId: z.string(),
  /** The volume that was added. `null` after unmarking. */
  addedVolumeUl: z.number().nonnegative().nullable(),
});

/** `id` is the run's id. It is in the experiment's scope, so RNA stays consumed after a purge. */
export const rtConfirmationSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  confirmedAt: z.int(),
  rnaInputNg: z.number().positive(),
  protocol: rtProtocolSchema,
  dilutionFactor: z.number().min(1),
  rows: z.array(confirmedRowSchema),
});

export type RtRun = z.infer<typeof rtRunSchema>;
export type RtRow = z.infer<typeof rtRowSchema>;
export type RtConfirmation = z.infer<typeof rtConfirmationSchema>;
