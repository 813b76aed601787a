import { createNextSampleName, createReplicateSamples } from './sampleNames';

test.each([
  ['Fed 4', [], 'Fed 5'],
  ['S08', ['s09'], 'S10'],
  ['M007', [], 'M008'],
  ['Pool', ['Sample 1'], 'Sample 2'],
])('continues %s with %j in use as %s', (previousName, existingNames, expectedName) => {
  expect(createNextSampleName(previousName, existingNames)).toBe(expectedName);
});

test('creates the replicates of each group and time point', () => {
  const design = { groupNames: ['PBS', 'LPS'], timesHours: [0, 0.5], replicateCount: 1 };

  expect(createReplicateSamples(design, new Set())).toEqual([
    { name: 'PBS 0h 1', groupName: 'PBS', timeHours: 0 },
    { name: 'PBS 0.5h 1', groupName: 'PBS', timeHours: 0.5 },
    { name: 'LPS 0h 1', groupName: 'LPS', timeHours: 0 },
    { name: 'LPS 0.5h 1', groupName: 'LPS', timeHours: 0.5 },
  ]);
});

test('skips the replicate numbers that are in use', () => {
  const design = { groupNames: ['Fed'], timesHours: [], replicateCount: 2 };

  const samples = createReplicateSamples(design, new Set(['fed 1', 'fed 2']));

  expect(samples.map((sample) => sample.name)).toEqual(['Fed 3', 'Fed 4']);
});
