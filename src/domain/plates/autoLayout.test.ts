import fc from 'fast-check';
import { createAutoLayout } from './autoLayout';
import { createDraftSamples, limitSamplesPerGroup } from './layoutSamples';
import { listPositions } from './positions';
import { createWell } from './well';

/** The last gene is the reference. */
function createOptions({ sampleCount, geneCount, noRtSampleCount = 0, ...overrides }) {
  return {
    format: 96,
    samples: Array.from({ length: sampleCount }, (_, index) => ({
      id: `s${index + 1}`,
      biologicalReplicate: index + 1,
      hasNoRtControl: index < noRtSampleCount,
    })),
    genes: Array.from({ length: geneCount }, (_, index) => ({
      name: `g${index + 1}`,
      isReference: index === geneCount - 1,
    })),
    technicalReplicateCount: 3,
    ntcCountPerGene: 0,
    canSplit: false,
    ...overrides,
  };
}

function listGeneNames(wells) {
  return [...new Set(wells.map((well) => well.geneName))];
}

test('fills 24 wells for 4 samples × 2 genes × 3 without NTCs', () => {
  const [wells] = createAutoLayout(createOptions({ sampleCount: 4, geneCount: 2 })).value;

  expect(wells.map((well) => well.role)).toEqual([
    ...Array(12).fill('target'),
    ...Array(12).fill('reference'),
  ]);
});

test('keeps technical replicates adjacent', () => {
  const [wells] = createAutoLayout(createOptions({ sampleCount: 2, geneCount: 2 })).value;

  expect(wells.slice(0, 4)).toMatchObject([
    { position: 'A01', sampleId: 's1', technicalReplicate: 1 },
    { position: 'A02', sampleId: 's1', technicalReplicate: 2 },
    { position: 'A03', sampleId: 's1', technicalReplicate: 3 },
    { position: 'A04', sampleId: 's2', technicalReplicate: 1 },
  ]);
});

test('uses 95 wells for 6 samples × 5 genes × 3, with NTCs in H07–H11', () => {
  const [wells] = createAutoLayout(
    createOptions({ sampleCount: 6, geneCount: 5, ntcCountPerGene: 1 }),
  ).value;

  const ntcWells = wells.filter((well) => well.role === 'ntc');
  expect(wells).toHaveLength(95);
  expect(ntcWells.map((well) => well.position)).toEqual(['H07', 'H08', 'H09', 'H10', 'H11']);
  expect(listGeneNames(ntcWells)).toEqual(['g1', 'g2', 'g3', 'g4', 'g5']);
});

test('adds one no-RT well per gene and chosen sample after the NTCs', () => {
  const options = createOptions({
    sampleCount: 2,
    geneCount: 2,
    ntcCountPerGene: 1,
    noRtSampleCount: 1,
  });

  expect(createAutoLayout(options).value[0].slice(-2)).toMatchObject([
    { position: 'B03', role: 'noRt', geneName: 'g1', sampleId: 's1' },
    { position: 'B04', role: 'noRt', geneName: 'g2', sampleId: 's1' },
  ]);
});

test('fills a 384-well plate exactly with 64 samples × 2 genes × 3', () => {
  const result = createAutoLayout(createOptions({ sampleCount: 64, geneCount: 2, format: 384 }));

  expect(result.value.map((wells) => wells.length)).toEqual([384]);
});

test('splits 24 samples × 13 genes × 3 with 3 NTCs into plates of 5, 5 and 3 genes', () => {
  const options = createOptions({
    sampleCount: 24,
    geneCount: 13,
    ntcCountPerGene: 3,
    format: 384,
    canSplit: true,
  });

  expect(createAutoLayout(options).value.map((wells) => listGeneNames(wells).length)).toEqual([
    5, 5, 3,
  ]);
});

test('blocks a layout over capacity', () => {
  const result = createAutoLayout(
    createOptions({ sampleCount: 8, geneCount: 4, ntcCountPerGene: 3 }),
  );

  expect(result.error).toEqual({ code: 'overCapacity', excessWellCount: 12 });
});

test('does not split a gene that exceeds one plate', () => {
  const result = createAutoLayout(createOptions({ sampleCount: 33, geneCount: 2, canSplit: true }));

  expect(result.error.code).toBe('overCapacity');
});

