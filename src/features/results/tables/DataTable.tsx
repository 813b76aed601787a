import { ScrollView, StyleSheet, View } from 'react-native';
import { getElement, groupBy } from '../../../domain/collections';
import { calculateSum } from '../../../domain/statistics/descriptive';
import { SeriesMarker } from '../../../ui/charts/SeriesMarker';
import { Separator } from '../../../ui/content/Separator';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import {
  getCellVariant,
  measureColumnWidths,
  measureLabelWidth,
  type Table,
  type TableColumn,
  type TableRow,
} from './tableModel';
import { TableCellView, TableRowView, TableText, useTableScale } from './TableParts';

type SizedColumn = TableColumn & { width: number };

const MAX_LABEL_WIDTH_FRACTION = 0.33;

function GroupTitles({ columns }: { columns: SizedColumn[] }) {
  return (
    <TableRowView kind="group">
      {[...groupBy(columns, ({ groupTitle }) => groupTitle)].map(([title, members], index) => (
        <TableCellView
          key={index}
          width={calculateSum(members.map(({ width }) => width))}
          columnSpan={members.length}
        >
          <TableText
            text={title}
            variant="label"
            color="textPrimary"
            align="right"
            style={styles.groupTitle}
          />
          <Separator />
        </TableCellView>
      ))}
    </TableRowView>
  );
}

function ColumnTitles({ columns }: { columns: SizedColumn[] }) {
  return (
    <TableRowView kind="header">
      {columns.map(({ title, series, width }, index) => (
        <TableCellView key={index} width={width}>
          <Row gap={SPACING.xs} justify="flex-end">
            {series && <SeriesMarker series={series} />}
            <TableText text={title} variant="unit" ellipsizeMode="middle" style={styles.shrink} />
          </Row>
        </TableCellView>
      ))}
    </TableRowView>
  );
}

function ValueRow({ row, columns }: { row: TableRow; columns: SizedColumn[] }) {
  const descriptions = row.cells.map(({ text, detail = '' }, index) =>
    `${getElement(columns, index).title} ${text} ${detail}`.trim(),
  );
  return (
    <TableRowView
      kind="body"
      accessibilityLabel={`${row.label.text}: ${descriptions.join(', ')}`}
      onPress={row.onPress}
    >
      {row.cells.map((cell, index) => (
        <TableCellView key={index} width={getElement(columns, index).width}>
          <TableText
            text={cell.text}
            variant={getCellVariant(cell)}
            weight={cell.emphasis === 'strong' ? '600' : undefined}
            color={cell.emphasis === 'muted' ? 'textSecondary' : 'textPrimary'}
            align="right"
          />
          <TableText text={cell.detail} align="right" />
        </TableCellView>
      ))}
    </TableRowView>
  );
}

/** A table of numbers. The row labels stay in view while the other columns scroll. */
export function DataTable({ table }: { table: Table }) {
  const maxLabelWidth = usePane().width * MAX_LABEL_WIDTH_FRACTION;
  const labelWidth = Math.min(measureLabelWidth(table) * useTableScale(), maxLabelWidth);
  const widths = measureColumnWidths(table);
  const columns = table.columns.map((column, index) => ({
    ...column,
    width: getElement(widths, index),
  }));
  const hasGroups = columns.some(({ groupTitle }) => groupTitle !== undefined);
  return (
    <Row gap={0} align="flex-start">
      <View style={{ width: labelWidth }}>
        {hasGroups && (
          <TableRowView kind="group">
            <TableText
              text={table.title}
              variant="headline"
              color="textPrimary"
              style={styles.groupTitle}
            />
          </TableRowView>
        )}
        <TableRowView kind="header">
          <TableText text={table.labelTitle} variant="unit" />
        </TableRowView>
        {table.rows.map(({ label, detail, onPress }, index) => (
          <TableRowView key={index} kind="body" onPress={onPress}>
            <View style={styles.fill}>
              <TableText
                text={label}
                variant="label"
                color="textPrimary"
                numberOfLines={detail === undefined ? 2 : 1}
              />
              <TableText text={detail} />
            </View>
          </TableRowView>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          {hasGroups && <GroupTitles columns={columns} />}
          <ColumnTitles columns={columns} />
          {table.rows.map((row, index) => (
            <ValueRow key={index} row={row} columns={columns} />
          ))}
        </View>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  groupTitle: { paddingBottom: SPACING.xs },
});
