import {
  formatPosition,
  parsePosition,
  PLATE_DIMENSIONS,
  type PlateFormat,
} from '../../domain/plates/positions';
import type { ResultRow } from '../../domain/resultImport/resultRow';
import {
  getAttribute,
  getElementText,
  listElements,
  parseXml,
  type XmlElement,
} from '../containers/xmlElements';
import { FileReadException } from '../fileError';
import { checkRowCount, MAX_TABLE_ROW_COUNT } from '../fileLimits';
import { parseName, parseNumber } from '../tables/cellValues';
import { assignPlateNames } from './assignPlateNames';
import { parseDate } from './findRunDate';
import { parseCq } from './parseCq';
import { parseResultRole } from './parseResultRole';
import type { ResultFile } from './resultFile';
import { parseWellNumber, selectNumericPositionFormat } from './wellNumbers';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

type Definitions = Record<'samplesById' | 'targetsById', Map<string, XmlElement>>;

/** Replaces the consecutive `name` elements in `xml` with one element that holds their count. */
function collapseElements(xml: string, name: string): string {
  const closingTag = `</${name}>`;
  const startOffset = xml.indexOf(`<${name}>`);
  const endOffset = xml.lastIndexOf(closingTag);
  if (startOffset === -1 || endOffset < startOffset) return xml;
  const countElement = `<${name}Count>${xml.split(closingTag).length - 1}</${name}Count>`;
  return xml.slice(0, startOffset) + countElement + xml.slice(endOffset + closingTag.length);
}

/** Amplification (`adp`) and melt (`mdp`) points are most of a file, and are not imported. */
function removeCurvePoints(xml: string): string {
  const fragments = xml.split('</data>', MAX_TABLE_ROW_COUNT + 2);
  checkRowCount(fragments.length - 1);
  return fragments
    .map((fragment) => collapseElements(collapseElements(fragment, 'adp'), 'mdp'))
    .join('</data>');
}

function getId(element: XmlElement | undefined): string {
  return getAttribute(element, 'id');
}

/** RDML 1.0 writes some references as text, and later versions as an `id` attribute. */
function getReferencedId(parent: XmlElement | undefined, name: string): string {
  return getId(listElements(parent, name)[0]) || getElementText(parent, name);
}

function indexElements(elements: XmlElement[]): Map<string, XmlElement> {
  return new Map(elements.map((element) => [getId(element), element]));
}

function parseDataCq(data: XmlElement): Pick<ResultRow, 'cq' | 'oddValueText'> {
  const cqText = getElementText(data, 'cq');
  const cycleCount = Number(getElementText(data, 'adpCount')) || listElements(data, 'adp').length;
  return parseCq(cycleCount > 0 && parseNumber(cqText) === cycleCount ? '' : cqText);
}

function parseReaction(
  reaction: XmlElement,
  definitions: Definitions,
): Omit<ResultRow, 'position' | 'plateName'>[] {
  const sampleId = getReferencedId(reaction, 'sample');
  const sample = definitions.samplesById.get(sampleId);
  const sampleName = UUID_PATTERN.test(sampleId) ? getElementText(sample, 'description') : sampleId;
  return listElements(reaction, 'data').map((data) => {
    const targetId = getReferencedId(data, 'tar');
    const target = definitions.targetsById.get(targetId);
    const dyeName = getReferencedId(target, 'dyeId');
    const hasDyePrefix = targetId.startsWith(`${dyeName}@`);
    return {
      sampleName: parseName(sampleName),
      geneName: parseName(hasDyePrefix ? targetId.slice(dyeName.length + 1) : targetId),
      dyeName: parseName(dyeName),
      ...parseDataCq(data),
      ...parseResultRole(
        getElementText(sample, 'type'),
        getElementText(target, 'type') === 'ref',
        parseNumber(getElementText(sample, 'quantity', 'value')),
      ),
      groupName: null,
      isOmitted: listElements(data, 'excl').length > 0 && getElementText(data, 'excl') !== 'false',
    };
  });
}

/** Returns `null` for a rotor or a free format, whose reactions are numbered without a grid. */
function getDeclaredColumnCount(run: XmlElement): number | null {
  const columnCount = Number(getElementText(run, 'pcrFormat', 'columns'));
  return columnCount > 1 && columnCount <= PLATE_DIMENSIONS[384].columnCount ? columnCount : null;
}

function getReactionPosition(reactionId: string, columnCount: number): string | null {
  const wellNumber = parseWellNumber(reactionId);
  if (wellNumber === null) return parsePosition(reactionId);
  const rowIndex = Math.floor((wellNumber - 1) / columnCount);
  return parsePosition(formatPosition({ rowIndex, columnIndex: (wellNumber - 1) % columnCount }));
}

/** The number keeps names unique: runs of different experiments can share an id. */
function getRunName(run: XmlElement, runIndex: number): string {
  return UUID_PATTERN.test(getId(run)) ? String(runIndex + 1) : `${runIndex + 1}: ${getId(run)}`;
}

/** `tubeFormat` applies to runs that declare no column count. */
function parseRuns(runs: XmlElement[], definitions: Definitions, tubeFormat: PlateFormat) {
  const rows: ResultRow[] = [];
  const rejectedRows: ResultFile['rejectedRows'] = [];
  runs.forEach((run, runIndex) => {
    const plateName = getRunName(run, runIndex);
    const columnCount = getDeclaredColumnCount(run) ?? PLATE_DIMENSIONS[tubeFormat].columnCount;
    for (const reaction of listElements(run, 'react')) {
      const position = getReactionPosition(getId(reaction), columnCount);
      if (position === null) {
        rejectedRows.push({ rowNumber: null, positionText: getId(reaction) });
        continue;
      }
      rows.push(
        ...parseReaction(reaction, definitions).map((row) => ({ ...row, position, plateName })),
      );
    }
  });
  return { rows, rejectedRows };
}

/** Returns one row per `react/data` element. */
export function parseRdml(xml: string): ResultFile {
  const [root] = listElements(parseXml(removeCurvePoints(xml)), 'rdml');
  const definitions = {
    samplesById: indexElements(listElements(root, 'sample')),
    targetsById: indexElements(listElements(root, 'target')),
  };
  const runs = listElements(root, 'experiment', 'run');
  const tubeIds = runs
    .filter((run) => getDeclaredColumnCount(run) === null)
    .flatMap((run) => listElements(run, 'react').map(getId))
    .filter((id) => parseWellNumber(id) !== null);
  const tubeFormat = selectNumericPositionFormat(tubeIds);

  const { rows, rejectedRows } = parseRuns(runs, definitions, tubeFormat);
  checkRowCount(rows.length);
  if (rows.length === 0)
    throw new FileReadException({ code: 'tableNotFound', tableKind: 'results' });
  return {
    rows: assignPlateNames(rows),
    rejectedRows,
    sheetName: null,
    location: null,
    headerRowNumber: null,
    runDate: parseDate(getElementText(root, 'experiment', 'run', 'runDate')),
    numericPositionFormat: tubeIds.length > 0 ? tubeFormat : null,
  };
}
