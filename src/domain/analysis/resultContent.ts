import { z } from 'zod';
import { checkThresholdsSchema } from '../dataChecks/checkThresholds';
import { openFlagSchema } from '../dataChecks/flag';
import { geneResultSchema } from './geneResult';
import { indexSchema } from './geneTest';
import { planSettingsSchema } from './planSettings';

/** One instrument run: the active import of one plate. */
const runSchema = z.object({
  importId: z.string(),
  plateId: z.string(),
  plateName: z.string(),
  fileName: z.string(),
  runDate: z.iso.date(),
});

const factorSchema = z.object({
  kind: z.enum(['group', 'time', 'custom']),
  name: z.string(),
  /** In display order. Time points ascend. */
  levelNames: z.array(z.string()),
  controlLevelIndex: indexSchema,
});

/** A group, a time point or a combination of two levels. */
const conditionSchema = z.object({
  /** `LPS`, `4 h` or `Knockout · Drug`. */
  label: z.string(),
  /** For each of the result's `factors`, an index into its `levelNames`. */
  levelIndexes: z.array(indexSchema),
  /** `null` unless time is a factor. */
  timeHours: z.number().nullable(),
  /** True for exactly one condition. Every fold change of a summary is relative to it. */
  isControl: z.boolean(),
});

const sampleSchema = z.object({
  id: z.string(),
  name: z.string(),
  sourceName: z.string().nullable(),
  /** `leftOut`: the user left the sample out of the plan. Such a sample has no measurements. */
  role: z.enum(['analysed', 'calibrator', 'leftOut']),
  /** `null` unless `role` is `analysed`. */
  conditionIndex: indexSchema.nullable(),
});

const wellSchema = z.object({
  position: z.string(),
  /** Only `detected` wells enter a mean. `absent`: the file has no row for the well. */
  status: z.enum(['detected', 'notDetected', 'absent', 'excluded']),
  /** The raw value, also when excluded. */
  cq: z.number().nullable(),
  exclusionReason: z.string().nullable(),
});

const excludedControlWellSchema = z.object({
  runIndex: indexSchema,
  position: z.string(),
  role: z.enum(['ntc', 'noRt']),
  geneName: z.string(),
  cq: z.number().nullable(),
  exclusionReason: z.string(),
});

/** The technical replicates of one sample and gene in one run. */
const measurementSchema = z.object({
  sampleIndex: indexSchema,
  /** Spelled as in `settings`. */
  geneName: z.string(),
  runIndex: indexSchema,
  wells: z.array(wellSchema),
  /** The mean of the detected wells, before calibration. `null` if there is none. */
  meanCq: z.number().nullable(),
  /** True if the same sample and gene from another run was used instead. */
  isSuperseded: z.boolean(),
});

/** The inter-run correction of one gene in one run. */
const calibrationSchema = z.object({
  geneName: z.string(),
  runIndex: indexSchema,
  /** The calibrators that were detected in every run of the gene. */
  calibratorSampleIndexes: z.array(indexSchema),
  calibratorMeanCq: z.number(),
  /** Subtracted from each mean Cq: `calibratorMeanCq` minus its mean across the gene's runs. */
  offsetCycles: z.number(),
});

/**
 * A saved result: immutable, self-contained, and free of NaN and Infinity. Every `…Index` field
 * points into the array of that name here.
 */
export const resultContentSchema = z.object({
  experimentName: z.string(),
  isSimulated: z.boolean(),
  planName: z.string(),
  /** `efficiencies` holds exactly the plan's genes if corrected, and is empty otherwise. */
  settings: planSettingsSchema,
  thresholds: checkThresholdsSchema,
  /** The runs that measured a plan gene in a sample or calibrator of the plan, oldest first. */
  runs: z.array(runSchema),
  factors: z.array(factorSchema),
  /** In display order, the first factor varying slowest. A cell without samples is omitted. */
  conditions: z.array(conditionSchema),
  samples: z.array(sampleSchema),
  /** Every well of the plan's samples and genes, each exactly once. */
  measurements: z.array(measurementSchema),
  /** Negative controls of the plan's genes. They enter no number, but excluding one clears its flag. */
  excludedControlWells: z.array(excludedControlWellSchema),
  calibrations: z.array(calibrationSchema),
  /** One per target gene, in the plan's order. */
  genes: z.array(geneResultSchema),
  /** Data-check flags on this result's wells and references that were open when it was saved. */
  openFlags: z.array(openFlagSchema),
});

export type ResultContent = z.infer<typeof resultContentSchema>;
export type ResultRun = z.infer<typeof runSchema>;
export type ResultFactor = z.infer<typeof factorSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type ResultSample = z.infer<typeof sampleSchema>;
export type ResultWell = z.infer<typeof wellSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type ExcludedControlWell = z.infer<typeof excludedControlWellSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
