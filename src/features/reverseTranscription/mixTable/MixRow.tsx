import { memo } from 'react';
import { View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import { MISSING_VALUE } from '../../../domain/formatNumber';
import type { MixColumn } from '../../../domain/reverseTranscription/mixTable';
import { formatProductName } from '../../../domain/reverseTranscription/runRow';
import { formatMass } from '../../../domain/units';
import { createStylesHook } from '../../../ui/theme/theme';
import type { OpenSheet } from '../runSheet';
import { MixCell } from './MixCell';
import type { PositionedRow, TableLayout } from './tableLayout';
import { TableText } from './TableText';

export type TableRowProps = PositionedRow & {
  runId: string;
  columns: readonly MixColumn[];
  layout: TableLayout;
  openSheet: OpenSheet;
};

function ReadOnlyCell({
  text,
  width,
  accessibilityLabel,
}: {
  text: string;
  width: number;
  accessibilityLabel?: string;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.readOnlyCell, { width }]}>
      <TableText
        variant="numberSmall"
        color="textSecondary"
        accessibilityLabel={accessibilityLabel}
      >
        {text}
      </TableText>
    </View>
  );
}

/** The part of a row that scrolls sideways: one cell per column, then the RNA mass. */
export const MixRow = memo(function MixRow({
  runId,
  row,
  top,
  height,
  columns,
  layout,
  openSheet,
}: TableRowProps) {
  const styles = useStyles();
  const { massUnit } = useLocalValue('units');
  const { result } = row;
  const width = layout.columnWidth;
  // `FrozenRow` draws any other error across this row.
  if (!result.ok && result.error.code !== 'missingRnaInput') return null;
  const massText = formatMass(result.ok ? result.value.rnaMassNg : null, massUnit);
  return (
    <View style={[styles.row, { top, height }]}>
      {columns.map((column) =>
        result.ok ? (
          <MixCell
            key={column.id}
            runId={runId}
            row={row}
            column={column}
            width={width}
            openSheet={openSheet}
          />
        ) : (
          <ReadOnlyCell key={column.id} text={MISSING_VALUE} width={width} />
        ),
      )}
      <ReadOnlyCell
        text={massText}
        width={width}
        accessibilityLabel={`${formatProductName(row)}, RNA input, ${massText} ${massUnit}`}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  readOnlyCell: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: 9 },
}));
