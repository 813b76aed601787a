import { z } from 'zod';

const reagentComponentSchema = z.object({
  /** Stable within a protocol, so that an "added" mark survives a rename. */
  id: z.string(),
  name: z.string(),
  volumePerReactionUl: z.number().positive(),
  /** One-based. RNA and water belong to step 1. */
  stepNumber: z.int().positive(),
  /** No-RT controls receive water in place of this component. */
  isEnzyme: z.boolean(),
});

const programStepSchema = z.object({
  label: z.string(),
  temperatureC: z.number(),
  /** `null` is a final hold. */
  durationSeconds: z.int().positive().nullable(),
});

export const rtProtocolSchema = z.object({
  name: z.string(),
  reactionVolumeUl: z.number().positive(),
  /** The name of step n is at index n − 1. */
  stepNames: z.array(z.string()),
  components: z.array(reagentComponentSchema),
  program: z.array(programStepSchema),
  kitName: z.string(),
  lotNumber: z.string(),
});

export type ReagentComponent = z.infer<typeof reagentComponentSchema>;
export type ProgramStep = z.infer<typeof programStepSchema>;
export type RtProtocol = z.infer<typeof rtProtocolSchema>;
