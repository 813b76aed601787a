export type PlateFormat = 96 | 384;

/** Zero-based grid coordinates of a well. */
export type WellCoordinates = { rowIndex: number; columnIndex: number };

export const PLATE_DIMENSIONS = {
  96: { rowCount: 8, columnCount: 12 },
  384: { rowCount: 16, columnCount: 24 },
} as const;

const ROW_LABELS = 'ABCDEFGHIJKLMNOP';
const POSITION_PATTERN = /^([A-P])\s?0*([1-9]|1\d|2[0-4])$/;

export function getRowLabel(rowIndex: number): string {
  return ROW_LABELS.charAt(rowIndex);
}

/** Returns the zero-padded position, such as `B07`. Positions sort row-major as plain strings. */
export function formatPosition({ rowIndex, columnIndex }: WellCoordinates): string {
  return getRowLabel(rowIndex) + String(columnIndex + 1).padStart(2, '0');
}

/** `position` must be zero-padded. */
export function getWellCoordinates(position: string): WellCoordinates {
  return {
    rowIndex: ROW_LABELS.indexOf(position.charAt(0)),
    columnIndex: Number(position.slice(1)) - 1,
  };
}

/** Converts `a1` or `A01` to `A01`. Returns `null` if `text` is no position of a 384-well plate. */
export function parsePosition(text: string): string | null {
  const [, rowLabel, columnLabel] = POSITION_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  return rowLabel && columnLabel ? rowLabel + columnLabel.padStart(2, '0') : null;
}

export function isPositionInFormat(position: string, format: PlateFormat): boolean {
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  return rowIndex < rowCount && columnIndex < columnCount;
}

/** Returns the position at the zero-based, row-major `wellIndex`. */
export function getPositionAtIndex(wellIndex: number, format: PlateFormat): string {
  const { columnCount } = PLATE_DIMENSIONS[format];
  return formatPosition({
    rowIndex: Math.floor(wellIndex / columnCount),
    columnIndex: wellIndex % columnCount,
  });
}

/** Returns every position of `format` in row-major order. */
export function listPositions(format: PlateFormat): string[] {
  return Array.from({ length: format }, (_, wellIndex) => getPositionAtIndex(wellIndex, format));
}

/** A comparator for row-major order. */
export function comparePositions(
  first: { position: string },
  second: { position: string },
): number {
  return Number(first.position > second.position) - Number(first.position < second.position);
}
