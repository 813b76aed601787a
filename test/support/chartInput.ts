import { DEFAULT_CHART_OPTIONS } from '../../src/domain/charts/chartOptions';
import { createGroupRows } from './analysisRows';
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
    createGroupRows(group, deltaCqs),
  );
}
