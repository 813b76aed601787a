import { CFB } from '@e965/xlsx';
import { concatBytes } from '@noble/hashes/utils.js';
import { getElement } from '../../domain/collections';
import { FileReadException } from '../fileError';
import { BYTES_PER_MB } from '../fileLimits';
import { openSheetJsWorkbook, parseOnlySheet } from './openSheetJsWorkbook';
import type { Workbook } from './workbook';

type CompoundFile = object;
/** SheetJS exports its compound file reader without types. */
type CompoundFileReader = {
  parse(bytes: Uint8Array): CompoundFile;
  find(compoundFile: CompoundFile, path: string): { content: ArrayLike<number> } | null;
};

/** Without Node's `Buffer`, SheetJS copies the file into an array with one number per byte. */
const MAX_XLS_SIZE_BYTES = 25 * BYTES_PER_MB;
const RECORD_HEADER_SIZE_BYTES = 4;
const FORMULA_TYPE = 0x0006;
const EOF_TYPE = 0x000a;
const BOF_TYPE = 0x0809;
const FORMULA_TOKENS_OFFSET = 22;
/** BIFF 2–4 records. In a compound file, they appear only after a wrong length. */
const OBSOLETE_TYPES = new Set([0, 1, 2, 3, 4, 5, 7, 8, 9, 0x0021, 0x0206, 0x0406]);
/** The number, RK and shared string records, which are most of a sheet. */
const CELL_SIZES_BYTES_BY_TYPE = new Map([
  [0x0203, 14],
  [0x027e, 10],
  [0x00fd, 10],
]);

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] ?? 0) | ((bytes[offset + 1] ?? 0) << 8);
}

function isValidBiffRecord(
  stream: Uint8Array,
  dataOffset: number,
  type: number,
  sizeBytes: number,
): boolean {
  if (dataOffset + sizeBytes > stream.length || OBSOLETE_TYPES.has(type)) return false;
  if (type !== FORMULA_TYPE) return sizeBytes === (CELL_SIZES_BYTES_BY_TYPE.get(type) ?? sizeBytes);
  const tokenSizeBytes = readUint16(stream, dataOffset + FORMULA_TOKENS_OFFSET - 2);
  return FORMULA_TOKENS_OFFSET + tokenSizeBytes <= sizeBytes;
}

/**
 * Splits `stream` into the workbook globals and one substream per sheet. Rejects record lengths that
 * do not add up, for which SheetJS returns partial sheets or does not terminate.
 */
function splitSubstreams(stream: Uint8Array): Uint8Array[] {
  const substreams: Uint8Array[] = [];
  let startOffset = 0;
  let offset = 0;
  let depth = 0;
  while (depth > 0 || readUint16(stream, offset) === BOF_TYPE) {
    const type = readUint16(stream, offset);
    const sizeBytes = readUint16(stream, offset + 2);
    const dataOffset = offset + RECORD_HEADER_SIZE_BYTES;
    if (!isValidBiffRecord(stream, dataOffset, type, sizeBytes)) {
      throw new FileReadException({ code: 'corruptFile' });
    }
    offset = dataOffset + sizeBytes;
    if (type === BOF_TYPE) depth += 1;
    if (type === EOF_TYPE) depth -= 1;
    if (depth > 0) continue;
    substreams.push(stream.subarray(startOffset, offset));
    startOffset = offset;
  }
  return substreams;
}

function readWorkbookStream(bytes: Uint8Array): Uint8Array {
  if (bytes.length > MAX_XLS_SIZE_BYTES) {
    throw new FileReadException({ code: 'fileTooLarge', maxSizeBytes: MAX_XLS_SIZE_BYTES });
  }
  const reader = CFB as CompoundFileReader;
  const compoundFile = reader.parse(bytes);
  const stream = reader.find(compoundFile, '/Workbook') ?? reader.find(compoundFile, '/Book');
  if (!stream) {
    // An encrypted `.xlsx` file is a compound file too.
    const isEncrypted = reader.find(compoundFile, '/EncryptedPackage') !== null;
    throw new FileReadException({
      code: isEncrypted ? 'passwordProtectedFile' : 'unsupportedFile',
    });
  }
  return new Uint8Array(stream.content);
}

/** Opens an `.xls` file. SheetJS parses every sheet that it is given, so it is given one at a time. */
export function openXlsWorkbook(bytes: Uint8Array): Workbook {
  const [globals, ...sheets] = splitSubstreams(readWorkbookStream(bytes));
  if (!globals) throw new FileReadException({ code: 'corruptFile' });
  return {
    sheetNames: openSheetJsWorkbook(globals).sheetNames,
    readSheet: async (sheetIndex) =>
      parseOnlySheet(concatBytes(globals, getElement(sheets, sheetIndex))),
  };
}
