import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import { MM_PER_INCH } from '../../domain/charts/layoutFigure';

const RESOLUTIONS_DPI = [600, 450];
const MIN_RESOLUTION_DPI = 300;
/** 40 MB at 4 bytes per pixel. A phone holds two such bitmaps during an export. */
const MAX_PREFERRED_PIXEL_COUNT = 10_000_000;
/** Android refuses to draw a bitmap above 100 MB. */
const MAX_PIXEL_COUNT = 20_000_000;

const SIGNATURE_SIZE_BYTES = 8;
/** The length, type and CRC fields of a chunk. */
const CHUNK_OVERHEAD_BYTES = 12;
const WIDTH_OFFSET_BYTES = 16;
const UNIT_METER = 1;
/** iOS records the screen's density in both. */
const RESOLUTION_CHUNK_TYPES = ['pHYs', 'eXIf'];

type PngSize = { widthPx: number; heightPx: number; resolutionDpi: number };

/** Returns the highest resolution that is safe in a phone's memory, or `null` if 300 dpi is not. */
export function getPngSize(page: { widthMm: number; heightMm: number }): PngSize | null {
  const countPixels = (dpi: number) => page.widthMm * page.heightMm * (dpi / MM_PER_INCH) ** 2;
  const resolutionDpi =
    RESOLUTIONS_DPI.find((dpi) => countPixels(dpi) <= MAX_PREFERRED_PIXEL_COUNT) ??
    MIN_RESOLUTION_DPI;
  if (countPixels(resolutionDpi) > MAX_PIXEL_COUNT) return null;
  return {
    widthPx: Math.ceil((page.widthMm / MM_PER_INCH) * resolutionDpi),
    heightPx: Math.ceil((page.heightMm / MM_PER_INCH) * resolutionDpi),
    resolutionDpi,
  };
}

function listChunks(png: Uint8Array): { type: string; bytes: Uint8Array }[] {
  const view = createView(png);
  const chunks = [];
  let offset = SIGNATURE_SIZE_BYTES;
  while (offset < png.length) {
    const bytes = png.subarray(offset, offset + CHUNK_OVERHEAD_BYTES + view.getUint32(offset));
    chunks.push({ type: String.fromCharCode(...bytes.subarray(4, 8)), bytes });
    offset += bytes.length;
  }
  return chunks;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function createResolutionChunk(pixelsPerMeter: number): Uint8Array {
  const density = encodeUint32(pixelsPerMeter);
  const data = concatBytes(density, density, Uint8Array.of(UNIT_METER));
  const typeAndData = concatBytes(utf8fromString('pHYs'), data);
  return concatBytes(encodeUint32(data.length), typeAndData, encodeUint32(crc32(typeAndData)));
}

/** Returns `png` with the resolution at which it prints `widthMm` wide. */
export function setPngPrintWidth(png: Uint8Array, widthMm: number): Uint8Array {
  const widthPx = createView(png).getUint32(WIDTH_OFFSET_BYTES);
  const chunks = listChunks(png)
    .filter(({ type }) => !RESOLUTION_CHUNK_TYPES.includes(type))
    .map(({ bytes }) => bytes);
  // IHDR must stay the first chunk.
  chunks.splice(1, 0, createResolutionChunk(Math.ceil((1000 * widthPx) / widthMm)));
  return concatBytes(png.subarray(0, SIGNATURE_SIZE_BYTES), ...chunks);
}
