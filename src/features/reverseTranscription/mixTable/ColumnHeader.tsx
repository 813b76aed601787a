import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { View } from 'react-native';
import { listAdditions, type MixColumn } from '../../../domain/reverseTranscription/mixTable';
import type { CalculatedRow } from '../../../domain/reverseTranscription/runRow';
import { Icon } from '../../../ui/content/Icon';
import { Span } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { createStylesHook } from '../../../ui/theme/theme';
import { type ColorName, RADIUS, SIZE, SPACING } from '../../../ui/theme/tokens';
import { MARK_CHECKED_VALUES } from '../../common/markAppearance';
import type { OpenSheet } from '../runSheet';
import { TableText } from './TableText';
import { useMarks } from './useMarks';

type ColumnHeaderProps = {
  runId: string;
  rows: readonly CalculatedRow[];
  column: MixColumn;
  width: number;
  openSheet: OpenSheet;
};

const TITLE_COLORS = { unmarked: undefined, added: 'onAccent', changed: 'warning' } as const;

function ColumnTitle({ name, unit, color }: { name: string; unit: string; color?: ColorName }) {
  const isSingleWord = !name.includes(' ');
  return (
    <TableText
      variant="footnote"
      weight="600"
      color={color}
      align="right"
      numberOfLines={3}
      style={{ lineHeight: 15 }}
    >
      {name}
      <Span color={color ?? 'textSecondary'} weight="400">
        {isSingleWord ? `\n${unit}` : ` ${unit}`}
      </Span>
    </TableText>
  );
}

/** Marks or unmarks every valid row of `column`. */
export function ColumnHeader({ runId, rows, column, width, openSheet }: ColumnHeaderProps) {
  const styles = useStyles();
  const additions = useMemo(
    () => rows.flatMap((row) => listAdditions(row, column)),
    [rows, column],
  );
  const { markState, toggleMarks } = useMarks(runId, additions, () =>
    openSheet({ name: 'review', columnId: column.id, rowId: null }),
  );
  const color = TITLE_COLORS[markState];
  return (
    <Touchable
      role="checkbox"
      aria-checked={MARK_CHECKED_VALUES[markState]}
      aria-label={`${column.name}, all samples`}
      disabled={additions.length === 0}
      onPress={toggleMarks}
      style={{ width }}
    >
      <View style={[styles.header, markState !== 'unmarked' && styles[markState]]}>
        {markState !== 'unmarked' && (
          <View style={styles.icon}>
            <Icon
              icon={markState === 'added' ? Check : History}
              color={color}
              size={12}
              strokeWidth={3}
            />
          </View>
        )}
        <ColumnTitle name={column.name} unit="µL" color={color} />
      </View>
    </Touchable>
  );
}

export function MassColumnHeader({ unit, width }: { unit: string; width: number }) {
  const styles = useStyles();
  return (
    <View style={{ width }}>
      <View style={styles.header}>
        <ColumnTitle name="RNA input" unit={unit} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.minTouchTarget - 2 * SPACING.xxs,
    margin: SPACING.xxs,
    paddingLeft: SPACING.xxs,
    paddingRight: 7,
    borderRadius: RADIUS.tableCell,
  },
  added: { backgroundColor: colors.accent },
  changed: { backgroundColor: colors.warningSubtle },
  icon: { position: 'absolute', top: 3, left: SPACING.xs },
}));
