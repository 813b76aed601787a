import { memo, useState } from 'react';
import { useQuery } from '../../../data/hooks';
import { getResultStaleness } from '../../../data/queries/resultStaleness';
import { getSavedResult, type SavedResult } from '../../../data/queries/savedResults';
import { listPanels } from '../../../domain/charts/listPanels';
import { getElement, groupBy, splitIntoChunks } from '../../../domain/collections';
import { getConditionLabel } from '../../../domain/results/resultDesign';
import { listSampleRows, type SampleRow } from '../../../formats/exports/sampleTable';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { GeneSymbol } from '../../../ui/content/Text';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { GeneCard } from '../cards/GeneCard';
import { ChartCaption } from '../ChartCaption';
import { ElementList, ListBlock } from '../ElementList';
import { ResultContext, useOpenResult, useResultContextValue } from '../resultContext';
import { StalenessBanner } from '../StalenessBanner';
import { GeneStatistics } from '../tables/GeneStatistics';
import { SampleTableCard } from './SampleTableCard';
import { SampleWellsSheet } from './SampleWellsSheet';

type GeneBodyProps = { geneIndex: number; onPressSample: (row: SampleRow) => void };

const MAX_SAMPLES_PER_CARD = 24;

const GeneBody = memo(function GeneBody({ geneIndex, onPressSample }: GeneBodyProps) {
  const openResult = useOpenResult();
  const { item, result } = openResult;
  const staleness = useQuery(getResultStaleness, item.id);
  const gene = getElement(result.genes, geneIndex);
  const rowsByCondition = groupBy(
    listSampleRows({ ...result, genes: [gene] }),
    (row) => row.conditionIndex,
  );
  const sampleCards = [...rowsByCondition].flatMap(([conditionIndex, rows]) =>
    splitIntoChunks(rows, MAX_SAMPLES_PER_CARD).map((chunk, index) => (
      <SampleTableCard
        key={`samples ${conditionIndex} ${index}`}
        heading={getConditionLabel(result, conditionIndex)}
        rows={chunk}
        onPressRow={onPressSample}
      />
    )),
  );
  return (
    <ElementList
      header={
        <>
          <StalenessBanner staleness={staleness} />
          <ChartCaption />
        </>
      }
      elements={[
        <GeneCard
          key="card"
          gene={gene}
          panel={getElement(listPanels(openResult, 'gene'), geneIndex)}
        />,
        <GeneStatistics
          key="statistics"
          gene={gene}
          header={<SectionHeader title="Statistics" />}
        />,
        <ListBlock key="samples">
          <SectionHeader title="Samples" detail="Tap one for its wells" />
        </ListBlock>,
        ...sampleCards,
      ]}
    />
  );
});

function GeneContent({ savedResult, geneIndex }: { savedResult: SavedResult; geneIndex: number }) {
  const [openRow, setOpenRow] = useState<SampleRow | null>(null);
  const { geneName } = getElement(savedResult.content.genes, geneIndex);
  const { isSimulated, planName } = savedResult.content;
  const subtitle = isSimulated ? `Simulated · ${planName}` : planName;
  return (
    <ResultContext value={useResultContextValue(savedResult)}>
      <Screen
        header={<ScreenHeader title={<GeneSymbol>{geneName}</GeneSymbol>} subtitle={subtitle} />}
      >
        <GeneBody geneIndex={geneIndex} onPressSample={setOpenRow} />
        {openRow && <SampleWellsSheet row={openRow} onClose={() => setOpenRow(null)} />}
      </Screen>
    </ResultContext>
  );
}

export function GeneResultScreen({ route }: ScreenProps<'GeneResult'>) {
  const { resultId, geneIndex } = route.params;
  return (
    <QueryScreen query={useQuery(getSavedResult, resultId)} title="Gene">
      {(savedResult) => <GeneContent savedResult={savedResult} geneIndex={geneIndex} />}
    </QueryScreen>
  );
}
