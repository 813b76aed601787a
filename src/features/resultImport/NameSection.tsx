import { useState } from 'react';
import { listCorruptNames, type CorruptName } from '../../domain/resultImport/prepareRows';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { formatTruncatedList } from './importText';
import { PreviewSection } from './PreviewSection';
import { DraftNameSheet } from './RenamableRow';
import type { SectionProps } from './useImportDraft';

/** A corrected name leaves the list, and the next one appears. */
const MAX_LISTED_NAME_COUNT = 8;

/** Corrects names with undecodable characters, and merges names that differ only by case. */
export function NameSection({ plan, draft }: SectionProps) {
  const [editedName, setEditedName] = useState<CorruptName | null>(null);
  const { isMergingCaseVariants } = draft.choices;
  const corruptNames = new Map(
    plan.rows.flatMap(listCorruptNames).map((name) => [`${name.field}:${name.oldName}`, name]),
  );
  const caseVariants = plan.newLayout?.caseVariants ?? [];
  if (corruptNames.size === 0 && caseVariants.length === 0) return null;
  return (
    <PreviewSection title="Names to check">
      <ListSection>
        {[...corruptNames].slice(0, MAX_LISTED_NAME_COUNT).map(([key, name]) => (
          <ListRow
            key={key}
            title={name.oldName}
            subtitle="Unreadable character"
            value="Edit"
            valueColor="warning"
            onPress={() => setEditedName(name)}
          />
        ))}
        {caseVariants.length > 0 && (
          <SwitchRow
            title="Merge samples that differ only by capitals"
            subtitle={formatTruncatedList(caseVariants.map((names) => names.join(' / ')))}
            value={isMergingCaseVariants}
            onChange={(value) => draft.updateChoices({ isMergingCaseVariants: value })}
          />
        )}
      </ListSection>
      {editedName && (
        <DraftNameSheet
          title="Correct the name"
          initialName={editedName.oldName}
          onSaved={(newName) => draft.correctName({ ...editedName, newName })}
          onClose={() => setEditedName(null)}
        />
      )}
    </PreviewSection>
  );
}
