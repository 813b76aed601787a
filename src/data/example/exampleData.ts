// Simulated data: macrophages with and without LPS. No value here was measured.
import type { Well } from '../../domain/plates/well';

const SAMPLE_VALUES = [
  { name: 'Control 1', concentrationNgPerUl: 250, a260A280Ratio: 2.05, a260A230Ratio: 2.11 },
  { name: 'Control 2', concentrationNgPerUl: 312.5, a260A280Ratio: 2.02, a260A230Ratio: 2.04 },
  { name: 'Control 3', concentrationNgPerUl: 198.4, a260A280Ratio: 2.08, a260A230Ratio: 1.96 },
  { name: 'Control 4', concentrationNgPerUl: 276.3, a260A280Ratio: 1.99, a260A230Ratio: 2.15 },
  { name: 'LPS 1', concentrationNgPerUl: 224.6, a260A280Ratio: 2.04, a260A230Ratio: 2.02 },
  { name: 'LPS 2', concentrationNgPerUl: 181.9, a260A280Ratio: 1.97, a260A230Ratio: 1.88 },
  { name: 'LPS 3', concentrationNgPerUl: 334.2, a260A280Ratio: 2.06, a260A230Ratio: 2.09 },
  { name: 'LPS 4', concentrationNgPerUl: 263.7, a260A280Ratio: 2.01, a260A230Ratio: 2.13 },
];

export const EXAMPLE_REPLICATE_COUNT = 4;

export const EXAMPLE_SAMPLES = SAMPLE_VALUES.map((values, index) => ({
  ...values,
  groupName: index < EXAMPLE_REPLICATE_COUNT ? 'Control' : 'LPS',
  tissueSource: 'Mouse BMDM',
  elutionVolumeUl: 50,
  usableVolumeUl: 40,
}));

export const EXAMPLE_GENES = [
  {
    name: 'Il6',
    isReference: false,
    cqsBySample: [30.47, 29.63, 30.4, 29.87, 24.47, 24.78, 25.17, 24.47],
  },
  {
    name: 'Tnf',
    isReference: false,
    cqsBySample: [26.73, 27.0, 27.1, 26.9, 23.67, 22.93, 23.73, 23.2],
  },
  {
    name: 'Gapdh',
    isReference: true,
    cqsBySample: [18.23, 17.97, 18.47, 18.1, 18.3, 18.1, 18.6, 18.13],
  },
  {
    name: 'Mrc1',
    isReference: false,
    cqsBySample: [23.31, 22.58, 23.46, 22.85, 25.16, 24.42, 25.21, 24.39],
  },
  {
    name: 'Tgfb1',
    isReference: false,
    cqsBySample: [22.02, 22.41, 22.27, 22.18, 22.11, 21.76, 22.73, 22.06],
  },
  {
    name: 'Hprt',
    isReference: true,
    cqsBySample: [22.71, 22.53, 22.92, 22.65, 22.76, 22.66, 23.05, 22.6],
  },
];

/** Technical scatter in cycles, repeated over the wells of a plate. */
const SCATTER_CYCLES = [-0.06, 0.03, 0.05, -0.02, 0.08, -0.07, 0.01];

/** Faults on the first plate, for the data checks to find. */
export const EXAMPLE_FAULT_CQS = new Map([
  ['B05', 25.9],
  ['D10', 26.41],
  ['G05', 36.42],
]);
export const EXAMPLE_EXCLUSION = { position: 'D10', reason: 'Bubble' };

/** Returns `null` for a well without a sample. */
export function simulateCq(well: Well, wellIndex: number, sampleIndex: number): number | null {
  const cq = EXAMPLE_GENES.find((gene) => gene.name === well.geneName)?.cqsBySample[sampleIndex];
  if (cq === undefined) return null;
  return Number((cq + (SCATTER_CYCLES[wellIndex % SCATTER_CYCLES.length] ?? 0)).toFixed(2));
}
