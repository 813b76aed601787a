import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { Button } from '../controls/Button';
import { SPACING } from '../theme/tokens';

export type OpenItem = { key: string; label: ReactNode; onPress: () => void };

/** Lists what blocks the primary action, with a jump link to each item. Hidden without `items`. */
export function ValidationSummaryBar({
  title,
  items,
}: {
  title: string;
  items: readonly OpenItem[];
}) {
  if (items.length === 0) return null;
  return (
    <View style={styles.bar}>
      <Text
        variant="subheadline"
        weight="600"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.links}
      >
        {items.map(({ key, label, onPress }) => (
          <Button
            key={key}
            variant="warning"
            isCompact
            icon={ArrowUp}
            label={label}
            onPress={onPress}
            style={styles.link}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  links: { flexGrow: 1, gap: SPACING.sm },
  link: { flexGrow: 1 },
});
