import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { SPACING } from '../theme/tokens';

/** A paragraph that lines up with its sheet's title. */
export function SheetMessage({ children }: { children: ReactNode }) {
  return (
    <Text color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.xs } });
