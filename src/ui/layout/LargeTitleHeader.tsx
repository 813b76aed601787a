import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { SPACING } from '../theme/tokens';
import { usePane } from './pane';

/** The header of a tab's list. */
export function LargeTitleHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const { isListPane } = usePane();
  return (
    <View style={[styles.header, isListPane && styles.listPaneHeader]}>
      <Text variant="largeTitle" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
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
  },
  listPaneHeader: { minHeight: 76 },
  title: { flex: 1 },
});
