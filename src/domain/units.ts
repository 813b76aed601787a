import Big from 'big.js';
import { formatFixed, formatTrimmed } from './formatNumber';

export type MassUnit = 'ng' | 'µg';
export type ConcentrationUnit = 'ng/µL' | 'µg/µL';
export type CqTerm = 'Cq' | 'Ct';

/** Affects display and entry only. Stored values are always in ng and ng/µL. */
export type Units = { massUnit: MassUnit; concentrationUnit: ConcentrationUnit; cqTerm: CqTerm };

const STORED_UNITS_PER_UNIT = { ng: 1, µg: 1000, 'ng/µL': 1, 'µg/µL': 1000 };

/** Converts `storedValue` in ng or ng/µL to `unit`. */
export function convertToUnit(storedValue: number, unit: MassUnit | ConcentrationUnit): number {
  return Big(storedValue).div(STORED_UNITS_PER_UNIT[unit]).toNumber();
}

/** Converts `value` in `unit` to ng or ng/µL. */
export function convertFromUnit(value: number, unit: MassUnit | ConcentrationUnit): number {
  return Big(value).times(STORED_UNITS_PER_UNIT[unit]).toNumber();
}

/** Formats the number only, to 0.01 ng: `112.5` in ng, `0.1125` in µg. */
export function formatMass(massNg: number | null, unit: MassUnit): string {
  const value = massNg === null ? null : convertToUnit(massNg, unit);
  return formatTrimmed(value, unit === 'µg' ? 5 : 2);
}

/** Like `formatMass`, but from 100 ng in whole ng: `10,000` in ng, `10` in µg. */
export function formatYield(yieldNg: number | null, unit: MassUnit): string {
  return formatMass(yieldNg !== null && yieldNg >= 100 ? Math.round(yieldNg) : yieldNg, unit);
}

/** Formats the number only: `250.0` in ng/µL, `0.2500` in µg/µL. */
export function formatConcentration(
  concentrationNgPerUl: number | null,
  unit: ConcentrationUnit,
): string {
  const value = concentrationNgPerUl === null ? null : convertToUnit(concentrationNgPerUl, unit);
  return formatFixed(value, unit === 'µg/µL' ? 4 : 1);
}
