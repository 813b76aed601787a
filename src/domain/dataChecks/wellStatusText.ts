import type { ResultWell } from '../analysis/resultContent';

const WELL_STATUS_NAMES: Record<ResultWell['status'], string> = {
  detected: 'Detected',
  notDetected: 'Not detected',
  absent: 'Not in file',
  excluded: 'Excluded',
};

export function formatWellStatus(status: ResultWell['status']): string {
  return WELL_STATUS_NAMES[status];
}
