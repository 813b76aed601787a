import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { SPACING } from '../theme/tokens';

export function FieldHint({ children }: { children: ReactNode }) {
  return (
    <Text variant="footnote" color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
      {children}
    </Text>
  );
}
