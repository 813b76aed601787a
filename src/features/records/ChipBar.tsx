import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../ui/theme/tokens';

/** One scrolling line of pill chips. It brings its own side margins. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  content: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SIZE.screenMargin,
    paddingVertical: SPACING.xs,
  },
});
