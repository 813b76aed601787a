import { getNameKey } from '../../domain/names';
import type { TableRow } from '../tables/readTable';

const LABEL_PATTERN = /^Endogenous Controls?(\(s\))?\s*(=|$)/i;

/** Returns the name keys of the genes in an Applied Biosystems `Endogenous Control` footer row. */
export function findReferenceGeneKeys(rows: readonly TableRow[]): Set<string> {
  const row = rows.find(({ cells }) => LABEL_PATTERN.test(cells[0] ?? ''));
  const names = row?.cells.flatMap((cell) => cell.replace(LABEL_PATTERN, '').split(/[,;]/)) ?? [];
  return new Set(names.map(getNameKey).filter((key) => key !== ''));
}
