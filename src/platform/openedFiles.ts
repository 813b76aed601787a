import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { getDisplayName } from '../../modules/content-uri';
import type { FileReference } from '../services/Files';
import { createTemporaryDirectory } from './temporaryFiles';

/** iOS copies an opened file to `Documents/Inbox`, where it would stay and be backed up. */
async function resolveInboxFile(uri: string): Promise<FileReference> {
  const file = new File(uri);
  if (uri.includes('/Documents/Inbox/')) await file.move(createTemporaryDirectory());
  return { uri: file.uri, name: file.name, sizeBytes: file.size };
}

async function resolveContentUri(uri: string): Promise<FileReference> {
  const file = new File(uri);
  return { uri, name: (await getDisplayName(uri)) ?? file.name, sizeBytes: file.size };
}

async function createFileReference(uri: string): Promise<FileReference> {
  try {
    return await (Platform.OS === 'ios' ? resolveInboxFile(uri) : resolveContentUri(uri));
  } catch {
    // If access is denied, `readFile` reports it to the user.
    return { uri, name: Paths.basename(uri), sizeBytes: null };
  }
}

export function subscribeToOpenedFiles(listener: (file: FileReference) => void): () => void {
  const scheme = Platform.OS === 'ios' ? 'file:' : 'content:';

  async function handleUrl(url: string | null): Promise<void> {
    if (url?.startsWith(scheme)) listener(await createFileReference(url));
  }

  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
  return () => subscription.remove();
}
