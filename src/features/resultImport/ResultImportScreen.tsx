import { useState } from 'react';
import type { ResultImport } from '../../data/records/importRecords';
import type { ScreenProps } from '../common/routes';
import { FileSourceView } from './FileSourceView';
import { ImportDoneView } from './ImportDoneView';
import { ImportPreviewView } from './ImportPreviewView';
import { useResultFile } from './useResultFile';

export function ResultImportScreen({ route }: ScreenProps<'ResultImport'>) {
  const { experimentId, plateId, file } = route.params;
  const reader = useResultFile(file);
  const [resultImport, setResultImport] = useState<ResultImport | null>(null);
  const { state } = reader;
  if (resultImport) return <ImportDoneView resultImport={resultImport} />;
  if (state.status !== 'ready') return <FileSourceView reader={reader} />;
  return (
    <ImportPreviewView
      // Decisions refer to row indexes, so they do not apply to another table.
      key={JSON.stringify(state.file.location)}
      input={state.input}
      file={state.file}
      requestedDestination={{ experimentId: experimentId ?? null, plateId: plateId ?? null }}
      onFileChange={(newFile) => reader.showFile(state.input, newFile)}
      onImported={setResultImport}
    />
  );
}
