import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FileReadException } from '../fileError';
import { checkPartSize, MAX_FILE_SIZE_BYTES } from '../fileLimits';
import { reportProgress, type FileContent, type ReadOptions } from '../runReader';
import { openSheetJsWorkbook } from './openSheetJsWorkbook';
import { openTextWorkbook } from './openTextWorkbook';
import { openXlsWorkbook } from './openXlsWorkbook';
import { openXlsxWorkbook, WORKBOOK_PART_PATH } from './openXlsxWorkbook';
import { openZipArchive, type ZipArchive } from './openZipArchive';
import type { Workbook } from './workbook';

const ZIP_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  // Spanning markers, one of which precedes Bio-Rad's archives.
  [0x50, 0x4b, 0x07, 0x08],
  [0x50, 0x4b, 0x30, 0x30],
];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** BIFF 2, 3, 4 and 5–8. Older instrument software writes them without a compound file. */
const BIFF_SIGNATURES = [
  [0x09, 0x00, 0x04, 0x00],
  [0x09, 0x02],
  [0x09, 0x04],
  [0x09, 0x08],
];
const TEXT_PREFIX_LENGTH = 2000;
const RDML_ROOT_PATTERN = /<(\w+:)?rdml[\s>]/;
const SPREADSHEET_ML_ROOT_PATTERN = /<(\w+:)?Workbook[\s>]/;
const STANDARD_RDML_PATH = 'rdml_data.xml';
const MAX_RDML_CANDIDATE_COUNT = 8;

type Container = { type: 'workbook'; workbook: Workbook } | { type: 'rdml'; xml: string };

function hasSignature(bytes: Uint8Array, signatures: number[][]): boolean {
  return signatures.some((signature) => signature.every((byte, index) => bytes[index] === byte));
}

function findRdmlXml(archive: ZipArchive): string {
  const xmlPaths = archive.paths.filter((path) => /\.(xml|rdml?)$/.test(path));
  const candidatePaths = xmlPaths.includes(STANDARD_RDML_PATH) ? [STANDARD_RDML_PATH] : xmlPaths;
  for (const path of candidatePaths.slice(0, MAX_RDML_CANDIDATE_COUNT)) {
    const xml = legacyHookDecode(archive.readEntry(path, MAX_FILE_SIZE_BYTES));
    if (RDML_ROOT_PATTERN.test(xml.slice(0, TEXT_PREFIX_LENGTH))) return xml;
  }
  throw new FileReadException({ code: 'unsupportedFile' });
}

function openXml(xml: string): Container {
  const prefix = xml.slice(0, TEXT_PREFIX_LENGTH);
  const isRdml = RDML_ROOT_PATTERN.test(prefix);
  if (!isRdml && !SPREADSHEET_ML_ROOT_PATTERN.test(prefix)) {
    throw new FileReadException({ code: 'unsupportedFile' });
  }
  // Both XML parsers accept a document whose root element is not closed.
  if (!/<\/(\w+:)?(rdml|Workbook)>/.test(xml.slice(-TEXT_PREFIX_LENGTH))) {
    throw new FileReadException({ code: 'corruptFile' });
  }
  if (isRdml) return { type: 'rdml', xml };
  checkPartSize(xml.length);
  return { type: 'workbook', workbook: openSheetJsWorkbook(xml) };
}

function openText(text: string, options: ReadOptions): Container {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new FileReadException({ code: 'emptyFile' });
  const prefix = trimmedText.slice(0, TEXT_PREFIX_LENGTH);
  if (prefix.includes('\0') || prefix.startsWith('%PDF')) {
    throw new FileReadException({ code: 'unsupportedFile' });
  }
  if (/^<(\?xml|!doctype|html|rdml|Workbook)/i.test(prefix)) return openXml(trimmedText);
  return { type: 'workbook', workbook: openTextWorkbook(text, options) };
}

/** Identifies the format of `content` by its first bytes. */
export async function openContainer(
  content: FileContent,
  options: ReadOptions,
): Promise<Container> {
  if (content.length > MAX_FILE_SIZE_BYTES) {
    throw new FileReadException({ code: 'fileTooLarge', maxSizeBytes: MAX_FILE_SIZE_BYTES });
  }
  await reportProgress(options, 0.1);
  // Pasted text rarely ends in a line break, which is no sign of truncation there.
  if (typeof content === 'string') return openText(`${content}\n`, options);
  if (hasSignature(content, ZIP_SIGNATURES)) {
    const archive = openZipArchive(content);
    return archive.paths.includes(WORKBOOK_PART_PATH)
      ? { type: 'workbook', workbook: openXlsxWorkbook(archive) }
      : { type: 'rdml', xml: findRdmlXml(archive) };
  }
  if (hasSignature(content, [COMPOUND_FILE_SIGNATURE])) {
    return { type: 'workbook', workbook: openXlsWorkbook(content) };
  }
  if (hasSignature(content, BIFF_SIGNATURES)) {
    return { type: 'workbook', workbook: openSheetJsWorkbook(content) };
  }
  return openText(legacyHookDecode(content), options);
}

/** Opens `content` for a reader that does not support RDML. */
export async function openWorkbook(content: FileContent, options: ReadOptions): Promise<Workbook> {
  const container = await openContainer(content, options);
  if (container.type === 'rdml') throw new FileReadException({ code: 'unsupportedFile' });
  return container.workbook;
}
