import { countOpenFlags } from '../../data/queries/dataChecks';
import { listActiveImports } from '../../data/queries/importMeasurements';
import type { ResultImport } from '../../data/records/importRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatCount } from '../../domain/formatNumber';
import type { Destination } from './routes';

export type Link = { label: string; destination: Destination };

/** Labels a button that opens Plate QC. */
export function formatPlateQcLabel(openFlagCount: number): string {
  return openFlagCount > 0 ? `Review ${formatCount(openFlagCount, 'flag')}` : 'Open plate QC';
}

/** Returns a link to the first other plate of the experiment that has open flags. */
export function findOtherFlaggedPlate(
  reader: RecordReader,
  { id, experimentId }: ResultImport,
): Link | null {
  const otherImports = listActiveImports(reader, experimentId).filter((other) => other.id !== id);
  reader.requireScopes(otherImports.flatMap((other) => [other.id, other.plateId]));
  const flaggedImport = otherImports.find((other) => countOpenFlags(reader, other) > 0);
  const plate = flaggedImport && reader.getRecord('plate', flaggedImport.plateId);
  if (!flaggedImport || !plate) return null;
  return {
    label: `Review the flags of ${plate.name}`,
    destination: { name: 'PlateQc', params: { importId: flaggedImport.id } },
  };
}
