import fc from 'fast-check';
import { writeWorkbook } from '../../../test/support/simulatedExports';
import { listPositions } from '../../domain/plates/positions';
import { readLayoutFile } from './readLayoutFile';
import { writeLayoutFile } from './writeLayoutFile';

const ROW_LABELS = 'ABCDEFGHIJKLMNOP';

describe('table', () => {
  test('reads aliased columns in any order', async () => {
    const result = await readLayoutFile(
      'Primer\tBioRep\tPosition\tGroup\tRole\nACTB\t2\tb7\tCtrl\tRef',
    );

    expect(result.value.rows).toEqual([
      {
        rowNumber: 2,
        position: 'B07',
        sampleName: 'Ctrl',
        geneName: 'ACTB',
        role: 'reference',
        biologicalReplicate: 2,
        technicalReplicate: null,
        quantity: null,
        skipNote: null,
      },
    ]);
  });

  test('omits empty wells', async () => {
    const result = await readLayoutFile(
      'Well,Sample,Gene,Role\nA1,S1,IL6,\nA2,NA,NA,\nA3,blank,,\nA4,,,empty',
    );

    expect(result.value).toMatchObject({ rows: [{ position: 'A01' }], rejectedRows: [] });
  });

  test.each([
    ['Q1,IL6,,,', 'invalidPosition', 'Q1'],
    ['A2,IL6,spike,,', 'unknownRole', 'spike'],
    ['A2,IL6,,1.5,', 'invalidReplicate', '1.5'],
    ['A2,IL6,standard,,-10', 'invalidQuantity', '-10'],
    ['A2,IL6,standard,,"1,000"', 'invalidQuantity', '1,000'],
    ['A01,il6,,,', 'duplicateWell', 'A01'],
  ])('rejects row "%s" with %s', async (line, cause, text) => {
    const result = await readLayoutFile(`Well,Gene,Role,TechRep,Quantity\nA1,IL6,,,\n${line}`);

    expect(result.value.rejectedRows).toEqual([{ rowNumber: 3, cause, text }]);
  });
});

describe('grids', () => {
  /** Each cell is `prefix` followed by its position, such as `sB3`. */
  function createGrid(prefix, rowCount = 8, columnCount = 12) {
    return Array.from({ length: rowCount }, (_, rowIndex) =>
      Array.from(
        { length: columnCount },
        (_, index) => `${prefix}${ROW_LABELS[rowIndex]}${index + 1}`,
      ),
    );
  }
  const addRowLabels = (grid) => grid.map((cells, rowIndex) => [ROW_LABELS[rowIndex], ...cells]);
  const listColumnLabels = (grid) => grid[0].map((_, index) => index + 1);
  const addLabels = (grid) => [['', ...listColumnLabels(grid)], ...addRowLabels(grid)];
  const joinColumns = (left, right) =>
    left.map((cells, rowIndex) => [...cells, '', ...right[rowIndex]]);
  const readRows = async (rows) =>
    (await readLayoutFile(rows.map((cells) => cells.join(',')).join('\n'))).value.rows;
  const samples = createGrid('s');
  const genes = createGrid('g');

  test.each([
    ['no labels', samples, 96],
    ['no labels and 384 wells', createGrid('s', 16, 24), 384],
    ['labels and 384 wells', addLabels(createGrid('s', 16, 24)), 384],
    ['row labels only', addRowLabels(samples), 96],
    ['column labels only', [listColumnLabels(samples), ...samples], 96],
    ['a title', [['Plate 1'], [], ...samples], 96],
  ])('reads samples from one grid with %s', async (_, grid, expectedCount) => {
    const rows = await readRows(grid);

    expect(rows).toHaveLength(expectedCount);
    expect(rows.find((row) => row.position === 'H12')).toMatchObject({
      sampleName: 'sH12',
      geneName: null,
    });
  });

  test.each([
    ['below', [['Samples'], ...samples, [], ['Genes'], ...genes]],
    ['beside', joinColumns(samples, genes)],
    ['below, with labels', [...addLabels(samples), [], ...addLabels(genes)]],
    ['beside, with labels', joinColumns(addLabels(samples), addLabels(genes))],
    ['above, with titles', [['Genes'], ...addLabels(genes), ['Samples'], ...addLabels(samples)]],
  ])('reads genes from a second grid %s', async (_, grid) => {
    const rows = await readRows(grid);

    expect(rows).toHaveLength(96);
    expect(rows.at(-1)).toMatchObject({ position: 'H12', sampleName: 'sH12', geneName: 'gH12' });
  });

  test('does not take samples named 1 to 12 for column labels', async () => {
    const rows = await readRows(Array(8).fill(listColumnLabels(samples)));

    expect(rows).toHaveLength(96);
  });

  test('keeps the positions of a grid whose outer wells are empty', async () => {
    const grid = samples.map((cells) => cells.map((cell) => (cell === 'sC4' ? cell : '')));

    expect(await readRows(grid)).toMatchObject([{ position: 'C04', sampleName: 'sC4' }]);
  });

  test('reads a partly filled grid from a workbook', async () => {
    const bytes = writeWorkbook({
      Plate: [
        ['', ...listColumnLabels(samples)],
        ['A', 'NA', 'Ctrl 1', 'blank'],
      ],
    });

    expect((await readLayoutFile(bytes)).value.rows).toMatchObject([
      { position: 'A02', sampleName: 'Ctrl 1' },
    ]);
  });

  test('rejects an unlabelled block of another size', async () => {
    const result = await readLayoutFile(createGrid('s', 7, 12).join('\n'));

    expect(result.error).toEqual({ code: 'tableNotFound', tableKind: 'layout' });
  });
});

