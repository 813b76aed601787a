import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { addFactor } from '../../../data/commands/design';
import { useRepository } from '../../../data/hooks';
import type { DesignTable } from '../../../data/queries/designTable';
import { groupBy } from '../../../domain/collections';
import { getNameKey } from '../../../domain/names';
import type { DesignColumn } from '../../../domain/rna/designColumns';
import { Text } from '../../../ui/content/Text';
import { Chip } from '../../../ui/controls/Chip';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { NameSheet } from '../../common/NameSheet';
import type { SampleSelection } from './useSampleSelection';

type ColumnChipsProps = {
  experimentId: string;
  columns: readonly DesignColumn[];
  activeColumn: DesignColumn;
  onSelectColumn: (name: string) => void;
};

/** Chooses the column to edit, or adds a factor as a new column. */
export function ColumnChips({
  experimentId,
  columns,
  activeColumn,
  onSelectColumn,
}: ColumnChipsProps) {
  const repository = useRepository();
  const [isAddingFactor, setIsAddingFactor] = useState(false);
  return (
    <Row isWrapping style={styles.chips}>
      {columns.map((column) => (
        <Chip
          key={column.name}
          label={column.name}
          isSelected={column === activeColumn}
          onPress={() => onSelectColumn(column.name)}
        />
      ))}
      <Chip
        role="button"
        icon={Plus}
        label="Factor"
        accessibilityLabel="New factor"
        onPress={() => setIsAddingFactor(true)}
      />
      {isAddingFactor && (
        <NameSheet
          title="New factor"
          placeholder="For example: Genotype"
          submitLabel="Add factor"
          saveName={(name) => addFactor(repository, experimentId, name)}
          onSaved={onSelectColumn}
          onClose={() => setIsAddingFactor(false)}
        />
      )}
    </Row>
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
      <Text variant="subheadline" color="textSecondary">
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
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
