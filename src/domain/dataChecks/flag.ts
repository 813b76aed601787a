import { z } from 'zod';

const controlRoleSchema = z.enum(['ntc', 'noRt']);

/** What one check found in one well. */
const findingSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('highCq'), thresholdCq: z.number() }),
  z.object({
    code: z.literal('amplifiedControl'),
    role: controlRoleSchema,
    thresholdCq: z.number(),
  }),
  z.object({
    code: z.literal('controlNearSamples'),
    role: controlRoleSchema,
    highestSampleCq: z.number(),
    thresholdCycles: z.number(),
  }),
  /** `deviationCycles` is the well's Cq minus the median of its replicate set. */
  z.object({
    code: z.literal('replicateOutlier'),
    deviationCycles: z.number(),
    thresholdCycles: z.number(),
  }),
  z.object({
    code: z.literal('divergentPair'),
    differenceCycles: z.number(),
    thresholdCycles: z.number(),
  }),
  z.object({ code: z.literal('partialDetection'), detectedCount: z.int(), wellCount: z.int() }),
]);

/** A flag with everything that describes it, so that a saved result outlives its plates. */
export const openFlagSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('well'),
    importId: z.string(),
    plateName: z.string(),
    position: z.string(),
    geneName: z.string(),
    sampleName: z.string().nullable(),
    cq: z.number().nullable(),
    finding: findingSchema,
  }),
  z.object({
    kind: z.literal('referenceDrift'),
    geneName: z.string(),
    driftCycles: z.number(),
    thresholdCycles: z.number(),
  }),
  z.object({
    kind: z.literal('referenceAgreement'),
    geneName: z.string(),
    stabilityM: z.number(),
    thresholdM: z.number(),
  }),
]);

export type Finding = z.infer<typeof findingSchema>;
export type OpenFlag = z.infer<typeof openFlagSchema>;
export type OpenWellFlag = Extract<OpenFlag, { kind: 'well' }>;

export function isControlFinding({ code }: Finding): boolean {
  return code === 'amplifiedControl' || code === 'controlNearSamples';
}
