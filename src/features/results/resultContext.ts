import { createContext, useContext, useMemo } from 'react';
import { useLocalValue } from '../../data/hooks';
import type { SavedResult } from '../../data/queries/savedResults';
import type { AnalysisResult } from '../../data/records/analysisRecords';
import type { GeneResult } from '../../domain/analysis/geneResult';
import type { ChartInput } from '../../domain/charts/panel';
import { useStackNavigation } from '../common/routes';

/** The result on the screen. `item` is its catalog entry. */
type OpenResult = ChartInput & { item: AnalysisResult };

export const ResultContext = createContext<OpenResult | null>(null);

/** Returns a value for `ResultContext` that changes only when what it holds does. */
export function useResultContextValue({ item, content, options }: SavedResult): OpenResult {
  const { cqTerm } = useLocalValue('units');
  return useMemo(
    () => ({ item, result: content, options, cqTerm }),
    [item, content, options, cqTerm],
  );
}

export function useOpenResult(): OpenResult {
  const openResult = useContext(ResultContext);
  if (!openResult) throw new Error('useOpenResult requires a ResultContext provider');
  return openResult;
}

/** Returns `openGene`, which pushes the screen with the statistics and samples of one gene. */
export function useGeneNavigation(): (gene: GeneResult) => void {
  const navigation = useStackNavigation();
  const { item, result } = useOpenResult();
  return (gene) =>
    navigation.navigate('GeneResult', { resultId: item.id, geneIndex: result.genes.indexOf(gene) });
}
