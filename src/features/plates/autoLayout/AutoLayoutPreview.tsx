import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/formatNumber';
import {
  countRequiredWells,
  createPlateWells,
  splitGenes,
} from '../../../domain/plates/autoLayout';
import { Chip } from '../../../ui/controls/Chip';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { LayoutPreview } from '../LayoutPreview';
import type { AutoLayoutPlan } from './autoLayoutForm';
import { CapacityBar } from './CapacityBar';

type AutoLayoutPreviewProps = { plan: AutoLayoutPlan; width: number; maxHeight: number };

export function AutoLayoutPreview({ plan, width, maxHeight }: AutoLayoutPreviewProps) {
  const { options, samples } = plan;
  const [chosenPlateIndex, setChosenPlateIndex] = useState(0);
  const genesByPlate = splitGenes(options);
  const plateIndex = Math.min(chosenPlateIndex, genesByPlate.length - 1);
  const wells = createPlateWells(options, genesByPlate[plateIndex] ?? []);
  return (
    <View style={[styles.preview, { width }]}>
      <LayoutPreview
        layout={{ format: options.format, wells }}
        samples={samples}
        width={width}
        maxHeight={maxHeight}
        hasToolbar={false}
      />
      {genesByPlate.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {genesByPlate.map((genes, index) => (
            <Chip
              key={index}
              isPill
              label={`#${index + 1} · ${formatCount(genes.length, 'gene')}`}
              isSelected={index === plateIndex}
              onPress={() => setChosenPlateIndex(index)}
            />
          ))}
        </ScrollView>
      )}
      <CapacityBar
        counts={countRequiredWells(options)}
        capacity={options.format * genesByPlate.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'flex-start', gap: SPACING.sm, paddingBottom: SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SIZE.screenMargin, paddingVertical: SPACING.xs },
});
