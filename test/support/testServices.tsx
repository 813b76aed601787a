import { TextInput } from 'react-native';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createMemoryArchive } from '../../dev/fakes/memoryArchive';
import { createMemoryNetwork } from '../../dev/fakes/memoryNetwork';
import { createMemorySecureStore } from '../../dev/fakes/memorySecureStore';
import { SUCCESS } from '../../src/domain/result';
import { nodeRandom } from './testRepository';

/** An in-memory file picker and share sheet. A file without `bytes` is denied when it is read. */
function createFakeFiles() {
  const bytesByUri = new Map();
  const openedFileListeners = new Set();
  const exportedFiles = [];
  let pickedFile = null;

  function addFile(name, bytes) {
    const uri = `file:///${bytesByUri.size}/${name}`;
    bytesByUri.set(uri, bytes);
    return { uri, name, sizeBytes: bytes?.length ?? null };
  }

  async function exportFile(file) {
    exportedFiles.push(file);
    return SUCCESS;
  }

  return {
    exportedFiles,
    setPickedFile(name, bytes) {
      pickedFile = addFile(name, bytes);
    },
    openFileFromOtherApp(name, bytes) {
      for (const listener of openedFileListeners) listener(addFile(name, bytes));
    },
    pickFile: async () => ({ ok: true, value: pickedFile }),
    async readFile({ uri }) {
      const bytes = bytesByUri.get(uri);
      return bytes
        ? { ok: true, value: bytes }
        : { ok: false, error: { code: 'fileAccessDenied' } };
    },
    subscribeToOpenedFiles(listener) {
      openedFileListeners.add(listener);
      return () => openedFileListeners.delete(listener);
    },
    shareFile: exportFile,
    sharePdf: exportFile,
    saveFile: async (file) => ({ ...(await exportFile(file)), value: 'saved' }),
  };
}

function FakeDatePicker({ accessibilityLabel, date, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={date} onChangeText={onChange} />;
}

export function createTestServices({ database, clock }) {
  const files = createFakeFiles();
  return {
    openDatabase: async () => database,
    clock,
    random: nodeRandom,
    files,
    archive: createMemoryArchive(files),
    peerLink: createMemoryNetwork().createPeerLink('192.0.2.1'),
    secureStore: createMemorySecureStore(),
    device: createFakeDevice(),
    DatePicker: FakeDatePicker,
  };
}
