import { formatNameList } from '../names';
import type { LeftOutSample } from './geneResult';
import type { CompletedTest, SkipReason, TestMethod } from './geneTest';
import type { Question } from './planSettings';
import { MIN_REPLICATE_COUNT } from './selectModel';

const QUESTION_NAMES: Record<Question, string> = {
  twoGroups: 'Two groups',
  severalGroups: 'Several groups',
  time: 'Time',
  mainEffect: 'Main effect',
  interaction: 'Interaction',
  paired: 'Paired',
};

const TEST_NAMES: Record<TestMethod, string> = {
  welch: 'Welch’s t-test',
  paired: 'Paired t-test',
  oneWayAnova: 'One-way ANOVA',
  blockedOneWayAnova: 'One-way ANOVA with donor as a block',
  twoWayAnova: 'Two-way ANOVA (Type III)',
  blockedTwoWayAnova: 'Two-way ANOVA (Type III) with donor as a block',
};

const ADJUSTMENT_NAMES: Record<CompletedTest['adjustment'], string> = {
  none: 'Unadjusted',
  dunnett: 'Dunnett',
  tukey: 'Tukey',
  holm: 'Holm',
};

export function formatQuestionName(question: Question): string {
  return QUESTION_NAMES[question];
}

export function formatTestName(method: TestMethod): string {
  return TEST_NAMES[method];
}

export function formatAdjustmentName(adjustment: CompletedTest['adjustment']): string {
  return ADJUSTMENT_NAMES[adjustment];
}

/** Formats names with the verb that agrees: `D1 has`, `D1, D2 and D3 have`. */
function formatSubject(names: string[], singularVerb: string, pluralVerb: string): string {
  return `${formatNameList(names)} ${names.length === 1 ? singularVerb : pluralVerb}`;
}

/** Returns why no test ran, and what would let it run. Both are whole sentences. */
export function formatSkipReason(reason: SkipReason): { cause: string; remedy: string } {
  switch (reason.code) {
    case 'controlNotDetected':
      return {
        cause: 'The control has no value for this gene, so there is no fold change.',
        remedy: 'Choose a control in which the gene is detected, or measure the control again.',
      };
    case 'groupTooSmall':
      return {
        cause: `${formatSubject(reason.conditionLabels, 'has', 'have')} fewer than ${MIN_REPLICATE_COUNT} biological replicates with a value.`,
        remedy: `A test needs at least ${MIN_REPLICATE_COUNT} in the control and in one other group. Technical replicates do not count.`,
      };
    case 'incompleteFactorial':
      return {
        cause: `${formatSubject(reason.conditionLabels, 'has', 'have')} fewer than ${MIN_REPLICATE_COUNT} biological replicates with a value.`,
        remedy: `A two-way ANOVA needs at least ${MIN_REPLICATE_COUNT} in every combination of two levels of each factor, including the control of the compared factor. Add samples, choose another control, or compare the groups as one factor.`,
      };
    case 'missingSources':
      return {
        cause: `${formatSubject(reason.sampleNames, 'has', 'have')} no donor or animal to be matched by.`,
        remedy: 'Fill in Donor in the design table, or leave the sample out of the plan.',
      };
    case 'incompleteSources':
      return {
        cause: `${formatSubject(reason.sourceNames, 'does', 'do')} not have a value in every condition.`,
        remedy:
          'A matched test needs every donor in every condition. Leave their samples out of the plan, measure the missing ones, or compare only conditions that share their donors.',
      };
    case 'sourcesSpanRuns':
      return {
        cause: `The paired samples of ${formatNameList(reason.sourceNames)} were measured in different runs.`,
        remedy: 'Measure both samples of a pair in the same run, or leave them out of the plan.',
      };
    case 'repeatedSources':
      return {
        cause: `${formatSubject(reason.sourceNames, 'appears', 'appear')} in several conditions, so the samples are not independent.`,
        remedy:
          'Switch on “Match by donor” if every donor is in every condition. Otherwise test one factor at a time.',
      };
    case 'runsConfounded':
      return {
        cause: `${formatSubject(reason.geneNames, 'was', 'were')} measured in runs that hold the groups in different proportions, so a difference between runs would look like an effect.`,
        remedy:
          'In the plan, choose inter-run calibrators that are in every run, leave out the samples from another run, or state that the runs are comparable.',
      };
    case 'zeroVariance':
      return {
        cause: 'The replicates show no variation, so a p-value cannot be calculated.',
        remedy: 'Check that the same values were not imported for several samples.',
      };
  }
}

/** Formats why a sample has no value: `Il6 not detected`, `Reference gene Gapdh not measured`. */
export function formatLeftOutReason({ reason, geneName, isReferenceGene }: LeftOutSample): string {
  const gene = isReferenceGene ? `Reference gene ${geneName}` : geneName;
  switch (reason) {
    case 'notDetected':
      return `${gene} not detected`;
    case 'excluded':
      return `${gene} excluded in every well`;
    case 'notMeasured':
      return `${gene} not measured`;
  }
}
