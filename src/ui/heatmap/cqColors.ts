import { scaleLinear } from 'd3-scale';
import { memoize } from '../../domain/memoize';

/** The scale is the same in both themes, and is clamped to its first and last stop. */
export const CQ_SCALE_STOPS = [15, 20, 25, 30, 35, 40];
const STOP_FILLS = ['#12295A', '#1F7396', '#72C6BE', '#BEE6D2', '#E3F3DC', '#F8FAEC'];
/** Above this, white has a contrast below 4.5 on the fill. */
const MAX_WHITE_LABEL_CQ = 20;

const getCycleColors = memoize((cycle: number) => ({
  fill: scaleLinear(CQ_SCALE_STOPS, STOP_FILLS).clamp(true)(cycle),
  labelColor: cycle <= MAX_WHITE_LABEL_CQ ? '#FFFFFF' : '#000000',
}));

/** Rounds `cq` to a whole cycle, so that a plate needs few distinct fills. */
export function getCqColors(cq: number): { fill: string; labelColor: string } {
  return getCycleColors(Math.round(cq));
}
