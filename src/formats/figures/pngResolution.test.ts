import { crc32 } from 'node:zlib';
import { getPngSize, setPngPrintWidth } from './pngResolution';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 2,160 × 1 pixels. */
const HEADER = createChunk('IHDR', '00000870000000010806000000');
const BODY = Buffer.concat([createChunk('IDAT', '0102'), createChunk('IEND', '')]);
/** 2,160 pixels over 180 mm are 12,000 pixels per meter. */
const EXPECTED_PNG = Buffer.concat([
  SIGNATURE,
  HEADER,
  createChunk('pHYs', '00002ee000002ee001'),
  BODY,
]);

function createChunk(type, dataHex) {
  const content = Buffer.concat([Buffer.from(type), Buffer.from(dataHex, 'hex')]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(dataHex.length / 2);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return chunk;
}

test('setPngPrintWidth inserts a pHYs chunk after the header', () => {
  const png = setPngPrintWidth(Buffer.concat([SIGNATURE, HEADER, BODY]), 180);

  expect(Buffer.from(png)).toEqual(EXPECTED_PNG);
});

test('setPngPrintWidth replaces the resolution that the platform recorded', () => {
  const platformChunks = [createChunk('eXIf', '4d4d'), createChunk('pHYs', '000021380000213801')];

  const png = setPngPrintWidth(Buffer.concat([SIGNATURE, HEADER, ...platformChunks, BODY]), 180);

  expect(Buffer.from(png)).toEqual(EXPECTED_PNG);
});

test.each([
  [88, 90, 600, 2079],
  [180, 80, 600, 4252],
  [180, 150, 450, 3189],
  [180, 260, 300, 2126],
])('a page of %d × %d mm gets %d dpi', (widthMm, heightMm, resolutionDpi, widthPx) => {
  expect(getPngSize({ widthMm, heightMm })).toMatchObject({ resolutionDpi, widthPx });
});

test('getPngSize refuses a page whose bitmap would exceed 80 MB at 300 dpi', () => {
  expect(getPngSize({ widthMm: 180, heightMm: 900 })).toBeNull();
});
