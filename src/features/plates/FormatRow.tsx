import type { PlateFormat } from '../../domain/plates/positions';
import { ListRow } from '../../ui/content/ListRow';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

type FormatRowProps = { format: PlateFormat; onChange: (format: PlateFormat) => void };

const FORMAT_OPTIONS = [
  { value: 96, label: '96' },
  { value: 384, label: '384' },
] as const;

export function FormatRow({ format, onChange }: FormatRowProps) {
  const control = (
    <SegmentedControl
      accessibilityLabel="Wells per plate"
      options={FORMAT_OPTIONS}
      value={format}
      onChange={onChange}
      style={{ width: 144 }}
    />
  );
  return <ListRow title="Format" trailing={control} />;
}
