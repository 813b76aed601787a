import { FileReadException } from './fileError';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 50 * BYTES_PER_MB;
export const MAX_WORKBOOK_PART_SIZE_BYTES = 16 * BYTES_PER_MB;
export const MAX_TABLE_ROW_COUNT = 10_000;

export function checkPartSize(
  sizeBytes: number,
  maxSizeBytes = MAX_WORKBOOK_PART_SIZE_BYTES,
): void {
  if (sizeBytes <= maxSizeBytes) return;
  throw new FileReadException({ code: 'inflatedPartTooLarge', maxSizeBytes });
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_TABLE_ROW_COUNT) return;
  throw new FileReadException({ code: 'tooManyRows', maxRowCount: MAX_TABLE_ROW_COUNT });
}
