import { z } from 'zod';

/** A column of the sample design: the group, the time point or a factor that the user named. */
const designVariableSchema = z.object({
  kind: z.enum(['group', 'time', 'custom']),
  /** `Group`, `Time` or the custom factor's name. */
  name: z.string(),
});

const planFactorSchema = z.object({
  variable: designVariableSchema,
  /** The included levels. A time point is named by its label, such as `0.5 h`. */
  levelNames: z.array(z.string()),
  /** `null` until chosen. */
  controlLevelName: z.string().nullable(),
});

/** Every choice that affects a number. Display options are in the `chartSettings` record. */
export const planSettingsSchema = z.object({
  question: z.enum(['twoGroups', 'severalGroups', 'time', 'mainEffect', 'interaction', 'paired']),
  /**
   * Two for `mainEffect`, `interaction` and a `time` question that compares groups (time is then
   * the first); otherwise one. The second factor is compared within each level of the first.
   */
  factors: z.array(planFactorSchema).min(1).max(2),
  /** Restricts the plan to one level of a variable that is not a factor. */
  sampleFilters: z.array(z.object({ variable: designVariableSchema, levelName: z.string() })),
  /** Variables that differ within a condition, and that the user chose to ignore. */
  pooledVariables: z.array(designVariableSchema),
  /** The biological source is a block. Always true for `paired` and false for `twoGroups`. */
  isMatchedBySource: z.boolean(),
  /** Applies to one-factor ANOVA. A matched design uses Dunnett in place of Tukey. */
  postHocTest: z.enum(['dunnett', 'tukey', 'none']),
  targetGeneNames: z.array(z.string()),
  referenceGeneNames: z.array(z.string()),
  /** False means 100% for every gene, whatever `efficiencies` holds. */
  isEfficiencyCorrected: z.boolean(),
  efficiencies: z.array(
    z.object({ geneName: z.string(), efficiencyPercent: z.number().positive() }),
  ),
  /** Every other plate with results is used, including one that is imported later. */
  leftOutPlateIds: z.array(z.string()),
  leftOutSampleIds: z.array(z.string()),
  /** Inter-run calibrators. They belong to no condition. */
  calibratorSampleIds: z.array(z.string()),
  /** Overrides the default of the latest run for a sample and gene that were measured again. */
  runChoices: z.array(
    z.object({ sampleId: z.string(), geneName: z.string(), plateId: z.string() }),
  ),
  /** The user's statement that uncalibrated runs are comparable. */
  hasComparableRuns: z.boolean(),
});

export type PlanSettings = z.infer<typeof planSettingsSchema>;
export type PlanFactor = z.infer<typeof planFactorSchema>;
export type DesignVariable = z.infer<typeof designVariableSchema>;
export type Question = PlanSettings['question'];
