import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { memo } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { sumAddedVolumesUl } from '../../../data/queries/mixCellMarks';
import { sumDecimals } from '../../../domain/decimalArithmetic';
import { formatPipettedVolume, formatTrimmed } from '../../../domain/formatNumber';
import {
  type Addition,
  isEnzymeReplaced,
  listAdditions,
  type MixColumn,
} from '../../../domain/reverseTranscription/mixTable';
import { hasLowRnaVolume } from '../../../domain/reverseTranscription/preDilution';
import { type CalculatedRow, formatProductName } from '../../../domain/reverseTranscription/runRow';
import { Icon } from '../../../ui/content/Icon';
import { Touchable } from '../../../ui/controls/Touchable';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { MARK_CHECKED_VALUES, MARK_COLORS } from '../../common/markAppearance';
import type { OpenSheet } from '../runSheet';
import { TableText } from './TableText';
import { useMarks } from './useMarks';

type MixCellProps = {
  runId: string;
  row: CalculatedRow;
  column: MixColumn;
  width: number;
  openSheet: OpenSheet;
};

/** Says how the cell's reagent differs from the one that its column names. */
function getReagentNote(row: CalculatedRow, column: MixColumn): string | null {
  if (isEnzymeReplaced(row, column)) return column.kind === 'stepMix' ? 'no-RT mix' : 'water';
  if (column.kind !== 'rna') return null;
  if (row.preDilutionFactor > 1) return `1 in ${formatTrimmed(row.preDilutionFactor)}`;
  return hasLowRnaVolume(row) ? 'too small' : null;
}

function AddedVolume({ runId, additions }: { runId: string; additions: readonly Addition[] }) {
  const query = useQuery(sumAddedVolumesUl, runId, additions);
  return `was ${formatPipettedVolume(query.status === 'ready' ? query.value : null)}`;
}

export const MixCell = memo(function MixCell({
  runId,
  row,
  column,
  width,
  openSheet,
}: MixCellProps) {
  const styles = useStyles();
  const additions = listAdditions(row, column);
  const { markState, toggleMarks } = useMarks(runId, additions, () =>
    openSheet({ name: 'review', columnId: column.id, rowId: row.id }),
  );
  const volumeText = formatPipettedVolume(sumDecimals(additions.map(({ volumeUl }) => volumeUl)));
  const note = getReagentNote(row, column);
  const reagentText = note ? `${column.name} (${note})` : column.name;
  const isChanged = markState === 'changed';
  const color = MARK_COLORS[markState];
  return (
    <Touchable
      role="checkbox"
      aria-checked={MARK_CHECKED_VALUES[markState]}
      aria-label={`${formatProductName(row)}, ${reagentText}, ${volumeText} µL`}
      accessibilityHint={isChanged ? 'Changed after it was added. Opens a review.' : undefined}
      onPress={toggleMarks}
      style={{ width }}
    >
      <View style={[styles.cell, styles[markState]]}>
        {markState !== 'unmarked' && (
          <View style={styles.icon}>
            <Icon icon={isChanged ? History : Check} color={color} size={12} strokeWidth={3} />
          </View>
        )}
        <TableText variant="numberMedium" color={color}>
          {volumeText}
        </TableText>
        {(isChanged || note !== null) && (
          <TableText variant="caption" weight="600" color="warning" style={styles.note}>
            {isChanged ? <AddedVolume runId={runId} additions={additions} /> : note}
          </TableText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: SPACING.xxs,
    paddingRight: 7,
    borderRadius: RADIUS.tableCell,
  },
  unmarked: { backgroundColor: colors.surface },
  added: { backgroundColor: colors.accentSubtle },
  changed: { backgroundColor: colors.warningSubtle },
  icon: { position: 'absolute', top: 3, left: SPACING.xs },
  note: { position: 'absolute', right: 7, bottom: 1 },
}));
