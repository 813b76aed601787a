import { read, utils } from '@e965/xlsx';
import { writeResultCsv } from '../../src/formats/exports/writeResultCsv';
import { writeResultWorkbook } from '../../src/formats/exports/writeResultWorkbook';
import { parseCsv } from './parseCsv';

export function readCsvRows(content) {
  return parseCsv(writeResultCsv(content, 'Cq'));
}

export function readSheets(content, cqTerm = 'Cq') {
  return read(writeResultWorkbook(content, cqTerm)).Sheets;
}

export function listRows(sheet) {
  return utils.sheet_to_json(sheet, { defval: null });
}

export function listCellRows(sheet) {
  return utils.sheet_to_json(sheet, { header: 1, defval: null });
}
