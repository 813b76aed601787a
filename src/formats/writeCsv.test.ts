import { writeCsv } from './writeCsv';

function writeText(rows) {
  return Buffer.from(writeCsv(rows)).toString();
}

test('writes UTF-8 with a BOM and quotes delimiters', () => {
  expect(
    writeText([
      ['肝脏', 'a,"b"'],
      ['c', 'd'],
    ]),
  ).toBe('\uFEFF肝脏,"a,""b"""\r\nc,d\r\n');
});

test('prefixes text that a spreadsheet would evaluate', () => {
  expect(writeText([['=A1', '+RT', '-RT', '@x', "'=x"]])).toBe("\uFEFF'=A1,'+RT,'-RT,'@x,''=x\r\n");
});

test('keeps negative numbers as numbers and leaves missing values empty', () => {
  expect(writeText([[-1.5, null, NaN, 0]])).toBe('\uFEFF-1.5,,,0\r\n');
});
