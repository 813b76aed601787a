import { z } from 'zod';
import { qpcrRecipeSchema } from '../../domain/plates/qpcrRecipe';
import { rtProtocolSchema } from '../../domain/reverseTranscription/rtProtocol';

export const primerTemplateSchema = z.object({
  id: z.string(),
  /** The gene symbol. */
  name: z.string(),
  isReference: z.boolean(),
  efficiencyPercent: z.number().positive().nullable(),
  forwardSequence: z.string(),
  reverseSequence: z.string(),
  ampliconLengthBp: z.int().positive().nullable(),
});

export const rtTemplateSchema = rtProtocolSchema.extend({ id: z.string() });
export const qpcrTemplateSchema = qpcrRecipeSchema.extend({ id: z.string() });

export type PrimerTemplate = z.infer<typeof primerTemplateSchema>;
export type RtTemplate = z.infer<typeof rtTemplateSchema>;
export type QpcrTemplate = z.infer<typeof qpcrTemplateSchema>;
