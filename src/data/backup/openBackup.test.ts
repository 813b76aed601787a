import { crc32 } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createMemoryArchive } from '../../../dev/fakes/memoryArchive';
import { createBackupBytes, openBackupBytes } from '../../../test/support/backupFiles';
import { openPairedReplicas, putPrimer, putRecord } from '../../../test/support/syncRecords';
import { openBackup } from './openBackup';

let bytes, entries, manifest;

beforeAll(async () => {
  const { phone } = await openPairedReplicas();
  await putPrimer(phone, 'a', 'Il6');
  await putRecord(phone, 'plateLayout', { id: 'plate', format: 96, wells: [] });
  bytes = await createBackupBytes(phone);
  entries = unzipSync(bytes);
  manifest = JSON.parse(strFromU8(entries['manifest.json']));
});

const encodeManifest = (changes) => strToU8(JSON.stringify({ ...manifest, ...changes }));
const changeManifest = (changes) =>
  zipSync({ ...entries, 'manifest.json': encodeManifest(changes) });
const editCatalog = (text) => strToU8(strFromU8(entries['scope-0.json']).replace('"Il6"', text));
const getErrorCode = async (...file) => (await openBackupBytes(...file)).error?.code;

test('a backup holds a manifest and one entry per scope, and nothing about the pairing', () => {
  expect(Object.keys(entries)).toEqual(['scope-0.json', 'scope-1.json', 'manifest.json']);
  expect(manifest.entries.map(({ scopeId }) => scopeId)).toEqual(['catalog', 'plate']);
  expect(Buffer.concat(Object.values(entries)).toString()).not.toMatch(/pair|peer|token/i);
});

test('refuses a truncated backup', async () => {
  expect(await getErrorCode(bytes.subarray(0, bytes.length / 2))).toBe('corruptBackup');
});

test('refuses an entry that does not match its checksum', async () => {
  const file = zipSync({ ...entries, 'scope-0.json': editCatalog('"Il7"') });

  expect(await getErrorCode(file)).toBe('corruptBackup');
});

test('refuses a backup with a missing entry', async () => {
  const file = zipSync({
    'manifest.json': entries['manifest.json'],
    'scope-0.json': entries['scope-0.json'],
  });

  expect(await getErrorCode(file)).toBe('corruptBackup');
});

test.each([
  ['"Il7"', undefined],
  ['12345', 'corruptBackup'],
])('with a matching checksum, the name %s gives the error code %s', async (name, expectedCode) => {
  const catalog = editCatalog(name);
  const catalogEntry = { ...manifest.entries[0], crc32: crc32(catalog) };
  const file = zipSync({
    'manifest.json': encodeManifest({ entries: [catalogEntry] }),
    'scope-0.json': catalog,
  });

  expect(await getErrorCode(file)).toBe(expectedCode);
});

test('refuses an entry name that is a path', async () => {
  const name = '../scope-0.json';
  const file = zipSync({
    'manifest.json': encodeManifest({ entries: [{ ...manifest.entries[0], name }] }),
    [name]: entries['scope-0.json'],
  });

  expect(await getErrorCode(file)).toBe('corruptBackup');
});

test.each(['manifest.json/../../a', 'scope-0.json/../../a', 'scope-9.json'])(
  'refuses the unlisted entry %s before extracting it',
  async (name) => {
    const value = zipSync({ ...entries, [name]: strToU8('[]') });
    const file = { uri: 'a', name: 'a.qpcrbackup', sizeBytes: null };
    const reader = await createMemoryArchive({
      readFile: async () => ({ ok: true, value }),
    }).openReader(file);
    const extractEntries = jest.spyOn(reader, 'extractEntries');

    const result = await openBackup({ openReader: async () => reader }, file);

    expect(result.error).toEqual({ code: 'corruptBackup' });
    expect(extractEntries.mock.calls.flat(2)).not.toContain(name.split('/')[0]);
  },
);

test('refuses an entry whose size differs from the manifest', async () => {
  const changedEntries = manifest.entries.map((entry) => ({
    ...entry,
    sizeBytes: entry.sizeBytes + 1,
  }));

  expect(await getErrorCode(changeManifest({ entries: changedEntries }))).toBe('corruptBackup');
});

test.each([{ formatVersion: 2 }, { schemaVersion: 99 }])(
  'refuses a backup with %j',
  async (changes) => {
    expect(await getErrorCode(changeManifest(changes))).toBe('newerBackup');
  },
);

test.each([
  ['a text file', strToU8('Well,Cq')],
  ['another zip file', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ["another app's manifest", zipSync({ 'manifest.json': strToU8('{"name":"Other"}') })],
])('refuses %s as not a backup', async (_, file) => {
  expect(await getErrorCode(file, 'Results.xlsx')).toBe('notABackup');
});

test('refuses a backup that declares more than 1 GB of content', async () => {
  const emptyEntries = Array.from({ length: 8 }, (_, index) => [
    `${index}.json`,
    new Uint8Array(0),
  ]);
  const file = Buffer.from(
    zipSync({ ...entries, ...Object.fromEntries(emptyEntries) }, { level: 0 }),
  );
  // The inflated size is at offset 24 of each central directory header: 11 × 99 MB.
  for (const { index } of file.toString('latin1').matchAll(/PK\x01\x02/g)) {
    file.writeUInt32LE(99_000_000, index + 24);
  }

  expect(await getErrorCode(new Uint8Array(file))).toBe('oversizedBackup');
});

test('reports a file that cannot be read', async () => {
  const archive = createMemoryArchive({ readFile: async () => ({ ok: false }) });

  const result = await openBackup(archive, { uri: 'a', name: 'a.qpcrbackup', sizeBytes: null });

  expect(result.error).toEqual({ code: 'fileAccessDenied' });
});
