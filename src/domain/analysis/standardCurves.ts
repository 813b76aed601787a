import { getElement, groupBy } from '../collections';
import { getNameKey } from '../names';
import type { Result } from '../result';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import {
  fitStandardCurve,
  type StandardCurveError,
  type StandardCurveFit,
  type StandardPoint,
} from '../statistics/standardCurve';
import type { RunData } from './experimentData';
import type { ResultRun } from './resultContent';

type StandardCurve = {
  run: ResultRun;
  geneName: string;
  points: StandardPoint[];
  /** Standard wells that are undetected, excluded, absent or without a quantity. */
  omittedWellCount: number;
  fit: Result<StandardCurveFit, StandardCurveError>;
};

function createStandardCurve(run: ResultRun, standards: WellMeasurement[]): StandardCurve {
  const points = standards.flatMap(({ well: { quantity }, cq, exclusionReason }) =>
    quantity !== null && cq !== null && exclusionReason === null ? [{ quantity, cq }] : [],
  );
  return {
    run,
    geneName: getElement(standards, 0).well.geneName.trim(),
    points,
    omittedWellCount: standards.length - points.length,
    fit: fitStandardCurve(points),
  };
}

/** Returns one curve per gene and run. Wells from different runs are never pooled. */
export function listStandardCurves(runs: readonly RunData[]): StandardCurve[] {
  return runs.flatMap(({ run, wellMeasurements }) => {
    const standards = wellMeasurements.filter(({ well }) => well.role === 'standard');
    const standardsByGene = groupBy(standards, ({ well }) => getNameKey(well.geneName));
    standardsByGene.delete('');
    return [...standardsByGene.values()].map((wells) => createStandardCurve(run, wells));
  });
}
