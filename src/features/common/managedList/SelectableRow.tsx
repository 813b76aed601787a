import type { ReactNode } from 'react';
import { CardListItem } from '../../../ui/content/CardListItem';
import { SelectionIndicator } from '../../../ui/controls/SelectionIndicator';
import { Touchable } from '../../../ui/controls/Touchable';
import { usePane } from '../../../ui/layout/pane';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

type SelectableRowProps = {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  /** Checked while selecting, and otherwise open in a tablet's detail pane. */
  isSelected: boolean;
  isSelecting?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

/** A pressable list row: part of a card on a phone, and flat in a tablet's list pane. */
export function SelectableRow({
  children,
  isFirst,
  isLast,
  isSelected,
  isSelecting = false,
  onPress,
  onLongPress,
}: SelectableRowProps) {
  const styles = useStyles();
  const { isListPane } = usePane();
  const row = (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, isListPane && styles.paneRow, isSelected && styles.selected]}
    >
      {isSelecting && <SelectionIndicator isChecked={isSelected} />}
      {children}
    </Touchable>
  );
  if (isListPane) return row;
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      {row}
    </CardListItem>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  paneRow: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: colors.accentSubtle },
}));
