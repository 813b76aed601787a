import { ScrollView, View } from 'react-native';
import type { SheetPreview } from '../../formats/results/readSheetPreview';
import { Text } from '../../ui/content/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { CHOOSABLE_FIELDS, getColumnLabel, listFilledColumns } from './columnLabels';
import type { ResultLocation } from './useColumnChooser';

const ROW_COUNT_ABOVE_HEADER = 2;
const VISIBLE_ROW_COUNT = 12;
const MAX_COLUMN_COUNT = 26;

/** The rows around the header, with the chosen columns tinted. */
export function SheetTable({
  preview,
  location,
}: {
  preview: SheetPreview;
  location: ResultLocation;
}) {
  const styles = useStyles();
  const firstRowIndex = Math.max(0, location.headerRowIndex - ROW_COUNT_ABOVE_HEADER);
  const rows = preview.rows.slice(firstRowIndex, firstRowIndex + VISIBLE_ROW_COUNT);
  const headerOffset = location.headerRowIndex - firstRowIndex;
  const columnIndexes = listFilledColumns(rows).slice(0, MAX_COLUMN_COUNT);
  const chosenIndexes = CHOOSABLE_FIELDS.map((field) => location.columns[field]);
  if (columnIndexes.length === 0)
    return (
      <Text color="textSecondary" align="center">
        This sheet is empty.
      </Text>
    );
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.table}>
      <View style={styles.row}>
        <View style={styles.rowNumber} />
        {columnIndexes.map((columnIndex) => (
          <Text key={columnIndex} variant="unit" color="textSecondary" style={styles.cell}>
            {getColumnLabel(columnIndex)}
          </Text>
        ))}
      </View>
      {rows.map((cells, rowOffset) => (
        <View key={rowOffset} style={[styles.row, styles.separated]}>
          <Text variant="unit" color="textSecondary" align="center" style={styles.rowNumber}>
            {preview.firstRowNumber + firstRowIndex + rowOffset}
          </Text>
          {columnIndexes.map((columnIndex) => (
            <Text
              key={columnIndex}
              variant="footnote"
              weight={rowOffset === headerOffset ? '700' : '400'}
              color={rowOffset < headerOffset ? 'textSecondary' : 'textPrimary'}
              numberOfLines={1}
              style={[
                styles.cell,
                rowOffset >= headerOffset && chosenIndexes.includes(columnIndex) && styles.chosen,
              ]}
            >
              {cells[columnIndex]}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.separator, borderRadius: RADIUS.tableCell },
  table: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row' },
  separated: { borderTopWidth: 1, borderColor: colors.separator },
  rowNumber: { width: 54, paddingVertical: SPACING.sm },
  cell: { width: 86, flexGrow: 1, padding: SPACING.sm },
  chosen: { backgroundColor: colors.accentSubtle },
}));
