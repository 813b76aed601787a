import { DEFAULT_CHART_OPTIONS } from '../../src/domain/charts/chartOptions';
import { createSimulatedResult } from './simulatedAnalysis';

/** `simulation` holds the options of `createSimulatedResult`. */
export function createChartInput(simulation = {}, options = {}) {
  return {
    result: createSimulatedResult(simulation),
    options: { ...DEFAULT_CHART_OPTIONS, ...options },
    cqTerm: 'Ct',
  };
}

/** Returns one well each of Il6 and Gapdh per sample. A ΔCq of `null` means Il6 is not detected. */
export function createDeltaCqRows(deltaCqsByGroup) {
  return Object.entries(deltaCqsByGroup).flatMap(([group, deltaCqs]) =>
    deltaCqs.flatMap((deltaCq, index) => {
      const sample = { group, sample: `${group} ${index + 1}` };
      return [
        { ...sample, gene: 'Il6', role: 'target', cq: deltaCq === null ? null : 20 + deltaCq },
        { ...sample, gene: 'Gapdh', role: 'reference', cq: 20 },
      ];
    }),
  );
}
