import { getComparisonOutcome } from './comparisonOutcome';

test.each([
  [3, 0.01, null, 'higher'],
  [-3, 0.01, 0.04, 'lower'],
  [3, 0.05, null, 'notSignificant'],
  [3, 0.03, 0.06, 'notSignificantAcrossGenes'],
])(
  'log2FoldChange %d with pValue %d and benjaminiHochbergPValue %s is %s',
  (log2FoldChange, pValue, benjaminiHochbergPValue, expectedOutcome) => {
    const outcome = getComparisonOutcome({ benjaminiHochbergPValue }, { log2FoldChange, pValue });

    expect(outcome).toBe(expectedOutcome);
  },
);
