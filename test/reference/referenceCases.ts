import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Fields of the vectors for which the app has no use. */
const SKIPPED_FIELDS = new Set([
  'arithmeticMeanFoldChange',
  'sdFoldChange',
  'semFoldChange',
  'pHolmWithinLevelA',
  'exclusionOrder',
  'mostStablePair',
  'pairwiseVariations',
]);
const P_VALUE_FIELDS = ['p', 'pHolm', 'pQuadrature', 'holm', 'benjaminiHochberg'];

// The notes in each file state these tolerances.
const QUADRATURE_TOLERANCE = 1e-6;
const MULTCOMP_P_TOLERANCE = 1e-4;
const TUKEY_P_TOLERANCE = 1e-5;
const TUKEY_INTERVAL_TOLERANCE = 1e-4;

function getAllowedError(fieldPath, parent, tolerance) {
  const field = fieldPath.at(-1);
  const magnitude = Math.abs(parent[field]);
  const isPValue = fieldPath.some((name) => P_VALUE_FIELDS.includes(name));
  const isConfidenceLimit = field === 'ciLower' || field === 'ciUpper';
  const intervalWidth = parent.ciUpper - parent.ciLower;
  const quadratureTolerance = Math.max(QUADRATURE_TOLERANCE, tolerance.relative);
  if (field === 'pMultcomp') return MULTCOMP_P_TOLERANCE;
  if (field === 'pQuadrature') return quadratureTolerance * magnitude;
  if (fieldPath.includes('tukey')) {
    if (isPValue) return TUKEY_P_TOLERANCE;
    if (isConfidenceLimit) return TUKEY_INTERVAL_TOLERANCE * intervalWidth;
  }
  if (fieldPath.includes('dunnett')) {
    if (isPValue || field === 'criticalValue') return quadratureTolerance * magnitude;
    if (isConfidenceLimit) return quadratureTolerance * intervalWidth;
  }
  return isPValue
    ? tolerance.pRelative * magnitude
    : tolerance.absolute + tolerance.relative * magnitude;
}

/** Describes every field of `expected` that `actual` lacks or misses by more than its tolerance. */
function listMismatches(actual, expected, tolerance, parentPath = []) {
  if (Array.isArray(expected) && actual?.length !== expected.length) {
    return [
      `${parentPath.join('.')}: expected ${expected.length} items, received ${actual?.length}`,
    ];
  }
  return Object.entries(expected).flatMap(([field, expectedValue]) => {
    if (SKIPPED_FIELDS.has(field)) return [];
    const fieldPath = [...parentPath, field];
    const actualValue = actual?.[field];
    if (typeof expectedValue === 'object' && expectedValue !== null) {
      return listMismatches(actualValue, expectedValue, tolerance, fieldPath);
    }
    const isMatch =
      typeof expectedValue === 'number' && typeof actualValue === 'number'
        ? Math.abs(actualValue - expectedValue) <= getAllowedError(fieldPath, expected, tolerance)
        : actualValue === expectedValue;
    return isMatch
      ? []
      : [`${fieldPath.join('.')}: expected ${expectedValue}, received ${actualValue}`];
  });
}

/** Declares one test per case of `<topic>.json`. `calculateOutput` returns the vector's shape. */
export function testReferenceCases(topic, calculateOutput) {
  const { cases } = JSON.parse(readFileSync(path.join(__dirname, `${topic}.json`), 'utf8'));
  describe(topic, () => {
    test.each(cases)('agrees with R: $name', ({ input, expected, tolerance }) => {
      expect(listMismatches(calculateOutput(input), expected, tolerance)).toEqual([]);
    });
  });
}

export function convertAnovaTerm({ sumOfSquares, degreesOfFreedom, fStatistic, pValue }) {
  return { sumOfSquares, df: degreesOfFreedom, f: fStatistic, p: pValue };
}

/** Recovers the critical value from the first interval of `comparisons`. */
export function convertDunnettTest(comparisons) {
  const [{ ciLower, ciUpper, standardError }] = comparisons;
  return { criticalValue: (ciUpper - ciLower) / (2 * standardError), comparisons };
}
