import { StyleSheet } from 'react-native';
import { Text } from '../../ui/content/Text';
import { SPACING } from '../../ui/theme/tokens';

/** A paragraph that lines up with its sheet's title. */
export function SheetMessage({ children }: { children: string }) {
  return (
    <Text color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.xs } });
