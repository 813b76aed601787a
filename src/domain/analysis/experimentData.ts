import type { Well } from '../plates/well';
import { isMeasurementRole } from '../plates/wellRoles';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import type { ResultRun } from './resultContent';

/** The design fields of an RNA sample. Blank text and `null` mean not set. */
export type DesignSample = {
  id: string;
  name: string;
  groupName: string;
  timeHours: number | null;
  factors: readonly { factorName: string; levelName: string }[];
  biologicalSourceId: string;
};

export type SampleDesign = {
  /** In entry order. */
  samples: readonly DesignSample[];
  /** The order that the user gave the groups. Empty if none was given. */
  groupOrder: readonly string[];
};

export type RunData = { run: ResultRun; wellMeasurements: readonly WellMeasurement[] };

/** Everything that an analysis reads from an experiment. */
export type ExperimentData = SampleDesign & {
  /** The active import of each plate, oldest run first. */
  runs: readonly RunData[];
};

/** False for controls, standards, skipped wells and wells whose sample is not assigned. */
export function isSampleWell(well: Well): well is Well & { sampleId: string } {
  return well.sampleId !== null && well.skipNote === null && isMeasurementRole(well.role);
}
