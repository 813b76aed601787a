import { parse } from 'papaparse';
import { reportProgress, type ReadOptions } from '../runReader';
import {
  LEADING_LINE_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Cells,
  type Workbook,
} from './workbook';

const DELIMITERS = ['\t', ';', ','];
const SECTION_HEADING_PATTERN = /^\[([^\]]{1,80})\][\s;,]*$/;
const LINE_BREAK_PATTERN = /\r\n?|\n/;
const MAX_SECTION_COUNT = 100;
const MAX_SCANNED_LINE_COUNT = 1_000_000;
const MAX_LINE_LENGTH = 20_000;
const MAX_ROW_COUNT_ABOVE_HEADER = 500;
const LINES_PER_PROGRESS_REPORT = 10_000;

type Section = { name: string | null; startOffset: number };
type HeaderLine = { lineIndex: number; delimiter: string };

/** Uses `indexOf`, because an interpreted regular expression is slow on megabytes of curve data. */
function listSections(text: string, lineEnd: string): Section[] {
  const sections: Section[] = [];
  let lineOffset = 0;
  do {
    const lineEndOffset = text.indexOf(lineEnd, lineOffset);
    if (lineEndOffset === -1) break;
    const name = SECTION_HEADING_PATTERN.exec(text.slice(lineOffset, lineEndOffset))?.[1];
    if (name !== undefined) sections.push({ name, startOffset: lineOffset });
    lineOffset = text.indexOf(`${lineEnd}[`, lineEndOffset) + 1;
  } while (lineOffset > 0 && sections.length < MAX_SECTION_COUNT);
  return sections[0]?.startOffset === 0 ? sections : [{ name: null, startOffset: 0 }, ...sections];
}

function countLinesBefore(text: string, lineEnd: string, endOffset: number): number {
  let lineCount = 0;
  let offset = text.indexOf(lineEnd);
  while (offset !== -1 && offset < endOffset) {
    lineCount += 1;
    offset = text.indexOf(lineEnd, offset + 1);
  }
  return lineCount;
}

function trimCells(cells: string[]): Cells {
  return cells.slice(0, MAX_SHEET_COLUMN_COUNT).map((cell) => cell.trim());
}

/** Treats the quotes of a line that is not valid CSV as ordinary characters. */
function parseLine(line: string, delimiter: string): Cells {
  if (line.includes('"')) {
    const { data, errors } = parse<string[]>(line, { delimiter });
    if (errors.length === 0) return trimCells(data[0] ?? []);
  }
  return trimCells(line.split(delimiter, MAX_SHEET_COLUMN_COUNT));
}

/** A quoted cell may span lines, but an unbalanced quote must not consume the rows after it. */
function parseLines(lines: string[], delimiter: string): Cells[] {
  const rows: Cells[] = [];
  let hasQuoteError = false;
  parse<string[]>(lines.join('\n'), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      hasQuoteError ||= errors.length > 0;
      rows.push(trimCells(data));
    },
  });
  return hasQuoteError ? lines.map((line) => parseLine(line, delimiter)) : rows;
}

async function findHeaderLine(
  lines: string[],
  isHeader: (cells: Cells) => boolean,
  options: ReadOptions,
): Promise<HeaderLine | null> {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) => line.includes(candidate) && isHeader(parseLine(line, candidate)),
    );
    if (delimiter) return { lineIndex, delimiter };
    if ((lineIndex + 1) % LINES_PER_PROGRESS_REPORT === 0) {
      await reportProgress(options, 0.5 + (0.4 * lineIndex) / lines.length);
    }
  }
  return null;
}

/** Without a known header, tabs and semicolons take precedence: a comma may be a decimal comma. */
function inferDelimiter(lines: string[]): string {
  const filledLines = lines.slice(0, MAX_ROW_COUNT_ABOVE_HEADER).filter((line) => line !== '');
  const isCommon = (delimiter: string) =>
    filledLines.filter((line) => line.includes(delimiter)).length >= filledLines.length / 3;
  return DELIMITERS.find(isCommon) ?? ',';
}

/** Opens delimited text as a workbook with one sheet per `[Section]`. */
export function openTextWorkbook(text: string, options: ReadOptions): Workbook {
  const lineEnd = LINE_BREAK_PATTERN.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const sections = listSections(text, lineEnd);
  return {
    sheetNames: sections.map(({ name }) => name),
    async readSheet(sheetIndex, isHeader) {
      const startOffset = sections[sheetIndex]?.startOffset ?? text.length;
      const lines = text
        .slice(startOffset, sections[sheetIndex + 1]?.startOffset)
        .split(LINE_BREAK_PATTERN, MAX_SCANNED_LINE_COUNT)
        .map((line) => line.slice(0, MAX_LINE_LENGTH));
      const headerLine = await findHeaderLine(lines, isHeader, options);
      const delimiter = headerLine?.delimiter ?? inferDelimiter(lines);
      const headerIndex = headerLine?.lineIndex ?? 0;
      const firstIndex = Math.max(0, headerIndex - MAX_ROW_COUNT_ABOVE_HEADER);
      return {
        rows: [
          ...lines.slice(firstIndex, headerIndex).map((line) => parseLine(line, delimiter)),
          ...parseLines(lines.slice(headerIndex, firstIndex + MAX_SHEET_ROW_COUNT), delimiter),
        ],
        firstRowNumber: countLinesBefore(text, lineEnd, startOffset) + firstIndex + 1,
        leadingLines: text.slice(0, MAX_LINE_LENGTH).split(LINE_BREAK_PATTERN, LEADING_LINE_COUNT),
        isDelimitedText: true,
        isLastRowUnterminated: lines.at(-1) !== '',
      };
    },
  };
}
