import type { ResultWell } from '../analysis/resultContent';
import { formatCq } from '../formatNumber';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';

const WELL_STATUS_NAMES: Record<ResultWell['status'], string> = {
  detected: 'Detected',
  notDetected: 'Not detected',
  absent: 'Not in file',
  excluded: 'Excluded',
};

export function formatWellStatus(status: ResultWell['status']): string {
  return WELL_STATUS_NAMES[status];
}

/** Formats as `25.90`, `25.90, excluded`, `Not detected` or `Not in file`. */
export function formatMeasuredValue({ rowIndex, cq, exclusionReason }: WellMeasurement): string {
  if (rowIndex === null) return WELL_STATUS_NAMES.absent;
  const valueText = cq === null ? WELL_STATUS_NAMES.notDetected : formatCq(cq);
  return exclusionReason === null ? valueText : `${valueText}, excluded`;
}
