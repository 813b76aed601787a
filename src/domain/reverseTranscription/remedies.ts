import Big from 'big.js';
import { getElement, groupBy } from '../collections';
import {
  calculateDiluentVolumeUl,
  MIN_PIPETTED_VOLUME_UL,
  multiplyDecimals,
  sumDecimals,
} from '../volumes';
import { getMinPortions } from './portions';
import { type CalculatedRow, isValidRow, type ValidRow } from './runRow';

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

/** Rounds down to whole ng, or to 0.01 ng below 100 ng. */
function roundMassDownNg(massNg: Big): number {
  return massNg.round(massNg.lt(100) ? 2 : 0, Big.roundDown).toNumber();
}

/** Returns the RNA that fills the slot, rounded down. */
export function calculateMaxRnaInputNg(input: {
  concentrationNgPerUl: number;
  preDilutionFactor: number;
  slotVolumeUl: number;
}): number {
  return roundMassDownNg(
    Big(input.concentrationNgPerUl).times(input.slotVolumeUl).div(input.preDilutionFactor),
  );
}

/** Returns the RNA input that uses up the sample of `sampleRows`, or `null` if it is used up. */
function calculateStockLimitNg(sampleRows: readonly CalculatedRow[]): number | null {
  const { concentrationNgPerUl, remainingVolumeUl } = getElement(sampleRows, 0);
  const availableVolumeUl = sumDecimals([
    remainingVolumeUl ?? 0,
    ...sampleRows.map((row) => row.confirmedRow?.consumedRnaVolumeUl ?? 0),
  ]);
  if (concentrationNgPerUl === null || availableVolumeUl < MIN_PIPETTED_VOLUME_UL) return null;
  const portions = sumDecimals(
    sampleRows.map((row) => row.portions ?? getMinPortions(row.allowsFractionalPortions)),
  );
  return roundMassDownNg(Big(concentrationNgPerUl).times(availableVolumeUl).div(portions));
}

/**
 * Returns the highest RNA input below `rnaInputNg` that fits every slot and that every sample with
 * RNA left can supply. Returns `null` if no lower input helps.
 */
export function findCommonRnaInputNg(
  rows: readonly CalculatedRow[],
  rnaInputNg: number,
): number | null {
  const slotLimitsNg = rows.flatMap(({ result }) =>
    !result.ok && result.error.code === 'rnaVolumeExceedsSlot' ? result.error.maxRnaInputNg : [],
  );
  const stockLimitsNg = [...groupBy(rows, (row) => row.sampleId).values()].flatMap(
    (sampleRows) => calculateStockLimitNg(sampleRows) ?? [],
  );
  const limitNg = Math.min(...slotLimitsNg, ...stockLimitsNg);
  return limitNg > 0 && limitNg < rnaInputNg ? limitNg : null;
}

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
