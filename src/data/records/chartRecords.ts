import { z } from 'zod';

/** Display options for the results of one plan. `id` is the plan's id. */
export const chartSettingsSchema = z.object({ id: z.string() });
