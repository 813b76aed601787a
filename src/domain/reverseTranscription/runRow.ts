import { z } from 'zod';
import type { Result } from '../result';
import type { PortionsError } from './portions';
import type { RtProtocol } from './rtProtocol';

export const rowTypeSchema = z.enum(['rt', 'noRt']);

export const confirmedRowSchema = z.object({
  sampleId: z.string(),
  rowType: rowTypeSchema,
  concentrationNgPerUl: z.number().positive(),
  portions: z.number().positive(),
  isAutomatic: z.boolean().optional(),
  /** Absent means 1. */
  preDilutionFactor: z.number().min(1).optional(),
  consumedRnaVolumeUl: z.number().nonnegative(),
  productVolumeUl: z.number().nonnegative(),
  /** True for a row of an earlier confirmation only. Its RNA stays consumed; it has no product. */
  isLeftOut: z.boolean().optional(),
});

export type RowType = z.infer<typeof rowTypeSchema>;
export type ConfirmedRow = z.infer<typeof confirmedRowSchema>;

/** `rnaInputNg` is the RNA per portion, and `null` in a draft. */
export type RunSettings = { rnaInputNg: number | null; protocol: RtProtocol };

/** One tube of a run, joined with its sample. */
export type RowInput = {
  id: string;
  sampleId: string;
  sampleName: string;
  batchId: string;
  batchName: string;
  rowType: RowType;
  /** `null` means automatic. */
  portions: number | null;
  /** 1 means that the RNA is pipetted undiluted. */
  preDilutionFactor: number;
  allowsFractionalPortions: boolean;
  concentrationNgPerUl: number | null;
  /** The sample's usable volume minus what every confirmed run consumed, including this run. */
  remainingVolumeUl: number | null;
  confirmedRow: ConfirmedRow | null;
};

/** Quantities for all portions of a row. */
export type RowVolumes = {
  portions: number;
  concentrationNgPerUl: number;
  rnaMassNg: number;
  /** The volume to pipette, after any pre-dilution. */
  rnaVolumeUl: number;
  /** Fills the tube to `totalVolumeUl` after every other volume is rounded for display. */
  waterVolumeUl: number;
  /** The undiluted volume taken from the sample. */
  consumedRnaVolumeUl: number;
  totalVolumeUl: number;
};

export type RowError =
  | PortionsError
  | { code: 'missingRnaInput' }
  | { code: 'notMeasured' }
  | { code: 'missingEnzyme' }
  | {
      code: 'rnaVolumeExceedsSlot';
      maxRnaInputNg: number;
      /** Per portion. */
      rnaVolumeUl: number;
      slotVolumeUl: number;
    }
  | {
      code: 'insufficientRna';
      availableVolumeUl: number;
      availableMassNg: number;
      automaticPortions: number | null;
    };

export type CalculatedRow = RowInput & { result: Result<RowVolumes, RowError> };
export type ValidRow = RowInput & { result: { ok: true; value: RowVolumes } };

export function isValidRow(row: CalculatedRow): row is ValidRow {
  return row.result.ok;
}

/** True if confirmed runs took more RNA than the sample had. Only a sync or a restore causes it. */
export function isOverdrawnRow({ confirmedRow, remainingVolumeUl }: RowInput): boolean {
  return confirmedRow !== null && (remainingVolumeUl ?? 0) < 0;
}

/** Identifies a sample's cDNA or its no-RT product. */
export function getProductKey(product: { sampleId: string; rowType: RowType }): string {
  return `${product.sampleId}:${product.rowType}`;
}

export function formatProductName(product: { sampleName: string; rowType: RowType }): string {
  return product.rowType === 'noRt' ? `${product.sampleName} no-RT` : product.sampleName;
}

export function listBatchNames(rows: readonly RowInput[]): string[] {
  return [...new Set(rows.map((row) => row.batchName))];
}
