import { isIncluded } from '../dataChecks/replicateSets';
import { areNamesEqual } from '../names';
import { comparePositions } from '../plates/positions';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import type { PlanSettings } from './planSettings';
import type { Measurement, ResultRun, ResultSample, ResultWell } from './resultContent';
import type { IndexedGene, ReplicateSet } from './wellIndex';

/** A measurement with its index in the result's `measurements`. */
export type IndexedMeasurement = { index: number; measurement: Measurement };

/** The measurements of one sample and gene: one per run, and the one that the plan uses. */
type SampleMeasurements = { all: IndexedMeasurement[]; chosen: IndexedMeasurement | null };

/** `samples` has the length and order of the result's `samples`. */
export type GeneMeasurements = { geneName: string; samples: SampleMeasurements[] };

export function getWellStatus({
  rowIndex,
  cq,
  exclusionReason,
}: WellMeasurement): ResultWell['status'] {
  if (rowIndex === null) return 'absent';
  if (exclusionReason !== null) return 'excluded';
  return cq === null ? 'notDetected' : 'detected';
}

function createResultWell(wellMeasurement: WellMeasurement): ResultWell {
  const { well, cq, exclusionReason } = wellMeasurement;
  return { position: well.position, status: getWellStatus(wellMeasurement), cq, exclusionReason };
}

function calculateMeanCq(wells: readonly ResultWell[]): number | null {
  let cqSum = 0;
  let detectedCount = 0;
  wells.forEach(({ status, cq }) => {
    if (status !== 'detected' || cq === null) return;
    cqSum += cq;
    detectedCount += 1;
  });
  return detectedCount === 0 ? null : cqSum / detectedCount;
}

function hasIncludedWell({ wellMeasurements }: ReplicateSet): boolean {
  return wellMeasurements.some(isIncluded);
}

/**
 * Returns the index of the set from `chosenPlateId`, or else of the latest run that measured the
 * sample. A non-detect is a measurement; wells that are absent or excluded are not.
 */
export function chooseReplicateSetIndex(
  replicateSets: readonly ReplicateSet[],
  chosenPlateId: string | undefined,
): number {
  if (replicateSets.length === 1) return 0;
  const chosenIndex = replicateSets.findIndex(({ run }) => run.plateId === chosenPlateId);
  if (chosenIndex >= 0) return chosenIndex;
  const measuredIndex = replicateSets.map(hasIncludedWell).lastIndexOf(true);
  return measuredIndex >= 0 ? measuredIndex : replicateSets.length - 1;
}

export function getChosenPlateIdsBySampleId(
  runChoices: PlanSettings['runChoices'],
  geneName: string,
): Map<string, string> {
  return new Map(
    runChoices
      .filter((choice) => areNamesEqual(choice.geneName, geneName))
      .map(({ sampleId, plateId }) => [sampleId, plateId]),
  );
}

/** Averages technical replicates gene by gene, collecting every mean in `measurements`. */
export function createMeasurementTable(
  samples: readonly ResultSample[],
  runs: readonly ResultRun[],
  runChoices: PlanSettings['runChoices'],
) {
  const measurements: Measurement[] = [];

  function addMeasurement(
    sampleIndex: number,
    geneName: string,
    replicateSet: ReplicateSet,
  ): IndexedMeasurement {
    // A fixed order makes the floating-point sum independent of the order of the input.
    const wells = replicateSet.wellMeasurements.map(createResultWell).sort(comparePositions);
    const runIndex = runs.indexOf(replicateSet.run);
    const measurement = {
      sampleIndex,
      geneName,
      runIndex,
      wells,
      meanCq: calculateMeanCq(wells),
      isSuperseded: false,
    };
    measurements.push(measurement);
    return { index: measurements.length - 1, measurement };
  }

  function addGene(geneName: string, gene: IndexedGene | undefined): GeneMeasurements {
    const chosenPlateIds = getChosenPlateIdsBySampleId(runChoices, geneName);
    return {
      geneName,
      samples: samples.map(({ id, role }, sampleIndex) => {
        if (role === 'leftOut') return { all: [], chosen: null };
        const replicateSets = gene?.replicateSetsBySampleId.get(id) ?? [];
        const all = replicateSets.map((set) => addMeasurement(sampleIndex, geneName, set));
        return {
          all,
          chosen: all[chooseReplicateSetIndex(replicateSets, chosenPlateIds.get(id))] ?? null,
        };
      }),
    };
  }

  return { measurements, addGene };
}
