import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { formatCount } from '../../domain/formatNumber';
import { CardListItem } from '../../ui/content/CardListItem';
import { VirtualList } from '../../ui/content/VirtualList';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { TrashRow } from './TrashRow';
import { useTrash } from './useTrash';

type TrashState = ReturnType<typeof useTrash>;

function TrashActions({ trash }: { trash: TrashState }) {
  const { entries, selectedIds } = trash;
  const [idsToPurge, setIdsToPurge] = useState<readonly string[] | null>(null);

  async function confirmPurge(itemIds: readonly string[]): Promise<void> {
    await trash.purgeEntries(itemIds);
    setIdsToPurge(null);
  }

  return (
    <BottomActionBar>
      {selectedIds ? (
        <Row align="stretch">
          <Button
            flex={1}
            variant="destructive"
            label="Delete now"
            isDisabled={selectedIds.length === 0}
            onPress={() => setIdsToPurge(selectedIds)}
          />
          <Button
            flex={1}
            label="Restore"
            isDisabled={selectedIds.length === 0}
            onPress={() => trash.restoreEntries(selectedIds)}
          />
        </Row>
      ) : (
        <Button
          variant="destructive"
          icon={Trash}
          label="Empty trash"
          onPress={() => setIdsToPurge(entries.map((entry) => entry.id))}
        />
      )}
      {idsToPurge && (
        <ConfirmSheet
          title={`Delete ${formatCount(idsToPurge.length, 'item')} for good?`}
          message="Everything inside is deleted too, also on your paired device. Only a backup can bring it back."
          confirmLabel="Delete for good"
          isDestructive
          onConfirm={() => confirmPurge(idsToPurge)}
          onClose={() => setIdsToPurge(null)}
        />
      )}
    </BottomActionBar>
  );
}

function TrashList({ trash }: { trash: TrashState }) {
  const { entries, selectedIds } = trash;
  return (
    <VirtualList
      data={entries}
      extraData={trash}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={{ padding: SIZE.screenMargin, paddingTop: SPACING.xs }}
      renderItem={({ item: entry, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <TrashRow
            entry={entry}
            isSelected={selectedIds && selectedIds.includes(entry.id)}
            onToggle={() => trash.toggleSelection(entry.id)}
            onRestore={(name) => trash.restoreEntry(entry, name)}
          />
        </CardListItem>
      )}
    />
  );
}

export function TrashScreen() {
  const trash = useTrash();
  const hasEntries = trash.entries.length > 0;
  const isSelecting = trash.selectedIds !== null;
  const selectButton = hasEntries && (
    <TextButton
      label={isSelecting ? 'Done' : 'Select'}
      onPress={() => trash.setSelectedIds(isSelecting ? null : [])}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Trash" subtitle="Kept for 30 days" actions={selectButton} />}
      footer={hasEntries && <TrashActions trash={trash} />}
    >
      {hasEntries ? (
        <TrashList trash={trash} />
      ) : (
        <EmptyState
          tone="neutral"
          icon={Trash}
          title="The trash is empty"
          message="Whatever you delete waits here for 30 days, so that you can restore it."
        />
      )}
    </Screen>
  );
}
