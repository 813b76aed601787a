import { isUnusualEfficiency, parseEfficiencyPercent } from './efficiency';

test.each(['0.95', '1.95', '195', '0', '-95'])('rejects %s as a percentage', (text) => {
  expect(parseEfficiencyPercent(text).error).toEqual({ code: 'efficiencyOutOfRange' });
});

test.each([
  ['98,4', 98.4],
  ['65', 65],
  [' ', null],
])('parses "%s" as %s', (text, expectedPercent) => {
  expect(parseEfficiencyPercent(text)).toEqual({ ok: true, value: expectedPercent });
});

test('only an efficiency outside 90–110% is unusual', () => {
  expect([89.9, 90, 110, 110.1].map(isUnusualEfficiency)).toEqual([true, false, false, true]);
});
