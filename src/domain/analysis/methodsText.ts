import { getElement, groupBy } from '../collections';
import { formatCount, formatTrimmed } from '../formatNumber';
import { formatNameList } from '../names';
import { getControlLabel } from '../results/resultDesign';
import type { CqTerm } from '../units';
import { formatLeftOutReason } from './analysisText';
import { describeRuns } from './methodsRunText';
import { describeStatistics } from './methodsStatisticsText';
import type { ResultContent } from './resultContent';

/** Formats as `3`, or as `2–3` if `counts` differ. */
export function formatCountRange(counts: readonly number[]): string {
  const distinctCounts = [...new Set(counts)];
  return [...new Set([Math.min(...distinctCounts), Math.max(...distinctCounts)])].join('–');
}

function describeMeasurements(content: ResultContent, cqTerm: CqTerm): string[] {
  const { targetGeneNames, sampleFilters, pooledVariables } = content.settings;
  const filters = sampleFilters.map(({ variable, levelName }) => `${variable.name} = ${levelName}`);
  const runCount = content.runs.length;
  const wellCounts = content.measurements.map(({ wells }) => wells.length);
  return [
    content.isSimulated ? 'These data are simulated.' : '',
    `Expression of ${formatNameList(targetGeneNames)} was measured by RT-qPCR in ${runCount === 1 ? 'a single run' : `${runCount} runs`}.`,
    filters.length > 0 ? `Only samples with ${formatNameList(filters)} were analysed.` : '',
    ...pooledVariables.map(({ name }) => `Samples were pooled across the levels of ${name}.`),
    wellCounts.some((count) => count > 1)
      ? `${cqTerm} values of technical replicates (${formatCountRange(wellCounts)} per sample and gene) were averaged over the detected wells.`
      : 'Each sample was measured in one well per gene.',
    'No value was substituted for undetected or missing wells.',
  ];
}

function describeNormalisation(content: ResultContent, cqTerm: CqTerm): string[] {
  const { settings } = content;
  const names = formatNameList(settings.referenceGeneNames);
  const references =
    settings.referenceGeneNames.length === 1
      ? `the reference gene ${names}`
      : `the geometric mean of the reference genes ${names}`;
  const efficiencies = settings.efficiencies.map(
    ({ geneName, efficiencyPercent }) => `${geneName} ${formatTrimmed(efficiencyPercent)}%`,
  );
  const method = settings.isEfficiencyCorrected
    ? `the Pfaffl method, which corrects for amplification efficiency (${efficiencies.join(', ')})`
    : `the 2^−ΔΔ${cqTerm} method, which assumes 100% amplification efficiency for every gene`;
  return [
    `Expression was normalised to ${references}.`,
    `Fold changes relative to the control group (${getControlLabel(content)}) were calculated with ${method}.`,
  ];
}

/** Formats as `2 for “Bubble”, 1 for “Evaporation”`. */
function formatReasonCounts(reasons: string[]): string {
  return [...groupBy(reasons, (reason) => reason)]
    .map(([reason, { length }]) => `${length} for “${reason}”`)
    .join(', ');
}

function describeExcludedWells({ measurements }: ResultContent): string {
  const wells = measurements.flatMap((measurement) => measurement.wells);
  const reasons = wells.flatMap(({ exclusionReason }) => exclusionReason ?? []);
  if (reasons.length === 0) return 'No sample wells were excluded.';
  return `Of ${formatCount(wells.length, 'sample well')}, ${formatCount(reasons.length, 'was', 'were')} excluded (${formatReasonCounts(reasons)}).`;
}

function describeExcludedControls({ excludedControlWells }: ResultContent): string {
  const reasons = excludedControlWells.map(({ exclusionReason }) => exclusionReason);
  if (reasons.length === 0) return '';
  return `The investigator excluded ${formatCount(reasons.length, 'negative-control well')} from the data checks (${formatReasonCounts(reasons)}).`;
}

function describeLeftOutSamples({ samples, genes }: ResultContent): string[] {
  const deselectedNames = samples.filter(({ role }) => role === 'leftOut').map(({ name }) => name);
  const samplesByReason = groupBy(
    genes.flatMap((gene) => gene.leftOutSamples),
    formatLeftOutReason,
  );
  const reasons = [...samplesByReason].map(([reason, leftOutSamples]) => {
    const sampleIndexes = new Set(leftOutSamples.map(({ sampleIndex }) => sampleIndex));
    const names = [...sampleIndexes].map((index) => getElement(samples, index).name);
    return `${formatNameList(names)} (${reason})`;
  });
  return [
    deselectedNames.length > 0
      ? `The investigator left ${formatNameList(deselectedNames)} out of the analysis.`
      : '',
    reasons.length > 0
      ? `Samples without a value were left out for the affected genes: ${reasons.join('; ')}.`
      : '',
  ];
}

function describeReplicateCounts({ conditions, genes }: ResultContent): string {
  const countsByCondition = conditions.map((_, index) =>
    genes.map((gene) => getElement(gene.conditions, index).replicates.length),
  );
  const ranges = countsByCondition.map(formatCountRange);
  const counts =
    new Set(ranges).size === 1
      ? `n = ${getElement(ranges, 0)} in each group`
      : formatNameList(
          conditions.map(({ label }, index) => `n = ${getElement(ranges, index)} for ${label}`),
        );
  const isGeneDependent = countsByCondition.some((geneCounts) => new Set(geneCounts).size > 1);
  return `The number of biological replicates was ${counts}${isGeneDependent ? ', depending on the gene' : ''}.`;
}

function describeAveragedSamples({ genes }: ResultContent): string {
  const hasAveragedSamples = genes
    .flatMap((gene) => gene.conditions)
    .some(({ replicates }) => replicates.some(({ samples }) => samples.length > 1));
  return hasAveragedSamples
    ? 'Samples from the same biological source and group were averaged into one biological replicate.'
    : '';
}

/** Returns one paragraph that states what was done to obtain `content`, and nothing else. */
export function createMethodsText(content: ResultContent, cqTerm: CqTerm): string {
  const sentences = [
    ...describeMeasurements(content, cqTerm),
    describeExcludedWells(content),
    describeExcludedControls(content),
    ...describeRuns(content, cqTerm),
    ...describeNormalisation(content, cqTerm),
    ...describeLeftOutSamples(content),
    describeAveragedSamples(content),
    describeReplicateCounts(content),
    ...describeStatistics(content),
  ];
  // A sentence that does not apply is blank.
  return sentences.filter((sentence) => sentence !== '').join(' ');
}
