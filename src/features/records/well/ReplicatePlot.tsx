import type { ImportDetails } from '../../../data/queries/importDetails';
import { getWellStatus } from '../../../domain/analysis/measurements';
import { formatThreshold, formatThresholdCycles } from '../../../domain/dataChecks/flagText';
import { isDetected, listReplicates } from '../../../domain/dataChecks/replicateSets';
import { formatMeasuredValue } from '../../../domain/dataChecks/wellStatusText';
import { formatCq } from '../../../domain/formatNumber';
import { isNegativeControl } from '../../../domain/plates/wellRoles';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { calculateMedian } from '../../../domain/statistics/descriptive';
import { DotPlot, type DotPlotRow } from '../DotPlot';

type ReplicatePlotProps = { details: ImportDetails; measurement: WellMeasurement; width: number };

/** In a larger replicate set, the other wells share one row. */
const MAX_ROW_COUNT = 8;

/** A pair is checked by its difference, so its band is `thresholdCycles` wide in total. */
function createBand(cqValues: number[], thresholdCycles: number) {
  if (cqValues.length < 2) return null;
  const medianCq = calculateMedian(cqValues);
  const isPair = cqValues.length === 2;
  const halfWidthCycles = isPair ? thresholdCycles / 2 : thresholdCycles;
  return {
    start: medianCq - halfWidthCycles,
    end: medianCq + halfWidthCycles,
    label: isPair
      ? formatThresholdCycles(thresholdCycles)
      : `Median ± ${formatThreshold(thresholdCycles)}`,
  };
}

function createWellRow(
  replicate: WellMeasurement,
  { details, measurement }: ReplicatePlotProps,
): DotPlotRow {
  const isFlagged = details.checks.openFlags.some((flag) => flag.measurement === replicate);
  const includedVariant = isFlagged ? 'flagged' : 'normal';
  return {
    key: replicate.well.position,
    label: replicate.well.position,
    values: replicate.cq === null ? [] : [replicate.cq],
    valueText: formatCq(replicate.cq),
    variant: getWellStatus(replicate) === 'excluded' ? 'excluded' : includedVariant,
    isEmphasised: replicate === measurement,
  };
}

function listPlotRows(replicates: WellMeasurement[], props: ReplicatePlotProps): DotPlotRow[] {
  if (replicates.length <= MAX_ROW_COUNT) {
    return replicates.map((replicate) => createWellRow(replicate, props));
  }
  const others = replicates
    .filter(isDetected)
    .filter((replicate) => replicate !== props.measurement);
  return [
    createWellRow(props.measurement, props),
    {
      key: 'others',
      label: 'Others',
      values: others.map(({ cq }) => cq),
      valueText: '',
      variant: 'normal',
    },
  ];
}

/** Plots `measurement` among its technical replicates. Renders nothing if there is no comparison. */
export function ReplicatePlot(props: ReplicatePlotProps) {
  const { details, measurement, width } = props;
  const replicates = listReplicates(details.checks.measurements, measurement);
  const rows = listPlotRows(replicates, props);
  if (rows.length < 2 || rows.every((row) => row.values.length === 0)) return null;
  const cqValues = replicates.filter(isDetected).map(({ cq }) => cq);
  const band = createBand(cqValues, details.thresholds.replicateDeviationCycles);
  const valueTexts = replicates.map(
    (replicate) => `${replicate.well.position}: ${formatMeasuredValue(replicate)}`,
  );
  return (
    <DotPlot
      accessibilityLabel={`Technical replicates. ${valueTexts.join('; ')}`}
      width={width}
      labelWidth={48}
      rows={rows}
      band={isNegativeControl(measurement.well.role) ? null : band}
    />
  );
}
