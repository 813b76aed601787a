import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { Result } from '../../../domain/result';
import { readLayoutFile } from '../../../formats/layouts/readLayoutFile';
import { useServices } from '../../../services/Services';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import {
  type FileReadError,
  formatFileError,
  formatFileErrorTitle,
} from '../../common/formatFileError';
import { pickFileBytes } from '../../common/pickFileBytes';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { useLayoutDestination } from '../useLayoutDestination';
import { LayoutImportPreview, type NamedLayoutFile } from './LayoutImportPreview';

type FilePromptProps = { error: FileReadError | null; onChooseFile: () => Promise<void> };

function FilePrompt({ error, onChooseFile }: FilePromptProps) {
  if (!error) {
    return (
      <EmptyState
        icon={FileInput}
        title="Choose a layout file"
        message="CSV or Excel, with the columns Well, Sample and Gene, or a plate-shaped grid of names. Role, BioRep and TechRep are optional."
      >
        <Button label="Choose a file" onPress={onChooseFile} />
      </EmptyState>
    );
  }
  const isDenied = error.code === 'fileAccessDenied';
  return (
    <EmptyState
      tone="error"
      icon={isDenied ? FileLock : FileX}
      title={formatFileErrorTitle(error)}
      message={formatFileError(error)}
    >
      <Button
        icon={RefreshCw}
        label={isDenied ? 'Try again' : 'Choose another file'}
        onPress={onChooseFile}
      />
    </EmptyState>
  );
}

export function LayoutImportScreen({ route }: ScreenProps<'LayoutImport'>) {
  const { files } = useServices();
  const { query, setExperimentId } = useLayoutDestination(route.params);
  const [file, setFile] = useState<Result<NamedLayoutFile, FileReadError> | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickFileBytes(files);
    if (!pickedFile.ok) return setFile(pickedFile);
    if (!pickedFile.value) return;
    const { name, bytes } = pickedFile.value;
    const result = await readLayoutFile(bytes);
    setFile(result.ok ? { ok: true, value: { ...result.value, name } } : result);
  }

  if (!file?.ok) {
    return (
      <Screen header={<ScreenHeader title="Import layout" backStyle="cancel" />}>
        <FilePrompt error={file?.error ?? null} onChooseFile={chooseFile} />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title="Import layout" surface="surface">
      {(destination) => (
        <LayoutImportPreview
          file={file.value}
          destination={destination}
          onChangeExperiment={setExperimentId}
        />
      )}
    </QueryScreen>
  );
}
