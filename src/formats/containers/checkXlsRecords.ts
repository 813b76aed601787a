import { CFB } from '@e965/xlsx';
import { checkPartSize, FileReadException } from '../fileError';

type Container = object;
/** SheetJS exports its compound file reader without types. */
type CompoundFileReader = {
  parse(bytes: Uint8Array): Container;
  find(container: Container, path: string): { content: ArrayLike<number> } | null;
};

const RECORD_HEADER_SIZE_BYTES = 4;
const FORMULA_TYPE = 0x0006;
const EOF_TYPE = 0x000a;
const BOF_TYPE = 0x0809;
const FORMULA_TOKENS_OFFSET = 22;
/** BIFF 2–4 records. In a compound file, they appear only after a wrong length. */
const OBSOLETE_TYPES = new Set([0, 1, 2, 3, 4, 5, 7, 8, 9, 0x0021, 0x0206, 0x0406]);

function hasValidRecordChain(stream: ArrayLike<number>): boolean {
  const readUint16 = (offset: number) => (stream[offset] ?? 0) | ((stream[offset + 1] ?? 0) << 8);
  let offset = 0;
  let openSubstreamCount = 0;
  while (openSubstreamCount > 0 || readUint16(offset) === BOF_TYPE) {
    const type = readUint16(offset);
    const sizeBytes = readUint16(offset + 2);
    offset += RECORD_HEADER_SIZE_BYTES;
    if (offset + sizeBytes > stream.length || OBSOLETE_TYPES.has(type)) return false;
    if (type === FORMULA_TYPE) {
      const tokenSizeBytes = readUint16(offset + FORMULA_TOKENS_OFFSET - 2);
      if (FORMULA_TOKENS_OFFSET + tokenSizeBytes > sizeBytes) return false;
    }
    if (type === BOF_TYPE) openSubstreamCount += 1;
    if (type === EOF_TYPE) openSubstreamCount -= 1;
    offset += sizeBytes;
  }
  return true;
}

/**
 * Rejects an `.xls` file whose record lengths do not add up. SheetJS returns partial sheets for a
 * truncated stream, and does not terminate on a misaligned formula record.
 */
export function checkXlsRecords(compoundFileBytes: Uint8Array): void {
  checkPartSize(compoundFileBytes.length);
  const reader = CFB as CompoundFileReader;
  const stream = reader.find(reader.parse(compoundFileBytes), '/Workbook');
  if (stream && !hasValidRecordChain(stream.content))
    throw new FileReadException({ code: 'damagedFile' });
}
