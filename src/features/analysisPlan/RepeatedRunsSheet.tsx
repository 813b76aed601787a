import { StyleSheet, View } from 'react-native';
import type { RepeatedMeasurement } from '../../domain/analysis/planReview';
import { GeneSymbol, Text } from '../../ui/content/Text';
import { VirtualList } from '../../ui/content/VirtualList';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Row } from '../../ui/layout/Row';
import { Sheet } from '../../ui/sheets/Sheet';
import { SPACING } from '../../ui/theme/tokens';

type RepeatedRunsSheetProps = {
  repeats: RepeatedMeasurement[];
  onChoose: (repeat: RepeatedMeasurement, plateId: string) => void;
  onClose: () => void;
};

const ESTIMATED_ROW_HEIGHT = 94;

export function RepeatedRunsSheet({ repeats, onChoose, onClose }: RepeatedRunsSheetProps) {
  const renderRepeat = (repeat: RepeatedMeasurement) => (
    <View style={styles.repeat}>
      <Text weight="500">
        {repeat.sample.name} · <GeneSymbol>{repeat.geneName}</GeneSymbol>
      </Text>
      <Row isWrapping>
        {repeat.runs.map((run) => (
          <Chip
            key={run.plateId}
            label={run.plateName}
            accessibilityLabel={`${repeat.sample.name}, ${repeat.geneName}: ${run.plateName}`}
            isSelected={run === repeat.chosenRun}
            onPress={() => onChoose(repeat, run.plateId)}
          />
        ))}
      </Row>
    </View>
  );
  return (
    <Sheet
      title="Measured again"
      subtitle="Choose one run; runs are never pooled"
      hasOwnScrollView
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <VirtualList
        data={repeats}
        keyExtractor={({ sample, geneName }) => `${sample.id}:${geneName}`}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={({ item }) => renderRepeat(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  repeat: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
