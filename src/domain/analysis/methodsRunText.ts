import { getElement, groupBy } from '../collections';
import { formatNameList, listDistinctNames } from '../names';
import type { CqTerm } from '../units';
import type { RunHandling } from './geneResult';
import type { ResultContent } from './resultContent';

const UNCALIBRATED_RUN_CLAUSES: Partial<Record<RunHandling, string>> = {
  matchedWithinRuns: 'each biological source was measured within one run',
  balanced: 'every run held the groups in the same proportions',
  statedComparable:
    'the groups were unevenly distributed over these runs, which the investigator stated to be comparable',
  confoundedOutsideModel:
    'this does not bias the tested comparisons, but a fold change that involves an untested group may include a difference between runs',
  confounded: 'run and group were confounded',
};

function describeCalibrations({ calibrations, samples }: ResultContent, cqTerm: CqTerm): string[] {
  const calibrationsByCalibrators = groupBy(calibrations, ({ calibratorSampleIndexes }) =>
    formatNameList(calibratorSampleIndexes.map((index) => getElement(samples, index).name)),
  );
  return [...calibrationsByCalibrators].map(([calibratorNames, geneCalibrations]) => {
    const geneNames = listDistinctNames(geneCalibrations.map(({ geneName }) => geneName));
    return `${cqTerm} values of ${formatNameList(geneNames)} were corrected by inter-run calibration with ${calibratorNames}: each run’s deviation from the mean calibrator ${cqTerm} across runs was subtracted.`;
  });
}

function describeUncalibratedRuns({ genes }: ResultContent): string[] {
  return [...groupBy(genes, (gene) => gene.runHandling)].map(([runHandling, handledGenes]) => {
    const clause = UNCALIBRATED_RUN_CLAUSES[runHandling];
    const geneNames = formatNameList(handledGenes.map(({ geneName }) => geneName));
    return clause
      ? `For ${geneNames}, target or reference values spanned runs without inter-run calibration; ${clause}.`
      : '';
  });
}

function describeRepeatedRuns(
  { measurements, samples, settings }: ResultContent,
  cqTerm: CqTerm,
): string[] {
  const analysedMeasurements = measurements.filter(
    ({ sampleIndex }) => getElement(samples, sampleIndex).role === 'analysed',
  );
  const measurementsBySampleAndGene = groupBy(
    analysedMeasurements,
    ({ sampleIndex, geneName }) => `${sampleIndex}:${geneName}`,
  );
  const repeatedMeasurements = [...measurementsBySampleAndGene.values()].flatMap((group) =>
    group.slice(1),
  );
  const geneNames = listDistinctNames(repeatedMeasurements.map(({ geneName }) => geneName));
  const referenceNames = geneNames.filter((name) => settings.referenceGeneNames.includes(name));
  const targetNames = geneNames.filter((name) => !referenceNames.includes(name));
  const exception = settings.runChoices.length > 0 ? ' unless the investigator chose another' : '';
  const sentences: string[] = [];
  if (targetNames.length > 0) {
    sentences.push(
      `Where a sample was measured for ${formatNameList(targetNames)} in more than one run, the latest run with an included well was used${exception}; wells from different runs were not pooled.`,
    );
  }
  if (referenceNames.length > 0) {
    sentences.push(
      `The ${cqTerm} of ${formatNameList(referenceNames)} was taken from each target’s own run where that run had one, and otherwise from the latest run${exception}.`,
    );
  }
  return sentences;
}

/** Returns the methods sentences on calibration and on genes and samples that span runs. */
export function describeRuns(content: ResultContent, cqTerm: CqTerm): string[] {
  return [
    ...describeRepeatedRuns(content, cqTerm),
    ...describeCalibrations(content, cqTerm),
    ...describeUncalibratedRuns(content),
  ];
}
