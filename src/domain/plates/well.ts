import { z } from 'zod';
import { comparePositions, type PlateFormat } from './positions';

export const positionSchema = z.string().regex(/^[A-P](0[1-9]|1\d|2[0-4])$/);
export const plateFormatSchema = z.literal([96, 384]);

/**
 * One gene in one well. A multiplex well has one entry per gene, so `position` + `geneName` is the
 * unique key. An empty well has no entry.
 */
export const wellSchema = z.object({
  position: positionSchema,
  geneName: z.string(),
  role: z.enum(['target', 'reference', 'ntc', 'noRt', 'standard']),
  /** `null` in NTC and standard wells, and in wells whose sample is not assigned yet. */
  sampleId: z.string().nullable(),
  biologicalReplicate: z.int().positive(),
  technicalReplicate: z.int().positive(),
  /** Template quantity of a standard well, in the user's own unit. */
  quantity: z.number().positive().nullable(),
  /** A well with a note is left out of mixes, demand, import matching and analysis. */
  skipNote: z.string().nullable(),
});

export type Well = z.infer<typeof wellSchema>;
export type WellRole = Well['role'] | 'empty';
export type Layout = { format: PlateFormat; wells: Well[] };

/** Fields that `fields` omits are unassigned. */
export function createWell(position: string, fields: Partial<Well> = {}): Well {
  return {
    position,
    geneName: '',
    role: 'target',
    sampleId: null,
    biologicalReplicate: 1,
    technicalReplicate: 1,
    quantity: null,
    skipNote: null,
    ...fields,
  };
}

/** Returns a copy in row-major order. The genes of a multiplex well keep their order. */
export function sortWells(wells: readonly Well[]): Well[] {
  return [...wells].sort(comparePositions);
}
