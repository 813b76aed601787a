import { formatDuration, layoutThermalProfile } from './thermalProfile';

function listStepLevels(temperaturesC) {
  const program = temperaturesC.map((temperatureC) => ({
    label: '',
    temperatureC,
    durationSeconds: 60,
  }));
  return layoutThermalProfile(program, { width: 300, top: 10, bottom: 110 }).segments.map(
    ({ y }) => y,
  );
}

test.each([
  [5, '5 s'],
  [900, '15 min'],
  [90, '1 min 30 s'],
  [null, 'Hold'],
])('formats a duration of %s seconds as %s', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});

test('scales temperatures linearly from bottom to top', () => {
  expect(listStepLevels([44, 84, 4])).toEqual([60, 10, 110]);
});

test('centers a program with one temperature', () => {
  expect(listStepLevels([42])).toEqual([60]);
});
