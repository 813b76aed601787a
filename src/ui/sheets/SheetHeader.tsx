import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../services/Services';
import { IconBadge } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useIsCompactHeight } from '../layout/pane';
import { DURATION_MS, SPACING } from '../theme/tokens';

type SheetHeaderProps = { title: ReactNode; subtitle?: ReactNode; onClose: () => void };

/** Returns a ref for the view that the screen reader moves to once the sheet has opened. */
function useInitialAccessibilityFocus() {
  const { device } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) device.setAccessibilityFocus(viewRef.current);
    }, DURATION_MS.sheet);
    return () => clearTimeout(timer);
  }, [device]);
  return viewRef;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const titlesRef = useInitialAccessibilityFocus();
  const isCompactHeight = useIsCompactHeight();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In landscape, only the focused field and the footer fit above the keyboard.
  if (isCompactHeight && isKeyboardVisible) return null;
  return (
    <View style={styles.header}>
      <View ref={titlesRef} accessible style={styles.titles}>
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="subheadline"
            color="textSecondary"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <Touchable aria-label="Close" onPress={onClose} style={styles.closeButton}>
        <IconBadge icon={X} tone="neutral" size={32} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  closeButton: { padding: SPACING.sm },
});
