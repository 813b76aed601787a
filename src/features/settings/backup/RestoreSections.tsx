import { useState } from 'react';
import type { RestorePreview } from '../../../data/backup/previewRestore';
import { useCatalogQuery } from '../../../data/hooks';
import { ITEM_TYPES, type ItemType } from '../../../data/records/listRecords';
import { getReferenceName, type RecordReference } from '../../../data/sync/recordReference';
import { formatTrimmed } from '../../../domain/formatNumber';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { ChoiceRow } from '../../../ui/controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../../../ui/controls/SelectionIndicator';
import { ITEM_NOUNS } from '../../common/itemNouns';
import { RecordNameRow } from '../RecordNameRow';
import type { PreferredVersion } from './useRestore';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 50;

function formatItemsTitle(type: ItemType): string {
  const { plural } = ITEM_NOUNS[type];
  return plural.charAt(0).toUpperCase() + plural.slice(1);
}

export function AddedSection({ preview }: { preview: RestorePreview }) {
  const { addedRecordCount, addedItemCounts, addedToTrashCount } = preview;
  if (addedRecordCount === 0) return null;
  const types = ITEM_TYPES.filter((type) => addedItemCounts.has(type));
  return (
    <>
      <SectionHeader
        title="To be added"
        detail={addedToTrashCount > 0 ? `${addedToTrashCount} in the trash` : undefined}
      />
      <ListSection>
        {types.map((type) => (
          <ListRow
            key={type}
            title={formatItemsTitle(type)}
            value={formatTrimmed(addedItemCounts.get(type) ?? 0)}
            valueColor="textPrimary"
          />
        ))}
        {types.length === 0 && (
          <ListRow
            title="Changes to existing items"
            value={formatTrimmed(addedRecordCount)}
            valueColor="textPrimary"
          />
        )}
      </ListSection>
    </>
  );
}

function ReferenceRow({ reference }: { reference: RecordReference }) {
  const name = useCatalogQuery(getReferenceName, reference);
  return <RecordNameRow type={reference.type} name={name} />;
}

type ReferenceSectionProps = { title: string; references: RecordReference[] };

export function ReferenceSection({ title, references }: ReferenceSectionProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (references.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={formatTrimmed(references.length)} />
      <ListSection>
        {references.slice(0, rowCount).map((reference) => (
          <ReferenceRow key={`${reference.type}/${reference.id}`} reference={reference} />
        ))}
        {references.length > rowCount && (
          <ListRow
            title="Show more"
            titleColor="accent"
            hasChevron={false}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </ListSection>
    </>
  );
}

type VersionChoiceProps = { value: PreferredVersion; onChange: (value: PreferredVersion) => void };

export function VersionChoice({ value, onChange }: VersionChoiceProps) {
  return (
    <ListSection leadingWidth={SELECTION_INDICATOR_SIZE}>
      <ChoiceRow
        role="radio"
        title="Keep the newer versions"
        isChecked={value === 'device'}
        onPress={() => onChange('device')}
      />
      <ChoiceRow
        role="radio"
        title="Use the backup’s versions"
        subtitle="The newer ones stay under Overwritten edits for 30 days"
        isChecked={value === 'backup'}
        onPress={() => onChange('backup')}
      />
    </ListSection>
  );
}
