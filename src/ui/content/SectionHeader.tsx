import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

type SectionHeaderProps = {
  title: ReactNode;
  /** Grey text at the right. */
  detail?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="sectionTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="subheadline" color="textSecondary" align="right" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  text: { flexShrink: 1 },
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});
