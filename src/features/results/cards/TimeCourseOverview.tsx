import { StyleSheet, View } from 'react-native';
import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { Panel } from '../../../domain/charts/panel';
import type { Series } from '../../../domain/charts/series';
import { findLargestChange, getConditionLabel } from '../../../domain/results/resultDesign';
import { formatPrimaryPValue } from '../../../domain/results/resultText';
import { PanelChart } from '../../../ui/charts/PanelChart';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { SeriesMarker } from '../../../ui/charts/SeriesMarker';
import { Card } from '../../../ui/content/Card';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { GeneSymbol, Text } from '../../../ui/content/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { ListBlock, useContentWidth } from '../ElementList';
import { useGeneNavigation, useOpenResult } from '../resultContext';
import { FoldChangeValue } from './FoldChangeValue';
import { FULL_WIDTH_PLOT_HEIGHT } from './MultiGroupSummary';

const MARKER_SIZE = 14;

function GeneRow({ gene, series }: { gene: GeneResult; series: Series }) {
  const { result } = useOpenResult();
  const openGene = useGeneNavigation();
  const summary = findLargestChange(result, gene);
  const extremumLabel = (summary.log2FoldChange ?? 0) < 0 ? 'Lowest' : 'Highest';
  return (
    <ListRow
      leading={<SeriesMarker series={series} size={MARKER_SIZE} />}
      title={<GeneSymbol>{gene.geneName}</GeneSymbol>}
      subtitle={<RichSpans text={formatPrimaryPValue(gene)} />}
      hasChevron={false}
      onPress={() => openGene(gene)}
      trailing={
        <View style={styles.values}>
          <FoldChangeValue summary={summary} />
          {summary.foldChange !== null && (
            <Text variant="footnote" color="textSecondary">
              {`${extremumLabel} at ${getConditionLabel(result, summary.conditionIndex)}`}
            </Text>
          )}
        </View>
      }
    />
  );
}

/** All genes of a time course in one chart, with the largest change of each. */
export function TimeCourseOverview({ panel }: { panel: Panel }) {
  const width = useContentWidth() - 2 * SPACING.lg;
  const seriesByGene = new Map(panel.columns.map(({ gene, series }) => [gene, series]));
  return (
    <ListBlock>
      <Card isPadded>
        <Text variant="headline" role="heading">
          {panel.title.text}
        </Text>
        <PanelChart panel={panel} width={width} plotHeight={FULL_WIDTH_PLOT_HEIGHT} hasValueTitle />
      </Card>
      <ListSection leadingWidth={MARKER_SIZE}>
        {[...seriesByGene].map(([gene, series]) => (
          <GeneRow key={gene.geneName} gene={gene} series={series} />
        ))}
      </ListSection>
    </ListBlock>
  );
}

const styles = StyleSheet.create({ values: { alignItems: 'flex-end' } });
