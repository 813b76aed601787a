import { createExperimentData, createStandardRows } from '../../../test/support/analysisRows';
import { listStandardCurves } from './standardCurves';

const ROWS = createStandardRows('Il6', 95);
const listCurves = (rows) => listStandardCurves(createExperimentData(rows).runs);

test('an excluded well does not enter the fit', () => {
  const [curve] = listCurves([...ROWS, { ...ROWS[0], cq: 10, exclusionReason: 'Bubble' }]);

  expect(curve.omittedWellCount).toBe(1);
  expect(curve.fit.value.efficiencyPercent).toBeCloseTo(95, 8);
});

test('each run has its own curve', () => {
  expect(listCurves([...ROWS, ...ROWS.map((row) => ({ ...row, plate: 'Repeat' }))])).toHaveLength(
    2,
  );
});

test('a single quantity gives no fit', () => {
  const [curve] = listCurves(ROWS.map((row) => ({ ...row, quantity: 10 })));

  expect(curve.fit.error).toEqual({ code: 'tooFewStandards' });
});

test('dilution factors entered as quantities give no efficiency', () => {
  const [curve] = listCurves(ROWS.map((row) => ({ ...row, quantity: 1 / row.quantity })));

  expect(curve.fit.error).toEqual({ code: 'slopeNotNegative' });
});

test('the efficiency has no interval if the interval of the slope includes zero', () => {
  const [curve] = listCurves(
    [30, 29, 24].map((cq, index) => ({ ...ROWS[0], quantity: 10 ** index, cq })),
  );

  expect(curve.fit.value).toMatchObject({
    slope: expect.closeTo(-3, 10),
    efficiencyPercentInterval: null,
  });
});
