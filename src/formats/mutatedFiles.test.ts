import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import {
  createExportSheets,
  createSimulatedWells,
  writeLines,
  writeRdml,
  writeSectionedText,
  writeWorkbook,
} from '../../test/support/simulatedExports';
import { readConcentrationFile } from './concentrations/readConcentrationFile';
import { readLayoutFile } from './layouts/readLayoutFile';
import { readResultFile } from './results/readResultFile';

const RESULT_SHEETS = createExportSheets(createSimulatedWells().slice(0, 6));
const CONCENTRATION_ROWS = [
  ['Sample Name', 'Conc.', 'Units', '260/280'],
  ['S1', 250.5, 'ng/uL', 2.05],
];
const LAYOUT_ROWS = [
  ['Well', 'Sample', 'Gene', 'Role', 'TechRep', 'Quantity'],
  ['A1', 'S1', 'IL6', 'standard', 1, 100],
];
const GRID_LINES = [
  ',1,2,3,4,5,6,7,8,9,10,11,12',
  ...[...'ABCDEFGH'].map((label) => label + ',S1'.repeat(12)),
];
const RDML_BYTES = writeRdml(
  '<experiment id="E"><run id="R"><pcrFormat><columns>12</columns></pcrFormat><react id="13"><sample id="S1"/>' +
    '<data><tar id="IL6"/><cq>25</cq><adp><cyc>1</cyc></adp></data></react></run></experiment>',
);

const mutation = fc.record({
  offset: fc.noBias(fc.nat()),
  /** Mostly replaces one byte, which keeps the offsets of a binary format valid. */
  deleteCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 0, 20, Infinity),
  byte: fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('\0\n\t",;<>[9'))),
});

function mutateBytes(bytes, mutations) {
  const mutatedBytes = [...bytes];
  for (const { offset, deleteCount, byte } of mutations) {
    mutatedBytes.splice(offset % mutatedBytes.length, deleteCount, byte);
  }
  return Uint8Array.from(mutatedBytes);
}

/** Mutates one entry and keeps the archive valid, so that the damage reaches the XML parsers. */
function mutateZipEntry(bytes, mutations) {
  const files = unzipSync(bytes);
  const paths = Object.keys(files);
  const path = paths[mutations[0].offset % paths.length];
  return zipSync({ ...files, [path]: mutateBytes(files[path], mutations) }, { level: 0 });
}

function expectValidRow(row) {
  if ('position' in row) expect(row.position).toMatch(/^[A-P](0[1-9]|1\d|2[0-4])$/);
  const invalidValues = Object.values(row).filter(
    (value) => value === undefined || (typeof value === 'number' && !Number.isFinite(value)),
  );
  expect(invalidValues).toEqual([]);
}

// SheetJS logs each record that it cannot parse.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

test.each([
  ['result text', readResultFile, writeSectionedText(RESULT_SHEETS), mutateBytes],
  ['result xlsx', readResultFile, writeWorkbook(RESULT_SHEETS), mutateBytes],
  ['result xlsx part', readResultFile, writeWorkbook(RESULT_SHEETS), mutateZipEntry],
  ['result xls', readResultFile, writeWorkbook(RESULT_SHEETS, 'biff8'), mutateBytes],
  ['RDML archive', readResultFile, RDML_BYTES, mutateBytes],
  ['RDML document', readResultFile, RDML_BYTES, mutateZipEntry],
  ['concentration text', readConcentrationFile, writeLines(CONCENTRATION_ROWS), mutateBytes],
  [
    'concentration SpreadsheetML',
    readConcentrationFile,
    writeWorkbook({ RNA: CONCENTRATION_ROWS }, 'xlml'),
    mutateBytes,
  ],
  ['layout text', readLayoutFile, writeLines(LAYOUT_ROWS), mutateBytes],
  ['layout grid', readLayoutFile, writeLines(GRID_LINES), mutateBytes],
  ['layout xlsx part', readLayoutFile, writeWorkbook({ Plate: LAYOUT_ROWS }), mutateZipEntry],
])('a mutated %s gives valid rows or a typed error', async (_, readFile, bytes, mutateFile) => {
  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), async (mutations) => {
      const result = await readFile(mutateFile(bytes, mutations));

      if (result.ok) result.value.rows.forEach(expectValidRow);
      else expect(result.error).toMatchObject({ code: expect.any(String) });
    }),
    { seed: 1, numRuns: 100 },
  );
});
