import { z } from 'zod';

export const analysisPlanSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  name: z.string(),
  createdAt: z.int(),
});

/** Immutable. The catalog entry of a saved result. */
export const analysisResultSchema = z.object({
  id: z.string(),
  experimentId: z.string(),
  planId: z.string(),
  name: z.string(),
  createdAt: z.int(),
  inputHash: z.string(),
  sourceFileNames: z.array(z.string()),
});

/** Immutable and self-contained. `id` is the result's id. */
export const analysisResultContentSchema = z.object({ id: z.string() });

export type AnalysisPlan = z.infer<typeof analysisPlanSchema>;
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
