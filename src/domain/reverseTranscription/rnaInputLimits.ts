import Big from 'big.js';
import { getElement, groupBy } from '../collections';
import { sumDecimals } from '../decimalArithmetic';
import { MIN_PIPETTED_VOLUME_UL } from '../volumes';
import { getMinPortions } from './portions';
import type { CalculatedRow } from './runRow';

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

/** Returns the RNA input that depletes the sample of `sampleRows`, or `null` if it is depleted. */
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
