import { type ChartOptions, DEFAULT_CHART_OPTIONS } from '../../domain/charts/chartOptions';
import type { RecordReader } from '../storage/recordReader';

export function getChartOptions(reader: RecordReader, planId: string): ChartOptions {
  return reader.getScopedRecord('chartSettings', planId)?.options ?? DEFAULT_CHART_OPTIONS;
}
