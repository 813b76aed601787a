import { StyleSheet, View } from 'react-native';
import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { Panel } from '../../../domain/charts/panel';
import { Card } from '../../../ui/content/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { SPACING } from '../../../ui/theme/tokens';
import { ListBlock, useContentWidth } from '../ElementList';
import { MultiGroupSummary } from './MultiGroupSummary';
import { SkippedTestNote } from './SkippedTestNote';
import { TwoGroupSummary } from './TwoGroupSummary';

type GeneCardProps = { gene: GeneResult; panel: Panel; onPress?: () => void };

export function GeneCard({ gene, panel, onPress }: GeneCardProps) {
  const width = useContentWidth() - 2 * SPACING.lg;
  const hasTwoGroups = panel.columns.length === 2 && panel.plotType !== 'time';
  const Summary = hasTwoGroups ? TwoGroupSummary : MultiGroupSummary;
  const content = (
    <View style={styles.content}>
      <Summary gene={gene} panel={panel} width={width} />
      <SkippedTestNote test={gene.test} />
    </View>
  );
  return (
    <ListBlock>
      <Card>{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Card>
    </ListBlock>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