test('returns the entries of writeLayoutFile unchanged', async () => {
  const edgeCaseNames = [
    '=A1',
    "'=x",
    "''+x",
    "'a",
    '-RT',
    '@x',
    'SEPT2',
    '007',
    '1e5',
    'NA',
    'blank',
    'None',
    '---',
    '肝脏 1',
    'a,"b";c',
    'a\nb',
    '[Results]',
  ];
  const name = fc.oneof(
    fc.constantFrom(...edgeCaseNames),
    fc
      .string({ unit: 'grapheme' })
      .map((text) => text.trim())
      .filter(Boolean),
  );
  const entry = fc.record({
    position: fc.constantFrom(...listPositions(384)),
    sampleName: fc.option(name),
    geneName: fc.option(name),
    role: fc.constantFrom('target', 'reference', 'ntc', 'noRt', 'standard'),
    biologicalReplicate: fc.integer({ min: 1, max: 5000 }),
    technicalReplicate: fc.integer({ min: 1, max: 384 }),
    quantity: fc.option(
      fc.oneof(fc.constant(1.234), fc.double({ min: 1e-30, max: 1e30, noNaN: true })),
    ),
    skipNote: fc.option(name),
  });
  const layout = fc.uniqueArray(entry, { minLength: 1, selector: ({ position }) => position });

  await fc.assert(
    fc.asyncProperty(layout, async (entries) => {
      const result = await readLayoutFile(writeLayoutFile(entries));

      expect(result.value).toMatchObject({ rows: entries, rejectedRows: [] });
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('joins separate row and column fields into a position', async () => {
  const result = await readLayoutFile('Row,Column,*Target Name,*Sample Name\nB,7,IL6,S1');

  expect(result.value.rows).toMatchObject([{ position: 'B07', sampleName: 'S1', geneName: 'IL6' }]);
});

test('selects the sample and gene grids of several by their titles', async () => {
  const writeGrid = (title, name) =>
    `${title},1,2,3,4,5,6,7,8,9,10,11,12\nA,${name}\nB\nC\nD\nE\nF\nG\nH\n\n`;

  const result = await readLayoutFile(
    writeGrid('Dose', '10') + writeGrid('Sample', 'S1') + writeGrid('Gene', 'IL6'),
  );

  expect(result.value.rows).toMatchObject([{ position: 'A01', sampleName: 'S1', geneName: 'IL6' }]);
});
