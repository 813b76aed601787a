import { useState } from 'react';
import { saveLayoutDraft } from '../../../data/commands/plateLayouts';
import { useRepository } from '../../../data/hooks';
import type { PlateDetail } from '../../../data/queries/plates';
import type { StorageError } from '../../../data/storage/storageError';
import { findResultImpact, listOverwrittenPositions } from '../../../domain/plates/layoutChanges';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import type { Layout } from '../../../domain/plates/well';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';
import { ChangeConfirmationSheet } from './ChangeConfirmationSheet';

type LayoutChange = {
  layout: Layout;
  draftSamples?: readonly LayoutSample[];
  /** The history entry that an undo or redo restores. Other changes append an entry. */
  historyIndex?: number;
  onSaved?: () => void;
  /** Defaults to a snackbar. */
  onFailure?: (error: StorageError) => void;
};

type History = { layouts: Layout[]; index: number };

export type LayoutHistory = ReturnType<typeof useLayoutHistory>;

function areLayoutsEqual(first: Layout, second: Layout | undefined): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function getChangeEffects({ layout, cqRows }: PlateDetail, { wells }: Layout) {
  return {
    impact: findResultImpact(layout.wells, wells, cqRows),
    overwrittenPositions: listOverwrittenPositions(layout.wells, wells),
  };
}

/**
 * Saves each change, undo and redo at once. One that affects results or overwrites plated wells
 * needs a confirmation, so render `confirmationSheet`.
 */
export function useLayoutHistory(detail: PlateDetail) {
  const { plate, layout, status } = detail;
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const [history, setHistory] = useState<History | null>(null);
  const [unconfirmedChange, setUnconfirmedChange] = useState<LayoutChange | null>(null);
  // A change from another screen or device restarts the history, so that undo cannot overwrite it.
  const isHistoryCurrent =
    history !== null && areLayoutsEqual(layout, history.layouts[history.index]);
  const { layouts, index } = isHistoryCurrent ? history : { layouts: [layout], index: 0 };

  async function commitChange(change: LayoutChange): Promise<void> {
    const { draftSamples = [], historyIndex, onSaved, onFailure = showSaveFailure } = change;
    const result = await saveLayoutDraft(
      repository,
      { experimentId: plate.experimentId, plate },
      { format: change.layout.format, wellsByPlate: [change.layout.wells], draftSamples },
    );
    setUnconfirmedChange(null);
    if (!result.ok) return onFailure(result.error);
    setHistory(
      historyIndex === undefined
        ? { layouts: [...layouts.slice(0, index + 1), result.value.layout], index: index + 1 }
        : { layouts, index: historyIndex },
    );
    onSaved?.();
  }

  async function applyChange(change: LayoutChange): Promise<void> {
    const { impact, overwrittenPositions } = getChangeEffects(detail, change.layout);
    if (impact || (status === 'plated' && overwrittenPositions.length > 0)) {
      setUnconfirmedChange(change);
    } else {
      await commitChange(change);
    }
  }

  function restoreLayout(historyIndex: number, message: string): Promise<void> {
    const onSaved = () => showSnackbar({ message });
    return applyChange({ layout: layouts[historyIndex] ?? layout, historyIndex, onSaved });
  }

  const confirmationSheet = unconfirmedChange && (
    <ChangeConfirmationSheet
      {...getChangeEffects(detail, unconfirmedChange.layout)}
      onConfirm={() => commitChange(unconfirmedChange)}
      onClose={() => setUnconfirmedChange(null)}
    />
  );
  return {
    applyChange,
    confirmationSheet,
    canUndo: index > 0,
    canRedo: index < layouts.length - 1,
    undoChange: () => restoreLayout(index - 1, 'Change undone'),
    redoChange: () => restoreLayout(index + 1, 'Change redone'),
  };
}
