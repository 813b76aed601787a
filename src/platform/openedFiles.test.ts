import { Linking, Platform } from 'react-native';
import { getDisplayName } from '../../modules/content-uri';
import { subscribeToOpenedFiles } from './openedFiles';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() },
}));
jest.mock('../../modules/content-uri', () => ({ getDisplayName: jest.fn() }));
jest.mock('./temporaryFiles', () => ({
  createTemporaryDirectory: () => ({ uri: 'file:///cache/' }),
}));
jest.mock('expo-file-system', () => {
  const { basename } = jest.requireActual('node:path');
  class File {
    size = 100;
    constructor(uri) {
      this.uri = uri;
      this.name = basename(uri);
    }
    move(directory) {
      this.uri = directory.uri + this.name;
    }
  }
  return { File, Paths: { basename } };
});

async function listFilesOpenedAtLaunch(platform, url) {
  Platform.OS = platform;
  Linking.getInitialURL.mockResolvedValue(url);
  const files = [];
  subscribeToOpenedFiles((file) => files.push(file));
  await new Promise((resolve) => setImmediate(resolve));
  return files;
}

test('names an Android file by its display name, not by the id in its URI', async () => {
  getDisplayName.mockResolvedValue('qPCR.qpcrbackup');

  const [file] = await listFilesOpenedAtLaunch('android', 'content://media/external/file/42');

  expect(file.name).toBe('qPCR.qpcrbackup');
});

test('reports an Android file whose provider denies the name query', async () => {
  getDisplayName.mockRejectedValue(new Error('Permission Denial'));

  const files = await listFilesOpenedAtLaunch('android', 'content://mail/42');

  expect(files).toEqual([{ uri: 'content://mail/42', name: '42', sizeBytes: null }]);
});

test('moves an iOS file out of the inbox', async () => {
  const [file] = await listFilesOpenedAtLaunch('ios', 'file:///app/Documents/Inbox/run.csv');

  expect(file.uri).toBe('file:///cache/run.csv');
});

test('does not move an iOS file that is outside the inbox', async () => {
  const [file] = await listFilesOpenedAtLaunch('ios', 'file:///drive/run.csv');

  expect(file.uri).toBe('file:///drive/run.csv');
});

test('ignores a URL that is not a file', async () => {
  expect(await listFilesOpenedAtLaunch('ios', 'exp+rt-qpcr-workflow://')).toEqual([]);
});
