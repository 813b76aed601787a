import { getElement, groupBy } from '../collections';
import { formatNameList } from '../names';
import { findPrimaryTerm } from '../results/resultDesign';
import { formatSkipReason } from './analysisText';
import type { GeneResult } from './geneResult';
import type { CompletedTest } from './geneTest';
import type { ResultContent } from './resultContent';
import { MIN_REPLICATE_COUNT } from './selectModel';

const BLOCK_CLAUSE =
  'with biological source as a block (repeated measures; sphericity was assumed)';

export function formatGeneNames(genes: readonly GeneResult[]): string {
  return formatNameList(genes.map(({ geneName }) => geneName));
}

function formatModel({ method }: CompletedTest, { factors }: ResultContent): string {
  const factorNames = factors.map(({ name }) => name).join(', ');
  const oneWayModel = `one-way ANOVA (factor: ${factorNames})`;
  const twoWayModel = `two-way ANOVA (${factorNames} and their interaction; Type III sums of squares)`;
  switch (method) {
    case 'welch':
      return 'Welch’s two-sided t-test';
    case 'paired':
      return 'a two-sided paired t-test, pairing samples by biological source';
    case 'oneWayAnova':
      return oneWayModel;
    case 'blockedOneWayAnova':
      return `${oneWayModel} ${BLOCK_CLAUSE}`;
    case 'twoWayAnova':
      return twoWayModel;
    case 'blockedTwoWayAnova':
      return `${twoWayModel} ${BLOCK_CLAUSE}`;
  }
}

function describeComparisons(test: CompletedTest, { factors }: ResultContent): string {
  switch (test.adjustment) {
    case 'none':
      return test.anova ? 'No post-hoc comparisons were made.' : '';
    case 'dunnett':
      return 'Each tested group was compared with the control by Dunnett’s two-sided test, with simultaneous 95% confidence intervals.';
    case 'tukey':
      return 'All pairs of tested groups were compared by Tukey’s test, with simultaneous 95% confidence intervals.';
    case 'holm': {
      const { name, levelNames, controlLevelIndex } = getElement(factors, 1);
      return `Within each level of ${getElement(factors, 0).name}, each level of ${name} was compared with ${getElement(levelNames, controlLevelIndex)} by a two-sided t-test on the model’s residual variance. These p-values were Holm-adjusted as one family per gene; their 95% confidence intervals are unadjusted.`;
    }
  }
}

function describeIgnoredSources({ settings, samples }: ResultContent): string {
  const samplesBySource = groupBy(
    samples.filter(({ role }) => role === 'analysed'),
    ({ sourceName }) => sourceName,
  );
  samplesBySource.delete(null);
  const hasRepeatedSource = [...samplesBySource.values()].some(
    (sourceSamples) => new Set(sourceSamples.map(({ conditionIndex }) => conditionIndex)).size > 1,
  );
  return hasRepeatedSource && !settings.isMatchedBySource
    ? 'Samples from the same biological source in different groups were treated as independent.'
    : '';
}

function describeGeneAdjustment(test: CompletedTest, testedGeneCount: number): string {
  if (test.benjaminiHochbergPValue === null) return '';
  const primaryTerm = findPrimaryTerm(test);
  const subject = primaryTerm ? `ANOVA p-values for ${primaryTerm.label}` : 'p-values';
  return `The ${subject} were also adjusted across the ${testedGeneCount} tested genes by the Benjamini–Hochberg method.`;
}

/** Groups the tested genes by the list of conditions that their model omits, if it omits any. */
export function groupGenesByUnmodelledLabels({
  genes,
  conditions,
}: ResultContent): Map<string, GeneResult[]> {
  const testedGenes = genes.filter(({ test }) => test.status === 'completed');
  const genesByLabels = groupBy(testedGenes, (gene) =>
    formatNameList(
      gene.conditions
        .filter(({ status }) => status !== 'tested')
        .map(({ conditionIndex }) => getElement(conditions, conditionIndex).label),
    ),
  );
  genesByLabels.delete('');
  return genesByLabels;
}

export function describeUnmodelledConditions(content: ResultContent): string[] {
  const requirement =
    content.factors.length === 1 ? 'in each group' : 'in every combination of the included levels';
  return [...groupGenesByUnmodelledLabels(content)].map(
    ([labels, genes]) =>
      `The model for ${formatGeneNames(genes)} omitted ${labels}, because it required n ≥ ${MIN_REPLICATE_COUNT} ${requirement}.`,
  );
}

function describeCompletedTests(content: ResultContent): string[] {
  const testedGenes = content.genes.filter(({ test }) => test.status === 'completed');
  // Every tested gene has the same method and adjustment.
  const test = testedGenes[0]?.test;
  if (test?.status !== 'completed') return [];
  return [
    `Log₂ fold changes were analysed by ${formatModel(test, content)}.`,
    describeIgnoredSources(content),
    ...describeUnmodelledConditions(content),
    describeComparisons(test, content),
    describeGeneAdjustment(test, testedGenes.length),
  ];
}

function describeSkippedTests({ genes }: ResultContent): string[] {
  const genesByCause = groupBy(genes, ({ test }) =>
    test.status === 'skipped' ? formatSkipReason(test.reason).cause : '',
  );
  genesByCause.delete('');
  return [...genesByCause].map(
    ([cause, skippedGenes]) =>
      `No statistical test was run for ${formatGeneNames(skippedGenes)}. ${cause}`,
  );
}

/** Returns the methods sentences on summaries, tests and corrections. */
export function describeStatistics(content: ResultContent): string[] {
  return [
    'Group fold changes are geometric means; SD, SEM and 95% confidence intervals were calculated on log₂ values and back-transformed.',
    ...describeCompletedTests(content),
    ...describeSkippedTests(content),
  ];
}
