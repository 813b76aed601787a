import Big from 'big.js';
import { multiplyDecimals } from '../decimalArithmetic';
import type { RtProtocol } from './rtProtocol';
import {
  type CalculatedRow,
  type ConfirmedRow,
  getProductKey,
  isValidRow,
  type RunSettings,
  type ValidRow,
} from './runRow';

export type RunConfirmation = {
  rnaInputNg: number;
  protocol: RtProtocol;
  dilutionFactor: number;
  rows: ConfirmedRow[];
};

/** Returns the volume of the tube, or the volume entered earlier for a tube of the same size. */
export function getDefaultProductVolumeUl(row: ValidRow, previous: RunConfirmation | null): number {
  const { totalVolumeUl } = row.result.value;
  const { confirmedRow } = row;
  if (!previous || !confirmedRow || confirmedRow.isLeftOut) return totalVolumeUl;
  const previousTotalVolumeUl = multiplyDecimals(
    previous.protocol.reactionVolumeUl,
    confirmedRow.portions,
  );
  return previousTotalVolumeUl === totalVolumeUl ? confirmedRow.productVolumeUl : totalVolumeUl;
}

/** Returns the rows of `previous` that are now removed, hidden or invalid. */
export function listDroppedRows(
  rows: readonly CalculatedRow[],
  previous: RunConfirmation | null,
): ConfirmedRow[] {
  const validKeys = new Set(rows.filter(isValidRow).map(getProductKey));
  return previous?.rows.filter((row) => !validKeys.has(getProductKey(row))) ?? [];
}

/**
 * Returns the rows of a new confirmation. A row of `previous` that was removed, hidden or has an
 * error keeps its consumed RNA and loses its product. `productVolumesUl` is keyed by row id.
 */
export function createConfirmedRows(
  rows: readonly CalculatedRow[],
  previous: RunConfirmation | null,
  productVolumesUl?: ReadonlyMap<string, number>,
): ConfirmedRow[] {
  const confirmedRows = rows.filter(isValidRow).map((row) => ({
    sampleId: row.sampleId,
    rowType: row.rowType,
    concentrationNgPerUl: row.result.value.concentrationNgPerUl,
    portions: row.result.value.portions,
    isAutomatic: row.portions === null,
    preDilutionFactor: row.preDilutionFactor,
    consumedRnaVolumeUl: row.result.value.consumedRnaVolumeUl,
    productVolumeUl: productVolumesUl?.get(row.id) ?? getDefaultProductVolumeUl(row, previous),
  }));
  const leftOutRows = listDroppedRows(rows, previous).map((row) => ({
    ...row,
    productVolumeUl: 0,
    isLeftOut: true,
  }));
  return [...confirmedRows, ...leftOutRows];
}

/** Returns the RNA input per µL of diluted cDNA, or `null` for a draft. */
export function calculateRnaEquivalentNgPerUl(
  { rnaInputNg, protocol }: RunSettings,
  dilutionFactor: number,
): number | null {
  if (rnaInputNg === null) return null;
  return Big(rnaInputNg).div(protocol.reactionVolumeUl).div(dilutionFactor).toNumber();
}
