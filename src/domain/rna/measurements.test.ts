import { BLANK_MEASUREMENTS, calculateYieldNg, listMeasurementErrors } from './measurements';

test.each([
  [250, 40, 10_000],
  [20.4, 50, 1020],
  [null, 40, null],
  [250, null, null],
])('%s ng/µL in %s µL yields %s ng', (concentrationNgPerUl, usableVolumeUl, expectedYieldNg) => {
  const measurements = { ...BLANK_MEASUREMENTS, concentrationNgPerUl, usableVolumeUl };

  expect(calculateYieldNg(measurements)).toBe(expectedYieldNg);
});

test.each([
  [{ concentrationNgPerUl: 0 }, 'measurementNotPositive'],
  [{ elutionVolumeUl: 0, usableVolumeUl: 10 }, 'measurementNotPositive'],
  [{ usableVolumeUl: -1 }, 'negativeUsableVolume'],
  [{ elutionVolumeUl: 50, usableVolumeUl: 50.1 }, 'usableVolumeExceedsElution'],
  [{ rin: 0.9 }, 'rinOutOfRange'],
  [{ rin: 10.1 }, 'rinOutOfRange'],
])('rejects %j with %s', (measurements, code) => {
  expect(listMeasurementErrors(measurements)).toMatchObject([{ code }]);
});

test.each([{}, { elutionVolumeUl: 50, usableVolumeUl: 50 }, { usableVolumeUl: 40 }, { rin: 10 }])(
  'accepts %j',
  (measurements) => {
    expect(listMeasurementErrors(measurements)).toEqual([]);
  },
);
