import { formatDate, formatDateTime, getCalendarDate } from './dates';

const NOW_MS = new Date(2027, 0, 9, 12, 0).getTime();

test('uses the local day for a time just before midnight', () => {
  expect(getCalendarDate(new Date(2027, 0, 8, 23, 59).getTime())).toBe('2027-01-08');
});

test.each([
  ['2027-01-08', '8 Jan'],
  ['2026-12-18', '18 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatDate(date, NOW_MS)).toBe(expected);
});

test('labels a time on the current day as today', () => {
  expect(formatDateTime(new Date(2027, 0, 9, 9, 38).getTime(), NOW_MS)).toBe('Today, 09:38');
});
