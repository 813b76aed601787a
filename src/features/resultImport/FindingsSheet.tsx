import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '../../domain/formatNumber';
import { ListRow } from '../../ui/content/ListRow';
import { Separator } from '../../ui/content/Separator';
import { Text } from '../../ui/content/Text';
import { VirtualList } from '../../ui/content/VirtualList';
import { Chip } from '../../ui/controls/Chip';
import { Row } from '../../ui/layout/Row';
import { Sheet } from '../../ui/sheets/Sheet';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { PROBLEM_KINDS, type Finding, type FindingKind, type Findings } from './listFindings';

function FindingRow({ finding }: { finding: Finding }) {
  return (
    <View style={styles.inset}>
      <Separator />
      <ListRow
        leading={
          <Text variant="label" style={styles.position}>
            {finding.position ?? MISSING_VALUE}
          </Text>
        }
        title={finding.title}
        subtitle={finding.detail}
        trailing={<Text variant="numberMedium">{finding.value}</Text>}
      />
    </View>
  );
}

/** Lists the matched, missing, duplicate, conflicting and odd wells. */
export function FindingsSheet({ findings, onClose }: { findings: Findings; onClose: () => void }) {
  const [selectedKind, setSelectedKind] = useState<FindingKind>(
    PROBLEM_KINDS.find((kind) => findings[kind].length > 0) ?? 'Matched',
  );
  const filters = (
    <Row isWrapping style={[styles.inset, styles.filters]}>
      {(['Matched', ...PROBLEM_KINDS] as const).map((kind) => (
        <Chip
          key={kind}
          isPill
          label={`${kind} ${findings[kind].length}`}
          isSelected={kind === selectedKind}
          onPress={() => setSelectedKind(kind)}
        />
      ))}
    </Row>
  );
  return (
    <Sheet title="Wells" hasOwnScrollView onClose={onClose}>
      <VirtualList
        data={findings[selectedKind]}
        keyExtractor={(_, index) => `${selectedKind}:${index}`}
        estimatedItemSize={SIZE.listRowMinHeight}
        renderItem={({ item }) => <FindingRow finding={item} />}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            None in this file
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SIZE.screenMargin },
  filters: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  position: { minWidth: 36 },
  emptyText: { paddingVertical: SPACING.xxl },
});
