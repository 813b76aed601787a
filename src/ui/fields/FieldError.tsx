import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { SPACING } from '../theme/tokens';

export function FieldError({ message }: { message: string | null | undefined }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="error" size={16} />
      </View>
      <Text variant="subheadline" weight="500" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  icon: { paddingTop: 1.5 },
  message: { flex: 1 },
});
