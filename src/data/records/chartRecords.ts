import { z } from 'zod';
import { chartOptionsSchema } from '../../domain/charts/chartOptions';

/** Display options for the results of one plan. `id` is the plan's id. */
export const chartSettingsSchema = z.object({ id: z.string(), options: chartOptionsSchema });
