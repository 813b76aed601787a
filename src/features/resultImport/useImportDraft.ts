import { useEffect, useState } from 'react';
import { useRepository } from '../../data/hooks';
import { suggestDestination } from '../../data/queries/suggestDestination';
import { getCalendarDate } from '../../domain/dates';
import type { PlateFormat } from '../../domain/plates/positions';
import {
  INITIAL_IMPORT_CHOICES,
  type ImportChoices,
  type NameCorrection,
} from '../../domain/resultImport/importChoices';
import type { ImportDestination } from '../../domain/resultImport/importTarget';
import type { ImportPlan } from '../../domain/resultImport/planImport';
import { selectSource } from '../../domain/resultImport/selectSource';
import type { ResultFile } from '../../formats/results/resultFile';
import { useServices } from '../../services/Services';

/** The source rows and their destination. Changing either clears the confirmations. */
type ImportSelection = {
  /** `null` while a destination is being suggested. */
  destination: ImportDestination | null;
  filePlateName: string | null;
  /** The user's format for well numbers. */
  numberingFormat: PlateFormat | null;
};

/** Holds everything that the user sets in the preview. None of it is stored before the import. */
export function useImportDraft(file: ResultFile, requestedDestination: ImportDestination) {
  const repository = useRepository();
  const { clock } = useServices();
  const [selection, setSelection] = useState<ImportSelection>({
    destination: requestedDestination.plateId ? requestedDestination : null,
    filePlateName: file.rows[0]?.plateName ?? null,
    numberingFormat: null,
  });
  const [choices, setChoices] = useState(INITIAL_IMPORT_CHOICES);
  const [runDate, setRunDate] = useState(() => file.runDate ?? getCalendarDate(clock.getTimeMs()));
  const [typedNames, setTypedNames] = useState<{ experiment?: string; plate?: string }>({});

  const { experimentId } = requestedDestination;
  useEffect(() => {
    if (selection.destination) return;
    const source = selectSource(file, selection.filePlateName, null);
    void repository
      .runQuery((reader) => suggestDestination(reader, source, experimentId))
      .then((result) => {
        const destination = result.ok ? result.value : { experimentId, plateId: null };
        setSelection({ ...selection, destination });
      });
  }, [repository, file, selection, experimentId]);

  function updateChoices(changes: Partial<ImportChoices>): void {
    setChoices((current) => ({ ...current, ...changes }));
  }

  function correctName(correction: NameCorrection): void {
    updateChoices({ nameCorrections: [...choices.nameCorrections, correction] });
  }

  function updateSelection(changes: Partial<ImportSelection>): void {
    setSelection((current) => ({ ...current, ...changes }));
    updateChoices({ confirmations: [], channelNamesByGeneKey: new Map() });
    if (changes.filePlateName) updateChoices({ rowIndexesByDuplicateKey: new Map() });
  }

  const hasEdits =
    Object.keys(typedNames).length > 0 ||
    choices.nameCorrections.length > 0 ||
    choices.groupNamesBySampleName.size > 0;
  return {
    ...selection,
    choices,
    runDate,
    typedNames,
    hasEdits,
    updateSelection,
    updateChoices,
    correctName,
    setRunDate,
    setTypedNames,
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;

/** The props of each section of the preview. */
export type SectionProps = { plan: ImportPlan; draft: ImportDraft };
