import { z } from 'zod';
import { inputDigestSchema } from '../../domain/analysis/inputDigest';
import { planSettingsSchema } from '../../domain/analysis/planSettings';
import { resultContentSchema } from '../../domain/analysis/resultContent';

export const analysisPlanSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  name: z.string(),
  createdAt: z.int(),
  settings: planSettingsSchema,
});

/** Immutable. The catalog entry of a saved result. */
export const analysisResultSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  planId: z.string(),
  /** The plan's name at the time of the run. */
  name: z.string(),
  createdAt: z.int(),
  question: planSettingsSchema.shape.question,
  /** The number of target genes. */
  geneCount: z.int().nonnegative(),
  inputDigest: inputDigestSchema,
  sourceFileNames: z.array(z.string()),
});

/** Immutable and self-contained. `id` is the result's id. */
export const analysisResultContentSchema = resultContentSchema.extend({ id: z.string() });

export type AnalysisPlan = z.infer<typeof analysisPlanSchema>;
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
