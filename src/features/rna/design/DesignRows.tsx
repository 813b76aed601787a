import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RnaSample } from '../../../data/records/rnaRecords';
import { MISSING_VALUE } from '../../../domain/formatNumber';
import { type DesignColumn, getDesignText } from '../../../domain/rna/designColumns';
import { Text } from '../../../ui/content/Text';
import { VirtualList } from '../../../ui/content/VirtualList';
import { SelectionIndicator } from '../../../ui/controls/SelectionIndicator';
import { Touchable } from '../../../ui/controls/Touchable';
import { usePane } from '../../../ui/layout/pane';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import type { SampleSelection } from './useSampleSelection';

type TableProps = {
  samples: readonly RnaSample[];
  columns: readonly DesignColumn[];
  /** One of `columns`. */
  activeColumn: DesignColumn;
  selection: SampleSelection;
};

const MIN_NAME_WIDTH = 220;
const MIN_COLUMN_WIDTH = 100;

/** Columns that do not fit are listed under each sample's name instead. */
function useVisibleColumns({ columns, activeColumn }: TableProps): readonly DesignColumn[] {
  const { width } = usePane();
  return width >= MIN_NAME_WIDTH + columns.length * MIN_COLUMN_WIDTH ? columns : [activeColumn];
}

function TitleRow(props: TableProps) {
  const { samples, activeColumn, selection } = props;
  const styles = useStyles();
  const visibleColumns = useVisibleColumns(props);
  const isChecked = selection.isSelected(samples);
  return (
    <Touchable
      role="checkbox"
      aria-label="Select all samples"
      aria-checked={isChecked}
      onPress={() => selection.toggleSamples(samples)}
      style={[styles.row, styles.titleRow]}
    >
      <SelectionIndicator isChecked={isChecked} />
      <Text variant="unit" color="textSecondary" style={styles.nameCell}>
        Sample
      </Text>
      {visibleColumns.map((column) => (
        <Text
          key={column.name}
          variant="unit"
          color={column === activeColumn ? 'accent' : 'textSecondary'}
          numberOfLines={1}
          style={styles.cell}
        >
          {column.name}
        </Text>
      ))}
    </Touchable>
  );
}

function SampleRow({ sample, index, ...props }: TableProps & { sample: RnaSample; index: number }) {
  const { columns, activeColumn, selection } = props;
  const styles = useStyles();
  const visibleColumns = useVisibleColumns(props);
  const isChecked = selection.isSelected([sample]);
  const otherTexts = columns
    .filter((column) => !visibleColumns.includes(column))
    .map((column) => getDesignText(sample, column))
    .filter((text) => text !== '');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => selection.toggleSamples([sample])}
      onLongPress={() => selection.selectRange(index)}
      style={[styles.row, styles.sampleRow, isChecked && styles.selected]}
    >
      <SelectionIndicator isChecked={isChecked} />
      <View style={styles.nameCell}>
        <Text weight="600" numberOfLines={3}>
          {sample.name}
        </Text>
        {otherTexts.length > 0 && (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {otherTexts.join(' · ')}
          </Text>
        )}
      </View>
      {visibleColumns.map((column) => (
        <Text
          key={column.name}
          color={column === activeColumn ? 'textPrimary' : 'textSecondary'}
          weight={column === activeColumn ? '500' : '400'}
          numberOfLines={2}
          style={styles.cell}
        >
          {getDesignText(sample, column) || MISSING_VALUE}
        </Text>
      ))}
    </Touchable>
  );
}

export function DesignRows({ header, ...props }: TableProps & { header: ReactNode }) {
  return (
    <VirtualList
      data={props.samples}
      extraData={props}
      keyExtractor={(sample) => sample.id}
      estimatedItemSize={SIZE.buttonHeight}
      ListHeaderComponent={
        <>
          {header}
          <TitleRow {...props} />
        </>
      }
      renderItem={({ item, index }) => <SampleRow {...props} sample={item} index={index} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  titleRow: { minHeight: SIZE.minTouchTarget, backgroundColor: colors.background },
  sampleRow: {
    minHeight: SIZE.buttonHeight,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  selected: { backgroundColor: colors.accentSubtle },
  nameCell: { flex: 5 },
  cell: { flex: 3 },
}));
