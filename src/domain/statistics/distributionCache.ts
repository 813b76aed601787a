import { getOrCreate, memoize } from '../memoize';
import {
  createDunnettDistribution,
  createTukeyDistribution,
  type MaxTDistribution,
} from './maxTDistribution';
import { calculateTCriticalValue } from './tDistribution';

export type DistributionCache = {
  getTCriticalValue: (degreesOfFreedom: number) => number;
  getDunnettDistribution: typeof createDunnettDistribution;
  getTukeyDistribution: typeof createTukeyDistribution;
};

/** The genes of one analysis usually share a design, and therefore its costly quantiles. */
export function createDistributionCache(): DistributionCache {
  const dunnettDistributions = new Map<string, MaxTDistribution>();
  const tukeyDistributions = new Map<string, MaxTDistribution>();
  return {
    getTCriticalValue: memoize(calculateTCriticalValue),
    getDunnettDistribution: (...design) =>
      getOrCreate(dunnettDistributions, design.join(), () => createDunnettDistribution(...design)),
    getTukeyDistribution: (...design) =>
      getOrCreate(tukeyDistributions, design.join(), () => createTukeyDistribution(...design)),
  };
}
