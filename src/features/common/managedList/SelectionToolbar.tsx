import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { usePendingAction } from '../../../ui/controls/usePendingAction';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import type { MenuAction } from '../../../ui/sheets/MenuSheet';
import { SIZE, SPACING } from '../../../ui/theme/tokens';

function ToolbarButton({ label, icon, onPress, isDestructive, isDisabled }: MenuAction) {
  const { runAction } = usePendingAction(onPress);
  const enabledColor = isDestructive ? 'error' : 'accent';
  const color = isDisabled ? 'textDisabled' : enabledColor;
  return (
    <Touchable disabled={isDisabled} onPress={runAction} style={styles.button}>
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SelectionToolbar({
  actions,
  hasSelection,
}: {
  actions: readonly MenuAction[];
  hasSelection: boolean;
}) {
  return (
    <BottomActionBar>
      <Row gap={0} style={styles.row}>
        {actions.map((action) => (
          <ToolbarButton
            key={action.label}
            {...action}
            isDisabled={!hasSelection || action.isDisabled}
          />
        ))}
      </Row>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -6, marginHorizontal: -SPACING.lg },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.minTouchTarget,
  },
});
