import { calculateGeNormMValues } from '../../src/domain/statistics/geNorm';
import { analyseRows } from '../support/analysisRows';

// Livak KJ, Schmittgen TD (2001). Methods 25:402–408. doi:10.1006/meth.2001.1262
// Table 1, as reprinted in the vignette of the R package pcr 1.2.2.
test('reproduces the ΔCq, ΔΔCq and fold change of c-myc in kidney against brain', () => {
  const rows = [
    ['brain', 'c-myc', 'target', [30.72, 30.34, 30.58, 30.34, 30.5, 30.43]],
    ['brain', 'GAPDH', 'reference', [23.7, 23.56, 23.47, 23.65, 23.69, 23.68]],
    ['kidney', 'c-myc', 'target', [27.06, 27.03, 27.03, 27.1, 26.99, 26.94]],
    ['kidney', 'GAPDH', 'reference', [22.76, 22.61, 22.62, 22.6, 22.61, 22.76]],
  ].flatMap(([group, gene, role, cqValues]) =>
    cqValues.map((cq) => ({ sample: group, group, gene, role, cq })),
  );
  const factors = [
    {
      variable: { kind: 'group', name: 'Group' },
      levelNames: ['brain', 'kidney'],
      controlLevelName: 'brain',
    },
  ];

  const [brain, kidney] = analyseRows(rows, { factors }).genes[0].conditions;

  // The table rounds its intermediate values to two decimals.
  expect(Math.abs(brain.meanDeltaCq - 6.86)).toBeLessThan(0.01);
  expect(Math.abs(kidney.meanDeltaCq - 4.37)).toBeLessThan(0.01);
  expect(Math.abs(kidney.replicates[0].deltaDeltaCq - -2.5)).toBeLessThan(0.01);
  expect(kidney.foldChange).toBeCloseTo(5.6, 1);
});

// Yuan JS, Reed A, Chen F, Stewart CN (2006). BMC Bioinformatics 7:85. doi:10.1186/1471-2105-7-85
// The t-test result, as reprinted in the vignette of the R package pcr 1.2.2.
describe('treatment against control in Yuan et al.', () => {
  const rows = [
    [
      'control',
      'reference',
      [
        19.7415, 19.494, 19.3906, 21.9838, 22.4435, 22.57, 24.8109, 24.4327, 24.2342, 26.7319,
        26.8206, 26.822,
      ],
    ],
    [
      'control',
      'target',
      [
        23.1102, 22.9003, 22.8972, 26.5801, 26.2139, 26.0606, 28.1125, 28.1899, 27.5949, 30.2772,
        30.4667, 30.7571,
      ],
    ],
    [
      'treatment',
      'reference',
      [
        18.4468, 18.8227, 18.3061, 21.2568, 21.0956, 20.8473, 23.2322, 22.9577, 23.2415, 25.4817,
        25.608, 25.5675,
      ],
    ],
    [
      'treatment',
      'target',
      [
        21.7813, 21.7564, 21.641, 23.7965, 23.7571, 23.724, 26.3794, 26.2542, 25.9621, 28.5479,
        28.3894, 28.3416,
      ],
    ],
  ].flatMap(([group, role, cqValues]) =>
    cqValues.map((cq, index) => ({ sample: `${group} ${index}`, group, gene: role, role, cq })),
  );

  test('reproduces the ΔΔCq and p', () => {
    const [comparison] = analyseRows(rows).genes[0].test.comparisons;

    expect(-comparison.log2FoldChange).toBeCloseTo(-0.6848, 4);
    expect(comparison.pValue).toBeLessThan(0.0001);
  });

  test('reproduces the interval, which pools the variances as ANOVA does', () => {
    const [{ log2Interval }] = analyseRows(rows, { question: 'severalGroups' }).genes[0].test
      .comparisons;

    expect(-log2Interval.upper).toBeCloseTo(-0.955, 4);
    expect(-log2Interval.lower).toBeCloseTo(-0.4147, 4);
  });
});

// Vandesompele J et al. (2002). Genome Biology 3:research0034. doi:10.1186/gb-2002-3-7-research0034
// Bone marrow quantities from the R package SLqPCR; M values from the vignette of NormqPCR.
test('reproduces the geNorm M values of ten genes in bone marrow', () => {
  const genes = [
    [
      'ACTB',
      0.8498739,
      [0.0424753, 0.0191865, 0.1631383, 0.5725601, 0.0370407, 0.4547358, 0.2459956, 0.1809303, 1],
    ],
    [
      'B2M',
      0.7747634,
      [0.0575575, 0.0194445, 0.295588, 1, 0.0443597, 0.361158, 0.2560527, 0.0629878, 0.4211193],
    ],
    [
      'GAPD',
      0.6064919,
      [0.1546512, 0.0703254, 0.7732798, 1, 0.11919, 0.7257439, 0.3458159, 0.1353151, 0.7453921],
    ],
    [
      'HMBS',
      0.7206013,
      [0.1096441, 0.0879577, 0.4045788, 0.7968714, 0.2081702, 0.3551782, 0.1785298, 0.2255396, 1],
    ],
    [
      'HPRT1',
      0.5160313,
      [0.118002, 0.0707967, 0.5574677, 1, 0.1304351, 0.54641, 0.2403124, 0.1980004, 0.8157169],
    ],
    [
      'RPL13A',
      0.5335963,
      [0.0741848, 0.0440644, 0.3481331, 0.5706515, 0.1078288, 0.5179835, 0.1876996, 0.1658849, 1],
    ],
    [
      'SDHA',
      0.620147,
      [0.2033609, 0.1403777, 0.4472067, 0.9736405, 0.2138061, 1, 0.433967, 0.2792762, 0.9291722],
    ],
    [
      'TBP',
      0.6397969,
      [0.1902234, 0.1060434, 0.4686091, 1, 0.2006627, 0.7185101, 0.5409637, 0.4032301, 0.7889286],
    ],
    [
      'UBC',
      0.5700961,
      [0.0991928, 0.0367942, 0.3400902, 0.5979617, 0.0759393, 0.6765965, 0.2020073, 0.1114901, 1],
    ],
    [
      'YWHAZ',
      0.5314564,
      [0.1032482, 0.0393353, 0.3587541, 0.7862987, 0.1001915, 0.5861008, 0.4032301, 0.1631383, 1],
    ],
  ];

  const mValues = calculateGeNormMValues(
    genes.map(([, , quantities]) => ({
      cqValues: quantities.map((quantity) => 20 - Math.log2(quantity)),
    })),
  );

  expect(mValues).toEqual(genes.map(([, expectedM]) => expect.closeTo(expectedM, 6)));
});
