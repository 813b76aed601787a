import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SIZE, SPACING } from '../theme/tokens';
import { useIsCompactHeight, usePane } from './pane';
import { FooterHeightContext } from './Screen';

/** `scrollToView` serves jump links. Its `view` needs `collapsable={false}` on Android. */
export type ScrollContentHandle = { scrollToView: (view: View | null) => void };

type ScrollContentProps = {
  children: ReactNode;
  /** Removes the margins, the gap and the maximum width, for plates and tables. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollContentHandle>;
};

/** Keeps the focused field's error message visible. */
const FIELD_ERROR_CLEARANCE = 48;

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ children, isFullWidth = false, style, ref }: ScrollContentProps) {
  const { isTablet, isListPane } = usePane();
  const footerHeight = useContext(FooterHeightContext);
  const keyboardGap = useIsCompactHeight() ? SPACING.sm : FIELD_ERROR_CLEARANCE;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.lg, 0) });
      });
    },
  }));

  const paddingHorizontal = isTablet && !isListPane ? SPACING.xxl : SIZE.screenMargin;
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + keyboardGap}
      // iOS's decimal keypad has no key that closes it.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll a screen that has no control.
      tabIndex={0}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[!isFullWidth && [styles.padded, { paddingHorizontal }], style]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  padded: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
