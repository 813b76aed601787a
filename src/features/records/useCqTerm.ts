import { useLocalValue } from '../../data/hooks';
import type { CqTerm } from '../../domain/units';

export function useCqTerm(): CqTerm {
  return useLocalValue('units').cqTerm;
}
