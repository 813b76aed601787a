import { memo, type ReactElement } from 'react';
import type { GeneResult } from '../../domain/analysis/geneResult';
import type { ChartStyle } from '../../domain/charts/chartStyle';
import { countPanelsPerRow } from '../../domain/charts/layoutPanel';
import { listPanels, MAX_GENES_PER_TIME_PANEL } from '../../domain/charts/listPanels';
import type { ChartInput } from '../../domain/charts/panel';
import { getElement, splitIntoChunks } from '../../domain/collections';
import { isSingleTimeCourse } from '../../domain/results/resultDesign';
import { useChartStyle } from '../../ui/charts/useChartStyle';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { GeneSymbol } from '../../ui/content/Text';
import { GeneCard } from './cards/GeneCard';
import { TimeCourseOverview } from './cards/TimeCourseOverview';
import { ChartCaption } from './ChartCaption';
import { ElementList, useContentWidth } from './ElementList';
import { FACET_PADDING, FacetRow } from './FacetRow';
import { useGeneNavigation, useOpenResult } from './resultContext';
import { ResultNotes, ResultWarningBanner } from './ResultNotes';
import { type Staleness, StalenessBanner } from './StalenessBanner';
import { GeneStatistics } from './tables/GeneStatistics';
import { SummaryTable } from './tables/SummaryTable';

/** `wide` shows the facets and the summary table together. */
export type ResultView = 'cards' | 'facets' | 'table' | 'wide';

type ViewContext = {
  input: ChartInput;
  width: number;
  chartStyle: ChartStyle;
  isWideLayout: boolean;
  openGene: (gene: GeneResult) => void;
};

/** A longer table is split, so that its rows mount as they scroll into view. */
const MAX_GENES_PER_TABLE = 8;

function listTimeCourseOverviews({ input }: ViewContext): ReactElement[] {
  const geneCount = input.result.genes.filter((gene) => gene.hasFoldChanges).length;
  const canShareChart = geneCount > 1 && geneCount <= MAX_GENES_PER_TIME_PANEL;
  if (!isSingleTimeCourse(input.result) || !canShareChart) return [];
  return [<TimeCourseOverview key="overview" panel={getElement(listPanels(input, 'group'), 0)} />];
}

function listGeneCards({ input, openGene }: ViewContext): ReactElement[] {
  const panels = listPanels(input, 'gene');
  return input.result.genes.map((gene, index) => (
    <GeneCard
      key={`card ${index}`}
      gene={gene}
      panel={getElement(panels, index)}
      onPress={() => openGene(gene)}
    />
  ));
}

function listFacetRows({ input, width, chartStyle, isWideLayout }: ViewContext): ReactElement[] {
  const panels = listPanels(input);
  const gap = 2 * FACET_PADDING[isWideLayout ? 'wide' : 'card'];
  const panelsPerRow = countPanelsPerRow(panels, { width: width - gap, gap }, chartStyle);
  return splitIntoChunks(panels, panelsPerRow).map((rowPanels, index, rows) => (
    <FacetRow
      key={`facets ${index}`}
      panels={rowPanels}
      panelsPerRow={panelsPerRow}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      isWideLayout={isWideLayout}
    />
  ));
}

function listSummaryTables({ input, isWideLayout }: ViewContext): ReactElement[] {
  return splitIntoChunks(input.result.genes, MAX_GENES_PER_TABLE).map((genes, index) => (
    <SummaryTable key={`summary ${index}`} genes={genes} isWideLayout={isWideLayout} />
  ));
}

function listGeneStatistics({ input, openGene }: ViewContext): ReactElement[] {
  return input.result.genes.map((gene, index) => {
    const action = { label: 'Samples', onPress: () => openGene(gene) };
    const header = (
      <SectionHeader title={<GeneSymbol>{gene.geneName}</GeneSymbol>} action={action} />
    );
    return <GeneStatistics key={`statistics ${index}`} gene={gene} header={header} />;
  });
}

function listViewElements(view: ResultView, context: ViewContext): ReactElement[] {
  const caption = <ChartCaption key="caption" />;
  switch (view) {
    case 'cards':
      return [caption, ...listTimeCourseOverviews(context), ...listGeneCards(context)];
    case 'facets':
      return [caption, ...listFacetRows(context)];
    case 'table':
      return [...listSummaryTables(context), ...listGeneStatistics(context)];
    case 'wide':
      return [...listFacetRows(context), ...listSummaryTables(context)];
  }
}

type ResultBodyProps = { view: ResultView; staleness: Staleness };

export const ResultBody = memo(function ResultBody({ view, staleness }: ResultBodyProps) {
  const context = {
    input: useOpenResult(),
    width: useContentWidth(),
    chartStyle: useChartStyle(),
    isWideLayout: view === 'wide',
    openGene: useGeneNavigation(),
  };
  const banners = (
    <>
      <StalenessBanner staleness={staleness} />
      <ResultWarningBanner />
    </>
  );
  const elements = [...listViewElements(view, context), <ResultNotes key="notes" />];
  return <ElementList key={view} header={banners} elements={elements} />;
});
