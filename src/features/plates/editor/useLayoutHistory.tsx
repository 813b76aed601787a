import { useState } from 'react';
import { saveLayoutDraft } from '../../../data/commands/plateLayouts';
import { useLocalValue, useRepository } from '../../../data/hooks';
import type { PlateDetail } from '../../../data/queries/plates';
import type { StorageError } from '../../../data/storage/storageError';
import { findResultImpact, type ResultImpact } from '../../../domain/plates/layoutChanges';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import type { Layout } from '../../../domain/plates/well';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';
import { ResultImpactBanner } from '../ResultImpactBanner';

type LayoutChange = {
  layout: Layout;
  draftSamples?: readonly LayoutSample[];
  onSaved?: () => void;
  /** Defaults to a snackbar. */
  onFailure?: (error: StorageError) => void;
};

type History = { layouts: Layout[]; index: number };

export type LayoutHistory = ReturnType<typeof useLayoutHistory>;

function areLayoutsEqual(first: Layout, second: Layout | undefined): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Saves each change at once, after a confirmation if it affects results. Render `impactSheet`. */
export function useLayoutHistory({ plate, layout, cqRows }: PlateDetail) {
  const repository = useRepository();
  const { cqTerm } = useLocalValue('units');
  const showSaveFailure = useSaveFailureSnackbar();
  const [history, setHistory] = useState<History | null>(null);
  const [unconfirmed, setUnconfirmed] = useState<{
    change: LayoutChange;
    impact: ResultImpact;
  } | null>(null);
  // A change from another screen or device restarts the history, so that undo cannot overwrite it.
  const isHistoryCurrent =
    history !== null && areLayoutsEqual(layout, history.layouts[history.index]);
  const { layouts, index } = isHistoryCurrent ? history : { layouts: [layout], index: 0 };

  function saveLayout({ format, wells }: Layout, draftSamples: readonly LayoutSample[] = []) {
    const destination = { experimentId: plate.experimentId, plate };
    return saveLayoutDraft(repository, destination, {
      format,
      wellsByPlate: [wells],
      draftSamples,
    });
  }

  async function commitChange({
    onFailure = showSaveFailure,
    ...change
  }: LayoutChange): Promise<void> {
    const result = await saveLayout(change.layout, change.draftSamples);
    setUnconfirmed(null);
    if (!result.ok) return onFailure(result.error);
    setHistory({
      layouts: [...layouts.slice(0, index + 1), result.value.layout],
      index: index + 1,
    });
    change.onSaved?.();
  }

  async function applyChange(change: LayoutChange): Promise<void> {
    const impact = findResultImpact(layout.wells, change.layout.wells, cqRows);
    if (impact) setUnconfirmed({ change, impact });
    else await commitChange(change);
  }

  async function restoreLayout(nextIndex: number): Promise<void> {
    const result = await saveLayout(layouts[nextIndex] ?? layout);
    if (result.ok) setHistory({ layouts, index: nextIndex });
    else showSaveFailure(result.error);
  }

  const impactSheet = unconfirmed && (
    <ConfirmSheet
      title="Change wells that have results?"
      message={`The raw ${cqTerm} values stay with their wells and are never changed.`}
      confirmLabel="Change wells"
      onConfirm={() => commitChange(unconfirmed.change)}
      onClose={() => setUnconfirmed(null)}
    >
      <ResultImpactBanner impact={unconfirmed.impact} />
    </ConfirmSheet>
  );
  return {
    applyChange,
    impactSheet,
    canUndo: index > 0,
    canRedo: index < layouts.length - 1,
    undoChange: () => restoreLayout(index - 1),
    redoChange: () => restoreLayout(index + 1),
  };
}
