import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Well } from '../../../domain/plates/well';
import { listUsedSamples, type PlateSamplesById } from '../../../domain/plates/wellText';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Span, Text } from '../../../ui/content/Text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import type { WellColoring } from './useWellColoring';

type SampleKeyProps = {
  wells: readonly Well[];
  samplesById: PlateSamplesById;
  coloring: WellColoring;
  width: number;
};

const MIN_COLUMN_WIDTH = 128;

/** Maps the sample numbers on the plate to sample names. */
export const SampleKey = memo(function SampleKey({
  wells,
  samplesById,
  coloring,
  width,
}: SampleKeyProps) {
  const { colors } = useTheme();
  const samples = listUsedSamples(wells, samplesById);
  const columnCount = Math.floor(width / MIN_COLUMN_WIDTH);
  if (samples.length === 0) return null;
  return (
    <>
      <SectionHeader title="Samples" detail={samples.length} />
      <View style={styles.key}>
        {samples.map(({ id, number, name, isTrashed }) => (
          <View
            key={id}
            accessible
            style={[styles.entry, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <View
              style={[
                styles.number,
                { backgroundColor: coloring?.colorsByKey.get(id)?.fill ?? colors.controlFill },
              ]}
            >
              <Text variant="wellLabel">{number}</Text>
            </View>
            <Text variant="subheadline" style={styles.name}>
              {name}
              {isTrashed && <Span color="warning"> (in the trash)</Span>}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, paddingLeft: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: SPACING.xs },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  name: { flex: 1 },
});
