import { BLANK_MEASUREMENTS } from './measurements';
import { assessQuality, summariseSamples } from './quality';

function createSample(a260A280Ratio, a260A230Ratio) {
  const values = { concentrationNgPerUl: 250, usableVolumeUl: 40, a260A280Ratio, a260A230Ratio };
  return { ...BLANK_MEASUREMENTS, ...values };
}

test.each([
  [1.8, 1.8],
  [2.2, 2.6],
])('rates the ratios %s and %s as good', (a260A280Ratio, a260A230Ratio) => {
  expect(assessQuality(createSample(a260A280Ratio, a260A230Ratio)).rating).toBe('good');
});

test.each([
  [1.79, 2, ['A260/A280 is below 1.8']],
  [2.21, 2, ['A260/A280 is above 2.2']],
  [2, null, ['A260/A230 not measured']],
  [null, 1.79, ['A260/A280 not measured', 'A260/A230 is below 1.8']],
])('names the reasons to check the ratios %s and %s', (a260A280Ratio, a260A230Ratio, reasons) => {
  const quality = assessQuality(createSample(a260A280Ratio, a260A230Ratio));

  expect(quality).toEqual({ rating: 'check', reasons });
});

test('rates a sample without a concentration as not measured', () => {
  expect(assessQuality(BLANK_MEASUREMENTS).rating).toBe('notMeasured');
});

test('counts the ratings and sums the known yields', () => {
  const samples = [createSample(2, 2), createSample(2, 1.4), BLANK_MEASUREMENTS];

  expect(summariseSamples(samples)).toEqual({
    sampleCount: 3,
    goodCount: 1,
    checkCount: 1,
    notMeasuredCount: 1,
    quantifiedCount: 2,
    totalYieldNg: 20_000,
  });
});

test('gives no total yield without a quantified sample', () => {
  expect(summariseSamples([BLANK_MEASUREMENTS]).totalYieldNg).toBeNull();
});
