import { layoutTable, sumWidths } from './layoutTable';

const GROUP_TITLES = ['Fold change', 'Fold change', 'ANOVA', 'ANOVA', 'ANOVA'];
const TABLE = {
  labelTitle: 'Gene',
  columns: GROUP_TITLES.map((groupTitle) => ({ title: 'p', groupTitle })),
  rows: [{ label: { text: 'Il6' }, cells: GROUP_TITLES.map(() => ({ text: '0.00041' })) }],
};

function listColumnIndexes({ blocks }) {
  return blocks.map((block) => block.map(({ index }) => index));
}

test('a table that fits stays in one block', () => {
  expect(listColumnIndexes(layoutTable(TABLE, 760, 1))).toEqual([[0, 1, 2, 3, 4]]);
});

test('a wide table is split between its column groups', () => {
  expect(listColumnIndexes(layoutTable(TABLE, 326, 1))).toEqual([
    [0, 1],
    [2, 3, 4],
  ]);
});

test('every block fits the width at twice the text size', () => {
  const { blocks, labelWidth } = layoutTable(TABLE, 256, 2);

  expect(labelWidth + Math.max(...blocks.map(sumWidths))).toBeLessThanOrEqual(256);
});
