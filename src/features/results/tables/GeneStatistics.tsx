import type { ReactNode } from 'react';
import { formatTestName } from '../../../domain/analysis/analysisText';
import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { CompletedTest } from '../../../domain/analysis/geneTest';
import { SkippedTestNote } from '../cards/SkippedTestNote';
import { ListBlock } from '../ElementList';
import { useOpenResult } from '../resultContext';
import { createAnovaTable, createComparisonTable, createGroupTable } from './geneTables';
import { TableCard, TableSection } from './TableCard';

const INTERVAL_NOTES: Record<CompletedTest['adjustment'], string> = {
  none: 'The range is the 95% CI of the ratio.',
  dunnett: 'Ranges are simultaneous 95% CIs.',
  tukey: 'Ranges are simultaneous 95% CIs.',
  holm: 'Ranges are unadjusted 95% CIs.',
};

function TestTables({ test }: { test: CompletedTest }) {
  const { result } = useOpenResult();
  const testName = formatTestName(test.method);
  return (
    <>
      {test.anova && <TableSection heading={testName} table={createAnovaTable(test.anova)} />}
      {test.comparisons.length > 0 && (
        <TableSection
          heading={test.anova ? 'Post-hoc comparisons' : testName}
          table={createComparisonTable(result, test)}
          footnote={INTERVAL_NOTES[test.adjustment]}
        />
      )}
    </>
  );
}

/** The test, the comparisons and the group summaries of one gene. */
export function GeneStatistics({ gene, header }: { gene: GeneResult; header: ReactNode }) {
  const openResult = useOpenResult();
  return (
    <ListBlock>
      {header}
      <TableCard>
        {gene.test.status === 'completed' && <TestTables test={gene.test} />}
        <TableSection
          heading="Groups"
          table={createGroupTable(openResult, gene)}
          footnote="Ranges are 95% CIs of each group’s own mean. SD and SEM are on the log₂ scale."
        />
        <SkippedTestNote test={gene.test} />
      </TableCard>
    </ListBlock>
  );
}
