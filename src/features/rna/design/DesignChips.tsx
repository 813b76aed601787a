import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { DesignTable } from '../../../data/queries/designTable';
import { groupBy } from '../../../domain/collections';
import { getNameKey } from '../../../domain/names';
import type { DesignColumn } from '../../../domain/rna/designColumns';
import { Text } from '../../../ui/content/Text';
import { Chip } from '../../../ui/controls/Chip';
import { SPACING } from '../../../ui/theme/tokens';
import type { SampleSelection } from './useSampleSelection';

type ColumnChipsProps = {
  columns: readonly DesignColumn[];
  activeColumn: DesignColumn;
  onSelectColumn: (name: string) => void;
};

/** Chooses the column to edit. A new factor is the last column, and scrolls into view. */
export function ColumnChips({ columns, activeColumn, onSelectColumn }: ColumnChipsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      onContentSizeChange={() => {
        if (activeColumn === columns.at(-1)) scrollViewRef.current?.scrollToEnd();
      }}
    >
      <Text variant="subheadline" color="textSecondary" style={styles.label}>
        Edit
      </Text>
      {columns.map((column) => (
        <Chip
          key={column.name}
          isPill
          label={column.name}
          isSelected={column === activeColumn}
          onPress={() => onSelectColumn(column.name)}
        />
      ))}
    </ScrollView>
  );
}

/** Selects all samples of a group with one tap. */
export function GroupChips({
  table,
  selection,
}: {
  table: DesignTable;
  selection: SampleSelection;
}) {
  const samplesByGroupKey = useMemo(
    () => groupBy(table.samples, (sample) => getNameKey(sample.groupName)),
    [table.samples],
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Text variant="subheadline" color="textSecondary" style={styles.label}>
        {table.groupNames.length > 0 ? 'Select' : 'Tap to select. Hold to select a range.'}
      </Text>
      {table.groupNames.map((name) => {
        const samples = samplesByGroupKey.get(getNameKey(name)) ?? [];
        return (
          <Chip
            key={name}
            isPill
            role="checkbox"
            label={name}
            accessibilityLabel={`Select group ${name}`}
            isSelected={selection.isSelected(samples)}
            onPress={() => selection.toggleSamples(samples)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xl,
    paddingRight: 6,
  },
  label: { minWidth: 44 },
});
