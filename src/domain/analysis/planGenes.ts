import { areNamesEqual } from '../names';
import type { PlanSettings } from './planSettings';

export const IDEAL_EFFICIENCY_PERCENT = 100;

export function listPlanGeneNames(settings: PlanSettings): string[] {
  return [...settings.targetGeneNames, ...settings.referenceGeneNames];
}

export function findEfficiencyPercent(
  efficiencies: PlanSettings['efficiencies'],
  geneName: string,
): number | null {
  return (
    efficiencies.find((entry) => areNamesEqual(entry.geneName, geneName))?.efficiencyPercent ?? null
  );
}

/** Like `findEfficiencyPercent`, with a default of 100%. */
export function getEfficiencyPercent(
  efficiencies: PlanSettings['efficiencies'],
  geneName: string,
): number {
  return findEfficiencyPercent(efficiencies, geneName) ?? IDEAL_EFFICIENCY_PERCENT;
}

/** Returns the amplification per cycle: 2 at an efficiency of 100%. */
export function getAmplificationFactor(
  efficiencies: PlanSettings['efficiencies'],
  geneName: string,
): number {
  return 1 + getEfficiencyPercent(efficiencies, geneName) / 100;
}

/** Returns the efficiencies that enter the calculation, in the order of the plan's genes. */
export function listAppliedEfficiencies(settings: PlanSettings): PlanSettings['efficiencies'] {
  if (!settings.isEfficiencyCorrected) return [];
  return listPlanGeneNames(settings).flatMap((geneName) => {
    const efficiencyPercent = findEfficiencyPercent(settings.efficiencies, geneName);
    return efficiencyPercent === null ? [] : [{ geneName, efficiencyPercent }];
  });
}
