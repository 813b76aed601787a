import { listGeneRowSpans } from './geneRowSpans';
import { listPositions } from './positions';
import { createWell } from './well';

test('labels only the rows that one gene fills', () => {
  const wells = listPositions(96)
    .slice(0, 50)
    .map((position, index) => createWell(position, { geneName: index < 30 ? 'Il6' : 'Tnf' }));

  expect(listGeneRowSpans(wells, 96)).toEqual([
    { geneName: 'Il6', firstRowIndex: 0, rowCount: 2 },
    { geneName: 'Tnf', firstRowIndex: 3, rowCount: 1 },
  ]);
});
