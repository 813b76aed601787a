import type { ComponentProps } from 'react';
import { ListRow } from '../../ui/content/ListRow';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

type SegmentedRowProps<Value> = { title: string } & Pick<
  ComponentProps<typeof SegmentedControl<Value>>,
  'options' | 'value' | 'onChange'
>;

const CONTROL_STYLE = { width: '68%', minWidth: 208, maxWidth: 320 } as const;

export function SegmentedRow<Value>({ title, ...controlProps }: SegmentedRowProps<Value>) {
  return (
    <ListRow
      title={title}
      trailing={
        <SegmentedControl {...controlProps} accessibilityLabel={title} style={CONTROL_STYLE} />
      }
    />
  );
}
