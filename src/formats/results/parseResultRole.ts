import type { ResultRow } from '../../domain/resultImport/resultRow';
import { parseRole } from '../tables/cellValues';

/** Combines a sample type with the gene's type. Only a standard keeps its `quantity`. */
export function parseResultRole(
  sampleTypeText: string,
  isReferenceGene: boolean,
  quantity: number | null,
): Pick<ResultRow, 'role' | 'quantity'> {
  // In an Opticon export, unlike in a layout, a blank is a reaction without template.
  const role = sampleTypeText === 'Blank' ? 'ntc' : parseRole(sampleTypeText);
  if (role === 'standard') return { role, quantity: quantity && quantity > 0 ? quantity : null };
  if (role === 'ntc' || role === 'noRt') return { role, quantity: null };
  if (isReferenceGene) return { role: 'reference', quantity: null };
  return { role: role === 'empty' ? null : role, quantity: null };
}
