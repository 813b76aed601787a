import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import {
  writeCompoundFile,
  writeLines,
  writeWorkbook,
} from '../../../test/support/simulatedExports';
import { readResultFile } from '../results/readResultFile';

const BYTES_PER_MB = 1024 * 1024;
const TABLE = [
  ['Well', 'Sample', 'Cq'],
  ['A1', '肝脏 1', 20.5],
];
const LINES = TABLE.map((cells) => cells.join('\t'));
const XLSX_BYTES = writeWorkbook({ Results: TABLE });
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function editSheetXml(editXml) {
  const files = unzipSync(XLSX_BYTES);
  return zipSync({ ...files, [SHEET_PATH]: strToU8(editXml(strFromU8(files[SHEET_PATH]))) });
}

function writeBioRadArchive() {
  const entries = Object.entries(unzipSync(XLSX_BYTES));
  return zipSync(
    Object.fromEntries(
      entries.map(([path, bytes]) => [path.toLowerCase().replaceAll('/', '\\'), bytes]),
    ),
  );
}

/** A streamed archive has size 0 in its local headers. */
function writeStreamedArchive() {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(unzipSync(XLSX_BYTES))) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function writeSpannedArchive() {
  const marker = Buffer.from('PK\x07\x08');
  const archive = Buffer.concat([marker, zipSync(unzipSync(XLSX_BYTES))]);
  const directoryOffsetField = archive.subarray(-6);
  const entryOffsetFields = [...archive.toString('latin1').matchAll(/PK\x01\x02/g)].map(
    ({ index }) => archive.subarray(index + 42),
  );
  for (const field of [directoryOffsetField, ...entryOffsetFields]) {
    field.writeUInt32LE(field.readUInt32LE() + marker.length);
  }
  return archive;
}

function writeXlsWithWrongRecordLength() {
  const bytes = Buffer.from(writeWorkbook({ Results: TABLE }, 'biff8'));
  const numberRecordHeader = Buffer.from([0x03, 0x02, 0x0e, 0x00]);
  bytes.writeUInt16LE(0x2000, bytes.indexOf(numberRecordHeader) + 2);
  return bytes;
}

/** Overwrites each little-endian `sizeBytes` field of an archive with 1,000. */
function overwriteDeclaredSize(archiveBytes, sizeBytes) {
  const archive = Buffer.from(archiveBytes);
  const sizeField = Buffer.from(Uint32Array.of(sizeBytes).buffer);
  while (archive.includes(sizeField)) archive.writeUInt32LE(1000, archive.indexOf(sizeField));
  return archive;
}

test.each([
  ['xlsx', () => XLSX_BYTES],
  ['xlsx with lower-case, backslashed entry names', writeBioRadArchive],
  ['xlsx without sizes in its local headers', writeStreamedArchive],
  ['a zip after a spanning marker', writeSpannedArchive],
  [
    'xlsx that declares every cell',
    () => editSheetXml((xml) => xml.replace('A1:C2', 'A1:XFD1048576')),
  ],
  [
    'xlsx with a hyperlink over every cell',
    () =>
      editSheetXml((xml) =>
        xml.replace(
          '</sheetData>',
          '</sheetData><hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
        ),
      ),
  ],
  ['xls', () => writeWorkbook({ Results: TABLE }, 'biff8')],
  ['SpreadsheetML', () => writeWorkbook({ Results: TABLE }, 'xlml')],
  ['text with CRLF', () => writeLines(LINES, '\r\n')],
  ['text with CR', () => writeLines(LINES, '\r')],
  ['text with a UTF-8 BOM', () => strToU8(`\uFEFF${LINES.join('\n')}`)],
  ['UTF-16 text', () => Buffer.from(`\uFEFF${LINES.join('\r\n')}`, 'utf16le')],
  [
    'semicolons after metadata with commas',
    () => writeLines(['# a, b, c, d', 'Well;Sample;Cq', 'A1;肝脏 1;20,5']),
  ],
  ['pasted text', () => LINES.join('\n')],
])('reads %s', async (_, createContent) => {
  const result = await readResultFile(createContent());

  expect(result).toMatchObject({
    value: { rows: [{ position: 'A01', sampleName: '肝脏 1', cq: 20.5 }] },
  });
});

