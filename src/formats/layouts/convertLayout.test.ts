import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { indexById } from '../../domain/collections';
import { listPositions } from '../../domain/plates/positions';
import { createWell, sortWells } from '../../domain/plates/well';
import { convertLayoutFile, listLayoutEntries } from './convertLayout';
import { readLayoutFile } from './readLayoutFile';
import { writeLayoutFile } from './writeLayoutFile';

function createSamples(names) {
  return names.map((name, index) => ({ id: `s${index + 1}`, name, groupName: '' }));
}

async function convertBytes(bytes, options) {
  const file = (await readLayoutFile(bytes)).value;
  return convertLayoutFile(file, {
    samples: createSamples(['Ctrl 1', 'Ctrl 2']),
    knownGenes: [],
    ...options,
  });
}

function convertRows(rows, options = {}) {
  return convertBytes(strToU8(['Well,Sample,Gene', ...rows].join('\n')), options);
}

test('matches names regardless of case and keeps their first spelling', async () => {
  const knownGenes = [{ name: 'Il6', isReference: false }];

  const { wells } = await convertRows(['A1,CTRL 2,IL6', 'A2,CTRL 2,Actb', 'A3,CTRL 2,ACTB'], {
    knownGenes,
  });

  expect(wells).toMatchObject([
    { sampleId: 's2', geneName: 'Il6', role: 'target', biologicalReplicate: 2 },
    { geneName: 'Actb', role: 'reference', technicalReplicate: 1 },
    { geneName: 'Actb', role: 'reference', technicalReplicate: 2 },
  ]);
});

test('recognises controls by name in a file without roles', async () => {
  const { wells } = await convertRows(['A1,H2O,Il6', 'A2,Ctrl 1 -RT,Il6']);

  expect(wells).toMatchObject([
    { role: 'ntc', sampleId: null },
    { role: 'noRt', sampleId: 's1' },
  ]);
});

test('lists skipped rows with their number and cause', async () => {
  const rows = [
    'A1,Ctrl 1,Il6',
    'A1,Ctrl 2,Tnf',
    'A2,LPS 1,Il6',
    'Z9,Ctrl 1,Il6',
    `A3,Ctrl 1,${'x'.repeat(81)}`,
  ];

  const { wells, skippedRows } = await convertRows(rows);

  expect(wells).toHaveLength(1);
  expect(skippedRows).toEqual([
    { rowNumber: 3, cause: 'conflictingContent', text: 'A01' },
    { rowNumber: 4, cause: 'unknownSample', text: 'LPS 1' },
    { rowNumber: 5, cause: 'invalidPosition', text: 'Z9' },
    { rowNumber: 6, cause: 'nameTooLong', text: 'A03' },
  ]);
});

test('does not choose between two samples of the same name', async () => {
  const { skippedRows } = await convertRows(['A1,S1,Il6'], {
    samples: createSamples(['S1', 'S1']),
  });

  expect(skippedRows).toMatchObject([{ cause: 'ambiguousSample' }]);
});

test('drafts unknown samples with their groups', async () => {
  const { wells, draftSamples } = await convertRows(['A1,LPS 1,Il6', 'A2,LPS 2,Il6'], {
    canCreateSamples: true,
  });

  expect(draftSamples).toEqual([
    { id: wells[0].sampleId, name: 'LPS 1', groupName: 'LPS' },
    { id: wells[1].sampleId, name: 'LPS 2', groupName: 'LPS' },
  ]);
});

test.each([
  [false, 2],
  [true, 1],
])(
  'with areCaseVariantsMerged %s, A and a are %d samples',
  async (areCaseVariantsMerged, expectedCount) => {
    const options = {
      samples: createSamples(['A']),
      canCreateSamples: true,
      areCaseVariantsMerged,
    };

    const { wells } = await convertRows(['A1,A,Il6', 'A2,a,Il6'], options);

    expect(new Set(wells.map((well) => well.sampleId)).size).toBe(expectedCount);
  },
);

test('returns an exported layout unchanged', async () => {
  const names = ['=A1', 'SEPT2', '007', '肝脏 1', 'NTC', 'NA', 'Gapdh', 'a,"b"'];
  const samples = createSamples([...names, 'sept2']);
  const sampleId = fc.option(fc.constantFrom(...samples.map(({ id }) => id)));
  const positionArbitrary = fc.record({
    position: fc.constantFrom(...listPositions(384)),
    geneNames: fc.shuffledSubarray(names, { minLength: 1, maxLength: 3 }),
    content: fc.oneof(
      fc.record({ role: fc.constantFrom('target', 'reference', 'noRt'), sampleId }),
      fc.record({
        role: fc.constant('standard'),
        quantity: fc.double({ min: 1e-9, max: 1e12, noNaN: true }),
      }),
      fc.constant({ role: 'ntc' }),
    ),
    biologicalReplicate: fc.integer({ min: 1, max: 64 }),
    technicalReplicate: fc.integer({ min: 1, max: 12 }),
    skipNote: fc.option(fc.constantFrom(...names)),
  });
  const wellsArbitrary = fc
    .uniqueArray(positionArbitrary, { minLength: 1, selector: ({ position }) => position })
    .map((entries) =>
      entries.flatMap(({ position, geneNames, content, ...fields }) =>
        geneNames.map((geneName) => createWell(position, { ...fields, ...content, geneName })),
      ),
    )
    .map(sortWells);

  await fc.assert(
    fc.asyncProperty(wellsArbitrary, async (wells) => {
      const bytes = writeLayoutFile(listLayoutEntries(wells, indexById(samples)));

      expect(await convertBytes(bytes, { samples })).toMatchObject({
        wells,
        skippedRows: [],
        draftSamples: [],
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});
