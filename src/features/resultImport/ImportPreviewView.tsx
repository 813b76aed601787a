import { useState } from 'react';
import { useQuery } from '../../data/hooks';
import { getImportTarget } from '../../data/queries/importTarget';
import type { ResultImport } from '../../data/records/importRecords';
import type { ImportDestination } from '../../domain/resultImport/importTarget';
import type { ResultFile } from '../../formats/results/resultFile';
import { QueryScreen } from '../common/QueryScreen';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { useWorkflowNavigation } from '../common/useWorkflowNavigation';
import { ColumnChooserView } from './ColumnChooserView';
import { ImportPreviewContent } from './ImportPreviewContent';
import { useImportDraft } from './useImportDraft';
import type { NamedContent } from './useResultFile';

type ImportPreviewProps = {
  input: NamedContent;
  file: ResultFile;
  requestedDestination: ImportDestination;
  onFileChange: (file: ResultFile) => void;
  onImported: (resultImport: ResultImport) => void;
};

export function ImportPreviewView({
  input,
  file,
  requestedDestination,
  onFileChange,
  onImported,
}: ImportPreviewProps) {
  const draft = useImportDraft(file, requestedDestination);
  const targetQuery = useQuery(getImportTarget, draft.destination ?? requestedDestination);
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(draft.hasEdits);
  const { openNextStep } = useWorkflowNavigation();

  function finishImport(resultImport: ResultImport, isLayoutUnnamed: boolean): void {
    if (!isLayoutUnnamed) return onImported(resultImport);
    allowLeaving();
    const { experimentId, plateId } = resultImport;
    openNextStep(experimentId, { name: 'PlateEditor', params: { plateId } });
  }

  return (
    <>
      {isChoosingColumns ? (
        <ColumnChooserView
          input={input}
          initialLocation={file.location}
          onFileRead={onFileChange}
          onClose={() => setIsChoosingColumns(false)}
        />
      ) : (
        <QueryScreen
          query={draft.destination ? targetQuery : { status: 'loading' }}
          title="Import results"
        >
          {(target) => (
            <ImportPreviewContent
              fileName={input.name}
              file={file}
              target={target}
              draft={draft}
              requestedPlateId={requestedDestination.plateId}
              onChooseColumns={() => setIsChoosingColumns(true)}
              onImported={finishImport}
            />
          )}
        </QueryScreen>
      )}
      {discardSheet}
    </>
  );
}
