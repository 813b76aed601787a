import Big from 'big.js';
import { multiplyDecimals } from '../decimalArithmetic';
import { type Result, SUCCESS } from '../result';
import { roundPipettedVolumeUl } from '../volumes';

const MAX_TYPED_DECIMAL_COUNT = 2;

export type PortionsError =
  | { code: 'portionsBelowMinimum'; minPortions: number }
  | { code: 'portionsNotWhole' }
  | { code: 'portionsTooPrecise' };

export function getMinPortions(allowsFractionalPortions: boolean): number {
  return allowsFractionalPortions ? 0.5 : 1;
}

/** Returns the volume to pipette into a tube of `portions`. */
export function scaleVolumeUl(volumePerReactionUl: number, portions: number): number {
  return roundPipettedVolumeUl(multiplyDecimals(volumePerReactionUl, portions));
}

/** Validates typed `portions`. `null` means automatic and is always valid. */
export function validatePortions(
  portions: number | null,
  allowsFractionalPortions: boolean,
): Result<void, PortionsError> {
  if (portions === null) return SUCCESS;
  const minPortions = getMinPortions(allowsFractionalPortions);
  if (portions < minPortions) {
    return { ok: false, error: { code: 'portionsBelowMinimum', minPortions } };
  }
  if (Number.isInteger(portions)) return SUCCESS;
  if (!allowsFractionalPortions) return { ok: false, error: { code: 'portionsNotWhole' } };
  if (Big(portions).round(MAX_TYPED_DECIMAL_COUNT).eq(portions)) return SUCCESS;
  return { ok: false, error: { code: 'portionsTooPrecise' } };
}

/** Returns the portions that use all available RNA, or `null` if they are below the minimum. */
export function calculateAutomaticPortions(input: {
  availableMassNg: number;
  rnaInputNg: number;
  allowsFractionalPortions: boolean;
}): number | null {
  const portions = Big(input.availableMassNg)
    .div(input.rnaInputNg)
    .round(input.allowsFractionalPortions ? 1 : 0, Big.roundDown)
    .toNumber();
  return portions < getMinPortions(input.allowsFractionalPortions) ? null : portions;
}

/** Returns the portions that all `rows` share. No-RT rows are ignored if the others are automatic. */
export function findCommonPortions(
  rows: readonly { rowType: string; portions: number | null }[],
): number | null | 'mixed' {
  const [firstRow] = rows;
  if (!firstRow) return 1;
  const { portions } = firstRow;
  const isShared = rows.every(
    (row) => row.portions === portions || (portions === null && row.rowType === 'noRt'),
  );
  return isShared ? portions : 'mixed';
}
