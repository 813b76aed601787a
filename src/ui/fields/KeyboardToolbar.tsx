import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { Touchable } from '../controls/Touchable';
import { usePendingAction } from '../controls/usePendingAction';
import { usePane } from '../layout/pane';
import { Row } from '../layout/Row';
import { createStylesHook } from '../theme/theme';
import { SIZE, SPACING } from '../theme/tokens';

/** `null` disables the button. */
type ToolbarAction = (() => unknown) | null;

type KeyboardToolbarProps = {
  onPrevious: ToolbarAction;
  onNext: ToolbarAction;
  onClear: ToolbarAction;
  onDone: () => unknown;
  /** Shown above the buttons. */
  children?: ReactNode;
};

type StepButtonProps = { label: string; icon: LucideIcon; onPress: ToolbarAction };

function StepButton({ label, icon, onPress }: StepButtonProps) {
  const styles = useStyles();
  const { runAction } = usePendingAction(() => onPress?.());
  const color = onPress ? 'accent' : 'textDisabled';
  return (
    <Touchable disabled={!onPress} onPress={runAction} style={styles.stepButton}>
      <Icon icon={icon} color={color} size={20} />
      <Text
        weight="500"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A `Screen`'s footer that moves between fields, since the decimal keypad has no key for it. */
export function KeyboardToolbar(props: KeyboardToolbarProps) {
  const { onPrevious, onNext, onClear, onDone, children } = props;
  const styles = useStyles();
  const { insets } = usePane();
  return (
    <View style={[styles.toolbar, { paddingBottom: insets.bottom + SPACING.xs }]}>
      {children}
      <Row gap={0}>
        <StepButton label="Previous" icon={ChevronUp} onPress={onPrevious} />
        <StepButton label="Next" icon={ChevronDown} onPress={onNext} />
        <Row gap={SPACING.xs} style={styles.trailingButtons}>
          <TextButton
            label="Clear"
            color="textSecondary"
            isDisabled={!onClear}
            onPress={() => onClear?.()}
          />
          <Button isCompact label="Done" onPress={onDone} />
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  stepButton: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: 140,
    minHeight: SIZE.minTouchTarget,
  },
  label: { flexShrink: 1 },
  trailingButtons: { flexGrow: 1, justifyContent: 'flex-end' },
}));
