import { suggestGroupNames } from './suggestGroupNames';

test.each([
  [['Ctrl 1', 'Ctrl 10'], 'Ctrl'],
  [['LPS_1', 'LPS_2'], 'LPS'],
  [['DMSO#2', 'DMSO#3'], 'DMSO'],
  [['KO1', 'KO12'], 'KO'],
  [['WT@Rep1', 'WT@Rep2'], 'WT'],
  [['LPS 4h-a', 'LPS 4h-b'], 'LPS 4h'],
  [['miR-125b 1', 'miR-125b 2'], 'miR-125b'],
  [['Tumor1', 'Tumor2'], 'Tumor'],
  [['肝脏1', '肝脏2'], '肝脏'],
  [['Ctrl 1', 'ctrl 2'], 'Ctrl'],
])('groups %j as %s', (sampleNames, expectedGroupName) => {
  expect([...suggestGroupNames(sampleNames).values()]).toEqual([
    expectedGroupName,
    expectedGroupName,
  ]);
});

test.each([
  [['Sample 1', 'Sample 2']],
  [['101', '102']],
  [['Stage11', 'stage11']],
  [['Day 3', 'Day 7']],
  [['LPS 0', 'LPS 6', 'LPS 24']],
  [['HEK293', 'HeLa']],
  [['Dose 0.1', 'Dose 0.5']],
  [['Pool 1:10', 'Pool 1:100']],
])('suggests no group for %j', (sampleNames) => {
  expect(suggestGroupNames(sampleNames).size).toBe(0);
});

test('separates groups whose samples differ only by case', () => {
  const groupNames = suggestGroupNames(['AA 1', 'AA 2', 'aa 1', 'aa 2']);

  expect([...groupNames.values()]).toEqual(['AA', 'AA', 'aa (2)', 'aa (2)']);
});

test('gives each sample its own group if the names are conditions', () => {
  expect([...suggestGroupNames(['DMSO', 'LPS']).values()]).toEqual(['DMSO', 'LPS']);
});
