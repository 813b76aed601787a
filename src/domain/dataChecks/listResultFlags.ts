import { getAmplificationFactor } from '../analysis/planGenes';
import type { Measurement, ResultContent } from '../analysis/resultContent';
import { getElement, groupBy } from '../collections';
import { areNamesEqual } from '../names';
import type { CheckThresholds } from './checkThresholds';
import { isControlFinding, type OpenFlag, type OpenWellFlag } from './flag';
import { checkReferences, listReferenceFlags, type ReferenceSample } from './referenceChecks';

type AnalysisContent = Pick<
  ResultContent,
  'settings' | 'runs' | 'conditions' | 'samples' | 'measurements' | 'calibrations'
>;

/** Keeps the flags of the wells in `measurements` and of the negative controls of their genes. */
function filterWellFlags(
  { runs }: AnalysisContent,
  measurements: Measurement[],
  wellFlags: readonly OpenWellFlag[],
): OpenWellFlag[] {
  const measurementsByImportId = groupBy(
    measurements,
    ({ runIndex }) => getElement(runs, runIndex).importId,
  );
  const flagsByAssay = groupBy(wellFlags, ({ importId, geneName }) => `${importId}:${geneName}`);
  return [...flagsByAssay.values()].flatMap((flags) => {
    const { importId, geneName } = getElement(flags, 0);
    const usedPositions = new Set(
      measurementsByImportId
        .get(importId)
        ?.filter((measurement) => areNamesEqual(measurement.geneName, geneName))
        .flatMap(({ wells }) => wells.map(({ position }) => position)),
    );
    if (usedPositions.size === 0) return [];
    return flags.filter(
      ({ position, finding }) => isControlFinding(finding) || usedPositions.has(position),
    );
  });
}

function getCalibratedCq(
  { calibrations }: AnalysisContent,
  measurement: Measurement | undefined,
): number | null {
  if (!measurement || measurement.meanCq === null) return null;
  const calibration = calibrations.find(
    ({ geneName, runIndex }) =>
      geneName === measurement.geneName && runIndex === measurement.runIndex,
  );
  return measurement.meanCq - (calibration?.offsetCycles ?? 0);
}

/** A reference that is used from several runs contributes its latest Cq. */
function listReferenceSamples(
  analysis: AnalysisContent,
  measurements: Measurement[],
): ReferenceSample[] {
  const measurementsBySample = groupBy(
    measurements.filter(({ meanCq }) => meanCq !== null).reverse(),
    ({ sampleIndex }) => sampleIndex,
  );
  return analysis.samples.flatMap(({ conditionIndex }, sampleIndex) => {
    if (conditionIndex === null) return [];
    const sampleMeasurements = measurementsBySample.get(sampleIndex) ?? [];
    const cqValues = analysis.settings.referenceGeneNames.map((name) =>
      getCalibratedCq(
        analysis,
        sampleMeasurements.find(({ geneName }) => geneName === name),
      ),
    );
    return [{ groupLabel: getElement(analysis.conditions, conditionIndex).label, cqValues }];
  });
}

/**
 * Returns the flags that a saved result stores: the reference checks of the plan's own references,
 * conditions and efficiencies, then those of `wellFlags` that concern a value that the result uses.
 */
export function listResultFlags(
  analysis: AnalysisContent,
  wellFlags: readonly OpenWellFlag[],
  thresholds: CheckThresholds,
): OpenFlag[] {
  const { referenceGeneNames, efficiencies } = analysis.settings;
  const measurements = analysis.measurements.filter(({ isSuperseded }) => !isSuperseded);
  const genes = referenceGeneNames.map((geneName) => ({
    geneName,
    amplificationFactor: getAmplificationFactor(efficiencies, geneName),
  }));
  const referenceChecks = checkReferences(
    genes,
    listReferenceSamples(analysis, measurements),
    thresholds,
  );
  return [
    ...listReferenceFlags(referenceChecks),
    ...filterWellFlags(analysis, measurements, wellFlags),
  ];
}
