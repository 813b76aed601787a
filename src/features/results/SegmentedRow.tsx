import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { RichSpans } from '../../ui/charts/RichSpans';
import { Text } from '../../ui/content/Text';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';

type SegmentedRowProps<Value> = { title: string } & Pick<
  ComponentProps<typeof SegmentedControl<Value>>,
  'options' | 'value' | 'onChange'
>;

/** A row of a sheet. The control moves below the title if both do not fit side by side. */
export function SegmentedRow<Value>({ title, ...controlProps }: SegmentedRowProps<Value>) {
  return (
    <Row isWrapping gap={SPACING.xs} justify="flex-end" style={styles.row}>
      <Text style={styles.title}>
        <RichSpans text={title} />
      </Text>
      <SegmentedControl {...controlProps} accessibilityLabel={title} style={styles.control} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.xs },
  title: { flexGrow: 1 },
  control: { minWidth: '72%', maxWidth: '100%' },
});
