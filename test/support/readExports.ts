import { read, utils } from '@e965/xlsx';
import { parse } from 'papaparse';
import { writeResultCsv } from '../../src/formats/exports/writeResultCsv';
import { writeResultWorkbook } from '../../src/formats/exports/writeResultWorkbook';

export function readCsvRows(content) {
  const text = new TextDecoder().decode(writeResultCsv(content, 'Cq'));
  return parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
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
