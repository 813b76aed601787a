import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { useIsPaneFocused, usePane } from '../layout/pane';
import { createStylesHook } from '../theme/theme';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../theme/tokens';

type SnackbarContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
};

const SnackbarContentContext = createContext<SnackbarContent | null>(null);
const SetSnackbarContext = createContext<(content: SnackbarContent | null) => void>(() => {});

/** Returns `showSnackbar`. A message outlives the screen that showed it. */
export function useSnackbar(): (content: SnackbarContent) => void {
  return useContext(SetSnackbarContext);
}

export function useIsSnackbarVisible(): boolean {
  return useContext(SnackbarContentContext) !== null;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), DURATION_MS.snackbar);
    return () => clearTimeout(timer);
  }, [content]);
  return (
    <SetSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </SetSnackbarContext>
  );
}

/** Draws the current message above the keyboard. `Screen` positions it above its footer. */
export function Snackbar() {
  const styles = useStyles();
  const { insets } = usePane();
  const content = useContext(SnackbarContentContext);
  const setContent = useContext(SetSnackbarContext);
  const isFocused = useIsPaneFocused();
  if (!content || !isFocused) return null;
  const { message, isError, action } = content;

  function handlePress() {
    setContent(null);
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.snackbar}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
      <Text
        variant="label"
        weight="500"
        color="background"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <TextButton label={action?.label ?? 'OK'} color="background" onPress={handlePress} />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    width: '100%',
    maxWidth: SIZE.maxSheetWidth,
    minHeight: SIZE.buttonHeight,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.textPrimary,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
