import type { Interval } from '../statistics/tDistribution';

/** The result is capped, because a saved result cannot hold Infinity. */
export function convertToFoldChange(log2FoldChange: number): number {
  return Math.min(2 ** log2FoldChange, Number.MAX_VALUE);
}

export function convertToFoldChangeInterval({ lower, upper }: Interval): Interval {
  return { lower: convertToFoldChange(lower), upper: convertToFoldChange(upper) };
}
