import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SERIES_COLOR_NAMES, type SeriesColorName } from '../../domain/charts/chartOptions';
import type { Series } from '../../domain/charts/series';
import { getElement } from '../../domain/collections';
import { RichSpans } from '../../ui/charts/RichSpans';
import { useChartStyle } from '../../ui/charts/useChartStyle';
import { Icon } from '../../ui/content/Icon';
import { Text } from '../../ui/content/Text';
import { Chip } from '../../ui/controls/Chip';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout/Row';
import { RADIUS, SIZE, SPACING } from '../../ui/theme/tokens';

type SeriesColorPickerProps = {
  seriesList: Series[];
  onChange: (seriesName: string, colorName: SeriesColorName) => void;
};

const SWATCH_SIZE = 32;

export function SeriesColorPicker({ seriesList, onChange }: SeriesColorPickerProps) {
  const { seriesColors } = useChartStyle();
  // The control, whose marker is the circle, usually stays grey.
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      seriesList.findIndex(({ marker }) => marker !== 'circle'),
      0,
    ),
  );
  const series = getElement(seriesList, selectedIndex);
  return (
    <View style={styles.picker}>
      <Row gap={SPACING.lg}>
        <Text>Colour</Text>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Series to colour"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {seriesList.map(({ name }, index) => (
            <Chip
              key={index}
              label={<RichSpans text={name} />}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ScrollView>
      </Row>
      <View role="radiogroup" aria-label={`${series.name.text} colour`} style={styles.swatches}>
        {SERIES_COLOR_NAMES.map((colorName) => (
          <Touchable
            key={colorName}
            role="radio"
            aria-label={colorName}
            aria-checked={colorName === series.colorName}
            onPress={() => onChange(series.name.text, colorName)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: seriesColors[colorName] }]}>
              {colorName === series.colorName && (
                <Icon icon={Check} color="onAccent" size={18} strokeWidth={3} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  chips: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  swatches: { flexDirection: 'row', justifyContent: 'flex-end', marginHorizontal: -SPACING.xs },
  target: { padding: (SIZE.minTouchTarget - SWATCH_SIZE) / 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
