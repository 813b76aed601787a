import type { RecordType } from '../../data/records/recordSchemas';
import { ListRow } from '../../ui/content/ListRow';
import { GeneSymbol } from '../../ui/content/Text';
import { RECORD_LABELS } from './recordLabels';

type RecordNameRowProps = {
  type: RecordType;
  name: string | null;
  detail?: string;
  onPress?: () => void;
};

/** Names a record of any type. */
export function RecordNameRow({ type, name, detail, onPress }: RecordNameRowProps) {
  const label = RECORD_LABELS[type];
  if (name === null) return <ListRow title={label} subtitle={detail} onPress={onPress} />;
  return (
    <ListRow
      title={type === 'primerTemplate' ? <GeneSymbol>{name}</GeneSymbol> : name}
      subtitle={detail ? `${label} · ${detail}` : label}
      onPress={onPress}
    />
  );
}
