import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { ResultContent } from '../../../domain/analysis/resultContent';
import { findCompletedTest } from '../../../domain/results/resultDesign';
import { ListBlock } from '../ElementList';
import { useGeneNavigation, useOpenResult } from '../resultContext';
import { createSummaryTable } from './createSummaryTable';
import { TableCard, TableSection } from './TableCard';

function formatFootnote(result: ResultContent): string {
  const test = findCompletedTest(result);
  const sentences = [
    test && result.conditions.length === 2 && 'Ranges are 95% CIs.',
    test && test.benjaminiHochbergPValue !== null && 'BH: Benjamini–Hochberg, across genes.',
    'Tap a gene for its comparisons, samples and wells.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SummaryTable({
  genes,
  isWideLayout,
}: {
  genes: GeneResult[];
  isWideLayout: boolean;
}) {
  const openResult = useOpenResult();
  const table = createSummaryTable(openResult, genes, useGeneNavigation());
  const footnote = formatFootnote(openResult.result);
  return (
    <ListBlock>
      {isWideLayout ? (
        <TableSection table={{ ...table, title: 'Statistics' }} footnote={footnote} />
      ) : (
        <TableCard>
          <TableSection table={table} footnote={footnote} />
        </TableCard>
      )}
    </ListBlock>
  );
}
