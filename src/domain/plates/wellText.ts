import { formatTrimmed } from '../formatNumber';
import { getWellCoordinates } from './positions';
import { findFilledRange } from './viewport';
import type { Layout, Well } from './well';
import { isMeasurementRole, ROLE_NAMES } from './wellRoles';

/** A sample as plates show it. `number` is the label of its wells on every plate of the experiment. */
type PlateSample = {
  id: string;
  number: number;
  name: string;
  groupName: string;
  isTrashed: boolean;
};

export type PlateSamplesById = ReadonlyMap<string, PlateSample>;

/** Counts occupied positions. A multiplex well counts once. */
export function countWells(wells: readonly Well[]): number {
  return new Set(wells.map((well) => well.position)).size;
}

export function formatWellUsage({ format, wells }: Layout): string {
  return `${countWells(wells)} of ${format} wells`;
}

/** Formats the quantity of a standard with at most six significant digits. */
export function formatQuantity(quantity: number): string {
  const rounded = Number(quantity.toPrecision(6));
  return rounded >= 1e-4 && rounded < 1e10 ? formatTrimmed(rounded, 10) : rounded.toExponential();
}

/** Returns the samples that occur in `wells`, ordered by number. */
export function listUsedSamples(
  wells: readonly Well[],
  samplesById: PlateSamplesById,
): PlateSample[] {
  const sampleIds = new Set(wells.map((well) => well.sampleId));
  return [...samplesById.values()].filter((sample) => sampleIds.has(sample.id));
}

/** Describes the entries of one position: `LPS 2 · Tnf (Target)`. */
export function formatWellContent(
  entries: readonly Well[],
  samplesById: ReadonlyMap<string, { name: string }>,
): string {
  const [well] = entries;
  if (!well) return ROLE_NAMES.empty;
  const missingSampleText = isMeasurementRole(well.role) && 'No sample';
  return [
    samplesById.get(well.sampleId ?? '')?.name ?? missingSampleText,
    entries
      .map(({ geneName, role }) => `${geneName || 'No gene'} (${ROLE_NAMES[role]})`)
      .join(' + '),
    well.quantity !== null && `quantity ${formatQuantity(well.quantity)}`,
    well.skipNote !== null && `skipped: ${well.skipNote}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function isNextInRow(position: string, nextPosition: string): boolean {
  const well = getWellCoordinates(position);
  const nextWell = getWellCoordinates(nextPosition);
  return nextWell.rowIndex === well.rowIndex && nextWell.columnIndex === well.columnIndex + 1;
}

/** Returns the first and last position of each range of horizontally adjacent wells. */
export function listAdjacentRanges(
  sortedPositions: readonly string[],
): { start: string; end: string }[] {
  const ranges: { start: string; end: string }[] = [];
  for (const position of sortedPositions) {
    const range = ranges.at(-1);
    if (range && isNextInRow(range.end, position)) range.end = position;
    else ranges.push({ start: position, end: position });
  }
  return ranges;
}

/** Formats a rectangle by its corners (`A01–B03`), and other sets as ranges (`A01–A03, B07`). */
export function formatPositionRanges(positions: Iterable<string>): string {
  const distinctPositions = new Set(positions);
  const sortedPositions = [...distinctPositions].sort();
  if (distinctPositions.size > 1 && findFilledRange(distinctPositions)) {
    return `${sortedPositions[0]}–${sortedPositions.at(-1)}`;
  }
  return listAdjacentRanges(sortedPositions)
    .map(({ start, end }) => (start === end ? start : `${start}–${end}`))
    .join(', ');
}
