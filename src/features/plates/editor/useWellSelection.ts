import { useCallback, useMemo, useState } from 'react';
import type { StorageError } from '../../../data/storage/storageError';
import {
  clearWells,
  createAssignedWells,
  replaceWells,
  setSkipNote,
  togglePositions,
  type WellAssignment,
} from '../../../domain/plates/assignWells';
import { listOverwrittenPositions } from '../../../domain/plates/layoutChanges';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import { isPositionInFormat } from '../../../domain/plates/positions';
import type { Layout, Well } from '../../../domain/plates/well';
import { formatPositionRanges } from '../../../domain/plates/wellText';
import { useServices } from '../../../services/Services';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import type { LayoutHistory } from './useLayoutHistory';

/** `draftSamples` holds the sample of `sampleId` if the user has typed a new name. */
type AssignmentDraft = WellAssignment & { draftSamples?: LayoutSample[] };

export type WellSelection = ReturnType<typeof useWellSelection>;

export type AssignSheetName =
  | 'sample'
  | 'gene'
  | 'multiplex'
  | 'series'
  | 'biologicalReplicate'
  | 'technicalReplicate'
  | 'skip';

const NO_POSITIONS: ReadonlySet<string> = new Set();

/** The selected wells, the values chosen for them, and the actions that save them. */
export function useWellSelection({ format, wells }: Layout, { applyChange }: LayoutHistory) {
  const { device } = useServices();
  const showSnackbar = useSnackbar();
  const [chosenPositions, setPositions] = useState(NO_POSITIONS);
  // `format` can shrink while wells are selected.
  const positions = useMemo(
    () => new Set([...chosenPositions].filter((position) => isPositionInFormat(position, format))),
    [chosenPositions, format],
  );
  const [draft, setDraft] = useState<AssignmentDraft>({});
  const [openSheet, setOpenSheet] = useState<AssignSheetName | null>(null);
  const [saveError, setSaveError] = useState<StorageError | null>(null);
  const assignedWells = createAssignedWells(wells, positions, draft);

  const resetSelection = useCallback(() => {
    setPositions(NO_POSITIONS);
    setDraft({});
    setOpenSheet(null);
    setSaveError(null);
  }, []);

  const replaceSelection = useCallback(
    (nextPositions: string[]) => setPositions(new Set(nextPositions)),
    [],
  );

  const toggleWells = useCallback(
    (toggledPositions: string[]) => {
      device.playSelectionHaptic();
      const nextPositions = togglePositions(positions, toggledPositions);
      if (nextPositions.size === 0) resetSelection();
      else setPositions(nextPositions);
    },
    [device, positions, resetSelection],
  );

  /** Reports overwritten wells, because a selection can include wells that are out of view. */
  function saveWells(nextWells: Well[], overwriteVerb = 'Replaced'): Promise<void> {
    function handleSaved(): void {
      resetSelection();
      const positionsText = formatPositionRanges(listOverwrittenPositions(wells, nextWells));
      if (positionsText) showSnackbar({ message: `${overwriteVerb} ${positionsText}` });
    }

    return applyChange({
      layout: { format, wells: nextWells },
      draftSamples: draft.draftSamples,
      onSaved: handleSaved,
      onFailure: setSaveError,
    });
  }

  return {
    positions,
    draft,
    openSheet,
    saveError,
    /** The selected wells as they are stored. */
    storedWells: wells.filter((well) => positions.has(well.position)),
    /** The selected wells as `saveAssignment` would store them. */
    assignedWells,
    setOpenSheet,
    resetSelection,
    toggleWells,
    replaceSelection,
    updateDraft: (changes: AssignmentDraft) => setDraft({ ...draft, ...changes }),
    saveAssignment: () => saveWells(replaceWells(wells, assignedWells)),
    clearSelectedWells: () => saveWells(clearWells(wells, positions), 'Cleared'),
    saveSkipNote: (note: string | null) => saveWells(setSkipNote(wells, positions, note)),
  };
}
