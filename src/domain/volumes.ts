import Big from 'big.js';

/** The smallest volume that a P2 pipette delivers reliably. */
export const MIN_PIPETTED_VOLUME_UL = 0.5;
const PIPETTED_DECIMAL_COUNT = 2;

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
