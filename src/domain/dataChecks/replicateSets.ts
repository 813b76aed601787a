import { areNamesEqual } from '../names';
import type { Well } from '../plates/well';
import { isNegativeControl } from '../plates/wellRoles';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';

/** A well that is in the file and is not excluded. */
export type IncludedMeasurement = WellMeasurement & { rowIndex: number };
export type DetectedMeasurement = IncludedMeasurement & { cq: number };

export function isIncluded(measurement: WellMeasurement): measurement is IncludedMeasurement {
  return measurement.rowIndex !== null && measurement.exclusionReason === null;
}

/** True for an included well that has a Cq. */
export function isDetected(measurement: WellMeasurement): measurement is DetectedMeasurement {
  return measurement.cq !== null && measurement.exclusionReason === null;
}

/** Wells of one gene with equal keys are technical replicates. `null` means no replicate set. */
export function getReplicateKey({ role, sampleId, geneName, quantity }: Well): string | null {
  // Wells without a gene name may measure different genes.
  if (geneName === '') return null;
  if (role === 'standard') return quantity === null ? null : `${role}:${quantity}`;
  return isNegativeControl(role) ? `${role}:${sampleId}` : sampleId;
}

/** Returns the technical replicates of `measurement` on its plate, including itself. */
export function listReplicates(
  measurements: readonly WellMeasurement[],
  measurement: WellMeasurement,
): WellMeasurement[] {
  const replicateKey = getReplicateKey(measurement.well);
  if (replicateKey === null) return [measurement];
  return measurements.filter(
    ({ well }) =>
      getReplicateKey(well) === replicateKey &&
      areNamesEqual(well.geneName, measurement.well.geneName),
  );
}
