import { isExists } from 'date-fns/isExists';
import { getCalendarDate, type CalendarDate } from '../../domain/dates';

const MAX_METADATA_LINE_LENGTH = 200;
const RUN_DATE_LABEL_PATTERN = /run (start|end|date|on)|^\W*date\W*(time)?\W*\d|开始时间/i;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME_PATTERN = new RegExp(`\\b(${MONTH_NAMES.join('|')})`);

function createDate(year: number, month: number, day: number): CalendarDate | null {
  if (!isExists(year, month - 1, day)) return null;
  return getCalendarDate(new Date(year, month - 1, day).getTime());
}

function matchNumbers(text: string, pattern: RegExp): number[] {
  return pattern.exec(text)?.slice(1).map(Number) ?? [];
}

function parseYearFirstDate(text: string): CalendarDate | null {
  const [year, month, day] = matchNumbers(text, /\b(\d{4})[-/.](\d\d?)[-/.](\d\d?)/);
  return year && month && day ? createDate(year, month, day) : null;
}

/** Returns `null` for a date such as `01/02/2024`, which is valid in both field orders. */
function parseYearLastDate(text: string): CalendarDate | null {
  const [first, second, year] = matchNumbers(text, /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4})\b/);
  if (!first || !second || !year) return null;
  const monthFirstDate = createDate(year, first, second);
  const dayFirstDate = createDate(year, second, first);
  if (monthFirstDate && dayFirstDate && first !== second) return null;
  return monthFirstDate ?? dayFirstDate;
}

/** Parses dates such as `Fri May 15 17:10:28 BST 2009` and `15-May-2009`. */
function parseMonthNameDate(text: string): CalendarDate | null {
  const dateText = text.toLowerCase().replace(/\d+(:\d+)+/, '');
  const month = MONTH_NAMES.indexOf(MONTH_NAME_PATTERN.exec(dateText)?.[1] ?? '') + 1;
  const [day] = matchNumbers(dateText, /\b(\d\d?)\b/);
  const [year] = matchNumbers(dateText, /\b(\d{4})\b/);
  return year && month && day ? createDate(year, month, day) : null;
}

/** Returns the calendar date as written in `text`, whatever its time zone. */
export function parseDate(text: string): CalendarDate | null {
  return parseYearFirstDate(text) ?? parseYearLastDate(text) ?? parseMonthNameDate(text);
}

/** Returns the first unambiguous run date in a file's metadata lines. */
export function findRunDate(lines: readonly string[]): CalendarDate | null {
  const dates = lines
    .map((line) => line.slice(0, MAX_METADATA_LINE_LENGTH))
    .filter((line) => RUN_DATE_LABEL_PATTERN.test(line))
    .map(parseDate);
  return dates.find((date) => date !== null) ?? null;
}
