import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Separator } from './Separator';

type CardListItemProps = {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  separatorInset?: number;
};

/** One row of a `VirtualList`. Consecutive items look like a single card. */
export function CardListItem({
  children,
  isFirst,
  isLast,
  separatorInset = SPACING.lg,
}: CardListItemProps) {
  return (
    <Card style={[!isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Separator leftInset={separatorInset} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
