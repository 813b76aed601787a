import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { Card } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { DataTable } from './DataTable';
import type { Table } from './tableModel';

type TableSectionProps = { table: Table; heading?: string; footnote?: string };

export function TableSection({ table, heading, footnote }: TableSectionProps) {
  return (
    <View>
      {heading !== undefined && (
        <Text variant="headline" role="heading" numberOfLines={2}>
          <RichSpans text={heading} />
        </Text>
      )}
      <DataTable table={table} />
      {footnote ? (
        <Text variant="footnote" color="textSecondary" style={styles.footnote}>
          <RichSpans text={footnote} />
        </Text>
      ) : null}
    </View>
  );
}

export function TableCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  footnote: { paddingTop: SPACING.sm },
});
