// Builds instrument exports from simulated values.
import { CFB, utils, write } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';
import { getPositionAtIndex } from '../../src/domain/plates/positions';

const TECHNICAL_OFFSETS = [-0.05, 0, 0.05];

/** ΔCq is 10, 10.2 and 9.8 in the controls and 7, 7.3 and 6.7 with LPS: an 8-fold rise. */
const LPS_MEAN_CQS = {
  GAPDH: {
    'Ctrl 1': 18,
    'Ctrl 2': 18.2,
    'Ctrl 3': 17.9,
    'LPS 1': 18.1,
    'LPS 2': 18,
    'LPS 3': 18.2,
  },
  IL6: {
    'Ctrl 1': 28,
    'Ctrl 2': 28.4,
    'Ctrl 3': 27.7,
    'LPS 1': 25.1,
    'LPS 2': 25.3,
    'LPS 3': 24.9,
  },
};

/** Returns triplicates around each mean of `{ gene: { sample: meanCq } }`, row-major from A01. */
export function createSimulatedWells(meanCqs = LPS_MEAN_CQS, format = 96) {
  return Object.entries(meanCqs)
    .flatMap(([geneName, meansBySample]) =>
      Object.entries(meansBySample).flatMap(([sampleName, meanCq]) =>
        TECHNICAL_OFFSETS.map((offset) => ({
          sampleName,
          geneName,
          cq: meanCq === null ? null : Number((meanCq + offset).toFixed(3)),
        })),
      ),
    )
    .map((well, wellIndex) => ({ ...well, position: getPositionAtIndex(wellIndex, format) }));
}

/** `bookType` is a SheetJS output format: `xlsx`, `biff8` or `xlml`. */
export function writeWorkbook(rowsBySheetName, bookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { dense: true }), sheetName);
  }
  return new Uint8Array(
    write(workbook, { bookType, type: 'buffer', bookSST: true, compression: true }),
  );
}

export function writeLines(lines, lineEnd = '\n') {
  return strToU8(lines.join(lineEnd) + lineEnd);
}

function createCurveRows(wells, pointCount) {
  const rows = wells.flatMap((well, wellIndex) =>
    Array.from({ length: pointCount }, (_, pointIndex) => {
      const signal = 3 / (1 + Math.exp((well.cq ?? 60) - pointIndex)) + wellIndex / 1000;
      const values = [signal + 1, signal, signal * 1e5].map((value) => Number(value.toFixed(5)));
      return [wellIndex + 1, well.position, pointIndex + 1, well.geneName, ...values];
    }),
  );
  return [['Well', 'Well Position', 'Cycle', 'Target Name', 'Rn', 'Delta Rn', 'Signal'], ...rows];
}

/** Returns QuantStudio-style sheets. `Results` is the second sheet and has its header on row 8. */
export function createExportSheets(wells, { cycleCount = 0, meltPointCount = 0 } = {}) {
  return {
    'Sample Setup': [
      ['Well Position', 'Sample Name'],
      ...wells.map((well) => [well.position, well.sampleName]),
    ],
    Results: [
      ['Block Type', 'Simulated block'],
      ['Chemistry', 'SYBR_GREEN'],
      ['Experiment Comment', 'Simulated data'],
      ['Experiment Run End Time', '2027-01-07 16:20:00 PM CET'],
      ['Instrument Type', 'Simulator'],
      ['Passive Reference', 'ROX'],
      [],
      [
        'Well Position',
        'Omit',
        'Sample Name',
        'Target Name',
        'Task',
        'Reporter',
        'CT',
        'Ct Threshold',
      ],
      ...wells.map((well) => [
        well.position,
        well.isOmitted ?? false,
        well.sampleName,
        well.geneName,
        well.task ?? 'UNKNOWN',
        well.dyeName ?? 'SYBR',
        well.cq ?? 'Undetermined',
        0.2,
      ]),
    ],
    'Amplification Data': createCurveRows(wells, cycleCount),
    'Melt Curve Raw Data': createCurveRows(wells, meltPointCount),
  };
}

/** A well has `position`, `sampleName`, `geneName`, `cq`, and optionally `task`, `dyeName`, `isOmitted`. */
export function writeSimulatedWorkbook(wells = createSimulatedWells()) {
  return writeWorkbook(createExportSheets(wells));
}

/** Writes each sheet as a tab-delimited `[Section]`. */
export function writeSectionedText(rowsBySectionName, lineEnd = '\n') {
  const lines = Object.entries(rowsBySectionName).flatMap(([name, rows]) => [
    '',
    `[${name}]`,
    ...rows.map((cells) => cells.join('\t')),
  ]);
  return writeLines(['* Instrument Type = Simulator', ...lines], lineEnd);
}

export function writeRdml(bodyXml, entryName = 'rdml_data.xml') {
  const xml = `<?xml version="1.0"?><rdml xmlns="http://www.rdml.org" version="1.1">${bodyXml}</rdml>`;
  return zipSync({ 'manifest.xml': strToU8('<manifest/>'), [entryName]: strToU8(xml) });
}

/** With `streamPath` `/EncryptedPackage`, the result stands for a workbook with a password. */
export function writeCompoundFile(streamPath) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamPath, [1, 2, 3, 4]);
  return CFB.write(container, { type: 'buffer' });
}
