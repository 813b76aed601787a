import { type ReactNode, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { InputFocusContext } from '../fields/TextInput';
import { SIZE, SPACING } from '../theme/tokens';

/** The body of a sheet. When the keyboard shrinks it, it scrolls to the focused input. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFocusedInputRef = useRef<TextInput | null>(null);

  const handleInputFocus = useCallback((input: TextInput | null) => {
    lastFocusedInputRef.current = input;
  }, []);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = lastFocusedInputRef.current;
    if (!input?.isFocused() || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(top + height + SPACING.xxxl - viewportHeight, 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InputFocusContext value={handleInputFocus}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SIZE.screenMargin, paddingVertical: SPACING.xs },
});
