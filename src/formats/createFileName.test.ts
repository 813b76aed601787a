import { createFileName } from './createFileName';

test.each([
  ['LPS vs Control', 'LPS_vs_Control.csv'],
  ['../WT/KO: 50%', 'WT_KO_50.csv'],
  ['肝脏 1', '肝脏_1.csv'],
  ['???', 'export.csv'],
])('converts the title %j to %s', (title, expected) => {
  expect(createFileName(title, 'csv')).toBe(expected);
});
