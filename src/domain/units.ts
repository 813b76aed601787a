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

/** Formats the number only: `10,000` in ng, `10` in µg. Masses below 100 ng keep their decimals. */
export function formatMass(massNg: number | null, unit: MassUnit): string {
  if (massNg === null) return formatTrimmed(null);
  const ngDecimalCount = massNg < 100 ? 2 : 0;
  return formatTrimmed(convertToUnit(massNg, unit), ngDecimalCount + (unit === 'µg' ? 3 : 0));
}

/** Formats the number only: `250.0` in ng/µL, `0.2500` in µg/µL. */
export function formatConcentration(
  concentrationNgPerUl: number | null,
  unit: ConcentrationUnit,
): string {
  const value = concentrationNgPerUl === null ? null : convertToUnit(concentrationNgPerUl, unit);
  return formatFixed(value, unit === 'µg/µL' ? 4 : 1);
}
