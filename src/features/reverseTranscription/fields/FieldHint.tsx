import { Text } from '../../../ui/content/Text';
import { SPACING } from '../../../ui/theme/tokens';

export function FieldHint({ children }: { children: string }) {
  return (
    <Text variant="footnote" color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
      {children}
    </Text>
  );
}
