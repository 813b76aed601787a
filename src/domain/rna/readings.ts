import Big from 'big.js';
import { groupBy } from '../collections';
import { getNameKey, listDistinctNames } from '../names';
import { calculateMean } from '../statistics/descriptive';

export const READING_FIELDS = ['concentrationNgPerUl', 'a260A280Ratio', 'a260A230Ratio'] as const;
type ReadingField = (typeof READING_FIELDS)[number];

/** One row of an instrument's table. Its concentration may be zero or negative. */
export type Reading = Record<ReadingField, number | null> & {
  /** The 1-based row or line number in the file. */
  rowNumber: number;
  sampleName: string | null;
};

/** What to do with several readings that have one name. */
export type RepeatRule = 'skip' | 'last' | 'mean' | 'separate';

export type ReadingSkipReason =
  'noValue' | 'notPositive' | 'noName' | 'blank' | 'repeatedName' | 'earlierReading';

export type ResolvedReading = {
  reading: Reading;
  /** Above 1 if `reading` is the mean of several rows. */
  readingCount: number;
  skipReason: ReadingSkipReason | null;
};

const BLANK_NAME_PATTERN = /^((blank|blk)[\s_-]*\d*|water|d{0,2}h2o|buffer|te)$/i;
/** Readings further apart than this may be different tubes measured under one name. */
const MAX_REPEAT_RATIO = 1.1;
const MEAN_DECIMAL_COUNT = 4;

export function getReadingName({ sampleName, rowNumber }: Reading): string {
  return sampleName ?? `Row ${rowNumber}`;
}

export function hasConcentration({ concentrationNgPerUl }: Reading): boolean {
  return concentrationNgPerUl !== null && concentrationNgPerUl > 0;
}

function findSkipReason(reading: Reading): ReadingSkipReason | null {
  if (BLANK_NAME_PATTERN.test(reading.sampleName ?? '')) return 'blank';
  if (reading.concentrationNgPerUl === null) return 'noValue';
  if (!hasConcentration(reading)) return 'notPositive';
  return reading.sampleName === null ? 'noName' : null;
}

/** Returns the usable readings of each name that has more than one. */
export function listRepeats(readings: readonly Reading[], isCaseIgnored: boolean): Reading[][] {
  const readingsByName = groupBy(
    readings.filter((reading) => findSkipReason(reading) === null),
    ({ sampleName }) => (isCaseIgnored ? getNameKey(sampleName ?? '') : sampleName),
  );
  return [...readingsByName.values()].filter((repeats) => repeats.length > 1);
}

/** True if two names differ only by case, like `A` and `a`. */
export function hasCaseVariants(readings: readonly Reading[]): boolean {
  const names = new Set(readings.flatMap((reading) => reading.sampleName ?? []));
  return listDistinctNames(names).length < names.size;
}

/** Uses the last reading if all repeats agree. Otherwise the user has to choose. */
export function getDefaultRepeatRule(readings: readonly Reading[]): RepeatRule {
  const isConsistent = listRepeats(readings, false).every((repeats) => {
    const concentrationsNgPerUl = repeats.map((reading) => reading.concentrationNgPerUl ?? 0);
    return (
      Math.max(...concentrationsNgPerUl) <= Math.min(...concentrationsNgPerUl) * MAX_REPEAT_RATIO
    );
  });
  return isConsistent ? 'last' : 'skip';
}

function averageReadings(lastReading: Reading, repeats: readonly Reading[]): Reading {
  const reading = { ...lastReading };
  for (const field of READING_FIELDS) {
    const values = repeats.flatMap((repeat) => repeat[field] ?? []);
    if (values.length === 0) continue;
    reading[field] = Big(calculateMean(values)).round(MEAN_DECIMAL_COUNT).toNumber();
  }
  return reading;
}

/** Applies `repeatRule` and marks the readings that are left out by default. */
export function resolveReadings(
  readings: readonly Reading[],
  { repeatRule, isCaseIgnored }: { repeatRule: RepeatRule; isCaseIgnored: boolean },
): ResolvedReading[] {
  const repeatsByReading = new Map<Reading, Reading[]>();
  for (const repeats of listRepeats(readings, isCaseIgnored)) {
    for (const reading of repeats) repeatsByReading.set(reading, repeats);
  }
  return readings.flatMap((reading): ResolvedReading | [] => {
    const resolved = { reading, readingCount: 1, skipReason: findSkipReason(reading) };
    const repeats = repeatsByReading.get(reading);
    if (!repeats || repeatRule === 'separate') return resolved;
    if (repeatRule === 'skip') return { ...resolved, skipReason: 'repeatedName' };
    const isLast = reading === repeats.at(-1);
    if (repeatRule === 'last') return { ...resolved, skipReason: isLast ? null : 'earlierReading' };
    if (!isLast) return [];
    return {
      ...resolved,
      reading: averageReadings(reading, repeats),
      readingCount: repeats.length,
    };
  });
}
