import Big from 'big.js';

/** The smallest volume that a P2 pipette delivers reliably. */
export const MIN_PIPETTED_VOLUME_UL = 0.5;
const PIPETTED_DECIMAL_COUNT = 2;

/** `changed` means that the volume is no longer the one that was marked as added. */
export type MarkState = 'unmarked' | 'added' | 'changed';

export function sumDecimals(values: readonly number[]): number {
  if (values.length < 2) return values[0] ?? 0;
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toNumber();
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return subtrahend === 0 ? minuend : Big(minuend).minus(subtrahend).toNumber();
}

export function multiplyDecimals(first: number, second: number): number {
  return Big(first).times(second).toNumber();
}

/** Rounds to the precision at which a pipetted volume is displayed. */
export function roundPipettedVolumeUl(volumeUl: number): number {
  return Big(volumeUl).round(PIPETTED_DECIMAL_COUNT).toNumber();
}

/** Returns `volumePerReactionUl` × `reactionCount` × (1 + `lossFactor`). */
export function calculateMixVolumeUl(
  volumePerReactionUl: number,
  reactionCount: number,
  lossFactor: number,
): number {
  return Big(lossFactor).plus(1).times(volumePerReactionUl).times(reactionCount).toNumber();
}

/** Returns the water that dilutes `volumeUl` by `dilutionFactor`. */
export function calculateDiluentVolumeUl(volumeUl: number, dilutionFactor: number): number {
  return Big(dilutionFactor).minus(1).times(volumeUl).toNumber();
}

/** Compares at the displayed precision, so an invisible difference needs no review. */
export function getMarkState(addedVolumeUl: number | null, volumeUl: number): MarkState {
  if (addedVolumeUl === null) return 'unmarked';
  const isEqual =
    addedVolumeUl === volumeUl ||
    roundPipettedVolumeUl(addedVolumeUl) === roundPipettedVolumeUl(volumeUl);
  return isEqual ? 'added' : 'changed';
}

/** A group is `changed` if any member is, and `added` if all members are. */
export function combineMarkStates(states: readonly MarkState[]): MarkState {
  if (states.includes('changed')) return 'changed';
  return states.length > 0 && !states.includes('unmarked') ? 'added' : 'unmarked';
}
