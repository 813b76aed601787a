import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import { formatProductName, type RowError } from '../../../domain/reverseTranscription/runRow';
import { Icon } from '../../../ui/content/Icon';
import { Touchable } from '../../../ui/controls/Touchable';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/theme/tokens';
import { formatRowCaption, formatRowError } from '../rowText';
import { useMarkedRowCells } from '../useMarkedRowCells';
import type { TableRowProps } from './MixRow';
import { TableText } from './TableText';

function ErrorCell({ runId, row, columns, error, openSheet }: TableRowProps & { error: RowError }) {
  const styles = useStyles();
  const { massUnit } = useLocalValue('units');
  const hasMarks = useMarkedRowCells(runId, row.id, columns).length > 0;
  const { title, detail } = formatRowError(error, massUnit);
  return (
    <Touchable
      aria-label={`${formatProductName(row)} is left out. ${title}. ${detail}`}
      onPress={() => openSheet({ name: 'remedy', rowId: row.id })}
      style={styles.errorCell}
    >
      <Icon icon={CircleAlert} color="error" size={20} />
      <View style={styles.errorTexts}>
        <TableText variant="subheadline" weight="600" color="error">
          {title}
        </TableText>
        <TableText variant="footnote">
          {hasMarks ? 'Reagents were already added' : detail}
        </TableText>
      </View>
      <Icon icon={ChevronRight} color="error" size={18} />
    </Touchable>
  );
}

/** The part of a row that does not scroll sideways: its sample, and its error if it has one. */
export const FrozenRow = memo(function FrozenRow(props: TableRowProps) {
  const styles = useStyles();
  const { row, top, height, layout, openSheet } = props;
  const { result } = row;
  const error = !result.ok && result.error.code !== 'missingRnaInput' ? result.error : null;
  const caption = formatRowCaption(row);
  const isControl = row.rowType === 'noRt';
  return (
    <View style={[styles.row, error && styles.fullWidth, { top, height }]}>
      <Touchable
        aria-label={`${row.sampleName}, ${caption}`}
        accessibilityHint="Edits the portions"
        onPress={() => openSheet({ name: 'row', rowId: row.id })}
        style={[styles.sampleCell, { width: layout.frozenWidth }]}
      >
        <TableText variant="label" numberOfLines={0}>
          {row.sampleName}
        </TableText>
        <TableText
          variant="footnote"
          color={isControl ? 'warning' : 'textSecondary'}
          weight={isControl ? '600' : '400'}
        >
          {caption}
        </TableText>
      </Touchable>
      {error && <ErrorCell {...props} error={error} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  fullWidth: { right: 0 },
  sampleCell: {
    justifyContent: 'center',
    paddingLeft: SIZE.screenMargin,
    paddingRight: SPACING.xs,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  errorCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SPACING.xs,
    marginVertical: SPACING.xxs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tableCell,
    backgroundColor: colors.errorSubtle,
  },
  errorTexts: { flex: 1 },
}));