test.each([
  ['no bytes', 'emptyFile', () => new Uint8Array()],
  ['blank pasted text', 'emptyFile', () => ' \n'],
  ['a truncated xlsx', 'corruptFile', () => XLSX_BYTES.slice(0, -200)],
  [
    'truncated SpreadsheetML',
    'corruptFile',
    () => writeWorkbook({ Results: TABLE }, 'xlml').slice(0, -40),
  ],
  ['text that ends within a row', 'corruptFile', () => strToU8('Well,Cq,Tm\nA1,24.81,80\nA2,2')],
  ['an xls with a wrong record length', 'corruptFile', writeXlsWithWrongRecordLength],
  ['an encrypted workbook', 'passwordProtectedFile', () => writeCompoundFile('/EncryptedPackage')],
  ['a compound file without a workbook', 'unsupportedFile', () => writeCompoundFile('/Run')],
  ['a PDF', 'unsupportedFile', () => strToU8('%PDF-1.7\n')],
  ['a PNG', 'unsupportedFile', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13)],
  [
    'an unrelated zip',
    'unsupportedFile',
    () => zipSync({ 'word/document.xml': strToU8('<document/>') }),
  ],
  ['unrelated text', 'tableNotFound', () => strToU8('Order list\nTips, 10 boxes\n')],
])('rejects %s with %s', async (_, expectedCode, createContent) => {
  expect((await readResultFile(createContent())).error?.code).toBe(expectedCode);
});

describe('limits', () => {
  test('rejects a file over 50 MB', async () => {
    const result = await readResultFile(new Uint8Array(50 * BYTES_PER_MB + 1));

    expect(result.error).toEqual({ code: 'fileTooLarge', maxSizeBytes: 50 * BYTES_PER_MB });
  });

  test('rejects a sheet that inflates to over 16 MB, whatever size it declares', async () => {
    const sizeBytes = 17 * BYTES_PER_MB + 12_345;
    const bytes = zipSync(
      { ...unzipSync(XLSX_BYTES), [SHEET_PATH]: new Uint8Array(sizeBytes) },
      { level: 1 },
    );

    const result = await readResultFile(overwriteDeclaredSize(bytes, sizeBytes));

    expect(result.error).toEqual({ code: 'inflatedPartTooLarge', maxSizeBytes: 16 * BYTES_PER_MB });
  });

  test('rejects an xls over 25 MB', async () => {
    const bytes = new Uint8Array(25 * BYTES_PER_MB + 1);
    bytes.set(writeWorkbook({ Results: TABLE }, 'biff8'));

    expect((await readResultFile(bytes)).error).toEqual({
      code: 'fileTooLarge',
      maxSizeBytes: 25 * BYTES_PER_MB,
    });
  });

  test('reads 10,000 rows', async () => {
    const result = await readResultFile(writeLines(['Well,Cq', ...Array(10_000).fill('A1,20')]));

    expect(result.value.rows).toHaveLength(10_000);
  });

  test.each([
    [10_000, undefined],
    [10_001, 'tooManyRows'],
  ])('an xlsx table of %i rows below a title gives error %s', async (rowCount, expectedCode) => {
    const rows = [['Run 7'], [], ['Well', 'Cq'], ...Array(rowCount).fill(['A1', 20])];

    expect((await readResultFile(writeWorkbook({ Results: rows }))).error?.code).toBe(expectedCode);
  });

  test('rejects 10,001 rows', async () => {
    const result = await readResultFile(writeLines(['Well,Cq', ...Array(10_001).fill('A1,20')]));

    expect(result.error).toEqual({ code: 'tooManyRows', maxRowCount: 10_000 });
  });
});

describe('progress', () => {
  test('increases', async () => {
    const fractions = [];

    await readResultFile(XLSX_BYTES, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(1);
    expect(fractions).toEqual([...fractions].sort());
  });

  test('stops when the signal aborts', async () => {
    const controller = new AbortController();

    const result = await readResultFile(XLSX_BYTES, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result.error).toEqual({ code: 'readCancelled' });
  });
});
