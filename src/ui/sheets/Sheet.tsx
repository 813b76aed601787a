import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPaneFocused, useIsTablet } from '../layout/pane';
import { useAndroidBackButton } from '../layout/useAndroidBackButton';
import { SurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { SheetHeader } from './SheetHeader';
import { SheetPortal } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { useSheetMotion } from './useSheetMotion';

export type SheetProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Called by the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
  /** For a `VirtualList`: the sheet takes its full height and adds no scroll view or padding. */
  hasOwnScrollView?: boolean;
};

/** Returns the width available to a sheet's `children`. */
export function useSheetContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.maxSheetWidth) - 2 * SIZE.screenMargin;
}

function SheetPanel(props: SheetProps) {
  const { title, onClose, children, footer, hasOwnScrollView = false } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { dragGesture, panelStyle, scrimStyle } = useSheetMotion(onClose);
  useAndroidBackButton(onClose);
  const shapeStyle = isTablet ? styles.tabletPanel : { paddingBottom: insets.bottom + SPACING.md };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <View
        style={[
          styles.frame,
          isTablet && styles.tabletFrame,
          { paddingTop: insets.top + SPACING.lg },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={typeof title === 'string' ? title : 'Details'}
          onAccessibilityEscape={onClose}
          style={[styles.panel, shapeStyle, hasOwnScrollView && styles.fill, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, isTablet && styles.invisible]} />
              <SheetHeader {...props} />
            </View>
          </GestureDetector>
          <SurfaceContext value="surface">
            {hasOwnScrollView ? children : <SheetScrollView>{children}</SheetScrollView>}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </SurfaceContext>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on a phone and a centered dialog on a tablet. It is open while it is rendered. */
export function Sheet(props: SheetProps) {
  const isFocused = useIsPaneFocused();
  // This runs before the portal mounts the panel, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  invisible: { opacity: 0 },
  container: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tabletFrame: { justifyContent: 'center', paddingBottom: SPACING.xxxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxSheetWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceElevated,
  },
  tabletPanel: { borderRadius: RADIUS.sheet, paddingBottom: SPACING.lg },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
    opacity: 0.4,
  },
  footer: { gap: 10, paddingHorizontal: SIZE.screenMargin, paddingTop: SPACING.md },
}));
