import { convertToFoldChange } from '../analysis/foldChange';
import type { ConditionSummary } from '../analysis/geneResult';
import { MIN_REPLICATE_COUNT } from '../analysis/selectModel';
import { calculateStandardDeviation } from '../statistics/descriptive';
import { calculateTCriticalValue, type Interval } from '../statistics/tDistribution';
import type { ErrorBarType } from './chartOptions';

export type ValueKind = 'foldChange' | 'log2FoldChange' | 'deltaCq';

/** One condition of one gene, in the unit of the value axis. */
export type PlottedValues = {
  replicates: { value: number; sourceName: string | null }[];
  /** `null` if there is no replicate. */
  mean: number | null;
  errorBar: Interval | null;
};

function getLog2HalfWidth(summary: ConditionSummary, errorBarType: ErrorBarType): number | null {
  if (errorBarType === 'SD') return summary.log2StandardDeviation;
  if (errorBarType === 'SEM') return summary.log2StandardError;
  return summary.log2Interval && (summary.log2Interval.upper - summary.log2Interval.lower) / 2;
}

/** A saved result holds no dispersion for a gene without fold changes. */
function calculateDeltaCqHalfWidth(summary: ConditionSummary, errorBarType: ErrorBarType): number {
  const values = summary.replicates.map(({ deltaCq }) => deltaCq);
  const standardDeviation = calculateStandardDeviation(values);
  if (errorBarType === 'SD') return standardDeviation;
  const standardError = standardDeviation / Math.sqrt(values.length);
  if (errorBarType === 'SEM') return standardError;
  return standardError * calculateTCriticalValue(values.length - 1);
}

/** An error bar is symmetric on the log2 scale and back-transformed for `foldChange`. */
export function getPlottedValues(
  summary: ConditionSummary,
  valueKind: ValueKind,
  errorBarType: ErrorBarType,
): PlottedValues {
  const convertValue = (value: number) =>
    valueKind === 'foldChange' ? convertToFoldChange(value) : value;
  const center = summary.log2FoldChange ?? summary.meanDeltaCq;
  if (center === null) return { replicates: [], mean: null, errorBar: null };

  const getHalfWidth = valueKind === 'deltaCq' ? calculateDeltaCqHalfWidth : getLog2HalfWidth;
  const halfWidth =
    summary.replicates.length < MIN_REPLICATE_COUNT ? null : getHalfWidth(summary, errorBarType);
  return {
    replicates: summary.replicates.map(({ log2FoldChange, deltaCq, sourceName }) => ({
      value: convertValue(log2FoldChange ?? deltaCq),
      sourceName,
    })),
    mean: convertValue(center),
    errorBar:
      halfWidth === null
        ? null
        : { lower: convertValue(center - halfWidth), upper: convertValue(center + halfWidth) },
  };
}

/** Returns the replicates and the ends of the error bar. */
export function listExtentValues({ replicates, errorBar }: PlottedValues): number[] {
  const values = replicates.map(({ value }) => value);
  return errorBar ? [...values, errorBar.lower, errorBar.upper] : values;
}
