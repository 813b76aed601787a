import { formatCount } from '../../domain/formatNumber';

/** Labels a button that opens Plate QC. */
export function formatPlateQcLabel(openFlagCount: number): string {
  return openFlagCount > 0 ? `Review ${formatCount(openFlagCount, 'flag')}` : 'Open plate QC';
}
