import { parseDecimal } from './parseDecimal';

test.each([
  ['20.4', 20.4],
  ['20,4', 20.4],
  [' 1000 ', 1000],
  [',5', 0.5],
  ['0,125', 0.125],
  ['−2', -2],
  ['1e6', 1_000_000],
  ['', null],
])('parses %j as %p', (text, value) => {
  expect(parseDecimal(text)).toEqual({ ok: true, value });
});

test('reports 1,000 as ambiguous', () => {
  expect(parseDecimal('1,000')).toEqual({
    ok: false,
    error: { code: 'ambiguousNumber', text: '1,000' },
  });
});

test.each(['abc', '1.2.3', '0x10', 'Infinity', '1 000', '.'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toEqual({ ok: false, error: { code: 'notANumber' } });
});
