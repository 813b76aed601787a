import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useQuery } from '../../../data/hooks';
import { getBatchDetail } from '../../../data/queries/batches';
import type { Reading } from '../../../domain/rna/readings';
import { readConcentrationFile } from '../../../formats/concentrations/readConcentrationFile';
import type { FileContent } from '../../../formats/runReader';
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
import { ImportPreview } from './ImportPreview';

type ConcentrationTable = { sourceName: string; readings: Reading[] };

const TITLE = 'Import RNA';
const PROMPT = {
  icon: FileUp,
  title: 'Bring in the measurements',
  message: 'Copy a NanoDrop, DeNovix or Qubit table with its headings, or choose its file.',
};

function TableSource({ onRead }: { onRead: (table: ConcentrationTable) => void }) {
  const { device, files } = useServices();
  const [error, setError] = useState<FileReadError | null>(null);

  async function readTable(sourceName: string, content: FileContent): Promise<void> {
    const result = await readConcentrationFile(content);
    if (result.ok) onRead({ sourceName, readings: result.value.rows });
    else setError(result.error);
  }

  async function pasteTable(): Promise<void> {
    await readTable('Pasted table', await device.readClipboardText());
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFileBytes(files);
    if (!file.ok) setError(file.error);
    else if (file.value) await readTable(file.value.name, file.value.bytes);
  }

  const content = error
    ? { icon: FileX, title: formatFileErrorTitle(error), message: formatFileError(error) }
    : PROMPT;
  return (
    <Screen header={<ScreenHeader title={TITLE} backStyle="cancel" />}>
      <EmptyState {...content} tone={error ? 'error' : 'accent'}>
        <Button label="Paste a table" icon={ClipboardPaste} onPress={pasteTable} />
        <Button variant="tonal" label="Choose a file" icon={FileUp} onPress={chooseFile} />
      </EmptyState>
    </Screen>
  );
}

export function ConcentrationImportScreen({ route }: ScreenProps<'ConcentrationImport'>) {
  const query = useQuery(getBatchDetail, route.params.batchId);
  const [table, setTable] = useState<ConcentrationTable | null>(null);
  if (!table) return <TableSource onRead={setTable} />;
  const header = <ScreenHeader title={TITLE} subtitle={table.sourceName} backStyle="cancel" />;
  return (
    <QueryScreen query={query} title={TITLE}>
      {(detail) => <ImportPreview detail={detail} readings={table.readings} header={header} />}
    </QueryScreen>
  );
}
