import type { Layout } from '../../domain/plates/well';
import type { RecordReader } from '../storage/recordReader';

/** The layout of a plate whose layout record has not synced yet. */
const EMPTY_LAYOUT: Layout = { format: 96, wells: [] };

export function getPlateLayout(reader: RecordReader, plateId: string): Layout {
  return reader.getScopedRecord('plateLayout', plateId) ?? EMPTY_LAYOUT;
}
