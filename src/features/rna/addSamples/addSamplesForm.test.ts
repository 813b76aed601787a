import { parseReplicateSamples } from './addSamplesForm';

function parseValues(values) {
  return parseReplicateSamples(
    { groupsText: '', timesText: '', replicateCount: 1, ...values },
    new Set(),
  );
}

test('reads each group once, by the name rules', () => {
  const samples = parseValues({ groupsText: 'Fed, fed ;Fasted,' }).value;

  expect(samples.map((sample) => sample.name)).toEqual(['Fed 1', 'Fasted 1']);
});

test('distinguishes a decimal comma from a separating comma', () => {
  const samples = parseValues({ timesText: '0, 0,5; 2 24' }).value;

  expect(samples.map((sample) => sample.timeHours)).toEqual([0, 0.5, 2, 24]);
});

test('hasMatchedSources gives each replicate number one source across conditions', () => {
  const samples = parseValues({
    timesText: '0, 2',
    replicateCount: 2,
    hasMatchedSources: true,
  }).value;

  expect(samples.map((sample) => sample.biologicalSourceId)).toEqual([
    'Donor 1',
    'Donor 2',
    'Donor 1',
    'Donor 2',
  ]);
});

test.each([
  ['time points without spaces', { timesText: '0,2,24' }, 'timesText'],
  ['a group name that leaves no room for a number', { groupsText: 'x'.repeat(79) }, 'groupsText'],
  ['more than 500 samples', { groupsText: 'a, b, c, d, e, f', replicateCount: 96 }, 'groupsText'],
])('rejects %s', (_, values, expectedField) => {
  expect(parseValues(values).error.field).toBe(expectedField);
});
