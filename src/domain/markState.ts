import { roundPipettedVolumeUl } from './volumes';

/** `changed` means that the volume is no longer the one that was marked as added. */
export type MarkState = 'unmarked' | 'added' | 'changed';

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
