import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { removeRtRow } from '../../../data/commands/rtRows';
import { useRepository } from '../../../data/hooks';
import { formatProductName, type RowInput } from '../../../domain/reverseTranscription/runRow';
import { ListRow } from '../../../ui/content/ListRow';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { SaveErrorBanner } from '../../common/SaveButton';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';

type RemoveRowButtonProps = { runId: string; row: RowInput; onRemoved: () => void };

export function RemoveRowButton({ runId, row, onRemoved }: RemoveRowButtonProps) {
  const repository = useRepository();
  const [isConfirming, setIsConfirming] = useState(false);
  const { saveError, closeAfterSave } = useCloseAfterSave(onRemoved);
  return (
    <>
      <ListRow
        icon={Trash}
        title="Remove from this run"
        titleColor="error"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${formatProductName(row)}?`}
          message="Its portions and ticks leave this run. The sample stays in its batch."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => closeAfterSave(removeRtRow(repository, runId, row.id))}
          onClose={() => setIsConfirming(false)}
        >
          <SaveErrorBanner error={saveError} />
        </ConfirmSheet>
      )}
    </>
  );
}