test.each([
  ['missingSamples', { samples: [] }],
  ['missingGenes', { genes: [] }],
  ['missingReferenceGene', { genes: [{ name: 'Il6', isReference: false }] }],
  ['missingTargetGene', { genes: [{ name: 'Gapdh', isReference: true }] }],
  ['emptyName', { genes: [{ name: ' ', isReference: true }] }],
])('returns %s', (code, overrides) => {
  const result = createAutoLayout(createOptions({ sampleCount: 2, geneCount: 2, ...overrides }));

  expect(result.error.code).toBe(code);
});

test('creates samples from group names × biological replicates', () => {
  expect(createDraftSamples(['Control', 'LPS'], 2)).toMatchObject([
    { name: 'Control 1', groupName: 'Control' },
    { name: 'Control 2', groupName: 'Control' },
    { name: 'LPS 1', groupName: 'LPS' },
    { name: 'LPS 2', groupName: 'LPS' },
  ]);
});

test('takes the first samples of each group as its biological replicates', () => {
  const samples = ['Ctrl', 'LPS', 'ctrl ', 'LPS', 'Ctrl'].map((groupName, index) => ({
    id: `s${index + 1}`,
    groupName,
  }));

  expect(limitSamplesPerGroup(samples, 2).map(({ id }) => id)).toEqual(['s1', 's2', 's3', 's4']);
});

describe('every split layout', () => {
  const optionsArbitrary = fc
    .record({
      sampleCount: fc.integer({ min: 1, max: 22 }),
      geneCount: fc.integer({ min: 2, max: 13 }),
      technicalReplicateCount: fc.integer({ min: 1, max: 4 }),
      ntcCountPerGene: fc.integer({ min: 0, max: 4 }),
      noRtSampleCount: fc.integer({ min: 0, max: 4 }),
      format: fc.constantFrom(96, 384),
      canSplit: fc.constant(true),
    })
    .map(createOptions);

  function checkLayouts(assertLayout) {
    const property = fc.property(optionsArbitrary, (options) =>
      assertLayout(createAutoLayout(options).value, options),
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  }

  test('contains each sample × gene × replicate exactly once', () => {
    checkLayouts((plates, { samples, genes, technicalReplicateCount }) => {
      const replicates = [1, 2, 3, 4].slice(0, technicalReplicateCount);
      const expectedKeys = samples.flatMap(({ id }) =>
        genes.flatMap(({ name }) => replicates.map((number) => `${id}:${name}:${number}`)),
      );
      const actualKeys = plates
        .flat()
        .filter(({ role }) => role === 'target' || role === 'reference')
        .map((well) => `${well.sampleId}:${well.geneName}:${well.technicalReplicate}`);

      expect(actualKeys.sort()).toEqual(expectedKeys.sort());
    });
  });

  test('fills each plate row-major without gaps', () => {
    checkLayouts((plates, { format }) => {
      for (const wells of plates) {
        expect(wells.map((well) => well.position)).toEqual(
          listPositions(format).slice(0, wells.length),
        );
      }
    });
  });

  test('keeps each gene with all of its NTCs on one plate', () => {
    checkLayouts((plates, { genes, ntcCountPerGene }) => {
      expect(plates.flatMap(listGeneNames)).toEqual(genes.map((gene) => gene.name));
      expect(plates.flat().filter((well) => well.role === 'ntc')).toHaveLength(
        genes.length * ntcCountPerGene,
      );
    });
  });
});

describe('a single gene beside another plate', () => {
  function layoutGene({ isReference }, otherWellFields) {
    const otherWell = createWell('A01', { geneName: 'g2', sampleId: 's1', ...otherWellFields });
    const genes = [{ name: 'g1', isReference }];
    return createAutoLayout(
      createOptions({ sampleCount: 2, genes, wellsByOtherPlate: [[otherWell]] }),
    );
  }

  test('a target is accepted if the other plate has a reference', () => {
    expect(layoutGene({ isReference: false }, { role: 'reference' }).value[0]).toHaveLength(6);
  });

  test('a reference is accepted if the other plate has a target', () => {
    expect(layoutGene({ isReference: true }, { role: 'target' }).value[0]).toHaveLength(6);
  });

  test.each([
    ['only a target', { role: 'target' }],
    ['only a skipped reference', { role: 'reference', skipNote: 'Dry' }],
    ['a reference only for other samples', { role: 'reference', sampleId: 's9' }],
  ])('a target is blocked if the other plate has %s', (_, otherWellFields) => {
    expect(layoutGene({ isReference: false }, otherWellFields).error).toEqual({
      code: 'missingReferenceGene',
    });
  });
});
