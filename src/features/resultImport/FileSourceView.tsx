import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { ProgressBar } from '../../ui/content/ProgressBar';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { formatFileError, formatFileErrorTitle } from '../common/formatFileError';
import { ColumnChooserView } from './ColumnChooserView';
import type { NamedContent, ReadFailure, ResultFileReader } from './useResultFile';

type FailureProps = {
  failure: ReadFailure;
  reader: ResultFileReader;
  onChooseColumns: (input: NamedContent) => void;
};

function ReadFailureState({
  failure: { error, reference, input },
  reader,
  onChooseColumns,
}: FailureProps) {
  const isDenied = error.code === 'fileAccessDenied';
  const isUnknownFormat = error.code === 'tableNotFound';
  const errorIcon = isDenied || error.code === 'passwordProtectedFile' ? FileLock : FileX;
  return (
    <EmptyState
      tone={isUnknownFormat ? 'warning' : 'error'}
      icon={isUnknownFormat ? FileSearch : errorIcon}
      title={formatFileErrorTitle(error)}
      message={formatFileError(error)}
    >
      {isDenied && (
        <Button
          label="Try again"
          icon={RefreshCw}
          onPress={() => (reference ? reader.openFile(reference) : reader.chooseFile())}
        />
      )}
      {isUnknownFormat && input && (
        <Button label="Choose columns" icon={Table} onPress={() => onChooseColumns(input)} />
      )}
      <Button
        variant={isDenied || isUnknownFormat ? 'tonal' : 'primary'}
        label="Choose another file"
        onPress={reader.chooseFile}
      />
      {!isDenied && <Button variant="tonal" label="Paste a table" onPress={reader.pasteText} />}
    </EmptyState>
  );
}

/** Every state before the preview: no file yet, reading, and each failure. */
export function FileSourceView({ reader }: { reader: ResultFileReader }) {
  const { state } = reader;
  const [unknownInput, setUnknownInput] = useState<NamedContent | null>(null);
  if (unknownInput) {
    return (
      <ColumnChooserView
        input={unknownInput}
        initialLocation={null}
        onFileRead={(file) => reader.showFile(unknownInput, file)}
        onClose={() => setUnknownInput(null)}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Import results" backStyle="cancel" />}>
      {state.status === 'idle' && (
        <EmptyState
          icon={FileInput}
          title="Choose a result file"
          message="Use the export just as your instrument wrote it: Excel, CSV, text or RDML."
        >
          <Button label="Choose a file" icon={FileInput} onPress={reader.chooseFile} />
          <Button
            variant="tonal"
            label="Paste a table"
            icon={ClipboardPaste}
            onPress={reader.pasteText}
          />
        </EmptyState>
      )}
      {state.status === 'reading' && (
        <EmptyState icon={FileSearch} title="Reading the file" message={state.name}>
          <ProgressBar fraction={state.fraction} accessibilityLabel="Reading progress" />
          <Button variant="secondary" label="Stop reading" onPress={reader.cancelReading} />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <ReadFailureState failure={state} reader={reader} onChooseColumns={setUnknownInput} />
      )}
    </Screen>
  );
}
