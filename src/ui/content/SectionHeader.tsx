import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { SPACING } from '../theme/tokens';
import { Text, useIsLargeText } from './Text';

type SectionHeaderProps = {
  title: ReactNode;
  /** Grey text at the right. */
  detail?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrapping]}>
      <Text variant="sectionTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="subheadline"
          color="textSecondary"
          align={isLargeText ? 'left' : 'right'}
          style={styles.text}
        >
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
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});
