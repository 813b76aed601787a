import Big from 'big.js';
import { multiplyDecimals, sumDecimals } from '../decimalArithmetic';
import { calculateDiluentVolumeUl, MIN_PIPETTED_VOLUME_UL } from '../volumes';
import { isValidRow, type CalculatedRow, type ValidRow } from './runRow';

/** A pre-dilution starts from at least this volume of the sample. */
export const MIN_PRE_DILUTION_STOCK_VOLUME_UL = 1;
const PREFERRED_PIPETTED_VOLUME_UL = 1;
const PRE_DILUTION_FACTORS = [2, 5, 10, 20, 50, 100, 200, 500, 1000];

export type PreDilution = {
  row: ValidRow;
  factor: number;
  stockVolumeUl: number;
  waterVolumeUl: number;
};

export function hasLowRnaVolume({ result }: CalculatedRow): boolean {
  return result.ok && result.value.rnaVolumeUl < MIN_PIPETTED_VOLUME_UL;
}

/**
 * Returns the smallest round factor that raises a low RNA volume to 1 µL, or else the largest that
 * fits the slot. Returns `null` if the volume is not low or no higher factor fits.
 */
function suggestPreDilutionFactor(row: CalculatedRow): number | null {
  if (!row.result.ok || !hasLowRnaVolume(row)) return null;
  const { rnaVolumeUl, waterVolumeUl } = row.result.value;
  const stockVolumeUl = Big(rnaVolumeUl).div(row.preDilutionFactor).toNumber();
  const maxVolumeUl = sumDecimals([rnaVolumeUl, waterVolumeUl]);
  const factors = PRE_DILUTION_FACTORS.filter(
    (factor) =>
      factor > row.preDilutionFactor && multiplyDecimals(stockVolumeUl, factor) <= maxVolumeUl,
  );
  const preferredFactor = factors.find(
    (factor) => multiplyDecimals(stockVolumeUl, factor) >= PREFERRED_PIPETTED_VOLUME_UL,
  );
  return preferredFactor ?? factors.at(-1) ?? null;
}

function createPreDilution(row: ValidRow, factor: number): PreDilution {
  const stockVolumeUl = Math.max(
    row.result.value.consumedRnaVolumeUl,
    MIN_PRE_DILUTION_STOCK_VOLUME_UL,
  );
  return {
    row,
    factor,
    stockVolumeUl,
    waterVolumeUl: calculateDiluentVolumeUl(stockVolumeUl, factor),
  };
}

export function suggestPreDilutions(rows: readonly CalculatedRow[]): PreDilution[] {
  return rows.filter(isValidRow).flatMap((row) => {
    const factor = suggestPreDilutionFactor(row);
    return factor === null ? [] : createPreDilution(row, factor);
  });
}

export function listAppliedPreDilutions(rows: readonly CalculatedRow[]): PreDilution[] {
  return rows
    .filter(isValidRow)
    .filter((row) => row.preDilutionFactor > 1)
    .map((row) => createPreDilution(row, row.preDilutionFactor));
}
