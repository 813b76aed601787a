import { z } from 'zod';
import { positionSchema } from '../plates/well';

/** One row of an instrument file, as stored with an import. */
export const cqRowSchema = z.object({
  position: positionSchema,
  sampleName: z.string().nullable(),
  geneName: z.string().nullable(),
  dyeName: z.string().nullable(),
  /** `null` means not detected. */
  cq: z.number().nullable(),
  /** The cell's original text, or the instrument's status, if the value is odd. */
  oddValueText: z.string().nullable(),
  /** The layout gene that the row was assigned to at import. `null` if the well was empty. */
  assignedGeneName: z.string().nullable(),
  /** The layout had several genes at this position at import. Absent means false. */
  isMultiplex: z.boolean().optional(),
  /** The user chose another row for this position and gene. */
  isDiscardedDuplicate: z.boolean(),
});

export type CqRow = z.infer<typeof cqRowSchema>;

/**
 * qTOWER and StepOne also list wells that were not analysed, without a gene, a dye or a Cq. Such a
 * well is absent from the file, which differs from not detected.
 */
export function listAnalysedRows<
  Row extends Pick<CqRow, 'geneName' | 'dyeName' | 'cq' | 'oddValueText'>,
>(rows: readonly Row[]): readonly Row[] {
  if (rows.every((row) => row.geneName === null)) return rows;
  return rows.filter((row) => (row.geneName ?? row.dyeName ?? row.cq ?? row.oddValueText) !== null);
}
