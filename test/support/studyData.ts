// Reads the tables that test/e2e/studies/generate.R writes.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getPositionAtIndex } from '../../src/domain/plates/positions';
import { expect, shareFile, tapButton, tapControl } from './browser';
import { parseCsv } from './parseCsv';

const DATA_DIRECTORY = path.join(__dirname, '../e2e/studies/data');

function readTable(fileName) {
  return parseCsv(readFileSync(path.join(DATA_DIRECTORY, fileName)));
}

/** Returns a plate's wells row-major, with replicates adjacent and one NTC per gene at the end. */
export function readSimulatedPlate(studyName, { plateNumber = 1, format = 96 } = {}) {
  const rows = readTable(`${studyName}-simulated-cq.csv`).filter(
    (row) => row.plate === plateNumber,
  );
  const geneNames = [...new Set(rows.map((row) => row.gene))];
  const sampleNames = [...new Set(rows.map((row) => row.sample))];
  const cqColumns = Object.keys(rows[0]).filter((column) => column.startsWith('cq.'));
  const wells = [
    ...rows.flatMap((row) =>
      cqColumns.map((column) => ({ geneName: row.gene, sampleName: row.sample, cq: row[column] })),
    ),
    ...geneNames.map((geneName) => ({ geneName, sampleName: '', task: 'NTC', cq: null })),
  ].map((well, index) => ({ ...well, position: getPositionAtIndex(index, format) }));
  return { geneNames, sampleNames, wells };
}

export async function exportResultRows(page) {
  await tapButton(page, 'Export');
  await tapControl(page, 'radio', /^CSV table/);
  return parseCsv(await shareFile(page, 'Share CSV'));
}

/** Compares ratios, so that the tolerance also applies to very small p-values. */
export function expectReferenceResults(exportedRows, studyName) {
  for (const expected of readTable(`${studyName}-expected.csv`)) {
    const row = exportedRows.find(
      ({ Gene, Sample }) => Gene === expected.gene && Sample === expected.sample,
    );
    const expectedValuesByColumn = {
      'Group fold change': expected.foldChange,
      'Comparison p': expected.comparisonP,
      'Test p': expected.testP,
      'Benjamini–Hochberg p': expected.adjustedP,
    };
    for (const [column, expectedValue] of Object.entries(expectedValuesByColumn)) {
      const message = `${column} of ${expected.gene} in ${expected.sample}`;
      expect(row[column] / expectedValue, message).toBeCloseTo(1, 5);
    }
  }
}
