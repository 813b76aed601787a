import { z } from 'zod';
import { geneTestSchema, indexSchema, intervalSchema } from './geneTest';

/** The three relative values are `null` if the control has no value for the gene. */
const expressionFields = {
  /** Target Cq minus the mean reference Cq, after calibration and without efficiency weighting. */
  deltaCq: z.number(),
  /** `deltaCq` minus the control's mean `deltaCq`. */
  deltaDeltaCq: z.number().nullable(),
  /** Equals `-deltaDeltaCq` unless efficiencies are corrected. Tests run on this value. */
  log2FoldChange: z.number().nullable(),
  foldChange: z.number().nullable(),
};

const sampleExpressionSchema = z.object({
  sampleIndex: indexSchema,
  /** Indexes into the result's `measurements`, which hold the wells. */
  targetMeasurementIndex: indexSchema,
  referenceMeasurementIndexes: z.array(indexSchema),
  /** The mean Cq of the target and the mean over the references, both after calibration. */
  targetCq: z.number(),
  referenceCq: z.number(),
  ...expressionFields,
});

/** One biological replicate, which is one point of a chart. */
const replicateSchema = z.object({
  /** The sample's name, or the source's if several samples are averaged. */
  label: z.string(),
  /** Spelled identically throughout the result, so `===` finds a pair. `null` if blank. */
  sourceName: z.string().nullable(),
  ...expressionFields,
  /** Samples that share a source and a condition are averaged into one replicate. */
  samples: z.array(sampleExpressionSchema),
});

/** Statistics of the replicates' log2 values. Back-transform a bar as 2^(log2FoldChange ± SD). */
const conditionSummarySchema = z.object({
  conditionIndex: indexSchema,
  /**
   * `tested`: in the model of a completed test. `descriptiveOnly`: has values but is in no model.
   * `notDetected`: no replicate, because the target did not amplify. `noData`: no replicate for
   * another reason, which `leftOutSamples` gives.
   */
  status: z.enum(['tested', 'descriptiveOnly', 'notDetected', 'noData']),
  /** n is the length of this array. */
  replicates: z.array(replicateSchema),
  /** `null` if n = 0. */
  meanDeltaCq: z.number().nullable(),
  /** The mean; exactly 0 for the control. `null` if n = 0 here or in the control. */
  log2FoldChange: z.number().nullable(),
  /** The geometric mean; exactly 1 for the control. */
  foldChange: z.number().nullable(),
  /** These four are also `null` if n = 1. */
  log2StandardDeviation: z.number().nullable(),
  log2StandardError: z.number().nullable(),
  /** 95% t interval of this condition's mean alone. A comparison has the interval of a ratio. */
  log2Interval: intervalSchema.nullable(),
  foldChangeInterval: intervalSchema.nullable(),
});

/** A sample of the plan that has no value for one target gene. */
const leftOutSampleSchema = z.object({
  sampleIndex: indexSchema,
  /** `excluded`: every well is excluded. `notMeasured`: no well, or absent from the file. */
  reason: z.enum(['notDetected', 'excluded', 'notMeasured']),
  /** The gene that `reason` describes: the target itself or one of the references. */
  geneName: z.string(),
  isReferenceGene: z.boolean(),
});

export const geneResultSchema = z.object({
  geneName: z.string(),
  /** False if the control has no value. The gene then shows ΔCq only. */
  hasFoldChanges: z.boolean(),
  /** Same length and order as the result's `conditions`. */
  conditions: z.array(conditionSummarySchema),
  test: geneTestSchema,
  /**
   * How differences between runs are handled: the weakest case among the target and its references.
   * `balanced`: every run holds the conditions in the same proportions. `matchedWithinRuns`: each
   * source stays in one run. `statedComparable`: only the plan's `hasComparableRuns` allows a test.
   * `confoundedOutsideModel`: the test is valid, but a condition that it omits is confounded.
   */
  runHandling: z.enum([
    'singleRun',
    'calibrated',
    'matchedWithinRuns',
    'balanced',
    'statedComparable',
    'confoundedOutsideModel',
    'confounded',
  ]),
  leftOutSamples: z.array(leftOutSampleSchema),
});

export type GeneResult = z.infer<typeof geneResultSchema>;
export type ConditionSummary = z.infer<typeof conditionSummarySchema>;
export type Replicate = z.infer<typeof replicateSchema>;
export type SampleExpression = z.infer<typeof sampleExpressionSchema>;
export type LeftOutSample = z.infer<typeof leftOutSampleSchema>;
export type RunHandling = GeneResult['runHandling'];
