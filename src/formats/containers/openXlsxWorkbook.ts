import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8, zipSync } from 'fflate';
import { checkRowCount, MAX_TABLE_ROW_COUNT, MAX_WORKBOOK_PART_SIZE_BYTES } from '../fileLimits';
import { parseOnlySheet } from './openSheetJsWorkbook';
import { normaliseZipPath, type ZipArchive } from './openZipArchive';
import {
  LEADING_LINE_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Cells,
  type Sheet,
  type Workbook,
} from './workbook';
import { getAttribute, listElements, parseXml, type XmlElement } from './xmlElements';

export const WORKBOOK_PART_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PART_PATH = 'xl/_rels/workbook.xml.rels';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const SINGLE_SHEET_WORKBOOK_XML =
  '<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">' +
  '<sheets><sheet name="Sheet1" sheetId="1"/></sheets></workbook>';

/** The parts that cells refer to. Each name is both a relationship type and a content type. */
const SHARED_PART_NAMES = ['sharedStrings', 'styles'];

type Part = { name: string; bytes: Uint8Array };

function readPart(archive: ZipArchive, path: string): Uint8Array {
  return archive.readEntry(path, MAX_WORKBOOK_PART_SIZE_BYTES);
}

function readXmlPart(archive: ZipArchive, path: string): XmlElement {
  return parseXml(legacyHookDecode(readPart(archive, path)));
}

function getTargetPath(relationship: XmlElement | undefined): string {
  const path = normaliseZipPath(getAttribute(relationship, 'Target'));
  return path.startsWith('xl/') ? path : `xl/${path}`;
}

function readSharedParts(archive: ZipArchive, relationships: XmlElement[]): Part[] {
  return SHARED_PART_NAMES.flatMap((name) => {
    const path = getTargetPath(
      relationships.find((relationship) => getAttribute(relationship, 'Type').endsWith(name)),
    );
    return archive.paths.includes(path) ? [{ name, bytes: readPart(archive, path) }] : [];
  });
}

/** SheetJS allocates a cell for every address in a hyperlink's range. */
function removeHyperlinks(sheetXml: string): string {
  if (!sheetXml.includes('hyperlink')) return sheetXml;
  return sheetXml.replace(/<(\w+:)?hyperlink\b/g, '<ignored');
}

function packSingleSheetWorkbook(sheetBytes: Uint8Array, sharedParts: Part[]): Uint8Array {
  const parts = [{ name: 'workbook', bytes: strToU8(SINGLE_SHEET_WORKBOOK_XML) }, ...sharedParts];
  const overrides = parts.map(({ name }) => {
    const contentType = `${CONTENT_TYPE_PREFIX}.${name === 'workbook' ? 'sheet.main' : name}+xml`;
    return `<Override PartName="/xl/${name}.xml" ContentType="${contentType}"/>`;
  });
  const contentTypesXml = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">${overrides.join('')}</Types>`;
  const files = {
    '[Content_Types].xml': strToU8(contentTypesXml),
    'xl/worksheets/sheet1.xml': sheetBytes,
    ...Object.fromEntries(parts.map(({ name, bytes }) => [`xl/${name}.xml`, bytes])),
  };
  return zipSync(files, { level: 0 });
}

function parseSheet(sheetXml: string, sharedParts: Part[]): Sheet {
  return parseOnlySheet(packSingleSheetWorkbook(strToU8(removeHyperlinks(sheetXml)), sharedParts));
}

/** Rejects a table over the row limit from its first rows; parsing all of it takes seconds. */
function checkTableLength(
  sheetXml: string,
  sharedParts: Part[],
  isHeader: (cells: Cells) => boolean,
): void {
  const rowXmls = sheetXml.split('</row>', MAX_SHEET_ROW_COUNT);
  if (rowXmls.length <= MAX_TABLE_ROW_COUNT) return;
  const leadingXml = `${rowXmls.slice(0, LEADING_LINE_COUNT).join('</row>')}</row></sheetData></worksheet>`;
  const headerRowIndex = parseSheet(leadingXml, sharedParts).rows.findIndex(isHeader);
  if (headerRowIndex === -1) return;
  checkRowCount(rowXmls.slice(headerRowIndex + 1).filter((xml) => xml.includes('<v>')).length);
}

/**
 * Opens an `.xlsx` archive. Curve sheets are most of an instrument export, so each sheet is
 * inflated on request and passed to SheetJS as a workbook of its own.
 */
export function openXlsxWorkbook(archive: ZipArchive): Workbook {
  const workbookXml = readXmlPart(archive, WORKBOOK_PART_PATH);
  const sheets = listElements(workbookXml, 'workbook', 'sheets', 'sheet');
  const relationshipsXml = readXmlPart(archive, RELATIONSHIPS_PART_PATH);
  const relationships = listElements(relationshipsXml, 'Relationships', 'Relationship');
  const sharedParts = readSharedParts(archive, relationships);
  return {
    sheetNames: sheets.map((sheet) => getAttribute(sheet, 'name')),
    async readSheet(sheetIndex, isHeader) {
      const relationshipId = getAttribute(sheets[sheetIndex], 'id');
      const path = getTargetPath(
        relationships.find((relationship) => getAttribute(relationship, 'Id') === relationshipId),
      );
      const sheetXml = legacyHookDecode(readPart(archive, path));
      checkTableLength(sheetXml, sharedParts, isHeader);
      return parseSheet(sheetXml, sharedParts);
    },
  };
}
