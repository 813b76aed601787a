import { z } from 'zod';

export const indexSchema = z.int().nonnegative();
export const intervalSchema = z.object({ lower: z.number(), upper: z.number() });

/** One condition against a baseline condition. */
const comparisonSchema = z.object({
  baselineConditionIndex: indexSchema,
  conditionIndex: indexSchema,
  /** The difference of the log2 means: condition minus baseline. */
  log2FoldChange: z.number(),
  /** Of `log2FoldChange`. */
  standardError: z.number(),
  /** 95% interval. Simultaneous for Dunnett and Tukey; unadjusted otherwise, also for Holm. */
  log2Interval: intervalSchema,
  foldChange: z.number(),
  foldChangeInterval: intervalSchema,
  /** The studentised range q for Tukey; otherwise t. */
  statistic: z.number(),
  degreesOfFreedom: z.number(),
  /** The value to report and to draw on a bracket: adjusted by the test's `adjustment`. */
  pValue: z.number(),
  unadjustedPValue: z.number(),
});

const anovaTermSchema = z.object({
  /** A one-factor model has `firstFactor`. `source` is the block of a matched design. */
  term: z.enum(['firstFactor', 'secondFactor', 'interaction', 'source']),
  /** For display: `Time`, `Genotype × Treatment`, `Source`. */
  label: z.string(),
  /** True for the one term that answers the plan's question and gives the test's `pValue`. */
  isPrimary: z.boolean(),
  sumOfSquares: z.number(),
  degreesOfFreedom: z.number(),
  fStatistic: z.number(),
  pValue: z.number(),
});

const completedTestSchema = z.object({
  status: z.literal('completed'),
  /** The `blocked` methods use the source as a block and assume sphericity. */
  method: z.enum([
    'welch',
    'paired',
    'oneWayAnova',
    'blockedOneWayAnova',
    'twoWayAnova',
    'blockedTwoWayAnova',
  ]),
  /**
   * Of the t-test or the one-factor omnibus test. With two factors: of the second factor for a
   * `mainEffect` question, and of the interaction otherwise.
   */
  pValue: z.number(),
  /** `pValue` adjusted across the tested genes. `null` if only one gene was tested. */
  benjaminiHochbergPValue: z.number().nullable(),
  /** `null` for t-tests. */
  anova: z
    .object({
      terms: z.array(anovaTermSchema),
      residual: z.object({ sumOfSquares: z.number(), degreesOfFreedom: z.number() }),
    })
    .nullable(),
  /** How `comparisons` are adjusted for multiplicity within the gene. */
  adjustment: z.enum(['none', 'dunnett', 'tukey', 'holm']),
  /** A t-test has exactly one, which holds its statistics. Empty if post-hoc tests are off. */
  comparisons: z.array(comparisonSchema),
});

const skipReasonSchema = z.discriminatedUnion('code', [
  /** The control has no value, so the gene has ΔCq only. */
  z.object({ code: z.literal('controlNotDetected') }),
  /** The listed conditions have n < 3, and too few others remain. */
  z.object({ code: z.literal('groupTooSmall'), conditionLabels: z.array(z.string()) }),
  /** The listed cells are empty or have n < 3, and no complete 2 × 2 design remains. */
  z.object({ code: z.literal('incompleteFactorial'), conditionLabels: z.array(z.string()) }),
  /** Matched design: the listed samples have no source. */
  z.object({ code: z.literal('missingSources'), sampleNames: z.array(z.string()) }),
  /** Matched design: the listed sources lack a value in at least one condition. */
  z.object({ code: z.literal('incompleteSources'), sourceNames: z.array(z.string()) }),
  /** Matched design: the listed sources were measured in more than one run. */
  z.object({ code: z.literal('sourcesSpanRuns'), sourceNames: z.array(z.string()) }),
  /** Unmatched two-factor design: the listed sources appear in several cells. */
  z.object({ code: z.literal('repeatedSources'), sourceNames: z.array(z.string()) }),
  /** The listed genes (the target or its references) have runs confounded with conditions. */
  z.object({ code: z.literal('runsConfounded'), geneNames: z.array(z.string()) }),
  /** The standard error or residual SD is below 1e-10. */
  z.object({ code: z.literal('zeroVariance') }),
]);

export const geneTestSchema = z.discriminatedUnion('status', [
  completedTestSchema,
  z.object({ status: z.literal('skipped'), reason: skipReasonSchema }),
]);

export type GeneTest = z.infer<typeof geneTestSchema>;
export type CompletedTest = z.infer<typeof completedTestSchema>;
export type TestMethod = CompletedTest['method'];
export type Comparison = z.infer<typeof comparisonSchema>;
export type AnovaTerm = z.infer<typeof anovaTermSchema>;
export type SkipReason = z.infer<typeof skipReasonSchema>;
