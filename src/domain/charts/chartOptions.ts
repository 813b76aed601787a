import { z } from 'zod';

const seriesColorNameSchema = z.enum(['grey', 'teal', 'orange', 'blue', 'purple', 'brown']);

/** Display options. None of them affects a number of a result. */
export const chartOptionsSchema = z.object({
  /** A time course is always drawn as lines. */
  chartType: z.enum(['bar', 'scatter']),
  /** `CI` is the 95% confidence interval of a condition's mean. */
  errorBarType: z.enum(['SD', 'SEM', 'CI']),
  isLog2: z.boolean(),
  facetBy: z.enum(['gene', 'group']),
  hasSharedScale: z.boolean(),
  /** `automatic` is stars, except for exact p-values on the brackets of an exported figure. */
  significanceLabel: z.enum(['automatic', 'stars', 'pValue', 'none']),
  /** The user's choices. A series is a condition, or a line of a time course. */
  seriesColors: z.array(z.object({ seriesName: z.string(), colorName: seriesColorNameSchema })),
});

export type ChartOptions = z.infer<typeof chartOptionsSchema>;
export type ErrorBarType = ChartOptions['errorBarType'];
export type SeriesColorName = z.infer<typeof seriesColorNameSchema>;

export const DEFAULT_CHART_OPTIONS: ChartOptions = {
  chartType: 'bar',
  errorBarType: 'SD',
  isLog2: false,
  facetBy: 'gene',
  hasSharedScale: false,
  significanceLabel: 'automatic',
  seriesColors: [],
};

export const SERIES_COLOR_NAMES = seriesColorNameSchema.options;
