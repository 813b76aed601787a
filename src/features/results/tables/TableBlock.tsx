import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { TextRun } from '../../../domain/charts/richText';
import { getElement, groupBy } from '../../../domain/collections';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { SeriesMarker } from '../../../ui/charts/SeriesMarker';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { Row } from '../../../ui/layout/Row';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { CELL_GAP, type SizedColumn, sumWidths } from './layoutTable';
import { getCellVariant, type Table, type TableCell, type TableRow } from './tableModel';

type TableBlockProps = { table: Table; columns: SizedColumn[]; labelWidth: number };
type TableTextProps = ComponentProps<typeof Text> & { text: string | TextRun | undefined };

/** The remaining width is divided equally among the columns. */
function getCellStyle(columns: SizedColumn[]) {
  return {
    flexBasis: sumWidths(columns),
    flexGrow: columns.length,
    flexShrink: 1,
    paddingLeft: CELL_GAP,
  };
}

function CellText({ text, ...textProps }: TableTextProps) {
  if (text === undefined) return null;
  return (
    <Text variant="caption" color="textSecondary" align="right" {...textProps}>
      <RichSpans text={text} />
    </Text>
  );
}

function GroupTitles({ table, columns, labelWidth }: TableBlockProps) {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-end">
      <View style={{ width: labelWidth, paddingBottom: SPACING.xs }}>
        <CellText text={table.title} variant="headline" color="textPrimary" align="left" />
      </View>
      {[...groupBy(columns, ({ groupTitle }) => groupTitle)].map(([title, members], index) => (
        <View key={index} style={getCellStyle(members)}>
          <View style={styles.groupTitle}>
            <CellText text={title} variant="label" color="textPrimary" numberOfLines={2} />
          </View>
        </View>
      ))}
    </Row>
  );
}

function ColumnTitles({ table, columns, labelWidth }: TableBlockProps) {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-end" style={styles.header}>
      <CellText text={table.labelTitle} variant="unit" align="left" style={{ width: labelWidth }} />
      {columns.map((column) => (
        <Row key={column.index} gap={SPACING.xs} justify="flex-end" style={getCellStyle([column])}>
          <CellText text={column.title} variant="unit" numberOfLines={3} style={styles.shrink} />
          {column.series && <SeriesMarker series={column.series} />}
        </Row>
      ))}
    </Row>
  );
}

function ValueCell({ cell, column }: { cell: TableCell; column: SizedColumn }) {
  return (
    <View style={getCellStyle([column])}>
      <CellText
        text={cell.text}
        variant={getCellVariant(cell)}
        weight={cell.emphasis === 'strong' ? '600' : undefined}
        color={cell.emphasis === 'muted' ? 'textSecondary' : 'textPrimary'}
      />
      <CellText text={cell.detail} />
    </View>
  );
}

function describeRow({ label, detail, cells }: TableRow, columns: SizedColumn[]): string {
  const values = columns.map(({ title, index }) => {
    const cell = getElement(cells, index);
    return [title, cell.text, cell.detail].filter(Boolean).join(' ');
  });
  return `${[label.text, detail].filter(Boolean).join(' ')}: ${values.join(', ')}`;
}

function TableBodyRow({ row, columns, labelWidth }: TableBlockProps & { row: TableRow }) {
  const styles = useStyles();
  const rowProps = { 'aria-label': describeRow(row, columns), style: styles.row };
  const content = (
    <>
      <View style={{ width: labelWidth }}>
        <CellText
          text={row.label}
          numberOfLines={4}
          variant="label"
          color="textPrimary"
          align="left"
        />
        <CellText text={row.detail} numberOfLines={3} align="left" />
      </View>
      {columns.map((column) => (
        <ValueCell key={column.index} cell={getElement(row.cells, column.index)} column={column} />
      ))}
    </>
  );
  if (row.onPress)
    return (
      <Touchable {...rowProps} onPress={row.onPress}>
        {content}
      </Touchable>
    );
  return (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
}

/** The row labels of `table` with the given `columns`. */
export function TableBlock(props: TableBlockProps) {
  return (
    <View>
      {props.columns.some(({ groupTitle }) => groupTitle) && <GroupTitles {...props} />}
      <ColumnTitles {...props} />
      {props.table.rows.map((row, index) => (
        <TableBodyRow key={index} {...props} row={row} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  shrink: { flexShrink: 1 },
  groupTitle: { paddingBottom: SPACING.xs, borderBottomWidth: 1, borderColor: colors.separator },
  header: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: colors.chartAxis },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.listRowMinHeight,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
}));
