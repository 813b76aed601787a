import { useMemo } from 'react';
import type { ImportTarget } from '../../domain/resultImport/importTarget';
import { planImport } from '../../domain/resultImport/planImport';
import { selectSource } from '../../domain/resultImport/selectSource';
import type { ResultFile } from '../../formats/results/resultFile';
import type { ImportDraft } from './useImportDraft';

export function useImportPlan(file: ResultFile, target: ImportTarget, draft: ImportDraft) {
  const { filePlateName, choices } = draft;
  const format = draft.numberingFormat ?? target.plate?.format ?? null;
  const source = useMemo(
    () => selectSource(file, filePlateName, format),
    [file, filePlateName, format],
  );
  const plan = useMemo(() => planImport(source, target, choices), [source, target, choices]);
  return { source, plan };
}
